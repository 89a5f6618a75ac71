/** The links that open the app. */
export interface LinkSource {
  getInitialUrl(): string | null;
  /** Reports links opened while the app is running. Returns an unsubscriber. */
  subscribe(listener: (url: string) => void): () => void;
}

/** A phone runs one instance of the app, so nothing else writes to its storage. */
export function subscribeToExternalWrites(_listener: (key: string, text: string | null) => void): () => void {
  return () => {};
}

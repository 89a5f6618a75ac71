import type { Tour } from "@/core/tours/tour";

export interface DownloadProgress {
  bytesWritten: number;
  /** −1 when unknown. */
  totalBytes: number;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?(progress: DownloadProgress): void;
}

export interface TourSource {
  /** Rejects on any error, and after 10 s. */
  getManifest(): Promise<Tour[]>;
  /** Resolves with the tour's `localPath`. A failed or aborted download rejects and leaves no file. */
  download(tourId: string, options?: DownloadOptions): Promise<string>;
}

/** The downloads on this device, by local path. */
export interface TourFiles {
  /** Returns undefined when the video no longer exists. */
  getMedia(localPath: string): Pick<Tour, "videoUrl" | "thumbUrl" | "sizeBytes"> | undefined;
  readCaptions(localPath: string): Promise<string>;
  /** Includes downloads that were interrupted. */
  listDownloads(): string[];
  deleteDownload(localPath: string): void;
}

export interface Connectivity {
  /** Reports the present state, and then each change. Returns an unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface TourServices {
  source: TourSource;
  connectivity: Connectivity;
  /** Null in a browser, which only streams. */
  files: TourFiles | null;
  fetchCaptions(captionsUrl: string): Promise<string>;
}

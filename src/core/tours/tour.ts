export interface TourMedia {
  videoUrl: string;
  thumbUrl: string;
  /** A WebVTT file. */
  captionsUrl?: string;
}

export interface Tour extends TourMedia {
  id: string;
  title: string;
  objectId: string;
  durationSec: number;
  /** The size of the video. */
  sizeBytes?: number;
  downloaded: boolean;
  /** The directory of the download. It is relative, because iOS moves the app's files at each update. */
  localPath?: string;
}

/** Lists the manifest's tours, each replaced by its download if it has one, and then the downloads that it omits. */
export function mergeTours(manifestTours: readonly Tour[], downloadedTours: readonly Tour[]): Tour[] {
  return [...new Map([...manifestTours, ...downloadedTours].map((tour) => [tour.id, tour])).values()];
}

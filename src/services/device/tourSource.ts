import { parseManifest } from "@/core/tours/parseManifest";
import type { Tour, TourMedia } from "@/core/tours/tour";

import type { DownloadOptions, TourSource } from "../tours";
import { fetchText } from "./tourHttp";

/** Saves the files of a tour and resolves with their local path. */
type MediaDownloader = (media: TourMedia, options?: DownloadOptions) => Promise<string>;

/** The tours of a static host. */
export function createTourSource(manifestUrl: string | undefined, downloadMedia: MediaDownloader): TourSource {
  let latestTours: Tour[] | undefined;

  async function getManifest(): Promise<Tour[]> {
    if (!manifestUrl) throw new Error("EXPO_PUBLIC_TOUR_MANIFEST_URL is not set.");
    const { text, url } = await fetchText(manifestUrl);
    latestTours = parseManifest(text, url);
    return latestTours;
  }

  return {
    getManifest,
    async download(tourId, options) {
      const tour = (latestTours ?? (await getManifest())).find(({ id }) => id === tourId);
      if (!tour) throw new Error(`Tour id "${tourId}" is not in the manifest.`);
      return downloadMedia(tour, options);
    },
  };
}

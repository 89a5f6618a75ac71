import type { TourServices } from "../tours";
import { connectivity } from "./connectivity";
import { downloadMedia, tourFiles } from "./tourFiles";
import { fetchText } from "./tourHttp";
import { createTourSource } from "./tourSource";

export const tours: TourServices = {
  source: createTourSource(process.env.EXPO_PUBLIC_TOUR_MANIFEST_URL, downloadMedia),
  connectivity,
  files: tourFiles,
  fetchCaptions: async (captionsUrl) => (await fetchText(captionsUrl)).text,
};

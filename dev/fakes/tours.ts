import { Asset } from "expo-asset";

import type { Tour } from "@/core/tours/tour";
import type { DownloadOptions, TourServices } from "@/services/tours";

import findingSouthThumbnail from "../tours/finding_south.jpg";
import findingSouthVideo from "../tours/finding_south.mp4";
import findingSouthCaptions from "../tours/finding_south.vtt";
import manifest from "../tours/manifest.json";
import orionThumbnail from "../tours/orion.jpg";
import orionVideo from "../tours/orion.mp4";
import orionCaptions from "../tours/orion.vtt";
import summerTriangleThumbnail from "../tours/summer_triangle.jpg";
import summerTriangleVideo from "../tours/summer_triangle.mp4";
import summerTriangleCaptions from "../tours/summer_triangle.vtt";

type FakeTour = Tour & Required<Pick<Tour, "captionsUrl" | "sizeBytes">>;

const ASSETS_BY_FILE_NAME: Record<string, number> = {
  "finding_south.jpg": findingSouthThumbnail,
  "finding_south.mp4": findingSouthVideo,
  "finding_south.vtt": findingSouthCaptions,
  "orion.jpg": orionThumbnail,
  "orion.mp4": orionVideo,
  "orion.vtt": orionCaptions,
  "summer_triangle.jpg": summerTriangleThumbnail,
  "summer_triangle.mp4": summerTriangleVideo,
  "summer_triangle.vtt": summerTriangleCaptions,
};

const DEFAULT_SCENARIO = {
  tourCount: 3,
  manifestDelayMs: 0,
  downloadDurationMs: 500,
  isHostUp: true,
  isConnected: true,
};

const SCENARIOS: Record<string, Partial<typeof DEFAULT_SCENARIO>> = {
  default: {},
  slow: { manifestDelayMs: 6000, downloadDurationMs: 20_000 },
  fail: { isHostUp: false },
  empty: { tourCount: 0 },
  offline: { isHostUp: false, isConnected: false },
  many: { tourCount: 1000 },
};

const DOWNLOAD_STEP_COUNT = 10;

function getAssetUrl(fileName: string): string {
  return Asset.fromModule(ASSETS_BY_FILE_NAME[fileName]).uri;
}

/** Beyond the rendered tours come numbered copies of them. */
function createTour(index: number): FakeTour {
  const entry = manifest[index % manifest.length];
  const isCopy = index >= manifest.length;
  return {
    ...entry,
    id: isCopy ? `${entry.id}-${index + 1}` : entry.id,
    title: isCopy ? `${entry.title} ${index + 1}` : entry.title,
    videoUrl: getAssetUrl(entry.videoUrl),
    thumbUrl: getAssetUrl(entry.thumbUrl),
    captionsUrl: getAssetUrl(entry.captionsUrl),
    downloaded: false,
  };
}

/** The local path of a fake download is its tour's id, and its files are the bundled ones. */
function getDownloadedTour(localPath: string): FakeTour {
  return createTour(
    Math.max(
      0,
      manifest.findIndex((entry) => localPath.startsWith(entry.id)),
    ),
  );
}

function waitMs(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, durationMs);
    signal?.addEventListener("abort", () => {
      clearTimeout(timer);
      reject(new Error("The download was aborted."));
    });
  });
}

async function fetchCaptions(captionsUrl: string): Promise<string> {
  return (await fetch(captionsUrl)).text();
}

export function createFakeTourServices(scenarioName = "default"): TourServices {
  if (!(scenarioName in SCENARIOS)) {
    throw new Error(`Unknown tours scenario "${scenarioName}". Valid scenarios: ${Object.keys(SCENARIOS).join(", ")}.`);
  }
  const scenario = { ...DEFAULT_SCENARIO, ...SCENARIOS[scenarioName] };

  function assertHostIsUp(): void {
    if (!scenario.isHostUp) throw new Error("The fake tour host is unreachable.");
  }

  async function getManifest(): Promise<Tour[]> {
    assertHostIsUp();
    if (scenario.manifestDelayMs > 0) await waitMs(scenario.manifestDelayMs);
    return Array.from({ length: scenario.tourCount }, (_, index) => createTour(index));
  }

  async function download(tourId: string, { signal, onProgress }: DownloadOptions = {}): Promise<string> {
    assertHostIsUp();
    const totalBytes = getDownloadedTour(tourId).sizeBytes;
    for (let step = 1; step <= DOWNLOAD_STEP_COUNT; step++) {
      await waitMs(scenario.downloadDurationMs / DOWNLOAD_STEP_COUNT, signal);
      onProgress?.({ bytesWritten: (totalBytes * step) / DOWNLOAD_STEP_COUNT, totalBytes });
    }
    return tourId;
  }

  return {
    source: { getManifest, download },
    connectivity: {
      subscribe(listener) {
        listener(scenario.isConnected);
        return () => {};
      },
    },
    files: {
      getMedia(localPath) {
        const { videoUrl, thumbUrl, sizeBytes } = getDownloadedTour(localPath);
        return { videoUrl, thumbUrl, sizeBytes };
      },
      readCaptions: (localPath) => fetchCaptions(getDownloadedTour(localPath).captionsUrl),
      listDownloads: () => [],
      deleteDownload() {},
    },
    fetchCaptions,
  };
}

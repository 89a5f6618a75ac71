import type { Tour } from "@/core/tours/tour";
import type { DownloadProgress, TourServices } from "@/services/tours";

import type { RecordStore } from "../records/recordStore";
import { createStore, type ReadableStore } from "../store";

export type ManifestStatus = "idle" | "loading" | "loaded" | "failed";

interface ActiveDownload extends DownloadProgress {
  controller: AbortController;
}

export interface TourLibrary {
  manifestStatus: ReadableStore<ManifestStatus>;
  /** By tour id. */
  activeDownloads: ReadableStore<ReadonlyMap<string, ActiveDownload>>;
  /** Fetches the manifest into the cache. A failure leaves the cache as it was. */
  refreshManifest(): Promise<void>;
  downloadTour(tour: Tour): Promise<"downloaded" | "cancelled" | "failed">;
  cancelDownload(tourId: string): void;
  removeDownload(tour: Tour): Promise<void>;
  /** Deletes the files of downloads that were interrupted when the app was killed. */
  deleteOrphanedFiles(): void;
}

export function createTourLibrary(
  { source, files }: TourServices,
  getCache: () => RecordStore<readonly Tour[]>,
  getDownloads: () => RecordStore<readonly Tour[]>,
): TourLibrary {
  const manifestStatus = createStore<ManifestStatus>("idle");
  const activeDownloads = createStore<ReadonlyMap<string, ActiveDownload>>(new Map());

  function setActiveDownload(tourId: string, download: ActiveDownload | null): void {
    const downloads = new Map(activeDownloads.getValue());
    if (download) downloads.set(tourId, download);
    else downloads.delete(tourId);
    activeDownloads.setValue(downloads);
  }

  async function refreshManifest(): Promise<void> {
    if (manifestStatus.getValue() === "loading") return;
    manifestStatus.setValue("loading");
    try {
      const tours = await source.getManifest();
      void getCache().updateValue(() => tours);
      manifestStatus.setValue("loaded");
    } catch {
      manifestStatus.setValue("failed");
    }
  }

  async function removeDownload({ id, localPath }: Tour): Promise<void> {
    if (localPath) files?.deleteDownload(localPath);
    await getDownloads().updateValue((tours) => tours.filter((tour) => tour.id !== id));
  }

  async function downloadTour(tour: Tour): ReturnType<TourLibrary["downloadTour"]> {
    if (activeDownloads.getValue().has(tour.id)) return "cancelled";
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: DownloadProgress): void => setActiveDownload(tour.id, { ...progress, controller });
    onProgress({ bytesWritten: 0, totalBytes: tour.sizeBytes ?? -1 });
    try {
      const download = { ...tour, downloaded: true, localPath: await source.download(tour.id, { signal, onProgress }) };
      const isSaved = await getDownloads().updateValue((tours) => [
        ...tours.filter(({ id }) => id !== tour.id),
        download,
      ]);
      if (isSaved && !signal.aborted) return "downloaded";
      await removeDownload(download);
    } catch {
      // The source has deleted its files, and the signal tells a cancellation from a failure.
    } finally {
      setActiveDownload(tour.id, null);
    }
    return signal.aborted ? "cancelled" : "failed";
  }

  function deleteOrphanedFiles(): void {
    const downloads = getDownloads();
    if (!files || downloads.status.getValue() !== "loaded" || activeDownloads.getValue().size > 0) return;
    const recordedPaths = new Set(downloads.getValue().map((tour) => tour.localPath));
    try {
      for (const localPath of files.listDownloads()) {
        if (!recordedPaths.has(localPath)) files.deleteDownload(localPath);
      }
    } catch {
      // The next launch tries again.
    }
  }

  return {
    manifestStatus,
    activeDownloads,
    refreshManifest,
    downloadTour,
    cancelDownload: (tourId) => activeDownloads.getValue().get(tourId)?.controller.abort(),
    removeDownload,
    deleteOrphanedFiles,
  };
}

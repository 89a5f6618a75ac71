import type { Tour } from "@/core/tours/tour";
import type { DownloadProgress } from "@/services/tours";
import { useNotices } from "@/state/NoticeProvider";
import { useServices } from "@/state/services";
import { useStoreSelector } from "@/state/store";
import { useTourLibrary } from "@/state/tours/ToursProvider";

interface TourDownload {
  isSupported: boolean;
  /** Defined while the download runs. */
  progress: DownloadProgress | undefined;
  startDownload(): void;
  cancelDownload(): void;
  removeDownload(): void;
}

export function useTourDownload(tour: Tour): TourDownload {
  const library = useTourLibrary();
  const { showNotice } = useNotices();

  async function startDownload(): Promise<void> {
    if ((await library.downloadTour(tour)) !== "failed") return;
    showNotice("The tour could not be downloaded. Check your connection and free space.", {
      label: "Retry",
      onPress: startDownload,
    });
  }

  return {
    isSupported: useServices().tours.files !== null,
    progress: useStoreSelector(library.activeDownloads, (downloads) => downloads.get(tour.id)),
    startDownload,
    cancelDownload: () => library.cancelDownload(tour.id),
    removeDownload: () => library.removeDownload(tour).catch(() => showNotice("The download could not be removed")),
  };
}

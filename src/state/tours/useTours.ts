import { useEffect, useMemo, useState } from "react";

import { tourCacheRecord, tourDownloadsRecord } from "@/core/records/tours";
import { mergeTours, type Tour } from "@/core/tours/tour";

import { useIsRecordLoading, useRecord } from "../records/useRecord";
import { useServices } from "../services";
import { useStoreValue } from "../store";
import type { ManifestStatus } from "./tourLibrary";
import { useTourLibrary } from "./ToursProvider";

export interface TourList {
  /** The `videoUrl` and `thumbUrl` of a downloaded tour are local files. */
  tours: readonly Tour[];
  status: Exclude<ManifestStatus, "idle">;
}

/** Returns the cached and downloaded tours at once. Its first use after launch fetches the manifest. */
export function useTours(): TourList {
  const { files } = useServices().tours;
  const library = useTourLibrary();
  const manifestStatus = useStoreValue(library.manifestStatus);
  const [cachedTours] = useRecord(tourCacheRecord);
  const [downloads] = useRecord(tourDownloadsRecord);
  const recordsLoading = [useIsRecordLoading(tourCacheRecord), useIsRecordLoading(tourDownloadsRecord)];

  useEffect(() => {
    if (manifestStatus === "idle") void library.refreshManifest();
  }, [library, manifestStatus]);

  const tours = useMemo(() => {
    const existingDownloads = downloads.flatMap((tour) => {
      const media = tour.localPath && files?.getMedia(tour.localPath);
      return media ? [{ ...tour, ...media }] : [];
    });
    return mergeTours(cachedTours, existingDownloads);
  }, [cachedTours, downloads, files]);

  return { tours, status: manifestStatus === "idle" || recordsLoading.includes(true) ? "loading" : manifestStatus };
}

export function useIsConnected(): boolean {
  const { connectivity } = useServices().tours;
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}

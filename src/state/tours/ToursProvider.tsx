import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { tourCacheRecord, tourDownloadsRecord } from "@/core/records/tours";

import { createRequiredContext } from "../createRequiredContext";
import { useRecordRegistry } from "../records/RecordsProvider";
import { useServices } from "../services";
import { createTourLibrary, type TourLibrary } from "./tourLibrary";

const CLEANUP_DELAY_MS = 10_000;

const [ToursContext, useTourLibrary] = createRequiredContext<TourLibrary>("tours");
export { useTourLibrary };

/** Reads no record and makes no request at launch. */
export function ToursProvider({ children }: { children: ReactNode }): ReactElement {
  const { tours } = useServices();
  const { getStore } = useRecordRegistry();
  const [library] = useState(() =>
    createTourLibrary(
      tours,
      () => getStore(tourCacheRecord),
      () => getStore(tourDownloadsRecord),
    ),
  );

  useEffect(() => {
    let unsubscribe: (() => void) | undefined;
    const timer = setTimeout(() => {
      library.deleteOrphanedFiles();
      // The call above does nothing if the record is still being read.
      unsubscribe = getStore(tourDownloadsRecord).status.subscribe(library.deleteOrphanedFiles);
    }, CLEANUP_DELAY_MS);
    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }, [library, getStore]);

  return <ToursContext value={library}>{children}</ToursContext>;
}

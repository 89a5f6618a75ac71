import { useCallback, useMemo, useState } from "react";

import {
  createEventFeed,
  extendEventFeed,
  isFeedComplete,
  loadEventStars,
  type EventFeed,
  type EventQuery,
} from "@/core/planning/events/eventFeed";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useTimeSlicedTask } from "@/hooks/useTimeSlicedTask";
import { useCatalog } from "@/state/catalog";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

export interface EventFeedState {
  feed: EventFeed | undefined;
  status: "searching" | "idle" | "complete" | "failed";
  /** Whether the last page added no event. */
  isLastPageEmpty: boolean;
  /** Searches one more page. It does nothing unless the status is "idle". */
  loadMore(): void;
  retry(): void;
}

export function useEventFeed({
  startUtcMs,
  kinds,
  isVisibleOnly,
}: Pick<EventQuery, "startUtcMs" | "kinds" | "isVisibleOnly">): EventFeedState {
  const catalog = useCatalog();
  const { site, timeZone } = useActiveLocation();
  const {
    value: stars,
    status: starStatus,
    retry,
  } = useAsyncValue(useCallback(() => loadEventStars(catalog), [catalog]));
  const emptyFeed = useMemo(
    () => stars && createEventFeed({ site, timeZone, startUtcMs, stars, kinds, isVisibleOnly }),
    [site, timeZone, startUtcMs, stars, kinds, isVisibleOnly],
  );
  const [loadedFeed, setLoadedFeed] = useState<EventFeed>();
  const baseFeed = loadedFeed?.query === emptyFeed?.query ? loadedFeed : emptyFeed;
  const { progress, result } = useTimeSlicedTask(useCallback(() => baseFeed && extendEventFeed(baseFeed), [baseFeed]));

  function getStatus(): EventFeedState["status"] {
    if (starStatus === "failed") return "failed";
    if (!result) return "searching";
    return isFeedComplete(result) ? "complete" : "idle";
  }

  return {
    feed: result ?? progress ?? baseFeed,
    status: getStatus(),
    isLastPageEmpty: result?.events.length === baseFeed?.events.length,
    loadMore() {
      if (getStatus() === "idle") setLoadedFeed(result);
    },
    retry,
  };
}

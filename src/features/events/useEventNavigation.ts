import { useCallback, useState } from "react";

import type { SkyEvent } from "@/core/planning/events/types";
import { findNightEpochDay, getEpochDayUtcMs } from "@/core/planning/night/nightDate";
import { MS_PER_DAY, MS_PER_HOUR } from "@/core/time/units";
import { useShowInSky } from "@/navigation/useShowInSky";
import { useCatalog } from "@/state/catalog";
import { useSkyTime } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useSkyViewStores } from "@/state/SkyViewProvider";

interface EventNavigation {
  /** Where the list starts: on the sky's date, unless the sky is there because an event was shown. */
  startUtcMs: number;
  showEvent(event: SkyEvent): void;
}

export function useEventNavigation(): EventNavigation {
  const catalog = useCatalog();
  const showInSky = useShowInSky();
  const { selectedObject } = useSkyViewStores();
  const { site, timeZone } = useActiveLocation();
  const skyUtcMs = useSkyTime(MS_PER_HOUR);
  const [visit, setVisit] = useState<{ viewUtcMs: number; startEpochDay: number }>();
  const isVisitingEvent = visit && Math.abs(skyUtcMs - visit.viewUtcMs) < MS_PER_DAY;
  const startEpochDay = isVisitingEvent ? visit.startEpochDay : findNightEpochDay(site, timeZone, skyUtcMs);

  const showEvent = useCallback(
    async ({ view: { utcMs, target, objectId, fovDeg } }: SkyEvent) => {
      // The object of every listed event is already in memory.
      const object = objectId === null ? undefined : await catalog.loadObject(objectId);
      setVisit({ viewUtcMs: utcMs, startEpochDay });
      selectedObject.setValue(null);
      showInSky({ object, target, utcMs, fovDeg });
    },
    [catalog, selectedObject, showInSky, startEpochDay],
  );

  return { startUtcMs: getEpochDayUtcMs(startEpochDay, 0, timeZone), showEvent };
}

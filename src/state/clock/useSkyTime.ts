import { useCallback, useEffect, useMemo, useState } from "react";

import { createSky } from "@/core/astro/sky";
import type { Sky } from "@/core/astro/types";
import type { TimeFormat } from "@/core/time/formatTime";
import { MS_PER_SECOND } from "@/core/time/units";
import { useIsScreenActive } from "@/hooks/useIsScreenActive";

import { useActiveLocation, useLocationStores } from "../location/ActiveLocationProvider";
import { useServices } from "../services";
import { useSkyClock } from "./SkyClockProvider";

/** Text cannot be read faster than this, however fast time plays or is scrubbed. */
const MIN_UPDATE_INTERVAL_MS = 200;

function isSameSecond(firstUtcMs: number, secondUtcMs: number): boolean {
  return Math.floor(firstUtcMs / MS_PER_SECOND) === Math.floor(secondUtcMs / MS_PER_SECOND);
}

/** Returns the sky's time. While the screen is active it updates on every jump and each `resolutionMs` of sky time. */
export function useSkyTime(resolutionMs = MS_PER_SECOND): number {
  const clock = useSkyClock();
  const isActive = useIsScreenActive();
  const [utcMs, setUtcMs] = useState(clock.getUtcMs);

  useEffect(() => {
    if (!isActive) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTime({ isActivation } = { isActivation: false }): void {
      clearTimeout(timer);
      const currentUtcMs = clock.getUtcMs();
      // A running clock has moved a little since the first render, which is no reason to render the screen again.
      setUtcMs((shownUtcMs) => (isActivation && isSameSecond(shownUtcMs, currentUtcMs) ? shownUtcMs : currentUtcMs));
      if (clock.getSpeed() === 0) return;
      const nextTickUtcMs = (Math.floor(currentUtcMs / resolutionMs) + 1) * resolutionMs;
      timer = setTimeout(
        updateTime,
        Math.max(MIN_UPDATE_INTERVAL_MS, (nextTickUtcMs - currentUtcMs) / clock.getSpeed()),
      );
    }
    updateTime({ isActivation: true });
    const unsubscribe = clock.subscribe(updateTime);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, isActive, resolutionMs]);

  return utcMs;
}

/** Returns the sky of the active location at `useSkyTime(resolutionMs)`. */
export function useSky(resolutionMs?: number): Sky {
  const { site } = useActiveLocation();
  const utcMs = useSkyTime(resolutionMs);
  return useMemo(() => createSky(site, utcMs), [site, utcMs]);
}

/** Returns a stable function that computes the present sky, for event handlers and frame loops. */
export function useSkyGetter(): () => Sky {
  const { activeLocation } = useLocationStores();
  const clock = useSkyClock();
  return useCallback(() => createSky(activeLocation.getValue().site, clock.getUtcMs()), [activeLocation, clock]);
}

/** The active location's zone, with the device's 12- or 24-hour preference. */
export function useTimeFormat(): TimeFormat {
  const { timeZone } = useActiveLocation();
  const { uses24HourClock } = useServices();
  return useMemo(() => ({ timeZone, uses24HourClock }), [timeZone, uses24HourClock]);
}

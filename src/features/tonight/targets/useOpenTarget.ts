import type { Night } from "@/core/planning/night/night";
import { findNightEpochDay } from "@/core/planning/night/nightDate";
import { useOpenObjectDetail } from "@/navigation/useOpenObjectDetail";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

/**
 * Returns a function that opens a target's page. That page describes the sky's time, so a sky that is on another night
 * than `night` is first paused at `utcMs`, which is not saved.
 */
export function useOpenTarget(night: Night): (objectId: string, utcMs?: number) => void {
  const clock = useSkyClock();
  const { timeZone } = useActiveLocation();
  const openObjectDetail = useOpenObjectDetail();

  return (objectId, utcMs = night.midnightUtcMs) => {
    const skyEpochDay = findNightEpochDay(night.site, timeZone, clock.getUtcMs());
    if (skyEpochDay !== night.epochDay) clock.pauseAt(utcMs, { isSaved: false });
    openObjectDetail(objectId);
  };
}

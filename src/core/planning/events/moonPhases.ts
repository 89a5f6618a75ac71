import type { Site, TimeInterval } from "@/core/astro/types";

import { createEventId, MOON } from "./eventObjects";
import { DISK_FOV_DEG, planNightViewing, WIDE_FOV_DEG } from "./eventView";
import { findQuarterCrossings, getLongitudeFromSunDeg } from "./geometry";
import type { MoonPhaseEvent } from "./types";

const PHASES = ["new", "firstQuarter", "full", "lastQuarter"] as const;

/** Returns 0 at new Moon, 90 at first quarter, 180 at full Moon and 270 at last quarter. */
export function getMoonPhaseDeg(utcMs: number): number {
  return getLongitudeFromSunDeg(MOON.target, utcMs);
}

export function findMoonPhases(site: Site, interval: TimeInterval): MoonPhaseEvent[] {
  return findQuarterCrossings(getMoonPhaseDeg, interval).map(({ utcMs, quarterIndex }) => {
    const phase = PHASES[quarterIndex];
    return {
      kind: "moonPhase",
      id: createEventId("moonPhase", phase, utcMs),
      utcMs,
      phase,
      ...planNightViewing(MOON, site, utcMs, phase === "new" ? WIDE_FOV_DEG : DISK_FOV_DEG),
    };
  });
}

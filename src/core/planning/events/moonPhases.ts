import { getMoonPhaseDeg } from "@/core/astro/moonPhase";
import type { Site, TimeInterval } from "@/core/astro/types";

import { createEventId, MOON } from "./eventObjects";
import { DISK_FOV_DEG, planNightViewing, WIDE_FOV_DEG } from "./eventView";
import { findQuarterCrossings } from "./geometry";
import type { MoonPhaseEvent } from "./types";

const PHASES = ["new", "firstQuarter", "full", "lastQuarter"] as const;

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

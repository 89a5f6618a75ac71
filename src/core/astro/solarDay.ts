import { MS_PER_DAY } from "@/core/time/units";

import type { Site, TimeInterval } from "./types";

/** Returns the day that holds `utcMs`, from midnight to midnight in local mean solar time. */
export function getSolarDay(site: Site, utcMs: number): TimeInterval {
  const offsetMs = (site.lonDeg / 360) * MS_PER_DAY;
  const startUtcMs = Math.round(Math.floor((utcMs + offsetMs) / MS_PER_DAY) * MS_PER_DAY - offsetMs);
  return { startUtcMs, endUtcMs: startUtcMs + MS_PER_DAY };
}

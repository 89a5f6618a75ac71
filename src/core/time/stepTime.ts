import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from "./units";
import { getWallClock, patchWallClock, resolveWallClock, type WallClock } from "./wallClock";

export type TimeStepUnit = "minute" | "hour" | "day" | "year";

function addCalendarUnits(wallClock: WallClock, unit: "day" | "year", count: number): WallClock {
  if (unit === "day") return { ...wallClock, day: wallClock.day + count };
  return patchWallClock(wallClock, { year: wallClock.year + count });
}

/**
 * Moves `utcMs` by `count` units. Minutes and hours are elapsed time. Days and years keep the wall clock of
 * `timeZone`, and 29 February becomes 28 February in a common year. The result may be outside the supported range.
 */
export function stepTime(utcMs: number, unit: TimeStepUnit, count: number, timeZone: string): number {
  if (count === 0) return utcMs;
  if (unit === "minute") return utcMs + count * MS_PER_MINUTE;
  if (unit === "hour") return utcMs + count * MS_PER_HOUR;

  const subsecondMs = utcMs - Math.floor(utcMs / MS_PER_SECOND) * MS_PER_SECOND;
  const wallClock = addCalendarUnits(getWallClock(utcMs, timeZone), unit, count);
  const steppedUtcMs = resolveWallClock(wallClock, timeZone).utcMs + subsecondMs;

  // A step back into a date that the zone omitted (Samoa, 30 December 2011) resolves forward to the start time.
  return steppedUtcMs === utcMs ? stepTime(utcMs, unit, count - 1, timeZone) : steppedUtcMs;
}

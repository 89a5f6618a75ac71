import { getDurationMs } from "@/core/astro/timeInterval";
import type { TimeInterval } from "@/core/astro/types";

import { getUtcOffsetMs } from "./timeZone";
import { MS_PER_HOUR } from "./units";
import { getWallClock } from "./wallClock";

const LABEL_STEPS_HOURS = [1, 2, 3, 4, 6];

/** Returns the instants in `axis` at which the wall clock shows a whole hour. A clock change repeats or omits one. */
export function listHourTicks(axis: TimeInterval, timeZone: string): { utcMs: number; hour: number }[] {
  const getNextHourUtcMs = (utcMs: number) => {
    const offsetMs = getUtcOffsetMs(utcMs + MS_PER_HOUR, timeZone);
    return (Math.floor((utcMs + offsetMs) / MS_PER_HOUR) + 1) * MS_PER_HOUR - offsetMs;
  };
  const ticks = [];
  for (let utcMs = getNextHourUtcMs(axis.startUtcMs); utcMs < axis.endUtcMs; utcMs = getNextHourUtcMs(utcMs)) {
    ticks.push({ utcMs, hour: getWallClock(utcMs, timeZone).hour });
  }
  return ticks;
}

/** Returns the fewest hours between labels at which they do not overlap, on an `axis` drawn `axisWidth` wide. */
export function getLabelStepHours(axis: TimeInterval, axisWidth: number, labelWidth: number): number {
  const hourWidth = (axisWidth * MS_PER_HOUR) / getDurationMs(axis);
  return LABEL_STEPS_HOURS.find((stepHours) => stepHours * hourWidth >= labelWidth) ?? 12;
}

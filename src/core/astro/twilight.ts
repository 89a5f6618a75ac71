import { createBodyTarget } from "./bodies";
import { findIntervalsAboveHorizon } from "./riseSet";
import { isInInterval } from "./timeInterval";
import { createTrack, findIntervalsAbove } from "./track";
import type { Site, TimeInterval } from "./types";

/** The geometric altitude of the Sun's centre at the dark end of each twilight. */
export const TWILIGHT_SUN_ALT_DEG = { civil: -6, nautical: -12, astronomical: -18 } as const;

export type DaylightPhase = "day" | keyof typeof TWILIGHT_SUN_ALT_DEG | "night";

export interface TwilightBand extends TimeInterval {
  phase: DaylightPhase;
}

/** Divides `interval` into consecutive bands of day, twilight and night. */
export function findTwilightBands(site: Site, interval: TimeInterval): TwilightBand[] {
  const sunTrack = createTrack(createBodyTarget("sun"), site);
  // From brightest to darkest. Each level's intervals enclose those of the level before it.
  const levels: { phase: DaylightPhase; intervals: TimeInterval[] }[] = [
    { phase: "day", intervals: findIntervalsAboveHorizon(sunTrack, interval) },
    { phase: "civil", intervals: findIntervalsAbove(sunTrack, TWILIGHT_SUN_ALT_DEG.civil, interval) },
    { phase: "nautical", intervals: findIntervalsAbove(sunTrack, TWILIGHT_SUN_ALT_DEG.nautical, interval) },
    { phase: "astronomical", intervals: findIntervalsAbove(sunTrack, TWILIGHT_SUN_ALT_DEG.astronomical, interval) },
  ];

  const allIntervals = [interval, ...levels.flatMap((level) => level.intervals)];
  const boundariesUtcMs = [...new Set(allIntervals.flatMap(({ startUtcMs, endUtcMs }) => [startUtcMs, endUtcMs]))];
  boundariesUtcMs.sort((a, b) => a - b);

  return boundariesUtcMs.slice(0, -1).map((startUtcMs, index) => {
    const level = levels.find(({ intervals }) => intervals.some((candidate) => isInInterval(startUtcMs, candidate)));
    return { phase: level?.phase ?? "night", startUtcMs, endUtcMs: boundariesUtcMs[index + 1] };
  });
}

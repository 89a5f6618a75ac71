import { findMinimum, findRoot, type TimeFunction } from "@/core/astro/numericSearch";
import { createIntervalAround } from "@/core/astro/timeInterval";
import { getAltitudeSample, type Track } from "@/core/astro/track";
import type { TimeInterval } from "@/core/astro/types";
import { MS_PER_HOUR } from "@/core/time/units";

import type { Contacts } from "./types";

/** Bounds the time from a geocentric alignment to the peak at any site, and from the peak to any contact. */
export const MAX_PEAK_OFFSET_MS = 4 * MS_PER_HOUR;

export function findPeakUtcMs(getSeparation: TimeFunction, alignmentUtcMs: number): number {
  return findMinimum(getSeparation, createIntervalAround(alignmentUtcMs, MAX_PEAK_OFFSET_MS));
}

/** Returns the zeros of `getGapDeg` on each side of the peak, or null if the gap does not close. */
export function findContacts(getGapDeg: TimeFunction, peakUtcMs: number, track: Track): Contacts | null {
  if (getGapDeg(peakUtcMs) >= 0) return null;
  const { startUtcMs, endUtcMs } = createIntervalAround(peakUtcMs, MAX_PEAK_OFFSET_MS);
  return {
    start: getAltitudeSample(track, findRoot(getGapDeg, { startUtcMs, endUtcMs: peakUtcMs })),
    end: getAltitudeSample(track, findRoot(getGapDeg, { startUtcMs: peakUtcMs, endUtcMs })),
  };
}

export function getContactInterval({ start, end }: Contacts): TimeInterval {
  return { startUtcMs: start.utcMs, endUtcMs: end.utcMs };
}

import { clampNumber } from "@/core/math/scalar";

import type { TimeInterval } from "./types";

export function isInInterval(utcMs: number, { startUtcMs, endUtcMs }: TimeInterval): boolean {
  return utcMs >= startUtcMs && utcMs < endUtcMs;
}

export function createIntervalAround(utcMs: number, halfDurationMs: number): TimeInterval {
  return { startUtcMs: utcMs - halfDurationMs, endUtcMs: utcMs + halfDurationMs };
}

export function padInterval({ startUtcMs, endUtcMs }: TimeInterval, paddingMs: number): TimeInterval {
  return { startUtcMs: startUtcMs - paddingMs, endUtcMs: endUtcMs + paddingMs };
}

export function getDurationMs({ startUtcMs, endUtcMs }: TimeInterval): number {
  return endUtcMs - startUtcMs;
}

export function clampToInterval(utcMs: number, { startUtcMs, endUtcMs }: TimeInterval): number {
  return clampNumber(utcMs, startUtcMs, endUtcMs);
}

/** Returns the times that lie in both lists. If each list is in order and free of overlaps, so is the result. */
export function intersectIntervals(first: readonly TimeInterval[], second: readonly TimeInterval[]): TimeInterval[] {
  return first
    .flatMap((a) =>
      second.map((b) => ({
        startUtcMs: Math.max(a.startUtcMs, b.startUtcMs),
        endUtcMs: Math.min(a.endUtcMs, b.endUtcMs),
      })),
    )
    .filter((overlap) => getDurationMs(overlap) > 0);
}

/** Divides `interval` into consecutive parts of `maxDurationMs`. The last part can be shorter. */
export function splitInterval(interval: TimeInterval, maxDurationMs: number): TimeInterval[] {
  const parts: TimeInterval[] = [];
  for (let { startUtcMs } = interval; startUtcMs < interval.endUtcMs; startUtcMs += maxDurationMs) {
    parts.push({ startUtcMs, endUtcMs: Math.min(startUtcMs + maxDurationMs, interval.endUtcMs) });
  }
  return parts;
}

export function getTotalDurationMs(intervals: readonly TimeInterval[]): number {
  return intervals.reduce((totalMs, interval) => totalMs + getDurationMs(interval), 0);
}

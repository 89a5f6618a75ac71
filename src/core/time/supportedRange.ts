import { resolveWallClock } from "./wallClock";

export const MIN_YEAR = 1800;
export const MAX_YEAR = 2200;
export const OUT_OF_RANGE_MESSAGE = "Date outside supported range";

function getYearStartUtcMs(year: number, timeZone: string): number {
  return resolveWallClock({ year, month: 1, day: 1, hour: 0, minute: 0, second: 0 }, timeZone).utcMs;
}

/** Returns the first millisecond of `MIN_YEAR` and the last of `MAX_YEAR` on the wall clock of `timeZone`. */
export function getSupportedRange(timeZone: string): { minUtcMs: number; maxUtcMs: number } {
  return {
    minUtcMs: getYearStartUtcMs(MIN_YEAR, timeZone),
    maxUtcMs: getYearStartUtcMs(MAX_YEAR + 1, timeZone) - 1,
  };
}

export function isInSupportedRange(utcMs: number, timeZone: string): boolean {
  const { minUtcMs, maxUtcMs } = getSupportedRange(timeZone);
  return utcMs >= minUtcMs && utcMs <= maxUtcMs;
}

import { createBodyTarget } from "@/core/astro/bodies";
import { getHorizonHeightDeg } from "@/core/astro/riseSet";
import { getSolarDay } from "@/core/astro/solarDay";
import { createIntervalAround } from "@/core/astro/timeInterval";
import { createTrack } from "@/core/astro/track";
import type { Site, TimeInterval } from "@/core/astro/types";
import { clampNumber } from "@/core/math/scalar";
import { MAX_YEAR, MIN_YEAR } from "@/core/time/supportedRange";
import { getUtcOffsetMs } from "@/core/time/timeZone";
import { MS_PER_DAY, MS_PER_HOUR } from "@/core/time/units";
import { resolveWallClock } from "@/core/time/wallClock";

// A night is identified by the epoch day of its evening: the local calendar date, counted in days from 1970-01-01.

export const MIN_EPOCH_DAY = Date.UTC(MIN_YEAR, 0, 1) / MS_PER_DAY;
export const MAX_EPOCH_DAY = Date.UTC(MAX_YEAR, 11, 31) / MS_PER_DAY;

/** However early the Sun rises, a night lasts this long after solar midnight. */
const MIN_MORNING_DURATION_MS = 4 * MS_PER_HOUR;

/** Returns the instant at which the wall clock of `timeZone` shows `hour` o'clock on `epochDay`. */
export function getEpochDayUtcMs(epochDay: number, hour: number, timeZone: string): number {
  return resolveWallClock({ year: 1970, month: 1, day: 1 + epochDay, hour, minute: 0, second: 0 }, timeZone).utcMs;
}

/** Returns the night of `epochDay`, from noon to noon in local mean solar time. */
export function getNightInterval(site: Site, timeZone: string, epochDay: number): TimeInterval {
  // Just before 12:00, so that where the zone is exactly 12 hours from solar time, solar noon is at 00:00 of this date.
  const midnightUtcMs = getSolarDay(site, getEpochDayUtcMs(epochDay, 12, timeZone) - 1).endUtcMs;
  return createIntervalAround(midnightUtcMs, MS_PER_DAY / 2);
}

/** Returns the night under way at `utcMs` or, from sunrise on, the next one. In polar night it changes at noon. */
export function findNightEpochDay(site: Site, timeZone: string, utcMs: number): number {
  const midnightUtcMs = getSolarDay(site, utcMs).startUtcMs;
  const noonUtcMs = midnightUtcMs + MS_PER_DAY / 2;
  const isNightUnderWay =
    utcMs < midnightUtcMs + MIN_MORNING_DURATION_MS ||
    (utcMs < noonUtcMs && getHorizonHeightDeg(createTrack(createBodyTarget("sun"), site), utcMs) < 0);
  const epochDay = Math.floor((noonUtcMs + getUtcOffsetMs(noonUtcMs, timeZone)) / MS_PER_DAY);
  return clampNumber(isNightUnderWay ? epochDay - 1 : epochDay, MIN_EPOCH_DAY, MAX_EPOCH_DAY);
}

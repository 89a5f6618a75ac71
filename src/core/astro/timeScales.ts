import { MakeTime, SetDeltaTFunction, type AstroTime } from "astronomy-engine";

import deltaTTable from "@assets/ephemeris/delta_t.json";

import { clampNumber, interpolateNumber } from "@/core/math/scalar";
import { MS_PER_DAY } from "@/core/time/units";

export const DAYS_PER_YEAR = 365.25;

const J2000_UTC_MS = Date.UTC(2000, 0, 1, 12);

/** Returns Terrestrial Time minus Universal Time. Outside 1800–2201 it holds the nearest tabulated value. */
function getDeltaTSeconds(utDays: number): number {
  const { firstYear, seconds } = deltaTTable;
  const position = clampNumber(2000 + utDays / DAYS_PER_YEAR - firstYear, 0, seconds.length - 1);
  return interpolateNumber(seconds[Math.floor(position)], seconds[Math.ceil(position)], position % 1);
}

// The library's default forecast is 7 s too high in 2027, which would shift eclipse contacts by 10 s.
SetDeltaTFunction(getDeltaTSeconds);

/**
 * Returns the instant in Universal Time (`ut`) and Terrestrial Time (`tt`), each in days since J2000. UTC is taken as
 * UT1; they differ by under 0.9 s.
 */
export function createAstroTime(utcMs: number): AstroTime {
  if (!Number.isFinite(utcMs)) throw new RangeError(`utcMs must be finite, but is ${utcMs}.`);
  return MakeTime((utcMs - J2000_UTC_MS) / MS_PER_DAY);
}

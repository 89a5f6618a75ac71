import { getGeocentricPosition, getLongitudeFromSunDeg } from "@/core/astro/geocentric";
import { findCrossings, findLocalMinima, type TimeFunction } from "@/core/astro/numericSearch";
import { getTargetDirection } from "@/core/astro/observation";
import type { Sky, Target, TimeInterval } from "@/core/astro/types";
import { RAD_PER_DEG, wrapDegrees } from "@/core/math/scalar";
import { getSeparationDeg } from "@/core/math/vector";
import { MS_PER_DAY } from "@/core/time/units";

/** A minimum of the geocentric separation of two targets. */
export interface Approach {
  utcMs: number;
  separationDeg: number;
}

/** Resolves the Moon's quarters and Mercury's retrograde loops, which are the fastest geocentric cycles. */
export const ORBIT_SEARCH_STEP_MS = 2 * MS_PER_DAY;

export function getGeocentricSeparationDeg(first: Target, second: Target, utcMs: number): number {
  return getSeparationDeg(getGeocentricPosition(first, utcMs), getGeocentricPosition(second, utcMs));
}

export function getTopocentricSeparationDeg(first: Target, second: Target, sky: Sky): number {
  return getSeparationDeg(getTargetDirection(first, sky), getTargetDirection(second, sky));
}

export function findApproaches(first: Target, second: Target, interval: TimeInterval): Approach[] {
  const getPairSeparationDeg = (utcMs: number) => getGeocentricSeparationDeg(first, second, utcMs);
  return findLocalMinima(getPairSeparationDeg, interval, ORBIT_SEARCH_STEP_MS).map((utcMs) => ({
    utcMs,
    separationDeg: getPairSeparationDeg(utcMs),
  }));
}

/** Returns the times at which an angle equals `quarterIndex` · 90°. */
export function findQuarterCrossings(
  getAngleDeg: TimeFunction,
  interval: TimeInterval,
): { utcMs: number; quarterIndex: number }[] {
  const getDoubleAngleSine = (utcMs: number) => Math.sin(2 * getAngleDeg(utcMs) * RAD_PER_DEG);
  return findCrossings(getDoubleAngleSine, interval, ORBIT_SEARCH_STEP_MS).map(({ utcMs }) => ({
    utcMs,
    quarterIndex: Math.round(wrapDegrees(getAngleDeg(utcMs)) / 90) % 4,
  }));
}

/** Returns the times at which an angle equals `angleDeg`. */
export function findAngleCrossings(getAngleDeg: TimeFunction, angleDeg: number, interval: TimeInterval): number[] {
  const getOffsetRad = (utcMs: number) => (getAngleDeg(utcMs) - angleDeg) * RAD_PER_DEG;
  return findCrossings((utcMs) => Math.sin(getOffsetRad(utcMs)), interval, ORBIT_SEARCH_STEP_MS)
    .map((crossing) => crossing.utcMs)
    .filter((utcMs) => Math.cos(getOffsetRad(utcMs)) > 0);
}

/** Returns the times at which the target has the Sun's longitude (`angleDeg` 0) or the opposite one (180). */
export function findSyzygies(target: Target, angleDeg: 0 | 180, interval: TimeInterval): number[] {
  return findAngleCrossings((utcMs) => getLongitudeFromSunDeg(target, utcMs), angleDeg, interval);
}

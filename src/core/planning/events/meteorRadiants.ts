import { ECLIPTIC_TO_J2000, getEarthPosition } from "@/core/astro/ephemeris";
import { createAstroTime } from "@/core/astro/timeScales";
import type { FixedTarget } from "@/core/astro/types";
import { applyRotation, invertRotation } from "@/core/math/rotation";
import { createDirection, getSphericalAngles, scaleVector } from "@/core/math/vector";

import { ANNUAL_SHOWERS, type MeteorShower } from "./meteorShowers";

export interface ShowerRadiant {
  shower: MeteorShower;
  radiant: FixedTarget;
}

/** A shower is listed as active for weeks, but is worth watching only in about this share of that time. */
const PEAK_ACTIVITY_FRACTION = 0.25;

/** In solar longitude. Covers the nights on both sides of the peak at any site. */
const MIN_PEAK_RADIUS_DEG = 1.6;

const J2000_TO_ECLIPTIC = invertRotation(ECLIPTIC_TO_J2000);

/** Returns the Sun's geometric longitude for equinox J2000, by which meteor showers are timed. */
export function getSolarLongitudeDeg(utcMs: number): number {
  const sunAu = scaleVector(getEarthPosition(createAstroTime(utcMs).tt), -1);
  return getSphericalAngles(applyRotation(J2000_TO_ECLIPTIC, sunAu)).lonDeg;
}

export function getRadiant(shower: MeteorShower, solarLongitudeDeg: number): FixedTarget {
  const { raDeg, decDeg, raDrift, decDrift } = shower.radiant;
  const offsetDeg = solarLongitudeDeg - shower.solarLongitudeDeg.peak;
  return { kind: "fixed", direction: createDirection(raDeg + raDrift * offsetDeg, decDeg + decDrift * offsetDeg) };
}

function isNearPeak({ solarLongitudeDeg: { start, peak, end } }: MeteorShower, longitudeDeg: number): boolean {
  const activityLimitDeg = longitudeDeg < peak ? peak - start : end - peak;
  return Math.abs(longitudeDeg - peak) <= Math.max(MIN_PEAK_RADIUS_DEG, PEAK_ACTIVITY_FRACTION * activityLimitDeg);
}

export function getShowersNearPeak(utcMs: number): ShowerRadiant[] {
  const longitudeDeg = getSolarLongitudeDeg(utcMs);
  return ANNUAL_SHOWERS.filter((shower) => isNearPeak(shower, longitudeDeg)).map((shower) => ({
    shower,
    radiant: getRadiant(shower, longitudeDeg),
  }));
}

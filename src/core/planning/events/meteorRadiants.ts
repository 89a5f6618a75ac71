import { ECLIPTIC_TO_J2000, getEarthPosition } from "@/core/astro/ephemeris";
import { createAstroTime } from "@/core/astro/timeScales";
import type { FixedTarget } from "@/core/astro/types";
import { applyRotation, invertRotation } from "@/core/math/rotation";
import { createDirection, getSphericalAngles, scaleVector } from "@/core/math/vector";

import { METEOR_SHOWERS, type MeteorShower } from "./meteorShowers";

export interface ActiveShower {
  shower: MeteorShower;
  radiant: FixedTarget;
}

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

/** Cheap enough to call on every frame. */
export function getActiveShowers(utcMs: number): ActiveShower[] {
  const longitudeDeg = getSolarLongitudeDeg(utcMs);
  return METEOR_SHOWERS.filter(
    ({ solarLongitudeDeg }) => longitudeDeg >= solarLongitudeDeg.start && longitudeDeg <= solarLongitudeDeg.end,
  ).map((shower) => ({ shower, radiant: getRadiant(shower, longitudeDeg) }));
}

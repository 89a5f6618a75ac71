import { C_AUDAY, Ecliptic, Vector as AstroVector } from "astronomy-engine";

import { wrapDegrees } from "@/core/math/scalar";
import { addVectors, getLength, scaleVector, type Vector } from "@/core/math/vector";

import { createBodyTarget } from "./bodies";
import { getAstrometricPosition, getEarthPosition, getEarthVelocity } from "./ephemeris";
import { memoizeByNumber } from "./interpolation";
import { applyProperMotion } from "./observation";
import { createAstroTime, DAYS_PER_YEAR } from "./timeScales";
import type { Target } from "./types";

/** Far enough to have no diurnal parallax. */
const FIXED_TARGET_DISTANCE_AU = 1e9;

const getEarthState = memoizeByNumber((utcMs) => {
  const ttDays = createAstroTime(utcMs).tt;
  return { ttDays, positionAu: getEarthPosition(ttDays), velocityAuPerDay: getEarthVelocity(ttDays) };
});

/** Returns the apparent position from the centre of Earth, with light time and aberration, in astronomical units. */
export function getGeocentricPosition(target: Target, utcMs: number): Vector<"j2000"> {
  const earth = getEarthState(utcMs);
  const astrometricAu =
    target.kind === "body"
      ? getAstrometricPosition(target.bodyId, earth.positionAu, earth.ttDays)
      : scaleVector(applyProperMotion(target, earth.ttDays / DAYS_PER_YEAR), FIXED_TARGET_DISTANCE_AU);
  return addVectors(astrometricAu, scaleVector(earth.velocityAuPerDay, getLength(astrometricAu) / C_AUDAY));
}

/** Returns the apparent geocentric longitude on the true ecliptic of date. */
export function getEclipticLongitudeDeg(target: Target, utcMs: number): number {
  const [x, y, z] = getGeocentricPosition(target, utcMs);
  return Ecliptic(new AstroVector(x, y, z, createAstroTime(utcMs))).elon;
}

/** Returns how far east of the Sun the target is in ecliptic longitude, in [0, 360). */
export function getLongitudeFromSunDeg(target: Target, utcMs: number): number {
  return wrapDegrees(getEclipticLongitudeDeg(target, utcMs) - getEclipticLongitudeDeg(createBodyTarget("sun"), utcMs));
}

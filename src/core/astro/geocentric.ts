import { C_AUDAY } from "astronomy-engine";

import { addVectors, getLength, scaleVector, type Vector } from "@/core/math/vector";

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

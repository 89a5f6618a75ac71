import { C_AUDAY, Observer, ObserverState, type AstroTime } from "astronomy-engine";

import { composeRotations } from "@/core/math/rotation";
import { addVectors, getDotProduct, getLength, normalizeVector, scaleVector, type Vector } from "@/core/math/vector";

import { BODY_CONSTANTS, getAngularRadiusDeg } from "./bodies";
import { getJ2000ToOfDate, getOfDateToHorizon } from "./earthOrientation";
import { getAstrometricPosition, getEarthPosition, getEarthVelocity } from "./ephemeris";
import { getBodyMagnitude } from "./magnitude";
import { createAstroTime, DAYS_PER_YEAR } from "./timeScales";
import type { BodyId, BodyState, Site, Sky } from "./types";

interface ObserverPosition {
  time: AstroTime;
  geocentricAu: Vector<"j2000">;
  heliocentricAu: Vector<"j2000">;
}

function computeBodyState(bodyId: BodyId, observer: ObserverPosition): BodyState {
  const topocentricAu = getAstrometricPosition(bodyId, observer.heliocentricAu, observer.time.tt);
  const geocentricAu = addVectors(topocentricAu, observer.geocentricAu);
  const heliocentricAu = addVectors(topocentricAu, observer.heliocentricAu);
  const distanceAu = getLength(topocentricAu);
  const isSun = bodyId === "sun";
  const sunDirection = scaleVector(normalizeVector(isSun ? topocentricAu : heliocentricAu), -1);
  return {
    bodyId,
    direction: scaleVector(topocentricAu, 1 / distanceAu),
    sunDirection,
    distanceAu,
    diameterDeg: 2 * getAngularRadiusDeg(BODY_CONSTANTS[bodyId].equatorialRadiusKm, distanceAu),
    magnitude: getBodyMagnitude(bodyId, geocentricAu, heliocentricAu, observer.time),
    illuminatedFraction: isSun ? 1 : (1 - getDotProduct(sunDirection, normalizeVector(geocentricAu))) / 2,
  };
}

/** Cheap enough to call on every frame. Valid from 1795 to 2205; throws a RangeError if `utcMs` is not finite. */
export function createSky(site: Site, utcMs: number): Sky {
  const time = createAstroTime(utcMs);
  const j2000ToOfDate = getJ2000ToOfDate(time);
  const { x, y, z, vx, vy, vz } = ObserverState(time, new Observer(site.latDeg, site.lonDeg, site.elevationM), false);
  const observer: ObserverPosition = {
    time,
    geocentricAu: [x, y, z],
    heliocentricAu: addVectors(getEarthPosition(time.tt), [x, y, z]),
  };
  const bodyStates: Partial<Record<BodyId, BodyState>> = {};

  return {
    site,
    utcMs,
    yearsSinceJ2000: time.tt / DAYS_PER_YEAR,
    j2000ToOfDate,
    j2000ToHorizon: composeRotations(j2000ToOfDate, getOfDateToHorizon(site, time)),
    sitePositionAu: observer.geocentricAu,
    aberration: scaleVector(addVectors(getEarthVelocity(time.tt), [vx, vy, vz]), 1 / C_AUDAY),
    getBody: (bodyId) => (bodyStates[bodyId] ??= computeBodyState(bodyId, observer)),
  };
}

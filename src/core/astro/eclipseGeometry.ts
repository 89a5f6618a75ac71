import { clampNumber } from "@/core/math/scalar";
import {
  addVectors,
  getLength,
  getSeparationDeg,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Cone,
  type Vector,
} from "@/core/math/vector";

import { BODY_CONSTANTS, EARTH_EQUATORIAL_RADIUS_KM, getAngularRadiusDeg } from "./bodies";
import type { BodyId, Sky } from "./types";

interface ShadowRadii {
  umbraRadiusDeg: number;
  penumbraRadiusDeg: number;
}

/** The cross-section of Earth's shadow at the Moon's distance, as seen from the site. */
interface EarthShadow extends ShadowRadii {
  /** Topocentric astrometric unit vector, comparable with the Moon's `direction`. */
  center: Vector<"j2000">;
}

/** Danjon's rule: the opaque lower atmosphere, less Earth's flattening, adds 1% to the radius that casts the shadow. */
const EARTH_OCCULTING_RADIUS_KM = 1.01 * EARTH_EQUATORIAL_RADIUS_KM;

function getBodyDisk(bodyId: BodyId, sky: Sky): Cone<"j2000"> {
  const { direction, diameterDeg } = sky.getBody(bodyId);
  return { center: direction, radiusDeg: diameterDeg / 2 };
}

/** Returns the area that the common chord of two intersecting circles cuts from the circle of `radius`. */
function getSegmentArea(radius: number, otherRadius: number, separation: number): number {
  const cosHalfAngle = (separation ** 2 + radius ** 2 - otherRadius ** 2) / (2 * separation * radius);
  const angleRad = 2 * Math.acos(clampNumber(cosHalfAngle, -1, 1));
  return (radius ** 2 * (angleRad - Math.sin(angleRad))) / 2;
}

function getCoveredFraction(disk: Cone<"j2000">, cover: Cone<"j2000">): number {
  const separationDeg = getSeparationDeg(disk.center, cover.center);
  if (separationDeg >= disk.radiusDeg + cover.radiusDeg) return 0;
  if (separationDeg <= Math.abs(disk.radiusDeg - cover.radiusDeg)) {
    return Math.min(1, (cover.radiusDeg / disk.radiusDeg) ** 2);
  }
  const overlapArea =
    getSegmentArea(disk.radiusDeg, cover.radiusDeg, separationDeg) +
    getSegmentArea(cover.radiusDeg, disk.radiusDeg, separationDeg);
  return Math.min(1, overlapArea / (Math.PI * disk.radiusDeg ** 2));
}

/** Returns the fraction of the area of the Sun's disk that the Moon covers. */
export function getSolarObscuration(sky: Sky): number {
  return getCoveredFraction(getBodyDisk("sun", sky), getBodyDisk("moon", sky));
}

export function getGeocentricShadowRadii(moonDistanceAu: number, sunDistanceAu: number): ShadowRadii {
  const sunRadiusDeg = getAngularRadiusDeg(BODY_CONSTANTS.sun.equatorialRadiusKm, sunDistanceAu);
  const parallaxSumDeg =
    getAngularRadiusDeg(EARTH_OCCULTING_RADIUS_KM, moonDistanceAu) +
    getAngularRadiusDeg(EARTH_OCCULTING_RADIUS_KM, sunDistanceAu);
  return { umbraRadiusDeg: parallaxSumDeg - sunRadiusDeg, penumbraRadiusDeg: parallaxSumDeg + sunRadiusDeg };
}

export function getEarthShadow(sky: Sky): EarthShadow {
  const sun = sky.getBody("sun");
  const moon = sky.getBody("moon");
  // In Earth's rest frame the shadow points away from the apparent Sun, so the geometry uses aberrated directions.
  const moonTopocentricAu = scaleVector(addVectors(moon.direction, sky.aberration), moon.distanceAu);
  const moonDistanceAu = getLength(addVectors(moonTopocentricAu, sky.sitePositionAu));
  const sunTopocentricAu = scaleVector(addVectors(sun.direction, sky.aberration), sun.distanceAu);
  const sunDirection = normalizeVector(addVectors(sunTopocentricAu, sky.sitePositionAu));
  const shadowTopocentricAu = subtractVectors(scaleVector(sunDirection, -moonDistanceAu), sky.sitePositionAu);

  const radii = getGeocentricShadowRadii(moonDistanceAu, sun.distanceAu);
  const topocentricScale = moonDistanceAu / getLength(shadowTopocentricAu);
  return {
    center: normalizeVector(subtractVectors(normalizeVector(shadowTopocentricAu), sky.aberration)),
    umbraRadiusDeg: radii.umbraRadiusDeg * topocentricScale,
    penumbraRadiusDeg: radii.penumbraRadiusDeg * topocentricScale,
  };
}

/** Returns the fraction of the area of the Moon's disk that lies in Earth's umbra. */
export function getLunarObscuration(sky: Sky): number {
  const { center, umbraRadiusDeg } = getEarthShadow(sky);
  return getCoveredFraction(getBodyDisk("moon", sky), { center, radiusDeg: umbraRadiusDeg });
}

import { KM_PER_AU } from "astronomy-engine";

import { BODY_CONSTANTS, EARTH_EQUATORIAL_RADIUS_KM } from "@/core/astro/bodies";
import { getGeocentricPosition } from "@/core/astro/geocentric";
import {
  addVectors,
  getDotProduct,
  getLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from "@/core/math/vector";

import { findPeakUtcMs } from "./contacts";
import { MOON, SUN } from "./eventObjects";
import type { SolarEclipseEvent } from "./types";

interface GlobalSolarEclipse {
  greatestUtcMs: number;
  globalType: SolarEclipseEvent["globalType"];
}

/** The Moon's shadow in the fundamental plane: the plane through Earth's centre, perpendicular to the shadow's axis. */
interface MoonShadow {
  axisDistanceKm: number;
  /** Earth's radius in the direction of the axis. */
  earthRadiusKm: number;
  penumbraRadiusKm: number;
  /** Negative beyond the tip of the umbra, where the eclipse is annular. */
  umbraRadiusKm: number;
  /** The growth of the umbra's radius per unit of distance toward the Moon. */
  umbraSlope: number;
}

const EARTH_FLATTENING = 1 / 298.257;
const SUN_RADIUS_KM = BODY_CONSTANTS.sun.equatorialRadiusKm;
const MOON_RADIUS_KM = BODY_CONSTANTS.moon.equatorialRadiusKm;

/** To the floors of the limb's valleys: an eclipse is total only if no sunlight passes through them. */
const MOON_VALLEY_RADIUS_KM = 1736.65;

function getMoonShadow(utcMs: number): MoonShadow {
  const moonKm = scaleVector(getGeocentricPosition(MOON.target, utcMs), KM_PER_AU);
  const sunToMoonKm = subtractVectors(moonKm, scaleVector(getGeocentricPosition(SUN.target, utcMs), KM_PER_AU));
  const axis = normalizeVector(sunToMoonKm);
  const planeDistanceKm = -getDotProduct(moonKm, axis);
  const axisPointKm = addVectors(moonKm, scaleVector(axis, planeDistanceKm));
  const penumbraSlope = (SUN_RADIUS_KM + MOON_RADIUS_KM) / getLength(sunToMoonKm);
  const umbraSlope = (SUN_RADIUS_KM - MOON_VALLEY_RADIUS_KM) / getLength(sunToMoonKm);
  return {
    axisDistanceKm: getLength(axisPointKm),
    earthRadiusKm: EARTH_EQUATORIAL_RADIUS_KM * (1 - EARTH_FLATTENING * normalizeVector(axisPointKm)[2] ** 2),
    penumbraRadiusKm: MOON_VALLEY_RADIUS_KM + planeDistanceKm * penumbraSlope,
    umbraRadiusKm: MOON_VALLEY_RADIUS_KM - planeDistanceKm * umbraSlope,
    umbraSlope,
  };
}

function classifyShadow(shadow: MoonShadow): GlobalSolarEclipse["globalType"] | null {
  const { axisDistanceKm, earthRadiusKm, penumbraRadiusKm, umbraRadiusKm, umbraSlope } = shadow;
  if (axisDistanceKm > earthRadiusKm + penumbraRadiusKm) return null;
  if (axisDistanceKm > earthRadiusKm + Math.abs(umbraRadiusKm)) return "partial";
  if (umbraRadiusKm > 0) return "total";
  const surfaceHeightKm = Math.sqrt(Math.max(0, earthRadiusKm ** 2 - axisDistanceKm ** 2));
  return umbraRadiusKm + surfaceHeightKm * umbraSlope > 0 ? "hybrid" : "annular";
}

/** Returns the eclipse at this new Moon, or null if the Moon's shadow misses Earth. */
export function findGlobalSolarEclipse(newMoonUtcMs: number): GlobalSolarEclipse | null {
  const greatestUtcMs = findPeakUtcMs((utcMs) => getMoonShadow(utcMs).axisDistanceKm, newMoonUtcMs);
  const globalType = classifyShadow(getMoonShadow(greatestUtcMs));
  return globalType && { greatestUtcMs, globalType };
}

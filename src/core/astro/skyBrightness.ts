import { getRampFraction, interpolateNumber, RAD_PER_DEG } from "@/core/math/scalar";
import { getHorizontalAngles } from "@/core/math/vector";

import { getLunarObscuration, getSolarObscuration } from "./eclipseGeometry";
import { convertJ2000ToGeometric } from "./observation";
import type { BodyId, Sky } from "./types";

// Surface brightness is in V magnitudes per square arcsecond, where larger is darker. Luminance is in nanolamberts.

export const LIGHT_POLLUTION_LEVELS = ["city", "suburb", "rural", "darkSite"] as const;
export type LightPollution = (typeof LIGHT_POLLUTION_LEVELS)[number];

/** At the zenith on a moonless night: about Bortle classes 8, 5 to 6, 4 and 1. */
const NIGHT_SURFACE_BRIGHTNESS: Record<LightPollution, number> = {
  city: 18,
  suburb: 19.7,
  rural: 21.1,
  darkSite: 21.9,
};

/**
 * Sunlight scattered at the zenith, by geometric altitude of the Sun. From −6° to −15° it follows the photometry of
 * Patat, Ugolnikov and Postylyakov (2006), less the night sky. By day it is a clear sky of up to 4,000 cd/m².
 */
const SUNLIGHT_CURVE = [
  { sunAltDeg: 90, surfaceBrightness: 3.6 },
  { sunAltDeg: 30, surfaceBrightness: 4.2 },
  { sunAltDeg: 10, surfaceBrightness: 5.2 },
  { sunAltDeg: 0, surfaceBrightness: 7.6 },
  { sunAltDeg: -3, surfaceBrightness: 9.8 },
  { sunAltDeg: -6, surfaceBrightness: 13.3 },
  { sunAltDeg: -9, surfaceBrightness: 17 },
  { sunAltDeg: -12, surfaceBrightness: 19.9 },
  { sunAltDeg: -15, surfaceBrightness: 22.7 },
  { sunAltDeg: -18, surfaceBrightness: 26 },
  { sunAltDeg: -24, surfaceBrightness: 33 },
];
type SunlightColumn = keyof (typeof SUNLIGHT_CURVE)[number];

/** Light scattered in from outside the Moon's shadow keeps totality as bright as the end of civil twilight. */
const TOTALITY_SUNLIGHT_FRACTION = 2e-4;

/** A totally eclipsed Moon is about ten magnitudes fainter than a full one. */
const TOTALITY_MOONLIGHT_FRACTION = 1e-4;

const EXTINCTION_MAG_PER_AIRMASS = 0.2;

/** Scales the laboratory threshold so that the limit at noon is about −4, at which Venus is just visible. */
const BRIGHT_SKY_THRESHOLD_FACTOR = 1.7;

/** Interpolates linearly, and clamps beyond the ends. Both columns are monotonic, so either can be the input. */
function readSunlightCurve(input: SunlightColumn, value: number, output: SunlightColumn): number {
  let previous = SUNLIGHT_CURVE[0];
  for (const row of SUNLIGHT_CURVE.slice(1)) {
    const fraction = getRampFraction(value, previous[input], row[input]);
    if (fraction < 1) return interpolateNumber(previous[output], row[output], fraction);
    previous = row;
  }
  return previous[output];
}

/** Garstang (1989). */
function convertToLuminance(surfaceBrightness: number): number {
  return 34.08 * Math.exp(20.7233 - 0.92104 * surfaceBrightness);
}

/** Rozenberg (1966): 1 at the zenith and 40 at the horizon. Below the horizon it stays at 40. */
function getAirmass(sinAlt: number): number {
  const clampedSinAlt = Math.max(0, sinAlt);
  return 1 / (clampedSinAlt + 0.025 * Math.exp(-11 * clampedSinAlt));
}

/** Returns how many magnitudes fainter an object is than it would be at the zenith. */
export function getExtinctionMag(sinAlt: number): number {
  return EXTINCTION_MAG_PER_AIRMASS * (getAirmass(sinAlt) - 1);
}

function getBodyGeometricAltDeg(bodyId: BodyId, sky: Sky): number {
  return getHorizontalAngles(convertJ2000ToGeometric(sky.getBody(bodyId).direction, sky)).altDeg;
}

/** Returns the Sun's geometric altitude or, in a solar eclipse, the altitude that would give an equally dim sky. */
export function getEffectiveSunAltDeg(sky: Sky): number {
  const sunAltDeg = getBodyGeometricAltDeg("sun", sky);
  const obscuration = getSolarObscuration(sky);
  if (obscuration === 0) return sunAltDeg;

  const dimmingMag = -2.5 * Math.log10(interpolateNumber(1, TOTALITY_SUNLIGHT_FRACTION, obscuration));
  const surfaceBrightness = readSunlightCurve("sunAltDeg", sunAltDeg, "surfaceBrightness") + dimmingMag;
  return Math.min(sunAltDeg, readSunlightCurve("surfaceBrightness", surfaceBrightness, "sunAltDeg"));
}

/** Moonlight scattered at the zenith, after Krisciunas and Schaefer (1991). */
function getMoonlightLuminance(sky: Sky): number {
  const moonAltDeg = getBodyGeometricAltDeg("moon", sky);
  const risenFraction = getRampFraction(moonAltDeg, -1, 0);
  if (risenFraction === 0) return 0;

  const extinctionMag = EXTINCTION_MAG_PER_AIRMASS * getAirmass(Math.sin(moonAltDeg * RAD_PER_DEG));
  const eclipseFactor = interpolateNumber(1, TOTALITY_MOONLIGHT_FRACTION, getLunarObscuration(sky));
  const illuminance = eclipseFactor * 10 ** (-0.4 * (sky.getBody("moon").magnitude + extinctionMag + 16.57));
  // The zenith stands for the whole sky, so the aureole of a Moon that is nearly overhead is excluded.
  const scatteringAngleDeg = Math.max(45, 90 - moonAltDeg);
  const rayleighScattering = 10 ** 5.36 * (1.06 + Math.cos(scatteringAngleDeg * RAD_PER_DEG) ** 2);
  const mieScattering = 10 ** (6.15 - scatteringAngleDeg / 40);
  const scatteredFraction = 1 - 10 ** (-0.4 * EXTINCTION_MAG_PER_AIRMASS);
  return risenFraction * illuminance * (rayleighScattering + mieScattering) * scatteredFraction;
}

/** Hecht's threshold for a point source, as Schaefer (1990) gives it. The eye uses the more sensitive of its modes. */
function getThresholdMag(luminance: number): number {
  const nightVisionThreshold = 10 ** -9.8 * (1 + Math.sqrt(10 ** -1.9 * luminance)) ** 2;
  const dayVisionThreshold = BRIGHT_SKY_THRESHOLD_FACTOR * 10 ** -8.35 * (1 + Math.sqrt(10 ** -5.9 * luminance)) ** 2;
  return -16.57 - 2.5 * Math.log10(Math.min(nightVisionThreshold, dayVisionThreshold));
}

/** Returns the magnitude of the faintest star that the unaided eye sees at the zenith in a clear sky. */
export function getNakedEyeLimitMag(sky: Sky, lightPollution: LightPollution): number {
  const nightLuminance = convertToLuminance(NIGHT_SURFACE_BRIGHTNESS[lightPollution]);
  const sunlightBrightness = readSunlightCurve("sunAltDeg", getEffectiveSunAltDeg(sky), "surfaceBrightness");
  return getThresholdMag(nightLuminance + convertToLuminance(sunlightBrightness) + getMoonlightLuminance(sky));
}

import { getRefractionDeg } from "@/core/astro/refraction";
import { DEG_PER_RAD, RAD_PER_DEG } from "@/core/math/scalar";

/** Table entries per unit of sin(altitude). Linear interpolation then errs by under 0.2″ above the horizon. */
const REFRACTION_TABLE_RESOLUTION = 1024;

/**
 * Refraction as a vector sum: adding entry `(sinAlt + 1) · REFRACTION_TABLE_RESOLUTION` times the zenith vector to a
 * geometric unit direction gives the apparent direction. The extra entries let an index just past the zenith be read.
 */
const REFRACTION_TABLE = Float64Array.from({ length: 2 * REFRACTION_TABLE_RESOLUTION + 3 }, (_, index) => {
  const sinAlt = Math.max(-0.999, Math.min(0.999, index / REFRACTION_TABLE_RESOLUTION - 1));
  const geometricAltRad = Math.asin(sinAlt);
  const refractionRad = getRefractionDeg(geometricAltRad * DEG_PER_RAD) * RAD_PER_DEG;
  return Math.sin(refractionRad) / Math.cos(geometricAltRad + refractionRad);
});

export function getRefractionOffset(sinGeometricAlt: number): number {
  const position = (sinGeometricAlt + 1) * REFRACTION_TABLE_RESOLUTION;
  const index = position | 0;
  const lowerOffset = REFRACTION_TABLE[index];
  return lowerOffset + (REFRACTION_TABLE[index + 1] - lowerOffset) * (position - index);
}

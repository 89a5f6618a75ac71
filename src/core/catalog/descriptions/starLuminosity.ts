import type { Star } from "../types";

const SUN_ABSOLUTE_MAG = 4.83;
/** 10 parsecs, the distance at which absolute magnitude is defined. */
const STANDARD_DISTANCE_LY = 32.616;
const MAX_STEADY_AMPLITUDE_MAG = 1;

export function getAmplitudeMag({ variability }: Star): number {
  return variability ? variability.faintestMag - variability.brightestMag : 0;
}

/** Whether `star` varies too much for a single magnitude to represent it. */
export function hasLargeAmplitude(star: Star): boolean {
  return getAmplitudeMag(star) > MAX_STEADY_AMPLITUDE_MAG;
}

/** Returns the visual luminosity in solar units, without correction for interstellar extinction. */
export function getSolarLuminosities(star: Star): number | undefined {
  const { magnitude, distanceLy } = star;
  if (magnitude === null || distanceLy === null || hasLargeAmplitude(star)) return undefined;
  const absoluteMag = magnitude - 5 * Math.log10(distanceLy / STANDARD_DISTANCE_LY);
  return 10 ** (0.4 * (SUN_ABSOLUTE_MAG - absoluteMag));
}

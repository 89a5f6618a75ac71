import { getRampFraction, interpolateNumber } from "@/core/math/scalar";
import { DISPLAY_OPTIONS } from "@/core/records/displaySettings";

import { getZoomFactor, MIN_FOV_DEG } from "../camera";
import { DOT_LEVELS } from "./dotLevels";

/** How magnitudes map to drawn sizes at one zoom. */
export interface StarScale {
  /** Stars fainter than this are hidden. */
  limitingMag: number;
  /** The limit for the Tycho-2 tiers, which join in narrow fields. */
  deepLimitingMag: number;
  /** Stars fade as they approach this. It is `limitingMag` before the cap of 12 is applied. */
  fadeOutMag: number;
  /** The faintest magnitude drawn at each level, from 0 to `GLOW_LEVEL`. */
  levelLimitsMag: readonly number[];
  /** A star of this magnitude is drawn at `REFERENCE_LEVEL`. */
  referenceMag: number;
  minGlowRadius: number;
  maxGlowRadius: number;
}

/** Stars of this level and above are glows. Fainter ones are dots. */
export const GLOW_LEVEL = DOT_LEVELS.length;

const REFERENCE_LEVEL = 4;
const MAG_PER_LEVEL = 0.3;
const FADE_MAG_PER_LEVEL = 0.05;

/** The upper B−V limit of each colour class but the last. */
const STAR_COLOR_CLASS_LIMITS = [-0.02, 0.4, 0.9, 1.45] as const;
export const WHITE_COLOR_CLASS = STAR_COLOR_CLASS_LIMITS.length + 1;

const MAX_LIMITING_MAG = DISPLAY_OPTIONS.limitingMag.max;

/** At 120° the Tycho-2 tiers would put 250,000 stars on the screen. They reach full depth at the second field. */
const DEEP_TIER_MAX_FOV_DEG = 16;
const DEEP_TIER_FULL_FOV_DEG = 6;

function getDeepTierLimitMag(fovDeg: number): number {
  if (fovDeg > DEEP_TIER_MAX_FOV_DEG) return -Infinity;
  return interpolateNumber(7, MAX_LIMITING_MAG, getRampFraction(fovDeg, DEEP_TIER_MAX_FOV_DEG, DEEP_TIER_FULL_FOV_DEG));
}

/** A star drops through the levels as it nears `fadeOutMag`, so that it fades in on zoom rather than popping. */
function listLevelLimits(referenceMag: number, fadeOutMag: number): number[] {
  const limitsMag = [Infinity];
  for (let level = 1; level <= GLOW_LEVEL; level++) {
    limitsMag.push(
      Math.min(referenceMag - (level - REFERENCE_LEVEL) * MAG_PER_LEVEL, fadeOutMag - level * FADE_MAG_PER_LEVEL),
    );
  }
  return limitsMag;
}

/** `baseLimitingMag` is the limit at 1× zoom. It rises by one magnitude for each doubling of the zoom, up to 12. */
export function createStarScale(baseLimitingMag: number, fovDeg: number): StarScale {
  const zoomDoublings = Math.log2(getZoomFactor(fovDeg));
  const fadeOutMag = baseLimitingMag + zoomDoublings;
  const limitingMag = Math.min(MAX_LIMITING_MAG, fadeOutMag);
  const referenceMag = Math.min(13, DISPLAY_OPTIONS.limitingMag.defaultValue + 0.92 * zoomDoublings);
  // Glows shrink in the narrowest fields so that close double stars separate.
  const closeUpFraction = getRampFraction(fovDeg, 1.5, MIN_FOV_DEG);
  return {
    limitingMag,
    deepLimitingMag: Math.min(limitingMag, getDeepTierLimitMag(fovDeg)),
    fadeOutMag,
    levelLimitsMag: listLevelLimits(referenceMag, fadeOutMag),
    referenceMag,
    minGlowRadius: interpolateNumber(9.5, 8, closeUpFraction),
    maxGlowRadius: interpolateNumber(30, 8.5, closeUpFraction),
  };
}

export function getGlowRadius(magnitude: number, scale: StarScale): number {
  const excessMag = scale.referenceMag - (GLOW_LEVEL - REFERENCE_LEVEL) * MAG_PER_LEVEL - magnitude;
  return interpolateNumber(scale.maxGlowRadius, scale.minGlowRadius, Math.exp(-Math.max(0, excessMag) / 3.5));
}

/** Returns the radius of the visibly bright part of a star. */
export function getStarRadius(magnitude: number, scale: StarScale): number {
  return magnitude <= scale.levelLimitsMag[GLOW_LEVEL] ? 0.4 * getGlowRadius(magnitude, scale) : 2;
}

/** `colorIndexBV` is NaN when unknown. */
export function getColorClass(colorIndexBV: number): number {
  if (Number.isNaN(colorIndexBV)) return WHITE_COLOR_CLASS;
  let colorClass = 0;
  while (colorClass < STAR_COLOR_CLASS_LIMITS.length && colorIndexBV > STAR_COLOR_CLASS_LIMITS[colorClass])
    colorClass++;
  return colorClass;
}

import { observeTarget } from "@/core/astro/observation";
import type { Observation, Sky } from "@/core/astro/types";
import { getSeparationDeg, type Vector } from "@/core/math/vector";

/** Wide enough to cover the error of an unaligned compass. */
const SUN_HAZARD_RADIUS_DEG = 25;
/** Allows for the Sun's radius and for the dip of the horizon from a mountain. */
const MIN_VISIBLE_SUN_ALT_DEG = -2;

export function observeSun(sky: Sky): Observation {
  return observeTarget({ kind: "body", bodyId: "sun" }, sky);
}

export function isSunVisible(sky: Sky): boolean {
  return observeSun(sky).altDeg > MIN_VISIBLE_SUN_ALT_DEG;
}

/** Whether someone who searches near `direction` risks looking at the Sun. */
export function isNearVisibleSun(direction: Vector<"horizon">, sky: Sky): boolean {
  return isSunVisible(sky) && getSeparationDeg(direction, observeSun(sky).direction) < SUN_HAZARD_RADIUS_DEG;
}

import { clampNumber, getRampFraction, interpolateNumber } from "@/core/math/scalar";

import { getRotationBetween, rotateAttitude, type Attitude } from "./attitude";

interface SmoothingConditions {
  fovDeg: number;
  hasGyroscope: boolean;
}

/** The fraction of the remaining angle that the low-pass filter covers in each `SMOOTHING_PERIOD_MS`. */
const SMOOTHING_FACTOR = 0.15;
const SMOOTHING_PERIOD_MS = 1000 / 30;

/** In fields narrower than this the factor falls with the field, down to `MIN_ZOOM_SCALE` of its value. */
const FULL_FACTOR_FOV_DEG = 30;
const MIN_ZOOM_SCALE = 1 / 3;
const NO_GYROSCOPE_SCALE = 0.5;

/** The extra smoothing fades out between these angles, so that it damps jitter without delaying a deliberate turn. */
const MAX_JITTER_DEG = 2;
const MIN_DELIBERATE_TURN_DEG = 6;

/** About a quarter of a layout point on a phone. */
const SETTLED_FOV_FRACTION = 1 / 3000;

function getSmoothingFactor(remainingDeg: number, { fovDeg, hasGyroscope }: SmoothingConditions): number {
  const zoomScale = clampNumber(fovDeg / FULL_FACTOR_FOV_DEG, MIN_ZOOM_SCALE, 1);
  const jitterScale = hasGyroscope ? zoomScale : zoomScale * NO_GYROSCOPE_SCALE;
  const turnFraction = getRampFraction(remainingDeg, MAX_JITTER_DEG, MIN_DELIBERATE_TURN_DEG);
  return SMOOTHING_FACTOR * interpolateNumber(jitterScale, 1, turnFraction);
}

/** Moves `current` toward `target` by the filter's response over `elapsedMs`, whatever the rate of the calls. */
export function smoothAttitude(
  current: Attitude,
  target: Attitude,
  elapsedMs: number,
  conditions: SmoothingConditions,
): Attitude {
  const { axis, angleDeg } = getRotationBetween(current, target);
  const fraction = 1 - (1 - getSmoothingFactor(angleDeg, conditions)) ** (elapsedMs / SMOOTHING_PERIOD_MS);
  return rotateAttitude(current, axis, angleDeg * fraction);
}

/** Whether the remaining movement is too small to see in a field of `fovDeg`. */
export function isAttitudeSettled(current: Attitude, target: Attitude, fovDeg: number): boolean {
  return getRotationBetween(current, target).angleDeg < fovDeg * SETTLED_FOV_FRACTION;
}

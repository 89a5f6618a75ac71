export const RAD_PER_DEG = Math.PI / 180;
export const DEG_PER_RAD = 180 / Math.PI;

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateNumber(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns 0 at `start`, 1 at `end` and a linear ramp between them, clamped outside. `start` may exceed `end`. */
export function getRampFraction(value: number, start: number, end: number): number {
  return clampNumber((value - start) / (end - start), 0, 1);
}

/** Wraps `angleDeg` into [0, 360). */
export function wrapDegrees(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Wraps `angleDeg` into [−180, 180). */
export function wrapSignedDegrees(angleDeg: number): number {
  return wrapDegrees(angleDeg + 180) - 180;
}

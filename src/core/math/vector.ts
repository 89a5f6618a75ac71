import type { Frame } from "./frames";
import { DEG_PER_RAD, RAD_PER_DEG, wrapDegrees } from "./scalar";

/** A Cartesian vector. `frame` exists only in the type, so that mixing frames fails to compile. */
export type Vector<F extends Frame> = readonly [number, number, number] & { readonly frame?: F };

/** A circular region of the celestial sphere. */
export interface Cone<F extends Frame> {
  center: Vector<F>;
  radiusDeg: number;
}

export interface HorizontalAngles {
  azDeg: number;
  altDeg: number;
}

export function addVectors<F extends Frame>(a: Vector<F>, b: Vector<NoInfer<F>>): Vector<F> {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors<F extends Frame>(a: Vector<F>, b: Vector<NoInfer<F>>): Vector<F> {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector<F extends Frame>(vector: Vector<F>, factor: number): Vector<F> {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

export function getDotProduct<F extends Frame>(a: Vector<F>, b: Vector<NoInfer<F>>): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function getCrossProduct<F extends Frame>(a: Vector<F>, b: Vector<NoInfer<F>>): Vector<F> {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function getLength<F extends Frame>(vector: Vector<F>): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

/** `vector` must have a non-zero length. */
export function normalizeVector<F extends Frame>(vector: Vector<F>): Vector<F> {
  return scaleVector(vector, 1 / getLength(vector));
}

/** Returns the angle between two vectors of any length. Accurate near 0° and 180°, unlike acos of the dot product. */
export function getSeparationDeg<F extends Frame>(a: Vector<F>, b: Vector<NoInfer<F>>): number {
  return Math.atan2(getLength(getCrossProduct(a, b)), getDotProduct(a, b)) * DEG_PER_RAD;
}

/** Both centres must be unit vectors. */
export function doConesOverlap<F extends Frame>(a: Cone<F>, b: Cone<NoInfer<F>>): boolean {
  const reachDeg = a.radiusDeg + b.radiusDeg;
  return reachDeg >= 180 || getDotProduct(a.center, b.center) >= Math.cos(reachDeg * RAD_PER_DEG);
}

/** Returns the unit vector at `lonDeg` (from x toward y, such as right ascension) and `latDeg` (toward z). */
export function createDirection<F extends Frame>(lonDeg: number, latDeg: number): Vector<F> {
  const lonRad = lonDeg * RAD_PER_DEG;
  const latRad = latDeg * RAD_PER_DEG;
  const cosLat = Math.cos(latRad);
  return [cosLat * Math.cos(lonRad), cosLat * Math.sin(lonRad), Math.sin(latRad)];
}

/** The inverse of `createDirection`, for a vector of any length. `lonDeg` is in [0, 360). */
export function getSphericalAngles<F extends Frame>(vector: Vector<F>): { lonDeg: number; latDeg: number } {
  return {
    lonDeg: wrapDegrees(Math.atan2(vector[1], vector[0]) * DEG_PER_RAD),
    latDeg: Math.atan2(vector[2], Math.hypot(vector[0], vector[1])) * DEG_PER_RAD,
  };
}

export function createHorizonDirection(azDeg: number, altDeg: number): Vector<"horizon"> {
  return createDirection(90 - azDeg, altDeg);
}

export function getHorizontalAngles(vector: Vector<"horizon">): HorizontalAngles {
  const { lonDeg, latDeg } = getSphericalAngles(vector);
  return { azDeg: wrapDegrees(90 - lonDeg), altDeg: latDeg };
}

import type { Frame } from "./frames";
import { DEG_PER_RAD, RAD_PER_DEG, wrapDegrees } from "./scalar";
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getLength,
  getSeparationDeg,
  normalizeVector,
  scaleVector,
  type Vector,
} from "./vector";

/** A 3×3 rotation matrix. Its rows are the axes of frame `To`, expressed in frame `From`. */
export type Rotation<From extends Frame, To extends Frame> = readonly [Vector<From>, Vector<From>, Vector<From>] & {
  readonly to?: To;
};

export function applyRotation<From extends Frame, To extends Frame>(
  rotation: Rotation<From, To>,
  vector: Vector<NoInfer<From>>,
): Vector<To> {
  return [getDotProduct(rotation[0], vector), getDotProduct(rotation[1], vector), getDotProduct(rotation[2], vector)];
}

export function invertRotation<From extends Frame, To extends Frame>(rotation: Rotation<From, To>): Rotation<To, From> {
  const [x, y, z] = rotation;
  return [
    [x[0], y[0], z[0]],
    [x[1], y[1], z[1]],
    [x[2], y[2], z[2]],
  ];
}

/** Returns the rotation that applies `first` and then `second`. */
export function composeRotations<From extends Frame, Via extends Frame, To extends Frame>(
  first: Rotation<From, Via>,
  second: Rotation<NoInfer<Via>, To>,
): Rotation<From, To> {
  const inverse = invertRotation(first);
  return [applyRotation(inverse, second[0]), applyRotation(inverse, second[1]), applyRotation(inverse, second[2])];
}

/** Rotates `vector` right-handedly about the unit vector `axis` (Rodrigues' formula). */
export function rotateAboutAxis<F extends Frame>(
  vector: Vector<F>,
  axis: Vector<NoInfer<F>>,
  angleDeg: number,
): Vector<F> {
  const cosAngle = Math.cos(angleDeg * RAD_PER_DEG);
  const tangential = scaleVector(getCrossProduct<F>(axis, vector), Math.sin(angleDeg * RAD_PER_DEG));
  const axial = scaleVector<F>(axis, getDotProduct(vector, axis) * (1 - cosAngle));
  return addVectors(addVectors(scaleVector(vector, cosAngle), tangential), axial);
}

/**
 * Returns the unit vectors of increasing longitude and latitude at the unit vector `direction`. At a pole, where
 * longitude is undefined, they are the limits along longitude 0.
 */
export function getTangentBasis<F extends Frame>(direction: Vector<F>): { east: Vector<F>; north: Vector<F> } {
  const equatorialLength = Math.hypot(direction[0], direction[1]);
  const east: Vector<F> =
    equatorialLength < 1e-12 ? [0, 1, 0] : [-direction[1] / equatorialLength, direction[0] / equatorialLength, 0];
  return { east, north: getCrossProduct(direction, east) };
}

/** Interpolates along the great circle between two unit vectors. For opposite vectors it follows a meridian. */
export function interpolateDirection<F extends Frame>(
  from: Vector<F>,
  to: Vector<NoInfer<F>>,
  fraction: number,
): Vector<F> {
  const normal = getCrossProduct(from, to);
  const axis = getLength(normal) < 1e-12 ? getTangentBasis(from).east : normalizeVector(normal);
  return rotateAboutAxis(from, axis, getSeparationDeg(from, to) * fraction);
}

/** Returns the bearing of `to` at the unit vector `from`, from the frame's pole toward increasing longitude. */
export function getPositionAngleDeg<F extends Frame>(from: Vector<F>, to: Vector<NoInfer<F>>): number {
  const { east, north } = getTangentBasis(from);
  return wrapDegrees(Math.atan2(getDotProduct(east, to), getDotProduct(north, to)) * DEG_PER_RAD);
}

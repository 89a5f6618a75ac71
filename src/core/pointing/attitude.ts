import { invertRotation, rotateAboutAxis, type Rotation } from "@/core/math/rotation";
import { DEG_PER_RAD } from "@/core/math/scalar";
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  type Vector,
} from "@/core/math/vector";

/** How the phone is held. Its rows are the right edge, the top edge and the screen's normal in the magnetic frame. */
export type Attitude = Rotation<"magnetic", "device">;

/** Right-handed turns about z, the new x and the new y. All zero is flat, with the top edge to magnetic north. */
interface EulerAngles {
  alphaRad: number;
  betaRad: number;
  gammaRad: number;
}

/** A right-handed rotation of 0° to 180° about a unit vector. */
interface AxisAngle {
  axis: Vector<"magnetic">;
  angleDeg: number;
}

export const ZENITH: Vector<"magnetic"> = [0, 0, 1];

/** Within 0.11° of upright, the 32-bit angles that phones report have lost the heading. */
const MIN_COS_BETA = 0.002;

/** A field within about 1° of the vertical gives no heading. */
const MIN_SIN_FIELD_ANGLE = 0.02;

export function convertEulerAngles({ alphaRad, betaRad, gammaRad }: EulerAngles): Attitude {
  const [sinAlpha, sinBeta, sinGamma] = [alphaRad, betaRad, gammaRad].map(Math.sin);
  const [cosAlpha, cosBeta, cosGamma] = [alphaRad, betaRad, gammaRad].map(Math.cos);
  const top: Vector<"magnetic"> = [-sinAlpha * cosBeta, cosAlpha * cosBeta, sinBeta];
  const normal: Vector<"magnetic"> = [
    cosAlpha * sinGamma + sinAlpha * sinBeta * cosGamma,
    sinAlpha * sinGamma - cosAlpha * sinBeta * cosGamma,
    cosBeta * cosGamma,
  ];
  return [getCrossProduct(top, normal), top, normal];
}

/** False at gimbal lock and for any angle that is not finite. */
export function areEulerAnglesUsable({ alphaRad, betaRad, gammaRad }: EulerAngles): boolean {
  return Number.isFinite(alphaRad) && Number.isFinite(gammaRad) && Math.cos(betaRad) >= MIN_COS_BETA;
}

/** The vectors may have any length. Returns null when they are parallel, zero or not finite. */
export function computeCompassAttitude(up: Vector<"device">, field: Vector<"device">): Attitude | null {
  const unitUp = normalizeVector(up);
  const eastward = getCrossProduct(normalizeVector(field), unitUp);
  const sinFieldAngle = getLength(eastward);
  if (Number.isNaN(sinFieldAngle) || sinFieldAngle < MIN_SIN_FIELD_ANGLE) return null;
  const east = normalizeVector(eastward);
  return invertRotation<"device", "magnetic">([east, getCrossProduct(unitUp, east), unitUp]);
}

export function rotateAttitude([right, top, normal]: Attitude, axis: Vector<"magnetic">, angleDeg: number): Attitude {
  return [
    rotateAboutAxis(right, axis, angleDeg),
    rotateAboutAxis(top, axis, angleDeg),
    rotateAboutAxis(normal, axis, angleDeg),
  ];
}

/** Returns the shortest rotation that takes `from` to `to`. */
export function getRotationBetween(from: Attitude, to: Attitude): AxisAngle {
  // Summed over the three axes, the cross products give 2·sin(angle)·axis and the dot products 1 + 2·cos(angle).
  const scaledAxis = addVectors(
    addVectors(getCrossProduct(from[0], to[0]), getCrossProduct(from[1], to[1])),
    getCrossProduct(from[2], to[2]),
  );
  const trace = getDotProduct(from[0], to[0]) + getDotProduct(from[1], to[1]) + getDotProduct(from[2], to[2]);
  const angleDeg = Math.atan2(getLength(scaledAxis), trace - 1) * DEG_PER_RAD;
  if (getLength(scaledAxis) > 1e-8) return { axis: normalizeVector(scaledAxis), angleDeg };

  // At 180°, a vector plus its image lies along the axis. At 0°, any axis serves.
  const [longestSum] = from.map((row, index) => addVectors(row, to[index])).sort((a, b) => getLength(b) - getLength(a));
  return { axis: normalizeVector(longestSum), angleDeg };
}

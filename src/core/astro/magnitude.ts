import { Body, RotationAxis, type AstroTime } from "astronomy-engine";

import { getDotProduct, getLength, getSeparationDeg, normalizeVector, type Vector } from "@/core/math/vector";

import { evaluatePolynomial } from "./series";
import type { BodyId } from "./types";

const SUN_MAG_AT_1_AU = -26.74;

/**
 * Visual magnitude at 1 au from both the Sun and the observer, as a polynomial of the phase angle in degrees. The
 * planets follow Mallama and Hilton (2018) and the Moon follows Allen, whose curve is too bright for a thin crescent.
 */
const PHASE_CURVES: Record<Exclude<BodyId, "sun">, readonly number[]> = {
  moon: [0.21, 0.026, 0, 0, 4e-9],
  mercury: [-0.613, 6.328e-2, -1.6336e-3, 3.3644e-5, -3.4265e-7, 1.6893e-9, -3.0334e-12],
  venus: [-4.384, -1.044e-3, 3.687e-4, -2.814e-6, 8.938e-9],
  mars: [-1.601, 2.267e-2, -1.302e-4],
  jupiter: [-9.395, -3.7e-4, 6.16e-4],
  saturn: [-8.914, 0.026],
  uranus: [-7.11, 6.587e-3, 1.045e-4],
  neptune: [-7],
  pluto: [-1],
  io: [-1.68],
  europa: [-1.41],
  ganymede: [-2.09],
  callisto: [-1.05],
};

/** Beyond this phase angle, forward scattering in the atmosphere of Venus brightens its crescent. */
const VENUS_CRESCENT_PHASE_DEG = 163.7;
const VENUS_CRESCENT_PHASE_CURVE = [236.05828, -2.81914, 8.39034e-3];

function getSaturnRingMag(geocentricAu: Vector<"j2000">, phaseDeg: number, time: AstroTime): number {
  const { x, y, z } = RotationAxis(Body.Saturn, time).north;
  const sinTilt = Math.abs(getDotProduct(normalizeVector(geocentricAu), [x, y, z]));
  return -sinTilt * (1.825 + 0.378 * Math.exp(-2.25 * phaseDeg));
}

/** Returns the visual magnitude outside the atmosphere, ignoring eclipses. */
export function getBodyMagnitude(
  bodyId: BodyId,
  geocentricAu: Vector<"j2000">,
  heliocentricAu: Vector<"j2000">,
  time: AstroTime,
): number {
  if (bodyId === "sun") return SUN_MAG_AT_1_AU + 5 * Math.log10(getLength(geocentricAu));

  const phaseDeg = getSeparationDeg(geocentricAu, heliocentricAu);
  const isVenusCrescent = bodyId === "venus" && phaseDeg > VENUS_CRESCENT_PHASE_DEG;
  const phaseMag = evaluatePolynomial(isVenusCrescent ? VENUS_CRESCENT_PHASE_CURVE : PHASE_CURVES[bodyId], phaseDeg);
  const ringMag = bodyId === "saturn" ? getSaturnRingMag(geocentricAu, phaseDeg, time) : 0;
  return phaseMag + ringMag + 5 * Math.log10(getLength(geocentricAu) * getLength(heliocentricAu));
}

import { RAD_PER_DEG } from "@/core/math/scalar";

/** Sæmundsson's formula is meaningless below this geometric altitude. */
const MIN_FORMULA_ALT_DEG = -1;

/** Each iteration divides the error by at least 5, so this count leaves under 0.001″. */
const INVERSE_ITERATION_COUNT = 10;

/** Sæmundsson (1986), for 1010 hPa and 10 °C. */
function evaluateSaemundssonDeg(geometricAltDeg: number): number {
  return 1.02 / 60 / Math.tan((geometricAltDeg + 10.3 / (geometricAltDeg + 5.11)) * RAD_PER_DEG);
}

const ZENITH_RESIDUAL_DEG = evaluateSaemundssonDeg(90);

/**
 * Returns the angle to add to a geometric altitude. Below −1° it fades linearly to zero at the nadir, so that the
 * drawn sky is continuous under the horizon.
 */
export function getRefractionDeg(geometricAltDeg: number): number {
  if (geometricAltDeg < MIN_FORMULA_ALT_DEG) {
    return (getRefractionDeg(MIN_FORMULA_ALT_DEG) * (geometricAltDeg + 90)) / (MIN_FORMULA_ALT_DEG + 90);
  }
  return evaluateSaemundssonDeg(geometricAltDeg) - ZENITH_RESIDUAL_DEG;
}

export function getApparentAltDeg(geometricAltDeg: number): number {
  return geometricAltDeg + getRefractionDeg(geometricAltDeg);
}

/** The inverse of `getApparentAltDeg`. */
export function getGeometricAltDeg(apparentAltDeg: number): number {
  let geometricAltDeg = apparentAltDeg;
  for (let iteration = 0; iteration < INVERSE_ITERATION_COUNT; iteration++) {
    geometricAltDeg = apparentAltDeg - getRefractionDeg(geometricAltDeg);
  }
  return geometricAltDeg;
}

import { DEG_PER_RAD } from "@/core/math/scalar";
import { createDirection, scaleVector, type Vector } from "@/core/math/vector";

/** Entry n holds the terms that multiply Tⁿ, as consecutive triples of amplitude, phase and radians per century. */
export type PoissonSeries = readonly (readonly number[])[];

export interface OrbitSeries {
  lonRad: PoissonSeries;
  latRad: PoissonSeries;
  radiusAu: PoissonSeries;
}

/** `coefficients` are in ascending order of power. */
export function evaluatePolynomial(coefficients: readonly number[], x: number): number {
  let value = 0;
  for (let power = coefficients.length - 1; power >= 0; power--) value = value * x + coefficients[power];
  return value;
}

function sumPeriodicTerms(terms: readonly number[], centuries: number): number {
  // Without a JIT compiler, property lookups are not hoisted out of the loop.
  const { cos } = Math;
  const { length } = terms;
  let sum = 0;
  for (let index = 0; index < length; index += 3) {
    sum += terms[index] * cos(terms[index + 1] + terms[index + 2] * centuries);
  }
  return sum;
}

function evaluateSeries(series: PoissonSeries, centuries: number): number {
  const coefficients = series.map((terms) => sumPeriodicTerms(terms, centuries));
  return evaluatePolynomial(coefficients, centuries);
}

/** Returns the position in astronomical units, `centuries` Julian centuries of Terrestrial Time after J2000. */
export function evaluateOrbit(orbit: OrbitSeries, centuries: number): Vector<"ecliptic"> {
  const direction = createDirection<"ecliptic">(
    evaluateSeries(orbit.lonRad, centuries) * DEG_PER_RAD,
    evaluateSeries(orbit.latRad, centuries) * DEG_PER_RAD,
  );
  return scaleVector(direction, evaluateSeries(orbit.radiusAu, centuries));
}

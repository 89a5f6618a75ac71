import fc from "fast-check";

import { createInterpolator } from "@/core/astro/interpolation";
import {
  findCrossings,
  findLocalMinima,
  findMinimum,
  findPositiveIntervals,
  findRoot,
} from "@/core/astro/numericSearch";

const STEP_MS = 1e6;
const INTERVAL = { startUtcMs: 0, endUtcMs: 30 * STEP_MS };
const interiorTimeArbitrary = fc.integer({ min: STEP_MS, max: 29 * STEP_MS });

/** Has a period of 20 steps: zeros at 5, 15 and 25, and a minimum at 10. */
const evaluateWave = (utcMs) => Math.cos((Math.PI * utcMs) / (10 * STEP_MS));
const matchTime = (utcMs) => expect.closeTo(utcMs, -2);

test("findRoot converges on a strongly curved function", () => {
  fc.assert(
    fc.property(interiorTimeArbitrary, (rootUtcMs) => {
      expect(findRoot((utcMs) => (utcMs / rootUtcMs) ** 3 - 1, INTERVAL)).toEqual(matchTime(rootUtcMs));
    }),
  );
});

test("findMinimum converges on a cusp", () => {
  fc.assert(
    fc.property(interiorTimeArbitrary, (cuspUtcMs) => {
      expect(findMinimum((utcMs) => Math.abs(utcMs - cuspUtcMs), INTERVAL)).toEqual(matchTime(cuspUtcMs));
    }),
  );
});

test("findLocalMinima reports a minimum in the first step of the interval", () => {
  const interval = { startUtcMs: 9.9 * STEP_MS, endUtcMs: 29 * STEP_MS };
  expect(findLocalMinima(evaluateWave, interval, STEP_MS)).toEqual([matchTime(10 * STEP_MS)]);
});

test("findCrossings resolves two crossings that are far less than a step apart", () => {
  fc.assert(
    fc.property(interiorTimeArbitrary, (peakUtcMs) => {
      expect(findCrossings((utcMs) => 5000 ** 2 - (utcMs - peakUtcMs) ** 2, INTERVAL, STEP_MS)).toEqual([
        { utcMs: matchTime(peakUtcMs - 5000), isAscending: true },
        { utcMs: matchTime(peakUtcMs + 5000), isAscending: false },
      ]);
    }),
  );
});

test("adjacent intervals report each crossing exactly once", () => {
  fc.assert(
    fc.property(interiorTimeArbitrary, (boundaryUtcMs) => {
      expect([
        ...findCrossings(evaluateWave, { ...INTERVAL, endUtcMs: boundaryUtcMs }, STEP_MS),
        ...findCrossings(evaluateWave, { ...INTERVAL, startUtcMs: boundaryUtcMs }, STEP_MS),
      ]).toEqual(findCrossings(evaluateWave, INTERVAL, STEP_MS));
    }),
    { examples: [[5 * STEP_MS]] },
  );
});

test("findPositiveIntervals clips to both ends of the interval", () => {
  expect(findPositiveIntervals(evaluateWave, { startUtcMs: 0, endUtcMs: 20 * STEP_MS }, STEP_MS)).toEqual([
    { startUtcMs: 0, endUtcMs: matchTime(5 * STEP_MS) },
    { startUtcMs: matchTime(15 * STEP_MS), endUtcMs: 20 * STEP_MS },
  ]);
});

test("the interpolator reproduces cubic polynomials", () => {
  const interpolate = createInterpolator((time) => [time, time ** 2, time ** 3], 2);
  expect(interpolate(-3.3)).toEqual([-3.3, 10.89, -35.937].map((value) => expect.closeTo(value, 10)));
});

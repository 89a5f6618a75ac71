import fc from "fast-check";

import { getSeparationDeg, scaleVector } from "@/core/math/vector";

import { createAttitude } from "../../../dev/fakes/motion";
import { createNumberArbitrary } from "../../support/arbitraries";

export const orientationArbitrary = fc.record({
  azDeg: createNumberArbitrary(0, 360),
  altDeg: createNumberArbitrary(-90, 90),
  rollDeg: createNumberArbitrary(-180, 180),
});

export function createPose(azDeg, altDeg, { rollDeg = 0, ...overrides } = {}) {
  return {
    attitude: createAttitude({ azDeg, altDeg, rollDeg }),
    screenRotationDeg: 0,
    hasGyroscope: true,
    ...overrides,
  };
}

/** Returns the larger of the errors in the `back` and `top` vectors of a reference case. */
export function getAttitudeErrorDeg([, top, normal], expected) {
  return Math.max(getSeparationDeg(scaleVector(normal, -1), expected.back), getSeparationDeg(top, expected.top));
}

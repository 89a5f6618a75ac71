import fc from "fast-check";

import { createDirection } from "@/core/math/vector";

export const createNumberArbitrary = (min, max) =>
  fc.oneof(
    // fc.double is uniform over bit patterns, so on its own it returns mostly values close to zero.
    { weight: 9, arbitrary: fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9) },
    { weight: 1, arbitrary: fc.double({ min, max, noNaN: true }) },
  );

export const directionArbitrary = fc
  .tuple(createNumberArbitrary(0, 360), createNumberArbitrary(-90, 90))
  .map(([lonDeg, latDeg]) => createDirection(lonDeg, latDeg));

export const siteArbitrary = fc.record({
  latDeg: createNumberArbitrary(-90, 90),
  lonDeg: createNumberArbitrary(-180, 180),
  elevationM: fc.integer({ min: -500, max: 9000 }),
});

export const utcMsArbitrary = fc.integer({ min: Date.UTC(1800, 0, 1), max: Date.UTC(2201, 0, 1) - 1 });

export const cameraArbitrary = fc.record({
  azDeg: createNumberArbitrary(0, 360),
  altDeg: fc.oneof({ weight: 8, arbitrary: createNumberArbitrary(-90, 90) }, fc.constantFrom(-90, 0, 90)),
  rollDeg: fc.oneof(fc.constant(0), createNumberArbitrary(-180, 180)),
  fovDeg: createNumberArbitrary(0, 1).map((fraction) => 120 / 500 ** fraction),
  isMirrored: fc.boolean(),
});

/** A point on a 390×844 screen. */
export const screenPointArbitrary = fc.record({ x: createNumberArbitrary(0, 390), y: createNumberArbitrary(0, 844) });

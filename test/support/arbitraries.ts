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

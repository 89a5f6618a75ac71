import fc from "fast-check";

import {
  applyRotation,
  composeRotations,
  interpolateDirection,
  invertRotation,
  rotateAboutAxis,
} from "@/core/math/rotation";
import { wrapDegrees, wrapSignedDegrees } from "@/core/math/scalar";
import { createDirection, createHorizonDirection, getSeparationDeg, getSphericalAngles } from "@/core/math/vector";

import { createNumberArbitrary, directionArbitrary } from "../../support/arbitraries";

const IDENTITY = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

const rotationArbitrary = fc
  .tuple(directionArbitrary, createNumberArbitrary(0, 360))
  .map(([axis, angleDeg]) => IDENTITY.map((row) => rotateAboutAxis(row, axis, angleDeg)));

test("azimuth 90° on the horizon is the east axis", () => {
  expect(getSeparationDeg(createHorizonDirection(90, 0), [1, 0, 0])).toBeLessThan(1e-12);
});

test("Arcturus and Spica are 32.7930° apart (Meeus, Astronomical Algorithms, example 17.a)", () => {
  const separationDeg = getSeparationDeg(createDirection(213.9154, 19.1825), createDirection(201.2983, -11.1614));
  expect(separationDeg).toBeCloseTo(32.793, 4);
});

test("a quarter turn about z takes x to y", () => {
  expect(getSeparationDeg(rotateAboutAxis([1, 0, 0], [0, 0, 1], 90), [0, 1, 0])).toBeLessThan(1e-12);
});

test.each([
  [-10, 350, -10],
  [360, 0, 0],
  [190, 190, -170],
])("%d° wraps to %d° unsigned and %d° signed", (angleDeg, expectedUnsignedDeg, expectedSignedDeg) => {
  expect([wrapDegrees(angleDeg), wrapSignedDegrees(angleDeg)]).toEqual([expectedUnsignedDeg, expectedSignedDeg]);
});

test("spherical angles round-trip through a direction", () => {
  fc.assert(
    fc.property(directionArbitrary, (direction) => {
      const { lonDeg, latDeg } = getSphericalAngles(direction);
      expect(getSeparationDeg(createDirection(lonDeg, latDeg), direction)).toBeLessThan(1e-9);
    }),
  );
});

test("the inverse of a rotation undoes it", () => {
  fc.assert(
    fc.property(rotationArbitrary, directionArbitrary, (rotation, direction) => {
      const restored = applyRotation(invertRotation(rotation), applyRotation(rotation, direction));
      expect(getSeparationDeg(restored, direction)).toBeLessThan(1e-9);
    }),
  );
});

test("a composed rotation equals its parts applied in order", () => {
  fc.assert(
    fc.property(rotationArbitrary, rotationArbitrary, directionArbitrary, (first, second, direction) => {
      const expected = applyRotation(second, applyRotation(first, direction));
      expect(getSeparationDeg(applyRotation(composeRotations(first, second), direction), expected)).toBeLessThan(1e-9);
    }),
  );
});

test("interpolation reaches its end point, even the antipode", () => {
  fc.assert(
    fc.property(directionArbitrary, directionArbitrary, fc.boolean(), (from, other, isAntipode) => {
      const to = isAntipode ? from.map((component) => -component) : other;
      expect(getSeparationDeg(interpolateDirection(from, to, 1), to)).toBeLessThan(1e-6);
    }),
  );
});

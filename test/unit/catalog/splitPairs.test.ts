import fc from "fast-check";

import { SPLIT_DIMMING_STEPS_PER_MAG, splitPairs } from "@/core/catalog/stars/splitPairs";

const starsArbitrary = fc
  .array(fc.record({ magnitude: fc.nat(12), dimmingMag: fc.nat(2) }))
  .map((stars) => stars.sort((a, b) => a.magnitude - b.magnitude));

function splitStars(stars) {
  const tile = {
    directions: Float32Array.from(stars.flatMap((_, index) => [index, index, index])),
    magnitudes: Float32Array.from(stars, (star) => star.magnitude),
    colorIndexes: Float32Array.from(stars.keys()),
    getObjectId: (index) => index,
  };
  return splitPairs(
    tile,
    Uint8Array.from(stars, (star) => star.dimmingMag * SPLIT_DIMMING_STEPS_PER_MAG),
  );
}

test("a split tile lists every star with its own data, brightest first", () => {
  fc.assert(
    fc.property(starsArbitrary, (stars) => {
      const { magnitudes, directions, colorIndexes, getObjectId } = splitStars(stars);
      const rows = stars.map((_, index) => [
        magnitudes[index],
        getObjectId(index),
        directions[3 * index + 2],
        colorIndexes[index],
      ]);
      const expectedRows = stars.map((star, index) => [star.magnitude + star.dimmingMag, index, index, index]);
      expect(rows).toEqual(expectedRows.sort(([a], [b]) => a - b));
    }),
  );
});

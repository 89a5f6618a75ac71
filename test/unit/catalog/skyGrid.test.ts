import fc from "fast-check";

import { findGridTiles, getGridDirection, getGridPosition } from "@/core/catalog/skyGrid";
import { getSeparationDeg } from "@/core/math/vector";

import { directionArbitrary } from "../../support/arbitraries";
import { createRegion, WHOLE_SKY } from "./catalogTestSupport";

const levelArbitrary = fc.integer({ min: 0, max: 4 });

test("a grid position converts back to its direction", () => {
  fc.assert(
    fc.property(directionArbitrary, levelArbitrary, (direction, level) => {
      const { tileIndex, u, v } = getGridPosition(direction, level);
      expect(getSeparationDeg(getGridDirection(level, tileIndex, u, v), direction)).toBeLessThan(1e-9);
    }),
  );
});

test("the tiles of a region include the tile of a point on its edge", () => {
  fc.assert(
    fc.property(directionArbitrary, directionArbitrary, levelArbitrary, (center, point, level) => {
      const tiles = findGridTiles({ center, radiusDeg: getSeparationDeg(center, point) }, level, 1e-6);
      expect(tiles.map((tile) => tile.tileIndex)).toContain(getGridPosition(point, level).tileIndex);
    }),
  );
});

test("the whole sky gives every tile once", () => {
  const tileIndexes = findGridTiles(WHOLE_SKY, 3, 0).map((tile) => tile.tileIndex);
  expect(tileIndexes.sort((a, b) => a - b)).toEqual([...Array(6 * 8 * 8).keys()]);
});

test("a small region at the pole gives only the four tiles that meet there", () => {
  expect(findGridTiles(createRegion(0, 90, 0.5), 5, 0)).toHaveLength(4);
});

import { RotateVector, Rotation_GAL_EQJ, Spherical, VectorFromSphere } from "astronomy-engine";
import fc from "fast-check";

import { loadCatalog } from "@/core/catalog/loadCatalog";
import { createDirection } from "@/core/math/vector";
import { buildMilkyWay } from "@/core/scene/layers/milkyWay";

import { createMilkyWayTiles } from "../../../scripts/data/pictures/milkyWayTiles";
import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { createNumberArbitrary, directionArbitrary } from "../../support/arbitraries";
import {
  attitudeArbitrary,
  createCenteredContext,
  getImageOffset,
  isInsideImage,
  readScreenAlpha,
} from "./patchTestSupport";

const tiles = createMilkyWayTiles();

function createGalacticDirection(lonDeg, latDeg) {
  const { x, y, z } = RotateVector(Rotation_GAL_EQJ(), VectorFromSphere(new Spherical(latDeg, lonDeg, 1), 0));
  return [x, y, z];
}

function readAlpha(direction, attitude = {}) {
  const context = createCenteredContext(direction, { fovDeg: 20, ...attitude });
  return readScreenAlpha("milky_way", buildMilkyWay(context).patches, context.projection.projectJ2000(direction));
}

test("the tiles' weights add up to 1 throughout the band", () => {
  fc.assert(
    fc.property(createNumberArbitrary(0, 360), createNumberArbitrary(-17, 17), (lonDeg, latDeg) => {
      const direction = createGalacticDirection(lonDeg, latDeg);
      expect(tiles.reduce((sum, tile) => sum + tile.getWeight(direction), 0)).toBeCloseTo(1, 4);
    }),
  );
});

test("no tile has weight outside its square", () => {
  fc.assert(
    fc.property(directionArbitrary, (direction) => {
      const weightedTiles = tiles.filter((tile) => tile.getWeight(direction) > 1e-3);
      expect(weightedTiles.filter((tile) => !isInsideImage(getImageOffset(tile.record, direction)))).toEqual([]);
    }),
  );
});

test.each(["Omega Centauri", "Carina Nebula", "Orion Nebula", "Large Magellanic Cloud"])(
  "the panorama is bright at the catalogue position of %s, at any roll and mirrored",
  async (name) => {
    const { target } = await (await loadCatalog(fileAssetReader)).loadObject(name);
    for (const attitude of fc.sample(attitudeArbitrary, 10)) {
      expect(await readAlpha(target.direction, attitude)).toBeGreaterThan(0.4);
    }
  },
);

test("the Great Rift in Serpens is far darker than the Scutum Star Cloud beside it", async () => {
  const riftAlpha = await readAlpha(createDirection(277, -3));
  expect(await readAlpha(createDirection(281, -7))).toBeGreaterThan(5 * riftAlpha);
});

test("night mode dims the Milky Way", () => {
  const [normalOpacity, nightOpacity] = [false, true].map((nightMode) => {
    const context = createCenteredContext(createGalacticDirection(0, 0), { fovDeg: 90 }, { settings: { nightMode } });
    return buildMilkyWay(context).patches[0].opacity;
  });
  expect(nightOpacity).toBeLessThan(normalOpacity);
});

test("a view of the galactic pole composites no patch", () => {
  expect(buildMilkyWay(createCenteredContext(createGalacticDirection(0, 90), { fovDeg: 80 })).patches).toEqual([]);
});

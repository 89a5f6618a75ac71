import fc from "fast-check";

import { loadCatalog } from "@/core/catalog/loadCatalog";
import { doConesOverlap } from "@/core/math/vector";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { createNumberArbitrary, directionArbitrary } from "../../support/arbitraries";
import { createRegion, waitUntilLoaded, WHOLE_SKY } from "./catalogTestSupport";

let catalog;

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
  catalog.getDeepSkyObjects(WHOLE_SKY, 1);
  await waitUntilLoaded(catalog);
});

test.each([
  ["M", 110],
  ["Caldwell", 109],
  ["NGC", 7840],
  ["IC", 5386],
])("every %s number up to %d resolves", async (catalogName, lastNumber) => {
  const missingNumbers = [];
  for (let number = 1; number <= lastNumber; number++) {
    if ((await catalog.loadObject(`${catalogName} ${number}`))?.type !== "deepSky") missingNumbers.push(number);
  }
  expect(missingNumbers).toEqual([]);
});

test.each([
  ["m42", "Orion Nebula"],
  ["m45", "Pleiades"],
  ["lmc", "Large Magellanic Cloud"],
  ["smc", "Small Magellanic Cloud"],
  ["hyades", "Hyades"],
  ["b33", "Horsehead Nebula"],
  ["coalsack", "Coalsack"],
  ["ngc869", "Double Cluster"],
])("%s is a notable object named %s", async (id, expectedName) => {
  const objects = await catalog.loadNotableDeepSkyObjects();
  expect(objects.find((object) => object.id === id).name).toBe(expectedName);
});

// Steinicke's Revised NGC with the distances of Dias and Harris, as tabulated in SSCore.
describe.each([
  ["m2", 6.6, 16, 37_500],
  ["m3", 6.3, 18, 33_300],
  ["m52", 6.9, 16, 4570],
  ["ngc4236", 9.6, 21.9, 13.9e6],
])("%s agrees with the published table", (id, magnitude, majorAxisArcmin, distanceLy) => {
  test("in visual magnitude", async () => {
    expect((await catalog.loadObject(id)).magnitude).toBeCloseTo(magnitude, 1);
  });

  test("in size, within 10%", async () => {
    expect(Math.abs((await catalog.loadObject(id)).majorAxisArcmin / majorAxisArcmin - 1)).toBeLessThan(0.1);
  });

  test("in distance, within 10%", async () => {
    expect(Math.abs((await catalog.loadObject(id)).distanceLy / distanceLy - 1)).toBeLessThan(0.1);
  });
});

test("the widest field shows 15 showpieces over the whole sky", () => {
  expect(catalog.getDeepSkyObjects(WHOLE_SKY, 120)).toHaveLength(15);
});

test("a 45° field shows every Messier object", () => {
  expect(catalog.getDeepSkyObjects(WHOLE_SKY, 45).filter((object) => object.messierNumber)).toHaveLength(110);
});

test("a 20° field on the Virgo Cluster shows fewer than 30 objects", () => {
  expect(catalog.getDeepSkyObjects(createRegion(187, 12.5, 10), 20).length).toBeLessThan(30);
});

test("an NGC entry that is only a star is never drawn", () => {
  const drawnLabels = new Set(catalog.getDeepSkyObjects(WHOLE_SKY, 0.24).map((object) => object.typeLabel));
  expect(drawnLabels).not.toContain("Star");
});

test("a region gives the same objects as a scan of the whole catalogue", () => {
  const allObjects = catalog.getDeepSkyObjects(WHOLE_SKY, 0.24);
  const getSortedIds = (objects) => objects.map((object) => object.id).sort();
  fc.assert(
    fc.property(directionArbitrary, createNumberArbitrary(0.24, 20), (center, fovDeg) => {
      const region = { center, radiusDeg: fovDeg };
      const expected = allObjects.filter(
        ({ maxFovDeg, target, majorAxisArcmin }) =>
          maxFovDeg >= fovDeg &&
          doConesOverlap(region, { center: target.direction, radiusDeg: (majorAxisArcmin ?? 0) / 120 }),
      );
      expect(getSortedIds(catalog.getDeepSkyObjects(region, fovDeg))).toEqual(getSortedIds(expected));
    }),
  );
});

import { loadCatalog } from "@/core/catalog/loadCatalog";
import { getPositionAngleDeg } from "@/core/math/rotation";
import { createDirection } from "@/core/math/vector";
import { formatSeparation, measureSeparation } from "@/core/telescope/separation";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { LONDON_EVENING_SKY } from "../../support/scenes";

async function measureObjects(...names) {
  const catalog = await loadCatalog(fileAssetReader);
  const [from, to] = await Promise.all(names.map(catalog.loadObject));
  return measureSeparation(from.target, to.target, LONDON_EVENING_SKY);
}

test("Arcturus and Spica are 32.8° apart", async () => {
  expect((await measureObjects("Arcturus", "Spica")).separationDeg).toBeCloseTo(32.8, 1);
});

test("Alcor is 11.8′ from Mizar at position angle 71°", async () => {
  const { separationDeg, positionAngleDeg } = await measureObjects("Mizar", "Alcor");
  expect([formatSeparation(separationDeg), Math.round(positionAngleDeg)]).toEqual(["11.8′", 71]);
});

test.each([
  ["east", 1, 0, 90],
  ["south", 0, -1, 180],
  ["west, across RA 0", 359, 0, 270],
])("position angle toward the %s", (_, raDeg, decDeg, expectedDeg) => {
  expect(getPositionAngleDeg(createDirection(0, 0), createDirection(raDeg, decDeg))).toBeCloseTo(expectedDeg);
});

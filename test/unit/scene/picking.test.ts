import { loadCatalog } from "@/core/catalog/loadCatalog";
import { pickObjectId } from "@/core/scene/picking";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { loadTestScene, VIEWPORT_CENTER } from "../../support/scenes";

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

async function pickNearObject(name, fovDeg, offset = { x: 0, y: 0 }) {
  const scene = await loadTestScene(catalog, {
    centerOn: await catalog.loadObject(name),
    camera: { fovDeg },
    settings: { showLabels: false },
  });
  return pickObjectId(scene, { x: VIEWPORT_CENTER.x + offset.x, y: VIEWPORT_CENTER.y + offset.y });
}

test.each([
  { x: 14, y: 0 },
  { x: -10, y: 10 },
  { x: 0, y: -14 },
])("a tap %j from Sirius picks it before the faint stars that are nearer", async (offset) => {
  expect(await pickNearObject("Sirius", 120, offset)).toBe("hip32349");
});

test("a tap on the Pleiades in a wide field picks the cluster rather than one of its stars", async () => {
  expect(await pickNearObject("M45", 120)).toBe("m45");
});

test("a tap on Alcyone in a narrow field picks the star rather than its cluster", async () => {
  expect(await pickNearObject("Alcyone", 5)).toBe("hip17702");
});

test("a tap beside Jupiter picks it", async () => {
  expect(await pickNearObject("Jupiter", 120, { x: 12, y: 12 })).toBe("jupiter");
});

test("a tap on a constellation's name picks the constellation", async () => {
  const scene = await loadTestScene(catalog);
  const { left, top, width, height } = scene.labels.find((label) => label.objectId === "con-ori");
  expect(pickObjectId(scene, { x: left + width / 2, y: top + height / 2 })).toBe("con-ori");
});

test("a tap on opaque ground picks nothing", async () => {
  expect(pickObjectId(await loadTestScene(catalog), { x: 100, y: 780 })).toBeUndefined();
});

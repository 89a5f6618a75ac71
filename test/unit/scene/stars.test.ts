import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { PATH_UNITS_PER_POINT } from "@/core/scene/pathData";
import { createStarScale } from "@/core/scene/stars/starScale";
import { NORMAL_SCENE_PALETTE } from "@/theme/scenePalettes";
import { findStarsNearPoint } from "@/core/scene/stars/visibleStars";
import { getScreenDistance } from "@/core/scene/viewProjection";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { loadTestScene, LONDON, VIEWPORT_CENTER } from "../../support/scenes";

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

const listVisibleStars = ({ context }) => findStarsNearPoint(context, VIEWPORT_CENTER, 500);

async function loadCenteredGlow(starName, settings) {
  const scene = await loadTestScene(catalog, { centerOn: await catalog.loadObject(starName), settings });
  return scene.glows.find((glow) => getScreenDistance(glow, VIEWPORT_CENTER) < 1);
}

test.each([
  [120, 6.5],
  [60, 7.5],
  [15, 9.5],
  [0.24, 12],
])("at a field of %d° the default limit is magnitude %d", (fovDeg, expectedMag) => {
  expect(createStarScale(6.5, fovDeg).limitingMag).toBe(expectedMag);
});

test("a star just inside the limit is drawn at the faintest level, so that it fades in", () => {
  expect(createStarScale(3, 120).levelLimitsMag[1]).toBeLessThan(2.98);
});

test("no star fainter than the limit is drawn", async () => {
  const scene = await loadTestScene(catalog, { settings: { limitingMag: 4 } });
  expect(Math.max(...listVisibleStars(scene).map((star) => star.magnitude))).toBeLessThanOrEqual(4);
});

test.each([
  { azDeg: 170, altDeg: 35, fovDeg: 120 },
  { azDeg: 0, altDeg: 51.5, fovDeg: 40, rollDeg: 70 },
  { azDeg: 250, altDeg: 0, fovDeg: 20, isMirrored: true },
])("tile culling loses no star within the limit at %j", async (camera) => {
  const scene = await loadTestScene(catalog, { camera, settings: { showGround: false } });
  const { projection, starScale, sky } = scene.context;
  const { main: allTiles } = await catalog.loadStarTiles({
    region: { center: [0, 0, 1], radiusDeg: 180 },
    limitingMag: starScale.limitingMag,
    deepLimitingMag: -Infinity,
    yearsSinceJ2000: sky.yearsSinceJ2000,
  });
  const expectedIds = allTiles.flatMap((tile) =>
    [...tile.magnitudes.keys()]
      .filter((index) => tile.magnitudes[index] <= starScale.limitingMag)
      .filter((index) =>
        projection.isOnScreen(projection.projectJ2000(tile.directions.subarray(3 * index, 3 * index + 3))),
      )
      .map((index) => tile.getObjectId(index)),
  );

  const drawnIds = new Set(listVisibleStars(scene).map((star) => star.objectId));
  expect([expectedIds.length > 100, expectedIds.filter((id) => !drawnIds.has(id))]).toEqual([true, []]);
});

test("at 500× a low star is drawn where the astronomy puts it", async () => {
  const sirius = await catalog.loadObject("Sirius");
  const scene = await loadTestScene(catalog, { centerOn: sirius, camera: { fovDeg: 0.24 } });
  const drawn = listVisibleStars(scene).find((star) => star.objectId === sirius.id);
  expect(getScreenDistance(drawn, VIEWPORT_CENTER)).toBeLessThan(1);
});

test("Sirius is drawn larger than Aldebaran", async () => {
  expect((await loadCenteredGlow("Sirius")).radius).toBeGreaterThan((await loadCenteredGlow("Aldebaran")).radius);
});

test("Bellatrix takes the bluest colour and Betelgeuse the reddest", async () => {
  const { starColors } = NORMAL_SCENE_PALETTE;
  const glows = [await loadCenteredGlow("Bellatrix"), await loadCenteredGlow("Betelgeuse")];
  expect(glows.map((glow) => glow.color)).toEqual([starColors.at(0), starColors.at(-1)]);
});

test("Betelgeuse is white with star colours off", async () => {
  expect((await loadCenteredGlow("Betelgeuse", { starColors: false })).color).toBe("#FFFFFF");
});

test("exactly the stars brighter than magnitude 2 have spikes", async () => {
  const scene = await loadTestScene(catalog);
  const spikeCount = scene.skyPaths.find((path) => path.key === "stars-spikes").pathData.match(/M/g).length;
  expect(spikeCount).toBe(listVisibleStars(scene).filter((star) => star.magnitude < 2).length);
});

describe("at noon", () => {
  const sky = createSky(LONDON, Date.parse("2027-06-21T12:00:00Z"));

  test("the stars stay on the map", async () => {
    expect((await loadTestScene(catalog, { sky })).starCount).toBeGreaterThan(1000);
  });

  test("the realistic sky has no stars", async () => {
    expect((await loadTestScene(catalog, { sky, settings: { realisticSky: true } })).starCount).toBe(0);
  });
});

test("the realistic sky of a city has under a fifth of the stars of a dark site", async () => {
  const options = { sky: createSky(LONDON, Date.parse("2027-01-07T22:00:00Z")), settings: { realisticSky: true } };
  const city = await loadTestScene(catalog, { ...options, lightPollution: "city" });
  const darkSite = await loadTestScene(catalog, { ...options, lightPollution: "darkSite" });
  expect(city.starCount).toBeLessThan(darkSite.starCount / 5);
});

test("the selection ring of Polaris encloses its companion, 18″ away, at the narrowest field", async () => {
  const polaris = await catalog.loadObject("Polaris");
  const scene = await loadTestScene(catalog, { centerOn: polaris, selectedObject: polaris, camera: { fovDeg: 0.24 } });
  const { pathData } = scene.foregroundPaths.find((path) => path.key === "selectionMarker");
  const radius = Number(pathData.match(/A(\d+)/)[1]) / PATH_UNITS_PER_POINT;
  expect((3600 * radius) / scene.context.projection.pointsPerDeg).toBeGreaterThan(21);
});

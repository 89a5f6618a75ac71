import { existsSync } from "node:fs";

import fc from "fast-check";

import { getSolarSystemObject, SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import { pickObjectId } from "@/core/scene/picking";
import { NIGHT_SCENE_PALETTE, NORMAL_SCENE_PALETTE } from "@/theme/scenePalettes";

import { findDisc, findLabel, findShape, findTarget, loadBodyScene, parseOutline } from "../../support/bodyScenes";

const EVENING = "2027-01-15T21:00Z";
/** The date of example 44.b in Meeus, when all four moons stand clear of Jupiter. */
const FOUR_MOONS_TIME = "1992-12-16T00:00Z";

test.each([
  ["Jupiter", "body"],
  ["Uranus", "designation"],
])("at the widest field %s has a label of the kind %s", async (name, expectedKind) => {
  expect(findLabel(await loadBodyScene(name.toLowerCase(), EVENING, 120), name).kind).toBe(expectedKind);
});

test.each([
  ["neptune", 120, false],
  ["neptune", 30, true],
  ["pluto", 10, false],
  ["pluto", 0.24, true],
])("%s in a field of %d° is drawn: %s", async (bodyId, fovDeg, isExpected) => {
  expect(findTarget(await loadBodyScene(bodyId, EVENING, fovDeg), bodyId) !== undefined).toBe(isExpected);
});

test("with Planets off only the Sun and Moon remain", async () => {
  const scene = await loadBodyScene("sun", "2027-08-02T14:00Z", 120, { settings: { showPlanets: false } });
  expect(SOLAR_SYSTEM_OBJECTS.map(({ id }) => id).filter((id) => findTarget(scene, id))).toEqual(["sun", "moon"]);
});

test.each(["mars", "pluto", "europa"])("%s is drawn when selected, with Planets off", async (bodyId) => {
  const options = { settings: { showPlanets: false }, selectedObject: getSolarSystemObject(bodyId) };
  expect(findDisc(await loadBodyScene(bodyId, FOUR_MOONS_TIME, 120, options), `${bodyId}Point`)).toBeDefined();
});

test("a realistic sky hides Saturn by day", async () => {
  const scene = await loadBodyScene("saturn", "2027-01-15T14:00Z", 120, { settings: { realisticSky: true } });
  expect(findTarget(scene, "saturn")).toBeUndefined();
});

test("Jupiter's polar diameter is 6.5% less than its equatorial one", async () => {
  const [a, b, c, d] = findDisc(await loadBodyScene("jupiter", "2027-01-16T02:00Z", 0.24), "jupiter").transform;
  expect(Math.hypot(c, d) / Math.hypot(a, b)).toBeCloseTo(0.935, 2);
});

/** Returns how far the near half of the rings reaches toward Saturn's south pole, in polar radii. */
async function loadNearRingReach(time) {
  const outline = parseOutline(findShape(await loadBodyScene("saturn", time, 0.24), "saturn", "nearRing-a").pathData);
  return outline.reduce((reach, { y }) => (Math.abs(y) > Math.abs(reach) ? y : reach), 0);
}

test("in 2017 Saturn's rings pass in front of its south pole", async () => {
  expect(await loadNearRingReach("2017-10-16")).toBeGreaterThan(1);
});

test("in 2003 Saturn's rings pass in front of its north pole", async () => {
  expect(await loadNearRingReach("2003-04-01")).toBeLessThan(-1);
});

test("on 2025-03-23 Saturn's rings are edge-on", async () => {
  expect(Math.abs(await loadNearRingReach("2025-03-23T12:00Z"))).toBeLessThan(0.05);
});

test("the conjunction of 2020-12-21 has both labels at every zoom and roll", async () => {
  const fovArbitrary = fc.integer({ min: 0, max: 89 }).map((step) => 120 / 2 ** (step / 10));
  await fc.assert(
    fc.asyncProperty(fovArbitrary, fc.integer({ min: 0, max: 359 }), async (fovDeg, rollDeg) => {
      const scene = await loadBodyScene("jupiter", "2020-12-21T17:00Z", fovDeg, { camera: { rollDeg } });
      const { projection, sky } = scene.context;
      fc.pre(projection.isOnScreen(projection.projectJ2000(sky.getBody("saturn").direction)));
      expect(scene.labels.map(({ text }) => text)).toEqual(expect.arrayContaining(["Jupiter", "Saturn"]));
    }),
    { numRuns: 150 },
  );
});

test.each(["io", "europa", "ganymede", "callisto"])("a tap on %s selects it", async (moonId) => {
  const scene = await loadBodyScene("jupiter", FOUR_MOONS_TIME, 0.24, { settings: { showLabels: false } });
  expect(pickObjectId(scene, findTarget(scene, moonId))).toBe(moonId);
});

// These instants lie within the published events that test/unit/astro/jupiterMoons.test.ts cites.
test.each([
  ["Ganymede", "behind Jupiter", false, "2026-02-08T06:00Z"],
  ["Ganymede", "in Jupiter's shadow", false, "2026-02-08T10:45Z"],
  ["Ganymede", "out of the shadow", true, "2026-02-08T11:45Z"],
  ["Io", "in transit", true, "2025-12-28T07:00Z"],
])("%s %s is named: %s", async (name, _situation, isExpected, time) => {
  expect(findLabel(await loadBodyScene("jupiter", time, 0.24), name) !== undefined).toBe(isExpected);
});

async function loadImageIds(palette) {
  const views = [
    ["moon", 120],
    ["moon", 4],
    ["moon", 0.5],
    ["mars", 0.24],
    ["jupiter", 0.24],
    ["saturn", 0.24],
  ];
  const scenes = await Promise.all(
    views.map(([bodyId, fovDeg]) => loadBodyScene(bodyId, EVENING, fovDeg, { palette })),
  );
  return scenes.flatMap(({ discs }) => discs.flatMap(({ shapes }) => shapes.flatMap(({ imageId }) => imageId ?? [])));
}

test("every picture that a scene names is bundled", async () => {
  const imageIds = [...(await loadImageIds(NORMAL_SCENE_PALETTE)), ...(await loadImageIds(NIGHT_SCENE_PALETTE))];
  expect(imageIds.filter((imageId) => !existsSync(`assets/bodies/sky/${imageId}.webp`))).toEqual([]);
});

test.each([
  ["normal", false, NORMAL_SCENE_PALETTE],
  ["night", true, NIGHT_SCENE_PALETTE],
])("the %s palette uses the red pictures: %s", async (_name, isExpected, palette) => {
  const imageIds = await loadImageIds(palette);
  expect(new Set(imageIds.map((imageId) => imageId.endsWith("_night")))).toEqual(new Set([isExpected]));
});

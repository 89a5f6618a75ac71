import fc from "fast-check";

import { convertApparentToJ2000, observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { createTrack } from "@/core/astro/track";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { createHorizonDirection, getSeparationDeg } from "@/core/math/vector";
import { DEFAULT_FINDER, listFinders } from "@/core/planning/starHops/finders";
import { describeHopStep } from "@/core/planning/starHops/hopWording";
import { findHopObstacle, findNextHopUtcMs, isHopTarget, planStarHop } from "@/core/planning/starHops/planStarHop";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { LONDON, LONDON_EVENING_SKY } from "../../support/scenes";

const SYNODIC_MONTH_MS = 29.53 * 86_400_000;
/** The midnights nearest the new Moons of 2027, at a latitude from which every Messier object rises. */
const MOONLESS_SKIES = Array.from({ length: 12 }, (_, index) =>
  createSky(
    { latDeg: 35, lonDeg: 0, elevationM: 0 },
    new Date(Date.UTC(2027, 0, 8) + index * SYNODIC_MONTH_MS).setUTCHours(0),
  ),
);
const MESSIER_NAMES = Array.from({ length: 110 }, (_, index) => `M${index + 1}`);
let catalog;

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

function planRoute(target, conditions) {
  return planStarHop(catalog, target, {
    finder: DEFAULT_FINDER,
    lightPollution: "suburb",
    minAltitudeDeg: 10,
    ...conditions,
  });
}

/** Plans for the moonless midnight at which the object is highest, unless `conditions` has a sky. */
async function planNamedRoute(name, conditions) {
  const target = await catalog.loadObject(name);
  const getAltDeg = (sky) => observeTarget(target.target, sky).altDeg;
  const [sky] = [...MOONLESS_SKIES].sort((a, b) => getAltDeg(b) - getAltDeg(a));
  return planRoute(target, { sky, ...conditions });
}

function getLongestHopDeg(route) {
  return Math.max(
    ...route.slice(1).map(({ target }, index) => getSeparationDeg(route[index].target.direction, target.direction)),
  );
}

function createPoint(azDeg, altDeg) {
  const direction = convertApparentToJ2000(createHorizonDirection(azDeg, altDeg), LONDON_EVENING_SKY);
  return { id: "point", type: "point", name: "Point", magnitude: null, target: { kind: "fixed", direction } };
}

describe("routes", () => {
  test.each([
    ["darkSite", 4.5, 7.5],
    ["suburb", 4.5, 7.5],
    ["city", 3.3, 6.6],
  ])("%s: every Messier object has a route with a 5° finder", async (lightPollution, maxStartMag, maxGuideMag) => {
    const failedNames = [];
    for (const name of MESSIER_NAMES) {
      const route = await planNamedRoute(name, { lightPollution });
      const areStarsVisible =
        route[0]?.magnitude <= maxStartMag && route.slice(0, -1).every((star) => star.magnitude <= maxGuideMag);
      if (!areStarsVisible || route.length > 7 || getLongestHopDeg(route) > 5) failedNames.push(name);
    }
    expect(failedNames).toEqual([]);
  });

  test.each([
    ["M57", /Sheliak|Sulafat/],
    ["M13", /Eta Herculis/],
    ["M31", /Mirach/],
    ["M51", /Alkaid/],
  ])("%s starts where a guidebook would", async (name, expectedStart) => {
    expect((await planNamedRoute(name))[0].name).toMatch(expectedStart);
  });

  test("in a city, where the rest of Lyra is hard to see, M57 starts from Vega", async () => {
    expect((await planNamedRoute("M57", { lightPollution: "city" }))[0].name).toBe("Vega");
  });

  test("a Telrad route uses only naked-eye stars", async () => {
    const finder = listFinders([]).find(({ apertureMm }) => apertureMm === null);
    const magnitudes = (await planNamedRoute("M81", { finder })).slice(0, -1).map((star) => star.magnitude);
    expect(magnitudes).not.toEqual([]);
    expect(Math.max(...magnitudes)).toBeLessThan(5.5);
  });

  test("any point clear of the trees is reached from a star that is clear of them too", async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 21, max: 90 }), async (azDeg, altDeg) => {
        const [start] = await planRoute(createPoint(azDeg, altDeg), { sky: LONDON_EVENING_SKY, minAltitudeDeg: 20 });
        expect(observeTarget(start.target, LONDON_EVENING_SKY).altDeg).toBeGreaterThan(20);
      }),
      { numRuns: 40 },
    );
  });

  test.each(["Sirius", "Jupiter", "Moon"])("%s is seen by eye and needs no hop", async (name) => {
    expect((await planNamedRoute(name, { sky: LONDON_EVENING_SKY })).map((object) => object.name)).toEqual([name]);
  });

  test("the route to Neptune ends within one field of where it is that night", async () => {
    const sky = MOONLESS_SKIES[9];
    const [lastStar, neptune] = (await planNamedRoute("Neptune", { sky }))
      .slice(-2)
      .map(({ target }) => observeTarget(target, sky));
    expect(getSeparationDeg(lastStar.direction, neptune.direction)).toBeLessThan(5);
  });

  test("a faint star is not a step on its own route", async () => {
    const ids = (await planNamedRoute("61 Cygni")).map(({ id }) => id);
    expect(ids.indexOf(ids.at(-1))).toBe(Math.max(1, ids.length - 1));
  });
});

describe("obstacles", () => {
  test.each(["Sun", "Orion"])("%s is not a target", async (name) => {
    expect(isHopTarget(await catalog.loadObject(name))).toBe(false);
  });

  test("a target below the horizon has no route", async () => {
    expect(await planNamedRoute("M5", { sky: LONDON_EVENING_SKY })).toEqual([]);
  });

  test("daylight blocks a target that is up", async () => {
    const sky = createSky(LONDON, Date.parse("2027-01-15T12:00:00Z"));
    expect(findHopObstacle(await catalog.loadObject("M57"), sky)).toBe("daylight");
  });

  test.each(["M5", "M13", "M22"])("%s, which is down, has a route at the time offered", async (name) => {
    const track = createTrack((await catalog.loadObject(name)).target, LONDON);
    const sky = createSky(LONDON, findNextHopUtcMs(track, LONDON_EVENING_SKY.utcMs));
    expect((await planNamedRoute(name, { sky })).length).toBeGreaterThan(1);
  });

  test("no time is offered for a target that never rises", async () => {
    const track = createTrack((await catalog.loadObject("Omega Centauri")).target, LONDON);
    expect(findNextHopUtcMs(track, LONDON_EVENING_SKY.utcMs)).toBeUndefined();
  });
});

describe("directions", () => {
  function describeStep(route, stepIndex, finder = DEFAULT_FINDER) {
    return describeHopStep(route, stepIndex, {
      sky: LONDON_EVENING_SKY,
      finder,
      constellations: catalog.constellations,
    });
  }

  test.each([
    [180, 62.5, "Move 2.5° up, half the field, to your target."],
    [188, 60, "Move 4.0° right, most of the field, to your target."],
    [178, 59, "Move 1.4° down and left, a quarter of the field, to your target."],
  ])("facing south at 60°, a hop to azimuth %d° and altitude %d°", (azDeg, altDeg, expected) => {
    expect(describeStep([createPoint(180, 60), createPoint(azDeg, altDeg)], 1)).toBe(expected);
  });

  test("an inverting finder shows a higher target at the bottom", () => {
    const finder = { ...DEFAULT_FINDER, imageType: "inverted" };
    expect(describeStep([createPoint(180, 60), createPoint(180, 62)], 1, finder)).toMatch(/2.0° up.*bottom\.$/);
  });

  test("the first step says where to look for the start", async () => {
    const route = [await catalog.loadObject("Polaris"), createPoint(0, 54)];
    expect(describeStep(route, 0)).toMatch(/^Find Polaris in Ursa Minor by eye, 52° up in the north/);
  });
});

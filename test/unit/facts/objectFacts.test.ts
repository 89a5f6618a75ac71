import { createSky } from "@/core/astro/sky";
import { getSolarSystemObject, SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import { getCloseUpFovDeg } from "@/core/facts/closeUp";
import { formatCompanionSummary, listCoordinateFacts, listObjectFacts } from "@/core/facts/objectFacts";
import { findHostConstellation, formatObjectSummary } from "@/core/facts/objectSummary";
import { loadRelatedObjects } from "@/core/facts/relatedObjects";

import { expectErrorsWithin, getRowSite } from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";
import { loadScenario } from "./factsTestSupport";

const getValuesById = (facts) => Object.fromEntries(facts.map(({ id, value }) => [id, value]));

async function loadFacts(...scenario) {
  const { object, sky, catalog } = await loadScenario(...scenario);
  const constellation = findHostConstellation(object, sky, catalog.constellations);
  return getValuesById([...listObjectFacts(object, sky, constellation), ...listCoordinateFacts(object.target, sky)]);
}

describe("against the reference ephemeris", () => {
  const rows = readReferenceTable("bodies.csv");
  const venusRows = rows.filter((row) => row.body === "Venus");
  const getRowFacts = (row) =>
    getValuesById(
      listObjectFacts(getSolarSystemObject(row.body.toLowerCase()), createSky(getRowSite(row), row.utc.getTime())),
    );

  test("a planet's distance is in astronomical units", () => {
    expectErrorsWithin(venusRows, 0.0006, (row) => parseFloat(getRowFacts(row).distance) - row.dist_au);
  });

  test("a planet's phase is the percentage lit", () => {
    expectErrorsWithin(venusRows, 0.6, (row) => parseFloat(getRowFacts(row).phase) - 100 * row.illum);
  });

  test("the Moon's distance is in kilometres", () => {
    const moonRows = rows.filter((row) => row.body === "Moon");
    const getDistanceKm = (row) => Number(getRowFacts(row).distance.replace(/,| km$/g, ""));
    expectErrorsWithin(moonRows, 70, (row) => getDistanceKm(row) - row.dist_au * 149_597_870.7);
  });
});

test("Sirius has its Hipparcos position at the epoch J2000", async () => {
  const facts = await loadFacts("Sirius", "london", "2000-01-01T12:00Z");
  expect(facts).toMatchObject({ ra: "6h 45m 08.9s", dec: "−16° 42′ 58″" });
});

test("Sirius lies 8.6 light years away in Canis Major", async () => {
  expect(await loadFacts("Sirius")).toMatchObject({ constellation: "Canis Major", distance: "8.6 light years" });
});

test("the Moon is new at the eclipse of 2 August 2027", async () => {
  expect((await loadFacts("Moon", "london", "2027-08-02T10:00Z")).phase).toBe("New Moon · 0% lit");
});

test("a constellation has no magnitude or distance", async () => {
  const facts = await loadFacts("Orion");
  expect([facts.magnitude, facts.distance]).toEqual([undefined, undefined]);
});

test("a companion's summary gives separation, position angle and epoch", () => {
  const companion = { separationArcsec: 14.43, positionAngleDeg: 152.2, epochYear: 1991.25, magnitude: 3.88 };
  expect(formatCompanionSummary(companion)).toBe("14.4″ away at position angle 152° in 1991 · mag\u00A03.9");
});

test("no well-known object shows a missing value as text", async () => {
  const { catalog, sky } = await loadScenario("Sun");
  const { brightStars, doubleStars } = await catalog.loadNotableStars();
  const deepSkyObjects = await catalog.loadNotableDeepSkyObjects();
  const objects = [SOLAR_SYSTEM_OBJECTS, catalog.constellations, brightStars, doubleStars, deepSkyObjects].flat();
  const texts = objects.flatMap((object) => [
    formatObjectSummary(object, sky),
    ...listObjectFacts(object, sky).map(({ value }) => value),
    ...(object.companions ?? []).map(formatCompanionSummary),
  ]);
  expect(texts.filter((text) => /^$|NaN|null|undefined| in 0 /.test(text))).toEqual([]);
});

test("Orion links to Rigel and the Orion Nebula", async () => {
  const { object, catalog } = await loadScenario("Orion");
  const groups = await loadRelatedObjects(object, catalog);
  expect(groups.map(({ objects }) => objects[0].name)).toEqual(["Rigel", "Orion Nebula"]);
});

test.each(["Saturn", "Albireo"])("a close-up of %s uses the full zoom", async (name) => {
  const { object, sky } = await loadScenario(name);
  expect(getCloseUpFovDeg(object, sky)).toBe(0.24);
});

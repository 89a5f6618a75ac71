import { existsSync } from "node:fs";

import fc from "fast-check";

import { createBodyTarget } from "@/core/astro/bodies";
import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { describeAvailability, describeStopTime } from "@/core/walks/describeTiming";
import { loadWalk } from "@/core/walks/loadWalk";
import { rankWalks } from "@/core/walks/rankWalks";
import { scheduleWalk } from "@/core/walks/scheduleWalk";
import { WALKS } from "@/core/walks/walks";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { SITES } from "../../support/astronomy";

const JANUARY_NOON = Date.parse("2027-01-15T12:00Z");
const JANUARY_EVENING = Date.parse("2027-01-15T21:00Z");
const JUNE_NOON = Date.parse("2027-06-15T12:00Z");
const LONDON_FORMAT = { timeZone: "Europe/London", uses24HourClock: true };

let walks;
const getLoadedWalk = (walkId) => walks.find(({ id }) => id === walkId);

function getAvailabilityText(walkId, site, utcMs) {
  return describeAvailability(rankWalks([getLoadedWalk(walkId)], site, utcMs)[0], LONDON_FORMAT);
}

// This also fails if a stop names an object that the catalogue lacks.
beforeAll(async () => {
  const catalog = await loadCatalog(fileAssetReader);
  walks = await Promise.all(WALKS.map((walk) => loadWalk(catalog, walk)));
});

describe("content", () => {
  test("there are at least twelve walks with distinct ids", () => {
    expect(new Set(WALKS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(Math.max(12, WALKS.length));
  });

  test("every text fits the panel of a small phone", () => {
    expect(WALKS.flatMap((walk) => walk.stops).filter(({ text }) => text.length > 160)).toEqual([]);
  });

  test("every walk has a thumbnail", () => {
    expect(WALKS.filter(({ id }) => !existsSync(`assets/walks/${id}.webp`))).toEqual([]);
  });
});

describe("rankWalks", () => {
  test.each([
    ["orion", "on a January evening", JANUARY_EVENING, /^Up now$/],
    ["orion", "at noon in January", JANUARY_NOON, /^Tonight at 2[01]:[03]0$/],
    ["orion", "in June", JUNE_NOON, /^Best on another night$/],
    ["arc_to_arcturus", "on a January evening", JANUARY_EVENING, /^Tonight at 0[345]:[03]0$/],
    ["finding_south", "in June", JUNE_NOON, /^Never rises from here$/],
  ])("describes %s from London %s", (walkId, _, utcMs, expected) => {
    expect(getAvailabilityText(walkId, SITES.london, utcMs)).toMatch(expected);
  });

  test("counts the stops that rise: of the southern jewels, only Omega Centauri from Dallas", () => {
    expect(getAvailabilityText("southern_jewels", SITES.dallas, Date.parse("2027-04-15T18:00Z"))).toBe(
      "1 of 5 up tonight",
    );
  });

  test("orders the walks as up now, up tonight, up in another season and never up", () => {
    const expectedIds = ["orion", "arc_to_arcturus", "galactic_center", "finding_south"];
    const ranking = rankWalks(expectedIds.map(getLoadedWalk).reverse(), SITES.london, JANUARY_EVENING);
    expect(ranking.map(({ walk }) => walk.id)).toEqual(expectedIds);
  });

  test("offers nothing for tonight under the midnight sun", () => {
    expect(rankWalks(walks, SITES.tromso, JUNE_NOON).flatMap(({ timesTonight }) => timesTonight)).toEqual([]);
  });
});

describe("scheduleWalk", () => {
  test("gives the stops of a walk one time", () => {
    const times = scheduleWalk(getLoadedWalk("winter_hexagon"), SITES.london, JANUARY_NOON);
    expect(new Set(times.map((time) => time.utcMs)).size).toBe(1);
  });

  test("moves Orion from June to a winter evening, and says so", () => {
    const walk = getLoadedWalk("orion");
    const [time] = scheduleWalk(walk, SITES.london, JUNE_NOON);
    expect(describeStopTime(walk.stops[0], time, JUNE_NOON, LONDON_FORMAT)).toMatch(
      /^As seen \w+ \d+ (Nov|Dec) at 2\d:\d0$/,
    );
  });

  test("gives no time to Polaris from Sydney", () => {
    expect(scheduleWalk(getLoadedWalk("finding_north"), SITES.sydney, JANUARY_NOON)[2]).toBeUndefined();
  });

  test("stays inside the supported range at the end of 2200", () => {
    const [time] = scheduleWalk(getLoadedWalk("galactic_center"), SITES.paris, Date.parse("2200-12-20T12:00Z"));
    expect(time.utcMs).toBeLessThan(Date.parse("2200-12-31T00:00Z"));
  });

  test("shows every scheduled stop above the horizon after dusk, at any site and date", () => {
    const site = fc.record({
      latDeg: fc.integer({ min: -90, max: 90 }),
      lonDeg: fc.integer({ min: -180, max: 180 }),
      elevationM: fc.constant(0),
    });
    const utcMs = fc.integer({ min: Date.UTC(1800, 0, 2), max: Date.UTC(2200, 11, 30) });
    const property = fc.property(site, utcMs, fc.constantFrom(...walks), (testSite, startUtcMs, walk) => {
      scheduleWalk(walk, testSite, startUtcMs).forEach((time, stopIndex) => {
        if (!time) return;
        const sky = createSky(testSite, time.utcMs);
        expect(observeTarget(walk.stops[stopIndex].object.target, sky).altDeg).toBeGreaterThan(0);
        expect(observeTarget(createBodyTarget("sun"), sky).altDeg).toBeLessThan(-5);
      });
    });
    fc.assert(property, { numRuns: 25 });
  });
});

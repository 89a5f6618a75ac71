import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { listTargetsUpNow } from "@/core/planning/targets/listTargetsUpNow";
import { loadTargetCandidates } from "@/core/planning/targets/loadTargetCandidates";
import { planObservations } from "@/core/planning/targets/planObservations";
import { rankTargets } from "@/core/planning/targets/rankTargets";
import { SHOWPIECES } from "@/core/planning/targets/showpieces";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { runToCompletion } from "../../support/runToCompletion";
import { createNight, LONDON, SYDNEY, TROMSO } from "./tonightTestSupport";

const NEW_MOON_DATE = "2027-01-07";
const FULL_MOON_DATE = "2027-01-21";

let catalog;
let candidates;

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
  candidates = await loadTargetCandidates(catalog);
});

function createSession({ location = LONDON, date = NEW_MOON_DATE, startUtcMs = -Infinity, ...conditions } = {}) {
  const siteConditions = { lightPollution: "darkSite", minAltitudeDeg: 10, ...conditions };
  return { night: createNight(location, date), siteConditions, startUtcMs };
}

const listTargets = (instrument, options) =>
  runToCompletion(rankTargets(candidates, instrument, createSession(options)));
const getIds = (targets) => targets.map(({ object }) => object.id);
const filterByKind = (targets, kind) => targets.filter(({ object }) => object.kind === kind);

async function createPlan(ids) {
  const objects = await Promise.all(ids.map((id) => catalog.loadObject(id)));
  return runToCompletion(planObservations(objects, createSession()));
}

test("every showpiece is in the catalogue under its id", () => {
  expect(candidates.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.keys(SHOWPIECES)));
});

test("the Andromeda Galaxy is a naked-eye target at a dark site", () => {
  expect(getIds(listTargets("eye"))).toContain("m31");
});

test.each([LONDON, SYDNEY])("no galaxy is a naked-eye target in a city in $timeZone", (location) => {
  expect(filterByKind(listTargets("eye", { location, lightPollution: "city" }), "galaxy")).toEqual([]);
});

test("under a full Moon the only diffuse nebula for a telescope is the brightest", () => {
  expect(getIds(filterByKind(listTargets("telescope", { date: FULL_MOON_DATE }), "nebula"))).toEqual(["m42"]);
});

test("a full Moon rules out the Whirlpool Galaxy", () => {
  expect(getIds(listTargets("telescope", { date: "2027-04-06" }))).toContain("m51");
  expect(getIds(listTargets("telescope", { date: "2027-04-20" }))).not.toContain("m51");
});

test("the first eight telescope targets are of at least five kinds", () => {
  const kinds = listTargets("telescope")
    .slice(0, 8)
    .map(({ object }) => object.kind ?? object.type);
  expect(new Set(kinds).size).toBeGreaterThanOrEqual(5);
});

test("a southern winter leads with the southern showpieces", () => {
  const targets = listTargets("telescope", { location: SYDNEY, date: "2027-06-04" });
  expect(getIds(targets.slice(0, 3))).toEqual(expect.arrayContaining(["ngc5139", "ngc3372"]));
});

test("on a moonless night the Orion Nebula is best on the meridian", () => {
  const { view } = listTargets("binoculars").find(({ object }) => object.id === "m42");
  expect(Math.abs(view.azDeg - 180)).toBeLessThan(3);
  expect(view.altDeg).toBeCloseTo(90 - 51.5 - 5.4, 0);
});

test("every target is above the lowest clear altitude at its best time", () => {
  const altitudesDeg = listTargets("binoculars", { minAltitudeDeg: 45 }).map(({ view }) => view.altDeg);
  expect(altitudesDeg.length).toBeGreaterThan(10);
  expect(Math.min(...altitudesDeg)).toBeGreaterThanOrEqual(45);
});

test("no best time lies in the part of the night that has passed", () => {
  const startUtcMs = Date.parse("2027-01-08T02:00Z");
  const timesUtcMs = listTargets("eye", { startUtcMs }).map(({ view }) => view.utcMs);
  expect(Math.min(...timesUtcMs)).toBe(startUtcMs);
});

test("polar day has no targets", () => {
  expect(listTargets("telescope", { location: TROMSO, date: "2027-06-21" })).toEqual([]);
});

test.each([
  ["darkSite", true],
  ["city", false],
])("in Sydney in July under a %s sky, the Milky Way is listed: %s", (lightPollution, isExpected) => {
  const targets = listTargets("eye", { location: SYDNEY, date: "2027-07-04", lightPollution });
  expect(targets.some(({ object }) => object.name === "Galactic Centre")).toBe(isExpected);
});

test("a January plan runs from the setting autumn sky to the rising spring sky", async () => {
  const { steps } = await createPlan(["m3", "m42", "m31", "m15", "m44"]);
  expect(getIds(steps)).toEqual(["m15", "m31", "m42", "m44", "m3"]);
});

test("a plan offers a deep-sky object only after nautical twilight", async () => {
  const [{ window }] = (await createPlan(["m1"])).steps;
  const sun = observeTarget({ kind: "body", bodyId: "sun" }, createSky(LONDON.site, window.startUtcMs));
  expect(sun.altDeg).toBeLessThan(-11);
});

test("a plan's window ends when a circumpolar object drops under the lowest clear altitude", async () => {
  const [{ object, window }] = (await createPlan(["Vega"])).steps;
  const middleSky = createSky(LONDON.site, (window.startUtcMs + window.endUtcMs) / 2);
  expect(observeTarget(object.target, middleSky).altDeg).toBeGreaterThan(10);
});

test("a plan sets aside the Sun and what never rises", async () => {
  const { unobservableObjects } = await createPlan(["sun", "m42", "ngc104"]);
  expect(unobservableObjects.map(({ id }) => id)).toEqual(["sun", "ngc104"]);
});

describe.each([
  ["on a winter evening", "2027-01-15T21:00Z"],
  ["at a summer noon", "2027-06-15T12:00Z"],
])("the targets up now %s", (_, time) => {
  const sky = createSky(LONDON.site, Date.parse(time));
  const listObjects = () => listTargetsUpNow(candidates, sky, { lightPollution: "suburb", minAltitudeDeg: 10 }, 12);

  test("are all above the lowest clear altitude", () => {
    expect(listObjects().filter(({ target }) => observeTarget(target, sky).altDeg > 10)).toHaveLength(12);
  });

  test("mix planets, stars, constellations and deep-sky objects", () => {
    const types = listObjects().map(({ type }) => type);
    expect(types).toEqual(expect.arrayContaining(["planet", "star", "constellation", "deepSky"]));
  });
});

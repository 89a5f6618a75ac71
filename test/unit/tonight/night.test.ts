import fc from "fast-check";

import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { computeNight, getPhaseBoundaries } from "@/core/planning/night/night";
import { findNightEpochDay } from "@/core/planning/night/nightDate";
import { computeMonthNights, listMonthWeeks } from "@/core/planning/night/nightMonth";
import { computeNightTimeline } from "@/core/planning/night/nightTimeline";
import { buildNightTimetable } from "@/core/planning/night/nightTimetable";
import { describeNightTimeline, describeNightVerdict } from "@/core/planning/night/nightWording";
import { listStarTransits } from "@/core/planning/night/starTransits";
import { listHourTicks } from "@/core/time/hourTicks";
import { MS_PER_DAY } from "@/core/time/units";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import { getErrorSeconds, getReferenceObject, getRowSite } from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";
import { runToCompletion } from "../../support/runToCompletion";
import { createNight, LONDON, parseEpochDay, SYDNEY, TROMSO } from "./tonightTestSupport";

const formatIsoDate = (utcMs) => new Date(utcMs).toISOString().slice(0, 10);

test.each([
  ["London", LONDON, "08:00", "16:20"],
  ["Sydney", SYDNEY, "05:59", "20:09"],
])("on 2027-01-15 the Sun rises and sets in %s at the almanac's times", (_, location, expectedRise, expectedSet) => {
  const [{ date, rows }] = buildNightTimetable(createNight(location, "2027-01-15"), location);
  expect(date).toBe("Fri 15 Jan 2027");
  expect(rows.slice(0, 2)).toMatchObject([
    { label: "Sunrise", value: expectedRise },
    { label: "Sunset", value: expectedSet },
  ]);
});

test.each(["civil", "nautical", "astronomical"])("%s twilight ends within 10 s of the reference table", (phase) => {
  const rows = readReferenceTable("riseset.csv").filter((row) => row.kind === phase && row.set_rate > 3);
  expect(rows.length).toBeGreaterThan(5);
  for (const row of rows) {
    const site = getRowSite(row);
    const night = computeNight(site, "UTC", findNightEpochDay(site, "UTC", row.set_utc.getTime()));
    expect(getErrorSeconds(getPhaseBoundaries(night, phase).duskUtcMs, row.set_utc)).toBeLessThan(10);
  }
});

test.each([
  ["at 02:00 it is the night under way", LONDON, "2027-01-16T02:00Z", "2027-01-15"],
  ["just before a late sunrise it is still the night under way", LONDON, "2027-01-16T07:50Z", "2027-01-15"],
  ["after sunrise it is the coming night", LONDON, "2027-01-16T08:10Z", "2027-01-16"],
  ["far east of Greenwich it has the local date", SYDNEY, "2027-01-16T09:00+11:00", "2027-01-16"],
  ["at 02:00 under the midnight Sun it is the night under way", TROMSO, "2027-06-22T02:00+02:00", "2027-06-21"],
  ["on a polar night's afternoon it is the coming night", TROMSO, "2027-12-21T13:00+01:00", "2027-12-21"],
  ["at the start of the range it is the first supported night", LONDON, "1800-01-01T02:00Z", "1800-01-01"],
  [
    "where the date line is bent it has the local date",
    { site: { latDeg: 1.87, lonDeg: -157.4, elevationM: 0 }, timeZone: "Pacific/Kiritimati" },
    "2027-01-15T21:00+14:00",
    "2027-01-15",
  ],
])("tonight: %s", (_, { site, timeZone }, time, expectedDate) => {
  expect(findNightEpochDay(site, timeZone, Date.parse(time))).toBe(parseEpochDay(expectedDate));
});

test.each([
  ["polar day", TROMSO, "2027-06-21", /^The Sun does not set/],
  ["polar night", TROMSO, "2027-12-21", /^The Sun does not rise/],
  ["a London midsummer", LONDON, "2027-06-21", /^No true darkness/],
  ["new Moon", LONDON, "2027-01-07", /^A moonless night/],
  ["first quarter", LONDON, "2027-01-15", /^Moonlit at first/],
  ["full Moon", LONDON, "2027-01-22", /^A moonlit night/],
  ["last quarter", LONDON, "2027-01-29", /until the Moon rises/],
])("the verdict describes %s", (_, location, date, expectedVerdict) => {
  expect(describeNightVerdict(createNight(location, date), location)).toMatch(expectedVerdict);
});

test.each([
  ["omits the hour that a clock change skips", "2027-03-27T22:30Z", [23, 0, 2, 3]],
  ["shows twice the hour that a clock change repeats", "2027-10-30T22:30Z", [0, 1, 1, 2]],
])("the hour scale %s", (_, startTime, expectedHours) => {
  const startUtcMs = Date.parse(startTime);
  const ticks = listHourTicks({ startUtcMs, endUtcMs: startUtcMs + MS_PER_DAY / 6 }, LONDON.timeZone);
  expect(ticks.map(({ hour }) => hour)).toEqual(expectedHours);
});

test("Sirius is charted at the time and altitude at which it is due south", async () => {
  const transits = listStarTransits(createNight(LONDON, "2027-01-15"), await loadCatalog(fileAssetReader));
  const transit = transits.find(({ magnitude }) => magnitude < -1);
  const observation = observeTarget(getReferenceObject("Sirius").target, createSky(LONDON.site, transit.utcMs));
  expect(observation.azDeg).toBeCloseTo(180, 1);
  expect(observation.altDeg).toBeCloseTo(transit.altDeg, 0);
});

test("January 2027 is laid out from a Friday over five weeks", () => {
  const weeks = listMonthWeeks(parseEpochDay("2027-01-01"));
  expect(weeks).toHaveLength(5);
  expect(weeks[0].indexOf(parseEpochDay("2027-01-01"))).toBe(4);
  expect(weeks[4][6]).toBe(parseEpochDay("2027-01-31"));
});

test("in April 2024 only the night of the solar eclipse is named the new Moon", () => {
  const nights = runToCompletion(computeMonthNights(LONDON.site, LONDON.timeZone, parseEpochDay("2024-04-01")));
  const newMoonNights = nights.filter(({ moonPhase }) => moonPhase.name === "New Moon");
  expect(newMoonNights.map(({ epochDay }) => epochDay)).toEqual([parseEpochDay("2024-04-08")]);
});

test("any night at any site has a forward time axis and complete text", () => {
  fc.assert(
    fc.property(siteArbitrary, utcMsArbitrary, (site, utcMs) => {
      const night = createNight({ site, timeZone: "UTC" }, formatIsoDate(utcMs));
      const timeline = computeNightTimeline(night);
      expect(timeline.nighttime.endUtcMs).toBeGreaterThan(timeline.nighttime.startUtcMs);
      const text = describeNightVerdict(night, LONDON) + describeNightTimeline(night, timeline, LONDON);
      expect(text).not.toMatch(/NaN|undefined|Invalid/);
    }),
    { numRuns: 30 },
  );
});

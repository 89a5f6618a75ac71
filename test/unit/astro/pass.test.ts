import fc from "fast-check";

import { BODY_CONSTANTS, createBodyTarget } from "@/core/astro/bodies";
import { observeTarget } from "@/core/astro/observation";
import { findNextRiseUtcMs, findPass } from "@/core/astro/pass";
import { createSky } from "@/core/astro/sky";
import { createTrack, sampleAltitudes } from "@/core/astro/track";
import { createDirection } from "@/core/math/vector";

import { directionArbitrary, siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import {
  createDayInterval,
  expectErrorsWithin,
  getErrorSeconds,
  getReferenceObject,
  getRowSite,
  SITES,
} from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";

const SUN = createBodyTarget("sun");
const M31 = { kind: "fixed", direction: createDirection(10.685, 41.269) };

const targetArbitrary = fc.oneof(
  fc.constantFrom(...Object.keys(BODY_CONSTANTS)).map(createBodyTarget),
  directionArbitrary.map((direction) => ({ kind: "fixed", direction })),
);

const findPassAt = (target, site, time) => findPass(createTrack(target, site), Date.parse(time));

test.each([
  ["the evening before", "2027-01-14T20:00Z", "down"],
  ["the morning", "2027-01-15T09:00Z", "up"],
  ["the afternoon", "2027-01-15T15:00Z", "up"],
])("the Sun's pass of 2027-01-15 in London is given in %s", (_description, time, expectedState) => {
  const { state, riseUtcMs, transit, setUtcMs } = findPassAt(SUN, SITES.london, time);
  expect(state).toBe(expectedState);
  expect(getErrorSeconds(riseUtcMs, "2027-01-15T08:00Z")).toBeLessThan(30);
  expect(getErrorSeconds(transit.utcMs, "2027-01-15T12:10Z")).toBeLessThan(30);
  expect(getErrorSeconds(setUtcMs, "2027-01-15T16:20Z")).toBeLessThan(30);
});

test("M31 never sets in Paris, and still has a transit", () => {
  expect(findPassAt(M31, SITES.paris, "2027-01-15")).toMatchObject({
    state: "neverSets",
    riseUtcMs: null,
    transit: { altDeg: expect.closeTo(90 - 48.857 + 41.269, 0) },
    setUtcMs: null,
  });
});

test("Canopus never rises in London", () => {
  const pass = findPassAt(getReferenceObject("Canopus").target, SITES.london, "2027-01-15");
  expect(pass).toEqual({ state: "neverRises", riseUtcMs: null, transit: null, setUtcMs: null });
});

test.each([
  ["2027-06-21", "upAllDay"],
  ["2027-12-21", "downAllDay"],
])("the Sun at Tromsø on %s is %s", (date, expectedState) => {
  expect(findPassAt(SUN, SITES.tromso, date).state).toBe(expectedState);
});

test("a planet that stays down for years is down all day, not one that never rises", () => {
  const pass = findPassAt(createBodyTarget("saturn"), SITES.northPole, "2018-01-01");
  expect(pass).toEqual({ state: "downAllDay", riseUtcMs: null, transit: null, setUtcMs: null });
});

test("the next rise matches the reference, also months ahead at the poles", () => {
  const rows = readReferenceTable("riseset.csv").filter((row) => row.kind === "riseset" && row.rise_utc);
  expectErrorsWithin(rows, 1, (row) => {
    const track = createTrack(getReferenceObject(row.body).target, getRowSite(row));
    return getErrorSeconds(findNextRiseUtcMs(track, row.utc.getTime()), row.rise_utc) / (2 + 25 / row.rise_rate);
  });
});

test("the rise, transit and set of any pass are in order", () => {
  fc.assert(
    fc.property(targetArbitrary, siteArbitrary, utcMsArbitrary, (target, site, utcMs) => {
      const { riseUtcMs, transit, setUtcMs } = findPass(createTrack(target, site), utcMs);
      const timesUtcMs = [riseUtcMs, transit?.utcMs, setUtcMs].filter(Number.isFinite);
      expect(timesUtcMs).toEqual([...timesUtcMs].sort((a, b) => a - b));
    }),
  );
});

test("the altitude curve agrees with the drawn sky within 3″", () => {
  fc.assert(
    fc.property(targetArbitrary, siteArbitrary, utcMsArbitrary, (target, site, startUtcMs) => {
      for (const { utcMs, altDeg } of sampleAltitudes(createTrack(target, site), createDayInterval(startUtcMs), 5)) {
        expect(3600 * Math.abs(altDeg - observeTarget(target, createSky(site, utcMs)).altDeg)).toBeLessThan(3);
      }
    }),
  );
});

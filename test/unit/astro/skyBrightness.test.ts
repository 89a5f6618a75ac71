import fc from "fast-check";

import { createSky } from "@/core/astro/sky";
import {
  getEffectiveSunAltDeg,
  getExtinctionMag,
  getNakedEyeLimitMag,
  LIGHT_POLLUTION_LEVELS,
} from "@/core/astro/skyBrightness";
import { MS_PER_MINUTE } from "@/core/time/units";

import { siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import { expectErrorsWithin, SITES } from "../../support/astronomy";

const createLuxorSky = (time) => createSky(SITES.luxor, Date.parse(time));

test.each([
  ["a moonless night at a dark site", "2027-08-02T22:00Z", "darkSite", 6.5, 7],
  ["a moonless night in a suburb", "2027-08-02T22:00Z", "suburb", 5, 6],
  ["a moonless night in a city", "2027-08-02T22:00Z", "city", 3.5, 4.5],
  ["full Moon at a dark site", "2027-09-15T22:00Z", "darkSite", 3.5, 5],
  ["a total lunar eclipse at a dark site", "2018-07-27T20:22Z", "darkSite", 6.4, 7],
  ["a total solar eclipse", "2027-08-02T10:05Z", "darkSite", 1, 3.5],
  ["noon", "2027-08-03T10:00Z", "darkSite", -4.4, -3.6],
])("the naked-eye limit for %s is in the observed range", (_description, time, lightPollution, minMag, maxMag) => {
  const limitMag = getNakedEyeLimitMag(createLuxorSky(time), lightPollution);
  expect(limitMag).toBeGreaterThan(minMag);
  expect(limitMag).toBeLessThan(maxMag);
});

test("the limit has no jump through dusk, moonrise and dawn", () => {
  const getLimitMag = (minuteIndex) =>
    getNakedEyeLimitMag(
      createSky(SITES.luxor, Date.parse("2027-08-21T12:00Z") + minuteIndex * MS_PER_MINUTE),
      "darkSite",
    );
  const minuteIndexes = [...Array(1440).keys()];
  expectErrorsWithin(minuteIndexes, 0.2, (minuteIndex) => getLimitMag(minuteIndex + 1) - getLimitMag(minuteIndex));
});

test("a darker site never has a brighter limit", () => {
  fc.assert(
    fc.property(siteArbitrary, utcMsArbitrary, fc.integer({ min: 0, max: 2 }), (site, utcMs, levelIndex) => {
      const sky = createSky(site, utcMs);
      const [brighterLevel, darkerLevel] = LIGHT_POLLUTION_LEVELS.slice(levelIndex);
      expect(getNakedEyeLimitMag(sky, darkerLevel)).toBeGreaterThanOrEqual(getNakedEyeLimitMag(sky, brighterLevel));
    }),
  );
});

test("outside an eclipse the effective altitude of the Sun is its geometric altitude", () => {
  const sky = createSky(SITES.northPole, Date.parse("2025-12-07T05:43:05Z"));
  expect(getEffectiveSunAltDeg(sky)).toBeCloseTo(-22.636837, 3);
});

test("in totality the effective altitude of the Sun is near the end of civil twilight", () => {
  expect(getEffectiveSunAltDeg(createLuxorSky("2027-08-02T10:05Z"))).toBeCloseTo(-6, 0);
});

test.each([
  ["the zenith", 1, 0],
  ["two airmasses", 0.5, 0.2],
  ["the horizon", 0, 7.8],
  ["the nadir", -1, 7.8],
])("extinction at %s follows the airmass", (_description, sinAlt, expectedMag) => {
  expect(getExtinctionMag(sinAlt)).toBeCloseTo(expectedMag, 2);
});

import { findConstellationAbbreviation } from "@/core/astro/constellationLookup";
import { getShowersNearPeak } from "@/core/planning/events/meteorRadiants";
import { findMeteorShowerPeaks } from "@/core/planning/events/meteorShowerPeaks";
import { ANNUAL_SHOWERS } from "@/core/planning/events/meteorShowers";

import { createDayInterval, SITES } from "../../support/astronomy";

function findPeak(showerId, site, year) {
  const shower = ANNUAL_SHOWERS.find(({ id }) => id === showerId);
  return findMeteorShowerPeaks(shower, site, createDayInterval(`${year}-01-01`, 365))[0];
}

describe.each([
  ["quadrantids", "2026-01-03", "Boo"],
  ["eta-aquariids", "2026-05-06", "Aqr"],
  ["southern-delta-aquariids", "2026-07-31", "Aqr"],
  ["draconids", "2026-10-09", "Dra"],
  ["orionids", "2026-10-21", "Ori"],
  ["southern-taurids", "2026-11-05", "Tau"],
  ["northern-taurids", "2026-11-12", "Tau"],
  ["leonids", "2026-11-17", "Leo"],
  ["geminids", "2026-12-14", "Gem"],
  ["ursids", "2026-12-22", "UMi"],
  // At the peak, these two radiants lie just outside the constellations that name them.
  ["lyrids", "2026-04-22", "Her"],
  ["perseids", "2026-08-13", "Cas"],
])("the %s", (showerId, expectedDate, expectedConstellation) => {
  const peak = findPeak(showerId, SITES.london, 2026);

  test(`peak on ${expectedDate}, as the IMO calendar gives`, () => {
    expect(new Date(peak.utcMs).toISOString()).toContain(expectedDate);
  });

  test(`radiate from ${expectedConstellation}`, () => {
    expect(findConstellationAbbreviation(peak.view.target.direction)).toBe(expectedConstellation);
  });
});

test.each([
  [2026, "new", "none"],
  [2022, "full", "strong"],
])("the Perseids of %d, at %s Moon, have the interference %s", (year, _phase, expectedInterference) => {
  expect(findPeak("perseids", SITES.london, year).moonInterference).toBe(expectedInterference);
});

test.each([
  ["london", "visible"],
  ["tromso", "daylight"],
  ["sydney", "belowHorizon"],
])("the Perseids in %s have the status %s", (siteName, expectedStatus) => {
  expect(findPeak("perseids", SITES[siteName], 2026).visibility.status).toBe(expectedStatus);
});

test.each([
  ["2026-03-01", []],
  ["2026-07-18", []],
  ["2026-07-31", ["southern-delta-aquariids"]],
  ["2026-08-10", ["perseids"]],
  ["2026-12-14", ["geminids"]],
  ["2027-01-04", ["quadrantids"]],
  ["2027-01-10", []],
])("the showers near their peak on %s are %j", (date, expectedIds) => {
  expect(getShowersNearPeak(Date.parse(date)).map(({ shower }) => shower.id)).toEqual(expectedIds);
});

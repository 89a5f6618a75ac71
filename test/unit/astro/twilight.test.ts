import fc from "fast-check";

import { findTwilightBands } from "@/core/astro/twilight";

import { siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import { createDayInterval, expectErrorsWithin, getErrorSeconds, getRowSite, SITES } from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";

const findPhases = (site, startTime) => findTwilightBands(site, createDayInterval(startTime)).map(({ phase }) => phase);

test("a midsummer night in London gets no darker than astronomical twilight", () => {
  const expectedPhases = ["day", "civil", "nautical", "astronomical", "nautical", "civil", "day"];
  expect(findPhases(SITES.london, "2027-06-21T12:00Z")).toEqual(expectedPhases);
});

test("midsummer in Tromsø is one band of day", () => {
  expect(findPhases(SITES.tromso, "2027-06-21")).toEqual(["day"]);
});

test("midwinter at the North Pole is one band of night", () => {
  expect(findPhases(SITES.northPole, "2027-12-21")).toEqual(["night"]);
});

test("night ends at the reference's astronomical dawn", () => {
  const rows = readReferenceTable("riseset.csv").filter(
    (row) => row.kind === "astronomical" && row.state_24h === "normal",
  );
  expectErrorsWithin(rows, 2, (row) => {
    const night = findTwilightBands(getRowSite(row), createDayInterval(row.utc)).find(({ phase }) => phase === "night");
    return getErrorSeconds(night.endUtcMs, row.rise_utc);
  });
});

test("the bands cover the interval without gaps or overlaps", () => {
  fc.assert(
    fc.property(siteArbitrary, utcMsArbitrary, (site, utcMs) => {
      const interval = createDayInterval(utcMs);
      const bands = findTwilightBands(site, interval);
      expect([...bands.map((band) => band.startUtcMs), interval.endUtcMs]).toEqual([
        utcMs,
        ...bands.map((band) => band.endUtcMs),
      ]);
    }),
  );
});

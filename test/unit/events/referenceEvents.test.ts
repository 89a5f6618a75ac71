import { createIntervalAround } from "@/core/astro/timeInterval";
import { findConjunctions, listConjunctionPairs } from "@/core/planning/events/conjunctions";
import { findLunarEclipses } from "@/core/planning/events/lunarEclipses";
import { findMoonPhases } from "@/core/planning/events/moonPhases";
import { findOccultations } from "@/core/planning/events/occultations";
import { findGreatestElongations, findOppositions } from "@/core/planning/events/planetEvents";
import { findSolarEclipses } from "@/core/planning/events/solarEclipses";
import { MS_PER_DAY } from "@/core/time/units";

import { expectErrorsWithin, getErrorSeconds, getReferenceObject, getRowSite, SITES } from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";

const rows = readReferenceTable("events.csv");

/** Pairs each reference row of `kind` with the event that `findEvents` reports within a day of it. */
function createCases(kind, findEvents) {
  return rows
    .filter((row) => row.kind === kind)
    .map((row) => ({ row, event: findEvents(row, createIntervalAround(row.utc.getTime(), MS_PER_DAY))[0] }));
}

const getPeakErrorSeconds = ({ row, event }) => getErrorSeconds(event.utcMs, row.utc);

/** Infinite if only one side has the contacts. */
function getContactErrorSeconds(contacts, expectedStart, expectedEnd) {
  if (!contacts || !expectedStart) return contacts || expectedStart ? Infinity : 0;
  return Math.max(
    getErrorSeconds(contacts.start.utcMs, expectedStart),
    getErrorSeconds(contacts.end.utcMs, expectedEnd),
  );
}

describe("solar eclipses", () => {
  const cases = createCases("solar_eclipse", (row, interval) => findSolarEclipses(getRowSite(row), interval));

  test("have the reference's type", () => {
    expect(cases.map(({ event }) => event.local.peakCover.type)).toEqual(cases.map(({ row }) => row.type));
  });

  test("peak within 30 s", () => expectErrorsWithin(cases, 30, getPeakErrorSeconds));

  test("have outer contacts within 4 s", () => {
    expectErrorsWithin(cases, 4, ({ row, event }) =>
      getContactErrorSeconds(event.local.partialContacts, row.c1_utc, row.c4_utc),
    );
  });

  test("have inner contacts within 15 s", () => {
    expectErrorsWithin(cases, 15, ({ row, event }) =>
      getContactErrorSeconds(event.local.centralContacts, row.c2_utc, row.c3_utc),
    );
  });

  test("have a magnitude within 0.005", () => {
    expectErrorsWithin(cases, 0.005, ({ row, event }) => event.local.peakCover.magnitude - row.magnitude);
  });

  test("have an obscuration within 0.005", () => {
    expectErrorsWithin(cases, 0.005, ({ row, event }) => event.local.peakCover.obscuration - row.obscuration);
  });
});

describe("lunar eclipses", () => {
  const cases = createCases("lunar_eclipse", (_row, interval) => findLunarEclipses(SITES.london, interval));

  test("have the reference's type", () => {
    expect(cases.map(({ event }) => event.type)).toEqual(cases.map(({ row }) => row.type));
  });

  test("peak within 25 s", () => expectErrorsWithin(cases, 25, getPeakErrorSeconds));

  test.each([
    ["penumbralContacts", "p1_utc", "p4_utc"],
    ["partialContacts", "c1_utc", "c4_utc"],
    ["totalContacts", "c2_utc", "c3_utc"],
  ])("have %s within 90 s", (stage, startColumn, endColumn) => {
    expectErrorsWithin(cases, 90, ({ row, event }) =>
      getContactErrorSeconds(event[stage], row[startColumn], row[endColumn]),
    );
  });

  test("have a magnitude within 0.005", () => {
    expectErrorsWithin(cases, 0.005, ({ row, event }) => event.magnitude - row.magnitude);
  });
});

describe("occultations", () => {
  const cases = createCases("occultation", (row, interval) =>
    findOccultations(getReferenceObject(row.body), getRowSite(row), interval),
  );

  test("peak within 10 s", () => expectErrorsWithin(cases, 10, getPeakErrorSeconds));

  test("have outer contacts within 10 s", () => {
    expectErrorsWithin(cases, 10, ({ row, event }) => getContactErrorSeconds(event.contacts, row.c1_utc, row.c4_utc));
  });
});

describe("Moon phases", () => {
  const cases = createCases("moon_phase", (_row, interval) => findMoonPhases(SITES.london, interval));

  test("have the reference's type", () => {
    expect(cases.map(({ event }) => event.phase)).toEqual(cases.map(({ row }) => row.type.replace("_q", "Q")));
  });

  test("are within 60 s", () => expectErrorsWithin(cases, 60, getPeakErrorSeconds));
});

test("oppositions are within 30 minutes", () => {
  const cases = createCases("opposition", (row, interval) =>
    findOppositions(row.body.toLowerCase(), SITES.london, interval),
  );
  expectErrorsWithin(cases, 30 * 60, getPeakErrorSeconds);
});

describe("greatest elongations", () => {
  const cases = createCases("elongation", (row, interval) =>
    findGreatestElongations(row.body.toLowerCase(), SITES.london, interval),
  );

  test("are on the reference's side of the Sun", () => {
    expect(cases.map(({ event }) => event.side)).toEqual(cases.map(({ row }) => row.type));
  });

  test("are within 15 minutes", () => expectErrorsWithin(cases, 15 * 60, getPeakErrorSeconds));

  test("are within 15″", () => {
    expectErrorsWithin(cases, 15, ({ row, event }) => 3600 * (event.elongationDeg - row.sep_deg));
  });
});

describe("conjunctions", () => {
  const cases = createCases("conjunction", (row, interval) => {
    const pair = listConjunctionPairs([]).find(
      ({ objects }) => objects[0].name === row.body && objects[1].name === row.other,
    );
    return findConjunctions(pair, SITES.london, interval);
  });

  test("are within an hour", () => expectErrorsWithin(cases, 3600, getPeakErrorSeconds));

  test("are within 30″", () => {
    expectErrorsWithin(cases, 30, ({ row, event }) => 3600 * (event.separationDeg - row.sep_deg));
  });
});

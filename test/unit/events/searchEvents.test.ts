import fc from "fast-check";

import { EVENT_STAR_IDS } from "@/core/planning/events/eventObjects";
import { searchEvents } from "@/core/planning/events/searchEvents";
import { findSeasons } from "@/core/planning/events/seasons";
import { findSolarEclipses } from "@/core/planning/events/solarEclipses";

import { siteArbitrary, utcMsArbitrary } from "../../support/arbitraries";
import {
  createDayInterval,
  expectErrorsWithin,
  getErrorSeconds,
  REFERENCE_STARS,
  SITES,
} from "../../support/astronomy";
import { runToCompletion } from "../../support/runToCompletion";

const STARS = REFERENCE_STARS.filter(({ id }) => EVENT_STAR_IDS.includes(id));

function collectEvents(site, interval) {
  return runToCompletion(searchEvents(site, interval, STARS));
}

describe("the year 2025 in London", () => {
  const events = collectEvents(SITES.london, createDayInterval("2025-01-01", 365));

  test("has events of every kind", () => {
    expect([...new Set(events.map(({ kind }) => kind))].sort()).toEqual([
      "conjunction",
      "elongation",
      "lunarEclipse",
      "meteorShower",
      "moonPhase",
      "occultation",
      "opposition",
      "season",
      "solarEclipse",
    ]);
  });

  test("has no repeated id", () => {
    expect(new Set(events.map(({ id }) => id)).size).toBe(events.length);
  });

  test("equals its twelve months, searched separately", () => {
    const monthlyEvents = [...Array(12).keys()].flatMap((monthIndex) =>
      collectEvents(SITES.london, { startUtcMs: Date.UTC(2025, monthIndex), endUtcMs: Date.UTC(2025, monthIndex + 1) }),
    );
    expect(monthlyEvents).toEqual(events);
  });
});

test("progress rises to 1", () => {
  const fractions = [...searchEvents(SITES.london, createDayInterval("2027-01-01", 31), STARS)];
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

test("the view of every visible event is above the horizon and within its interval", () => {
  fc.assert(
    fc.property(siteArbitrary, utcMsArbitrary, (site, utcMs) => {
      const events = collectEvents(site, createDayInterval(utcMs, 31));
      for (const { view, visibility } of events.filter((event) => event.visibility.status === "visible")) {
        // The Sun's centre is a radius below the horizon while its upper limb shows.
        expect(view.altDeg).toBeGreaterThan(-0.3);
        expect(view.utcMs).toBeGreaterThanOrEqual(visibility.interval.startUtcMs);
        expect(view.utcMs).toBeLessThanOrEqual(visibility.interval.endUtcMs);
      }
    }),
    { numRuns: 15 },
  );
});

test("the solar eclipses of 2021 to 2024 have their published dates and types", () => {
  const eclipses = findSolarEclipses(SITES.london, createDayInterval("2021-01-01", 4 * 365));
  expect(eclipses.map(({ id }) => id)).toEqual([
    "solarEclipse-annular-2021-06-10",
    "solarEclipse-total-2021-12-04",
    "solarEclipse-partial-2022-04-30",
    "solarEclipse-partial-2022-10-25",
    "solarEclipse-hybrid-2023-04-20",
    "solarEclipse-annular-2023-10-14",
    "solarEclipse-total-2024-04-08",
    "solarEclipse-annular-2024-10-02",
  ]);
});

test("the equinoxes and solstices of 2000 are within 10 s of Meeus's table 27.E", () => {
  const deltaTMs = 64_000;
  const expectedTerrestrialTimes = {
    marchEquinox: "2000-03-20T07:36:19Z",
    juneSolstice: "2000-06-21T01:48:46Z",
    septemberEquinox: "2000-09-22T17:28:40Z",
    decemberSolstice: "2000-12-21T13:38:30Z",
  };
  const events = findSeasons(SITES.london, createDayInterval("2000-01-01", 366));
  expectErrorsWithin(Object.entries(expectedTerrestrialTimes), 10, ([season, expectedTime]) =>
    getErrorSeconds(events.find((event) => event.season === season).utcMs + deltaTMs, expectedTime),
  );
});

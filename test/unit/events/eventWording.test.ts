import { createCalendarEntry } from "@/core/planning/events/calendarEntry";
import { describeEventVisibility, listContactRows } from "@/core/planning/events/eventTimes";
import { describeEvent, SOLAR_ECLIPSE_WARNING } from "@/core/planning/events/eventWording";
import { findLunarEclipses } from "@/core/planning/events/lunarEclipses";
import { findMoonPhases } from "@/core/planning/events/moonPhases";
import { findSeasons } from "@/core/planning/events/seasons";
import { findSolarEclipses } from "@/core/planning/events/solarEclipses";

import { createDayInterval, SITES } from "../../support/astronomy";
import { LONDON, SYDNEY, TROMSO } from "../tonight/tonightTestSupport";

const DALLAS = { name: "Dallas", site: SITES.dallas, timeZone: "America/Chicago", uses24HourClock: true };

const findEvent = (findEvents, { site }, date) => findEvents(site, createDayInterval(date, 2))[0];

test("a total eclipse lists five local contacts in order, to the second", () => {
  const rows = listContactRows(findEvent(findSolarEclipses, DALLAS, "2024-04-08"), DALLAS);
  expect(rows.map(({ label, time }) => `${label} ${time.replace(/:\d\d$/, ":ss")}`)).toEqual([
    "Partial begins 12:23:ss",
    "Totality begins 13:40:ss",
    "Maximum 13:42:ss",
    "Totality ends 13:44:ss",
    "Partial ends 15:02:ss",
  ]);
});

test("the contacts of a far-future eclipse have no seconds", () => {
  const [firstRow] = listContactRows(findEvent(findSolarEclipses, LONDON, "2090-09-23"), LONDON);
  expect(firstRow.time).toMatch(/^\d\d:\d\d$/);
});

test("an eclipse that is total elsewhere is titled by what is seen from the site", () => {
  const { title, summary } = describeEvent(findEvent(findSolarEclipses, LONDON, "2027-08-02"), LONDON.site);
  expect(title).toBe("Partial solar eclipse");
  expect(summary).toContain("total elsewhere");
});

test("an eclipse on the other side of the world says that it cannot be seen", () => {
  const { verdict } = describeEventVisibility(findEvent(findSolarEclipses, SYDNEY, "2024-04-08"), SYDNEY);
  expect(verdict).toBe("Not visible from here");
});

test("a lunar eclipse marks the contacts after moonset", () => {
  const rows = listContactRows(findEvent(findLunarEclipses, LONDON, "2025-03-14"), LONDON);
  expect(rows[0].altitude).toMatch(/^\d+° up$/);
  expect(rows.at(-1).altitude).toBe("not up");
});

test("a viewing window that passes midnight names both days", () => {
  const { verdict } = describeEventVisibility(findEvent(findMoonPhases, LONDON, "2024-01-25"), LONDON);
  expect(verdict).toMatch(/^Visible Thu \d\d:\d\d to Fri \d\d:\d\d$/);
});

test.each([
  [LONDON, "shortest"],
  [SYDNEY, "longest"],
])("the June solstice is described for its hemisphere (%#)", (location, expectedLength) => {
  const { summary } = describeEvent(findEvent(findSeasons, location, "2027-06-21"), location.site);
  expect(summary).toContain(`${expectedLength} night`);
});

test.each([
  ["2027-06-21", "The Sun does not set here"],
  ["2027-12-21", "The Sun does not rise here"],
])("the solstice of %s reads plainly in the Arctic", (date, expectedVerdict) => {
  expect(describeEventVisibility(findEvent(findSeasons, TROMSO, date), TROMSO).verdict).toBe(expectedVerdict);
});

test("the calendar entry of a solar eclipse spans it and carries the warning", () => {
  expect(createCalendarEntry(findEvent(findSolarEclipses, DALLAS, "2024-04-08"), DALLAS, DALLAS)).toMatchObject({
    startUtcMs: Date.parse("2024-04-08T12:23-05:00"),
    endUtcMs: Date.parse("2024-04-08T15:03-05:00"),
    notes: expect.stringContaining(SOLAR_ECLIPSE_WARNING),
  });
});

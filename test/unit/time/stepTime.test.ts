import fc from "fast-check";
import moment from "moment-timezone";

import { formatTimeOfDay } from "@/core/time/formatTime";
import { stepTime } from "@/core/time/stepTime";
import { getZoneAbbreviation } from "@/core/time/timeZone";

import { utcMsArbitrary } from "../../support/arbitraries";

const LONDON = "Europe/London";

test("London 01:59 BST on 31 October 2027 plus a minute is 01:00 GMT", () => {
  const utcMs = stepTime(Date.parse("2027-10-31T01:59+01:00"), "minute", 1, LONDON);
  expect(formatTimeOfDay(utcMs, { timeZone: LONDON, uses24HourClock: true })).toBe("01:00");
  expect(getZoneAbbreviation(utcMs, LONDON)).toBe("GMT");
});

test.each([
  ["an hour step is elapsed time", "2027-03-28T00:30Z", "hour", 1, "2027-03-28T02:30+01:00"],
  ["a day step into summer time keeps the wall clock", "2027-03-27T22:00Z", "day", 1, "2027-03-28T22:00+01:00"],
  ["a day step to a skipped time passes the gap", "2027-03-27T01:30Z", "day", 1, "2027-03-28T02:30+01:00"],
  ["a day step to a repeated time takes the first", "2027-11-01T01:30Z", "day", -1, "2027-10-31T01:30+01:00"],
  ["a day step crosses the year end", "2027-01-01T12:00Z", "day", -1, "2026-12-31T12:00Z"],
  ["a day step keeps milliseconds before 1970", "1900-01-01T12:00:00.250Z", "day", 1, "1900-01-02T12:00:00.250Z"],
  ["a year step into summer time keeps the wall clock", "2027-03-27T22:00Z", "year", 1, "2028-03-27T22:00+01:00"],
  ["29 February plus a year is 28 February", "2028-02-29T21:00Z", "year", 1, "2029-02-28T21:00Z"],
  ["2100 is a common year", "2096-02-29T21:00Z", "year", 4, "2100-02-28T21:00Z"],
])("%s", (_, start, unit, count, expected) => {
  expect(stepTime(Date.parse(start), unit, count, LONDON)).toBe(Date.parse(expected));
});

test("day steps cross the date that Samoa omitted, in both directions", () => {
  const beforeUtcMs = Date.parse("2011-12-29T12:00-10:00");
  const afterUtcMs = Date.parse("2011-12-31T12:00+14:00");
  expect(stepTime(beforeUtcMs, "day", 1, "Pacific/Apia")).toBe(afterUtcMs);
  expect(stepTime(afterUtcMs, "day", -1, "Pacific/Apia")).toBe(beforeUtcMs);
});

test("every step moves in the direction of its count", () => {
  fc.assert(
    fc.property(
      utcMsArbitrary,
      fc.constantFrom("minute", "hour", "day", "year"),
      fc.constantFrom(-1, 1),
      fc.constantFrom(...moment.tz.names()),
      (utcMs, unit, count, timeZone) => Math.sign(stepTime(utcMs, unit, count, timeZone) - utcMs) === count,
    ),
  );
});

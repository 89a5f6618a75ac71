import fc from "fast-check";
import moment from "moment-timezone";

import { parseIsoTime } from "@/core/time/parseIsoTime";
import { getSupportedRange } from "@/core/time/supportedRange";

import { utcMsArbitrary } from "../../support/arbitraries";

test.each([
  ["2027-07-08T21:05:09.250Z", "2027-07-08T21:05:09.250Z"],
  ["2027-07-08t21:05z", "2027-07-08T21:05Z"],
  ["20270708T210509Z", "2027-07-08T21:05:09Z"],
  ["2027-07-08T21:05+05:45", "2027-07-08T15:20Z"],
  ["2027-07-08T21:05 05:45", "2027-07-08T15:20Z"],
  ["2027-07-08T21:05-0700", "2027-07-09T04:05Z"],
  ["2027-07-08T21:05+00:00", "2027-07-08T21:05Z"],
  ["2027-07-08T21:05", "2027-07-08T20:05Z"],
  ["2027-07-08 21:05", "2027-07-08T20:05Z"],
  ["2027-07-08", "2027-07-07T23:00Z"],
  ["2027-03-28T01:30", "2027-03-28T01:30Z"],
  ["2027-10-31T01:30", "2027-10-31T00:30Z"],
  ["1800-01-01T00:00", "1800-01-01T00:01:15Z"],
  ["0050-01-01T00:00Z", "0050-01-01T00:00Z"],
])("parses %j in London as %s", (text, expected) => {
  expect(parseIsoTime(text, "Europe/London")).toBe(Date.parse(expected));
});

test.each([
  "",
  "tonight",
  "2027",
  "1799449200000",
  "08/01/2027",
  "2027-13-01",
  "2027-02-29",
  "2100-02-29",
  "2027-01-08T25:00",
  "2027-01-08T21:60",
  "2027-01-08T21:05:61",
  "2027-01-08T21:05+24:00",
  "2027-01-08T21:05+01:60",
  "2027-01-08T21:05Z later",
])("rejects %j", (text) => {
  expect(parseIsoTime(text, "Europe/London")).toBeUndefined();
});

test("inverts toISOString in any zone", () => {
  fc.assert(
    fc.property(utcMsArbitrary, fc.constantFrom(...moment.tz.names()), (utcMs, timeZone) => {
      expect(parseIsoTime(new Date(utcMs).toISOString(), timeZone)).toBe(utcMs);
    }),
    { numRuns: 1000 },
  );
});

test("1800-01-01 is the first supported instant in every zone", () => {
  for (const timeZone of moment.tz.names()) {
    expect(parseIsoTime("1800-01-01", timeZone)).toBe(getSupportedRange(timeZone).minUtcMs);
  }
});

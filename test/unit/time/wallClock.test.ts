import fc from "fast-check";
import moment from "moment-timezone";

import { getWallClock, resolveWallClock } from "@/core/time/wallClock";

import { utcMsArbitrary } from "../../support/arbitraries";

function parseWallClock(text) {
  const [year, month, day, hour, minute, second = 0] = text.split(/\D/).map(Number);
  return { year, month, day, hour, minute, second };
}

function doesRoundTrip(utcMs, timeZone) {
  const resolved = resolveWallClock(getWallClock(utcMs, timeZone), timeZone);
  return resolved.kind !== "skipped" && [resolved.utcMs, resolved.laterUtcMs].includes(utcMs);
}

describe("getWallClock", () => {
  test.each([
    "Europe/London",
    "America/New_York",
    "America/Phoenix",
    "America/Santiago",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Pacific/Apia",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
  ])("agrees with ICU from 1800 to 2200 in %s", (timeZone) => {
    const icuFormat = new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "medium" });
    fc.assert(
      fc.property(utcMsArbitrary, (utcMs) => {
        expect(getWallClock(utcMs, timeZone)).toEqual(parseWallClock(icuFormat.format(utcMs)));
      }),
      { numRuns: 300 },
    );
  });

  test("the two Samoas show the same time a day apart", () => {
    const utcMs = Date.parse("2027-01-08T22:00Z");
    expect(getWallClock(utcMs, "Pacific/Apia")).toEqual(parseWallClock("2027-01-09 11:00"));
    expect(getWallClock(utcMs, "Pacific/Pago_Pago")).toEqual(parseWallClock("2027-01-08 11:00"));
  });
});

describe("resolveWallClock", () => {
  test.each([
    ["2027-01-08 05:45", "Asia/Kathmandu", "unique", "2027-01-08T00:00Z"],
    ["2027-03-14 02:30", "America/Phoenix", "unique", "2027-03-14T02:30-07:00"],
    ["2027-03-14 02:30", "America/Denver", "skipped", "2027-03-14T03:30-06:00"],
    ["2027-03-28 01:30", "Europe/London", "skipped", "2027-03-28T02:30+01:00"],
    ["2011-12-30 12:00", "Pacific/Apia", "skipped", "2011-12-31T12:00+14:00"],
  ])("%s in %s is %s and resolves to %s", (wallText, timeZone, kind, expected) => {
    expect(resolveWallClock(parseWallClock(wallText), timeZone)).toEqual({ kind, utcMs: Date.parse(expected) });
  });

  test("returns both instants of a repeated time", () => {
    expect(resolveWallClock(parseWallClock("2027-10-31 01:30"), "Europe/London")).toEqual({
      kind: "repeated",
      utcMs: Date.parse("2027-10-31T00:30Z"),
      laterUtcMs: Date.parse("2027-10-31T01:30Z"),
    });
  });

  test("inverts getWallClock on both sides of every transition of every zone up to 2040", () => {
    const failingZones = moment.tz.names().filter((timeZone) => {
      const transitionsUtcMs = moment.tz.zone(timeZone).untils.filter((utcMs) => utcMs < Date.UTC(2040, 0, 1));
      return !transitionsUtcMs.every(
        (utcMs) => doesRoundTrip(utcMs - 1000, timeZone) && doesRoundTrip(utcMs, timeZone),
      );
    });
    expect(failingZones).toEqual([]);
  });
});

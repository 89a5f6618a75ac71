import fc from "fast-check";

import { findTimeZone, getZoneAbbreviation, isKnownTimeZone } from "@/core/time/timeZone";

import { siteArbitrary } from "../../support/arbitraries";

describe("findTimeZone", () => {
  test.each([
    [51.4769, -0.0005, "Europe/London"],
    [33.45, -112.07, "America/Phoenix"],
    [27.72, 85.32, "Asia/Kathmandu"],
    [-13.83, -171.77, "Pacific/Apia"],
    [21.31, -157.86, "Pacific/Honolulu"],
  ])("%d, %d is in %s", (latDeg, lonDeg, expected) => {
    expect(findTimeZone(latDeg, lonDeg)).toBe(expected);
  });

  test("returns a known zone for any position", () => {
    const examples = [[{ latDeg: 90, lonDeg: 180 }], [{ latDeg: -90, lonDeg: -180 }]];
    fc.assert(
      fc.property(siteArbitrary, ({ latDeg, lonDeg }) => isKnownTimeZone(findTimeZone(latDeg, lonDeg))),
      { numRuns: 3000, examples },
    );
  });
});

describe("isKnownTimeZone", () => {
  test.each(["UTC", "Asia/Kolkata", "Asia/Calcutta"])("accepts %j", (name) => {
    expect(isKnownTimeZone(name)).toBe(true);
  });

  test.each(["", "Mars/Olympus", "constructor"])("rejects %j", (name) => {
    expect(isKnownTimeZone(name)).toBe(false);
  });
});

describe("getZoneAbbreviation", () => {
  test.each([
    ["Europe/London", "2027-01-08", "GMT"],
    ["Europe/London", "2027-07-08", "BST"],
    ["Europe/London", "2200-07-08", "BST"],
    ["America/Phoenix", "2027-01-08", "MST"],
    ["America/Phoenix", "2027-07-08", "MST"],
    ["Asia/Kathmandu", "2027-01-08", "UTC+5:45"],
    ["America/Sao_Paulo", "2027-01-08", "UTC−3"],
    ["Pacific/Kiritimati", "2027-01-08", "UTC+14"],
    ["Atlantic/Azores", "2027-07-08", "UTC"],
    ["America/New_York", "1800-07-08", "New York time"],
  ])("%s on %s is %s", (timeZone, date, expected) => {
    expect(getZoneAbbreviation(Date.parse(date), timeZone)).toBe(expected);
  });

  test("throws an error that names an unknown zone", () => {
    expect(() => getZoneAbbreviation(0, "Mars/Olympus")).toThrow('"Mars/Olympus"');
  });
});

import moment from "moment-timezone";

import { stepTime } from "@/core/time/stepTime";
import { getSupportedRange, isInSupportedRange } from "@/core/time/supportedRange";
import { getWallClock } from "@/core/time/wallClock";

test("the range starts at midnight on 1 January 1800 in every zone", () => {
  for (const timeZone of moment.tz.names()) {
    const start = getWallClock(getSupportedRange(timeZone).minUtcMs, timeZone);
    expect(start).toEqual({ year: 1800, month: 1, day: 1, hour: 0, minute: 0, second: 0 });
  }
});

test("the range ends with 31 December 2200 in every zone", () => {
  for (const timeZone of moment.tz.names()) {
    const end = getWallClock(getSupportedRange(timeZone).maxUtcMs, timeZone);
    expect(end).toEqual({ year: 2200, month: 12, day: 31, hour: 23, minute: 59, second: 59 });
  }
});

test.each([
  ["1799-12-31T23:59:59.999Z", "UTC", false],
  ["1800-01-01T00:00Z", "UTC", true],
  ["2200-12-31T23:59:59.999-11:00", "Pacific/Pago_Pago", true],
  ["2201-01-01T00:00+14:00", "Pacific/Kiritimati", false],
  ["invalid", "UTC", false],
])("isInSupportedRange of %s in %s is %s", (time, timeZone, expected) => {
  expect(isInSupportedRange(Date.parse(time), timeZone)).toBe(expected);
});

test("31 December 2200 plus a year is out of range", () => {
  const utcMs = stepTime(Date.parse("2200-12-31T12:00Z"), "year", 1, "Europe/London");
  expect(isInSupportedRange(utcMs, "Europe/London")).toBe(false);
});

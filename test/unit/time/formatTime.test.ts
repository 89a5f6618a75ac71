import {
  formatTimeOfDay,
  formatTimeOfDayWithSeconds,
  formatDate,
  formatDuration,
  formatMonth,
  formatRelativeDay,
  formatRoundedTimeOfDay,
} from "@/core/time/formatTime";

const FORMAT_24_HOUR = { timeZone: "Europe/London", uses24HourClock: true };
const FORMAT_12_HOUR = { timeZone: "Europe/London", uses24HourClock: false };

test.each([
  ["2027-01-08T21:05:59Z", "21:05", "9:05\u00A0pm"],
  ["2027-01-08T00:00Z", "00:00", "12:00\u00A0am"],
  ["2027-07-08T11:00Z", "12:00", "12:00\u00A0pm"],
])("formatTimeOfDay shows %s in London as %s or %s", (time, expected24Hour, expected12Hour) => {
  expect(formatTimeOfDay(Date.parse(time), FORMAT_24_HOUR)).toBe(expected24Hour);
  expect(formatTimeOfDay(Date.parse(time), FORMAT_12_HOUR)).toBe(expected12Hour);
});

test("formatTimeOfDayWithSeconds follows the clock convention", () => {
  const utcMs = Date.parse("2027-01-08T21:05:09Z");
  expect(formatTimeOfDayWithSeconds(utcMs, FORMAT_24_HOUR)).toBe("21:05:09");
  expect(formatTimeOfDayWithSeconds(utcMs, FORMAT_12_HOUR)).toBe("9:05:09\u00A0pm");
});

test.each([
  ["2027-01-08T21:05:29Z", "21:05"],
  ["2027-01-08T21:05:30Z", "21:06"],
  ["2027-01-08T23:59:45Z", "00:00"],
  ["2027-03-28T00:59:45Z", "02:00"],
  // London mean time is 75 s behind UTC, so the wall clock shows 11:59:25.
  ["1800-06-01T12:00:40Z", "11:59"],
])("formatRoundedTimeOfDay shows %s in London as %s", (time, expected) => {
  expect(formatRoundedTimeOfDay(Date.parse(time), FORMAT_24_HOUR)).toBe(expected);
});

test.each([
  ["2027-01-08T22:00Z", "Europe/London", "Fri 8 Jan 2027"],
  ["2027-01-08T22:00Z", "Pacific/Kiritimati", "Sat 9 Jan 2027"],
  ["1800-01-01T12:00Z", "Europe/London", "Wed 1 Jan 1800"],
  ["2200-12-31T12:00Z", "Europe/London", "Wed 31 Dec 2200"],
])("formatDate shows %s in %s as %s", (time, timeZone, expected) => {
  expect(formatDate(Date.parse(time), timeZone)).toBe(expected);
});

test("formatMonth uses the zone's calendar", () => {
  expect(formatMonth(Date.parse("2026-12-31T20:00Z"), "Asia/Tokyo")).toBe("January 2027");
});

test.each([
  ["2027-03-13T00:00-05:00", "today"],
  ["2027-03-14T00:00-05:00", "tomorrow"],
  ["2027-03-12T00:00-05:00", "yesterday"],
  ["2027-03-15T00:00-04:00", "Mon 15 Mar"],
  ["2028-01-01T12:00-05:00", "Sat 1 Jan 2028"],
])("formatRelativeDay shows %s as %s on the eve of summer time in New York", (time, expected) => {
  expect(formatRelativeDay(Date.parse(time), Date.parse("2027-03-13T23:30-05:00"), "America/New_York")).toBe(expected);
});

test.each([
  [0, "0 min"],
  [45, "45 s"],
  [59.7, "1 min"],
  [1200, "20 min"],
  [-1200, "20 min"],
  [3590, "1 h"],
  [12_000, "3 h 20 min"],
  [86_400, "24 h"],
  [190_800, "2 d 5 h"],
])("formatDuration shows %d seconds as %s", (seconds, expected) => {
  expect(formatDuration(seconds * 1000)).toBe(expected);
});

import moment from "moment-timezone";

import type { TimeInterval } from "@/core/astro/types";

import { getUtcOffsetMs } from "./timeZone";
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from "./units";
import { roundToWallInterval } from "./wallClock";

export interface TimeFormat {
  timeZone: string;
  uses24HourClock: boolean;
}

const RELATIVE_DAY_NAMES = new Map([
  [-1, "yesterday"],
  [0, "today"],
  [1, "tomorrow"],
]);

/** Returns a UTC moment whose fields show the wall clock of `timeZone`. */
function createWallMoment(utcMs: number, timeZone: string): moment.Moment {
  return moment.utc(Math.floor(utcMs) + getUtcOffsetMs(utcMs, timeZone));
}

/** `subHourPattern` follows the hour. A no-break space keeps "am" or "pm" on the line of its time. */
function getClockPattern(uses24HourClock: boolean, subHourPattern = ""): string {
  return uses24HourClock ? `HH${subHourPattern}` : `h${subHourPattern}\u00A0a`;
}

/** Returns "21:05" or "9:05 pm". Seconds are truncated, as on a clock. */
export function formatTimeOfDay(utcMs: number, format: TimeFormat): string {
  return createWallMoment(utcMs, format.timeZone).format(getClockPattern(format.uses24HourClock, ":mm"));
}

/** Returns "21:05:09" or "9:05:09 pm". */
export function formatTimeOfDayWithSeconds(utcMs: number, format: TimeFormat): string {
  return createWallMoment(utcMs, format.timeZone).format(getClockPattern(format.uses24HourClock, ":mm:ss"));
}

/** Returns the nearest instant at which the wall clock of `timeZone` shows a whole minute. */
export function roundToMinute(utcMs: number, timeZone: string): number {
  return roundToWallInterval(utcMs, MS_PER_MINUTE, timeZone);
}

/** Formats to the nearest minute. 23:59:45 becomes "00:00", so take a date shown beside it from `roundToMinute`. */
export function formatRoundedTimeOfDay(utcMs: number, format: TimeFormat): string {
  return formatTimeOfDay(roundToMinute(utcMs, format.timeZone), format);
}

/** Returns "Fri 8 Jan 2027". */
export function formatDate(utcMs: number, timeZone: string): string {
  return createWallMoment(utcMs, timeZone).format("ddd D MMM YYYY");
}

/** Returns "Saturday". */
export function formatWeekday(utcMs: number, timeZone: string): string {
  return createWallMoment(utcMs, timeZone).format("dddd");
}

/** Returns "Sat". */
export function formatShortWeekday(utcMs: number, timeZone: string): string {
  return createWallMoment(utcMs, timeZone).format("ddd");
}

/** Returns "January 2027". */
export function formatMonth(utcMs: number, timeZone: string): string {
  return createWallMoment(utcMs, timeZone).format("MMMM YYYY");
}

/** Returns "today", "tomorrow", "yesterday" or "Sat 9 Jan", with the year if `referenceUtcMs` is in another one. */
export function formatRelativeDay(utcMs: number, referenceUtcMs: number, timeZone: string): string {
  const day = createWallMoment(utcMs, timeZone).startOf("day");
  const referenceDay = createWallMoment(referenceUtcMs, timeZone).startOf("day");
  const relativeName = RELATIVE_DAY_NAMES.get(day.diff(referenceDay, "days"));
  if (relativeName) return relativeName;
  return day.year() === referenceDay.year() ? day.format("ddd D MMM") : formatDate(utcMs, timeZone);
}

function joinUnits(majorCount: number, majorUnit: string, minorCount: number, minorUnit: string): string {
  return minorCount === 0 ? `${majorCount} ${majorUnit}` : `${majorCount} ${majorUnit} ${minorCount} ${minorUnit}`;
}

/** Returns "45 s", "20 min", "3 h 20 min" or "2 d 5 h", rounded to the last unit. The sign is ignored. */
export function formatDuration(durationMs: number): string {
  const lengthMs = Math.abs(durationMs);

  const seconds = Math.round(lengthMs / MS_PER_SECOND);
  if (seconds > 0 && seconds < 60) return `${seconds} s`;

  const minutes = Math.round(lengthMs / MS_PER_MINUTE);
  if (minutes < 60) return `${minutes} min`;
  if (lengthMs < 2 * MS_PER_DAY) return joinUnits(Math.floor(minutes / 60), "h", minutes % 60, "min");

  const hours = Math.round(lengthMs / MS_PER_HOUR);
  return joinUnits(Math.floor(hours / 24), "d", hours % 24, "h");
}

/** Returns "21" or "9 pm" for an `hour` from 0 to 23. */
export function formatHourOfDay(hour: number, uses24HourClock: boolean): string {
  return moment.utc(hour * MS_PER_HOUR).format(getClockPattern(uses24HourClock));
}

/** Returns "Jan" for a `month` of 1. */
export function formatShortMonth(month: number): string {
  return moment.monthsShort(month - 1);
}

/** Returns "21:05 to 23:40". */
export function formatTimeRange({ startUtcMs, endUtcMs }: TimeInterval, format: TimeFormat): string {
  return `${formatRoundedTimeOfDay(startUtcMs, format)} to ${formatRoundedTimeOfDay(endUtcMs, format)}`;
}

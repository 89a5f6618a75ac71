import moment from "moment-timezone";

import { getUtcOffsetMs } from "./timeZone";
import { MS_PER_DAY } from "./units";

/** A Gregorian date and a time of day, without a zone. */
export interface WallClock {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
  second: number;
}

/**
 * The instant of a wall time. For a time that a zone transition skips, `utcMs` is later by the length of the gap. For
 * a repeated time, `utcMs` is the first occurrence and `laterUtcMs` is the second.
 */
type ResolvedWallClock =
  | { kind: "unique"; utcMs: number }
  | { kind: "skipped"; utcMs: number }
  | { kind: "repeated"; utcMs: number; laterUtcMs: number };

export function getWallClock(utcMs: number, timeZone: string): WallClock {
  const date = new Date(Math.floor(utcMs) + getUtcOffsetMs(utcMs, timeZone));
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
  };
}

/** The inverse of `getWallClock`. A field outside its range carries over, so 32 January is 1 February. */
export function resolveWallClock(wallClock: WallClock, timeZone: string): ResolvedWallClock {
  const { year, month, day, hour, minute, second } = wallClock;
  const wallMs = Date.UTC(year, month - 1, day, hour, minute, second);

  // Every offset is under a day and a zone's transitions are at least six days apart, so at most one lies between.
  const oldOffsetUtcMs = wallMs - getUtcOffsetMs(wallMs - MS_PER_DAY, timeZone);
  const newOffsetUtcMs = wallMs - getUtcOffsetMs(wallMs + MS_PER_DAY, timeZone);
  const matches = [...new Set([oldOffsetUtcMs, newOffsetUtcMs])].filter(
    (utcMs) => utcMs + getUtcOffsetMs(utcMs, timeZone) === wallMs,
  );

  if (matches.length === 0) return { kind: "skipped", utcMs: oldOffsetUtcMs };
  if (matches.length === 1) return { kind: "unique", utcMs: matches[0] };
  return { kind: "repeated", utcMs: matches[0], laterUtcMs: matches[1] };
}

/** `month` is 1 to 12. */
export function getDaysInMonth(year: number, month: number): number {
  return moment.utc([year, month - 1]).daysInMonth();
}

/** Merges `changes`, limiting the day to the length of the resulting month: 31 January becomes 28 February. */
export function patchWallClock(wallClock: WallClock, changes: Partial<WallClock>): WallClock {
  const patched = { ...wallClock, ...changes };
  return { ...patched, day: Math.min(patched.day, getDaysInMonth(patched.year, patched.month)) };
}

/** Returns the nearest instant at which the wall clock of `timeZone` shows a whole multiple of `intervalMs`. */
export function roundToWallInterval(utcMs: number, intervalMs: number, timeZone: string): number {
  const offsetMs = getUtcOffsetMs(utcMs, timeZone);
  return Math.round((utcMs + offsetMs) / intervalMs) * intervalMs - offsetMs;
}

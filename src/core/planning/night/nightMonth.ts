import type { Site } from "@/core/astro/types";
import { listCalendarCells } from "@/core/time/calendarMonth";
import { MS_PER_DAY } from "@/core/time/units";
import { getWallClock } from "@/core/time/wallClock";

import { computeNight, type Night } from "./night";

const DAYS_PER_WEEK = 7;

/** Returns the first day of the month that is `monthOffset` months after that of `epochDay`. */
export function getMonthStartEpochDay(epochDay: number, monthOffset = 0): number {
  const date = new Date(epochDay * MS_PER_DAY);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset) / MS_PER_DAY;
}

/** Returns the month's epoch days as weeks that start on Monday, with null for the days of other months. */
export function listMonthWeeks(monthStartEpochDay: number): (number | null)[][] {
  const { year, month } = getWallClock(monthStartEpochDay * MS_PER_DAY, "UTC");
  const cells = listCalendarCells(year, month).map((day) => (day === null ? null : monthStartEpochDay + day - 1));
  const weeks = [];
  for (let mondayIndex = 0; mondayIndex < cells.length; mondayIndex += DAYS_PER_WEEK) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => cells[mondayIndex + dayIndex] ?? null));
  }
  return weeks;
}

/** Returns each night of the month. Yields those computed so far. */
export function* computeMonthNights(
  site: Site,
  timeZone: string,
  monthStartEpochDay: number,
): Generator<Night[], Night[], void> {
  const nights: Night[] = [];
  for (let epochDay = monthStartEpochDay; epochDay < getMonthStartEpochDay(monthStartEpochDay, 1); epochDay++) {
    nights.push(computeNight(site, timeZone, epochDay));
    yield [...nights];
  }
  return nights;
}

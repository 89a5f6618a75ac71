import moment from "moment-timezone";

import { getDaysInMonth } from "./wallClock";

export const WEEKDAY_LABELS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** Lists the days of a month for a grid whose weeks start on Monday, with a null for each cell before the 1st. */
export function listCalendarCells(year: number, month: number): (number | null)[] {
  const blankCount = moment.utc([year, month - 1]).isoWeekday() - 1;
  const cellCount = blankCount + getDaysInMonth(year, month);
  return Array.from({ length: cellCount }, (_, index) => (index < blankCount ? null : index - blankCount + 1));
}

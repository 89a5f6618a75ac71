import type { CalendarEntry } from "@/core/planning/events/calendarEntry";

/** "closed" means that the form was cancelled or, on Android, which does not report it, possibly saved. */
type CalendarOutcome = "saved" | "closed" | "downloaded" | "denied";

export interface Calendar {
  /** Opens the system's event form on a phone, and downloads an iCalendar file in a browser. */
  addEntry(entry: CalendarEntry): Promise<CalendarOutcome>;
}

import type { Calendar } from "@/services/calendar";

export function createFakeCalendar(): Calendar {
  return {};
}

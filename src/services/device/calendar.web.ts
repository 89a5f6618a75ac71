import createICalendar from "ical-generator";

import type { Calendar } from "../calendar";

export const calendar: Calendar = {
  async addEntry({ id, title, notes, locationName, startUtcMs, endUtcMs }) {
    const iCalendar = createICalendar({ prodId: { company: "Alidade", product: "Alidade" } });
    iCalendar.createEvent({
      id: `${id}@alidade`,
      summary: title,
      description: notes,
      location: locationName,
      start: new Date(startUtcMs),
      end: new Date(endUtcMs),
    });
    const link = document.createElement("a");
    link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(iCalendar.toString())}`;
    link.download = `${id}.ics`;
    link.click();
    return "downloaded";
  },
};

import { ICalCalendar } from "ical-generator";

import type { Calendar } from "../calendar";
import { documents } from "./documents";

export const calendar: Calendar = {
  async addEntry({ id, title, notes, locationName, startUtcMs, endUtcMs }) {
    const iCalendar = new ICalCalendar({ prodId: { company: "Alidade", product: "Alidade" } });
    iCalendar.createEvent({
      id: `${id}@alidade`,
      summary: title,
      description: notes,
      location: locationName,
      start: new Date(startUtcMs),
      end: new Date(endUtcMs),
    });
    await documents.saveDocument({ fileName: `${id}.ics`, mimeType: "text/calendar", text: iCalendar.toString() });
    return "downloaded";
  },
};

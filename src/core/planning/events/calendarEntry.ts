import type { TimeInterval } from "@/core/astro/types";
import type { NamedSite } from "@/core/locations/activeLocation";
import { roundToMinute, type TimeFormat } from "@/core/time/formatTime";
import { getZoneAbbreviation } from "@/core/time/timeZone";
import { MS_PER_MINUTE } from "@/core/time/units";

import { describeEventVisibility, listContactRows } from "./eventTimes";
import { describeEvent, SOLAR_ECLIPSE_WARNING } from "./eventWording";
import type { SkyEvent } from "./types";

export interface CalendarEntry extends TimeInterval {
  /** The same each time that an event is exported, so that importing it twice does not double it. */
  id: string;
  title: string;
  notes: string;
  locationName: string;
}

const MIN_DURATION_MS = 15 * MS_PER_MINUTE;

/** Returns the time in which to look or, for an instant such as an equinox and for what cannot be seen, that instant. */
function getEntryInterval({ kind, utcMs, visibility }: SkyEvent): TimeInterval {
  const isInstant = kind === "moonPhase" || kind === "season";
  return visibility.status === "visible" && !isInstant ? visibility.interval : { startUtcMs: utcMs, endUtcMs: utcMs };
}

export function createCalendarEntry(event: SkyEvent, location: NamedSite, format: TimeFormat): CalendarEntry {
  const { title, summary } = describeEvent(event, location.site);
  const { verdict, detail } = describeEventVisibility(event, format);
  const lines = [
    summary,
    `${verdict}. ${detail}`,
    ...listContactRows(event, format).map(({ label, time, altitude }) => `${label}: ${time} (${altitude})`),
    `Times are in ${getZoneAbbreviation(event.utcMs, format.timeZone)}.`,
  ];
  if (event.kind === "solarEclipse") lines.push(SOLAR_ECLIPSE_WARNING);

  const interval = getEntryInterval(event);
  const startUtcMs = roundToMinute(interval.startUtcMs, format.timeZone);
  const endUtcMs = Math.max(roundToMinute(interval.endUtcMs, format.timeZone), startUtcMs + MIN_DURATION_MS);
  return { id: event.id, title, notes: lines.join("\n"), locationName: location.name, startUtcMs, endUtcMs };
}

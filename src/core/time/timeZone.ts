import lookUpTimeZone from "@photostructure/tz-lookup";
import moment from "moment-timezone";

import { MS_PER_MINUTE } from "./units";

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone "${timeZone}" is not an IANA time zone name.`);
  return zone;
}

/** Returns "UTC", "UTC−7" or "UTC+5:45". */
export function formatUtcOffset(offsetMs: number): string {
  if (offsetMs === 0) return "UTC";
  const offset = moment.utc(Math.abs(offsetMs));
  return `UTC${offsetMs < 0 ? "−" : "+"}${offset.format(offset.minute() === 0 ? "H" : "H:mm")}`;
}

/**
 * Returns the IANA zone at a position. Boundaries are simplified, so the result can be wrong near a border or on a
 * small island (Pago Pago is a day out). `describePosition` corrects it from the town index.
 */
export function findTimeZone(latDeg: number, lonDeg: number): string {
  return lookUpTimeZone(latDeg, lonDeg);
}

export function isKnownTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** Returns the wall clock minus UTC: positive east of Greenwich. The zone data lists transitions up to 2499. */
export function getUtcOffsetMs(utcMs: number, timeZone: string): number {
  const minutesWest = getZone(timeZone).utcOffset(utcMs);
  return Math.round(-minutesWest * MS_PER_MINUTE);
}

/**
 * Returns "BST", or "UTC+5:45" for a zone with no customary abbreviation. Before standard time a zone follows the
 * local mean time of its principal city, which gives "London time".
 */
export function getZoneAbbreviation(utcMs: number, timeZone: string): string {
  const zone = getZone(timeZone);
  const abbreviation = zone.abbr(utcMs);
  if (abbreviation === "LMT") {
    const cityName = zone.name.replace(/^.*\//, "").replace(/_/g, " ");
    return `${cityName} time`;
  }
  return /\d/.test(abbreviation) ? formatUtcOffset(getUtcOffsetMs(utcMs, timeZone)) : abbreviation;
}

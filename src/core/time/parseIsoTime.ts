import moment from "moment-timezone";

/** Narrows moment's ISO 8601 grammar to a full calendar date, with an optional time and an offset under 24 hours. */
const ISO_TIME_PATTERN = /^\d{4}-?\d\d-?\d\d([T ][\d:.,]+(Z|[+-]([01]\d|2[0-3])(:?[0-5]\d)?)?)?$/;

/** URL query decoding replaces the "+" of an offset with a space. */
const DECODED_PLUS_PATTERN = /([T ][\d:.,]+) (?=\d)/;

/**
 * Returns the UTC milliseconds of an ISO 8601 date or date and time, or undefined if `text` is invalid. Text without
 * an offset is a wall time in `timeZone`. The result may be outside the supported range.
 */
export function parseIsoTime(text: string, timeZone: string): number | undefined {
  const isoText = text.trim().toUpperCase().replace(DECODED_PLUS_PATTERN, "$1+");
  if (!ISO_TIME_PATTERN.test(isoText)) return undefined;
  const time = moment.tz(isoText, moment.ISO_8601, true, timeZone);
  return time.isValid() ? time.valueOf() : undefined;
}

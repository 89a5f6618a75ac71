import moment from "moment-timezone";

import { foldText } from "@/core/search/foldText";

export const MAX_TIME_ZONE_COUNT = 6;

/** Returns the IANA zones whose name has a word that starts with `query`: "new y" finds America/New_York. */
export function searchTimeZones(query: string): string[] {
  const prefix = foldText(query);
  if (prefix === "") return [];
  // Zone names are ASCII, so they skip the Unicode normalisation of foldText, which is slow on Android.
  const isMatch = (name: string) => ` ${name.toLowerCase().replace(/[^a-z\d]/g, " ")}`.includes(` ${prefix}`);
  return moment.tz.names().filter(isMatch).slice(0, MAX_TIME_ZONE_COUNT);
}

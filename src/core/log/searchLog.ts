import moment from "moment-timezone";

import type { LogEntry } from "@/core/records/log";
import { foldText } from "@/core/search/foldText";
import { getWallClock } from "@/core/time/wallClock";

const ENTRIES_PER_STEP = 20;

const searchTextsByEntry = new WeakMap<LogEntry, string>();

/** Also joins each catalogue number into one word, so that "Messier 31", "m 31" and "M31" are equal. */
function foldSearchText(text: string): string {
  return foldText(text)
    .replace(/\b(?:messier|caldwell) ?(?=\d)/g, (catalogName) => catalogName[0])
    .replace(/\b(m|c|ngc|ic|hip) (?=\d)/g, "$1");
}

function getSearchText(entry: LogEntry): string {
  const cachedText = searchTextsByEntry.get(entry);
  if (cachedText !== undefined) return cachedText;

  const { objectName, designation, objectType, placeName, equipment, notes } = entry;
  const { day, month, year } = getWallClock(Date.parse(entry.observedAt), entry.timeZone);
  const fields = [
    day,
    moment.months(month - 1),
    year,
    objectName,
    designation,
    objectType,
    placeName,
    equipment,
    notes,
  ];
  const searchText = ` ${foldSearchText(fields.join(" "))}`;
  searchTextsByEntry.set(entry, searchText);
  return searchText;
}

/** Returns the entries in which every word of `query` starts a word. It yields between batches of entries. */
export function* searchLog(entries: readonly LogEntry[], query: string): Generator<void, LogEntry[], void> {
  // Some scripts put no spaces between words, so only Latin terms are anchored.
  const terms = foldSearchText(query)
    .split(" ")
    .map((word) => (/^\w/.test(word) ? ` ${word}` : word));
  const matches: LogEntry[] = [];
  for (const [index, entry] of entries.entries()) {
    const searchText = getSearchText(entry);
    if (terms.every((term) => searchText.includes(term))) matches.push(entry);
    if (index % ENTRIES_PER_STEP === 0) yield;
  }
  return matches;
}

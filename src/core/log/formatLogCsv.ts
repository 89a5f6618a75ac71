import Papa from "papaparse";

import type { LogEntry } from "@/core/records/log";
import { getUtcOffsetMs } from "@/core/time/timeZone";

import { splitIntoPages } from "./logPages";

/** Without it, Excel reads a CSV file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Papa Parse's default pattern misses a formula that is followed by a second line. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** Returns "2027-01-15 21:05:09", which spreadsheets read as a date in every locale. */
function formatSpreadsheetTime(isoTime: string, timeZone: string): string {
  const utcMs = Date.parse(isoTime);
  return new Date(utcMs + getUtcOffsetMs(utcMs, timeZone)).toISOString().slice(0, 19).replace("T", " ");
}

const COLUMNS: Record<string, (entry: LogEntry) => string | number | null> = {
  "Local time": (entry) => formatSpreadsheetTime(entry.observedAt, entry.timeZone),
  "Time zone": (entry) => entry.timeZone,
  UTC: (entry) => formatSpreadsheetTime(entry.observedAt, "UTC"),
  Object: (entry) => entry.objectName,
  Designation: (entry) => entry.designation,
  Type: (entry) => entry.objectType,
  Place: (entry) => entry.placeName,
  Equipment: (entry) => entry.equipment,
  Rating: (entry) => entry.rating,
  Notes: (entry) => entry.notes,
};

/** Yields after each page of entries. */
export function* formatLogCsv(entries: readonly LogEntry[]): Generator<void, string, void> {
  const cellReaders = Object.values(COLUMNS);
  const chunks = [Papa.unparse([Object.keys(COLUMNS)])];
  for (const page of splitIntoPages(entries)) {
    const rows = page.map((entry) => cellReaders.map((readCell) => readCell(entry)));
    chunks.push(Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN }));
    yield;
  }
  return BYTE_ORDER_MARK + chunks.join("\r\n");
}

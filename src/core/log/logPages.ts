import type { LogEntry, LogPage } from "@/core/records/log";

/** A full page of the longest entries is about a third of the 2 MB that Android can read as one value. */
export const LOG_PAGE_SIZE = 50;

export function splitIntoPages(entries: readonly LogEntry[]): LogPage[] {
  return Array.from({ length: Math.ceil(entries.length / LOG_PAGE_SIZE) }, (_, pageIndex) =>
    entries.slice(pageIndex * LOG_PAGE_SIZE, (pageIndex + 1) * LOG_PAGE_SIZE),
  );
}

export function listEntriesNewestFirst(pages: readonly LogPage[]): LogEntry[] {
  return pages
    .flat()
    .sort((a, b) => Number(a.observedAt > b.observedAt) - Number(a.observedAt < b.observedAt))
    .reverse();
}

import { listEntriesNewestFirst, LOG_PAGE_SIZE } from "@/core/log/logPages";
import { defineLogPageRecord, parseLogPageIndex, type LogEntry, type LogPage } from "@/core/records/log";

import type { RecordRegistry } from "../records/recordRegistry";
import type { RecordStore } from "../records/recordStore";
import { createStore, type ReadableStore } from "../store";

/**
 * Its value is the entries read so far, newest first. Each change is one write of one page, and resolves to whether it
 * was stored.
 */
export interface ObservingLog extends ReadableStore<readonly LogEntry[]> {
  /** Reads every page. Rejects if any is unreadable. */
  loadPages(): Promise<LogPage[]>;
  /** Searches only the pages read so far. */
  findEntry(id: string): LogEntry | undefined;
  /** Replaces the entry with the same id or, reading only the last page, adds it. */
  saveEntry(entry: LogEntry): Promise<boolean>;
  deleteEntry(id: string): Promise<boolean>;
  /** Includes the log pages among `keys`, which a restore has written. */
  includePages(keys: readonly string[]): void;
}

function listPageIndexes(keys: readonly string[]): number[] {
  return keys.map(parseLogPageIndex).filter((pageIndex) => pageIndex !== undefined);
}

function omitEntry(entries: LogPage, id: string): LogPage {
  return entries.filter((entry) => entry.id !== id);
}

/** Reads nothing until a method is called. */
export function createObservingLog(registry: RecordRegistry): ObservingLog {
  const pagesByIndex = new Map<number, RecordStore<LogPage>>();
  /** Deleted ids remain, so that an undo uses the same page and cannot store an entry twice. */
  const pagesByEntryId = new Map<string, RecordStore<LogPage>>();
  const revision = createStore(0);
  let sortedEntries: readonly LogEntry[] | undefined;
  let pageCount = 0;
  let isPageCountKnown = false;

  function indexPage(page: RecordStore<LogPage>): void {
    for (const { id } of page.getValue()) pagesByEntryId.set(id, page);
    sortedEntries = undefined;
    revision.setValue(revision.getValue() + 1);
  }

  function getPage(pageIndex: number): RecordStore<LogPage> {
    const knownPage = pagesByIndex.get(pageIndex);
    if (knownPage) return knownPage;
    const page = registry.getStore(defineLogPageRecord(pageIndex));
    pagesByIndex.set(pageIndex, page);
    pageCount = Math.max(pageCount, pageIndex + 1);
    page.subscribe(() => indexPage(page));
    indexPage(page);
    return page;
  }

  async function loadPageCount(): Promise<number> {
    if (isPageCountKnown) return pageCount;
    const keys = await registry.listStoredKeys();
    pageCount = Math.max(pageCount - 1, ...listPageIndexes(keys)) + 1;
    isPageCountKnown = true;
    return pageCount;
  }

  async function loadPages(): Promise<LogPage[]> {
    await loadPageCount();
    const pages: LogPage[] = [];
    // Sequential reads let the interface respond between pages.
    while (pages.length < pageCount) pages.push(await getPage(pages.length).loadValue());
    return pages;
  }

  async function loadPageWithSpace(): Promise<RecordStore<LogPage>> {
    let pageIndex = Math.max(0, (await loadPageCount()) - 1);
    while ((await getPage(pageIndex).loadValue()).length >= LOG_PAGE_SIZE) pageIndex += 1;
    return getPage(pageIndex);
  }

  return {
    getValue: () =>
      (sortedEntries ??= listEntriesNewestFirst([...pagesByIndex.values()].map((page) => page.getValue()))),
    subscribe: revision.subscribe,
    loadPages,
    findEntry: (id) =>
      pagesByEntryId
        .get(id)
        ?.getValue()
        .find((entry) => entry.id === id),
    async saveEntry(entry) {
      const page = pagesByEntryId.get(entry.id) ?? (await loadPageWithSpace().catch(() => null));
      return page?.updateValue((entries) => [...omitEntry(entries, entry.id), entry]) ?? false;
    },
    async deleteEntry(id) {
      return pagesByEntryId.get(id)?.updateValue((entries) => omitEntry(entries, id)) ?? false;
    },
    includePages: (keys) => listPageIndexes(keys).forEach(getPage),
  };
}

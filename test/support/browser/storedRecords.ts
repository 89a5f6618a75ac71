import { BACKUP_RECORDS } from "@/core/backup/backupContents";
import { hintsRecord } from "@/core/records/hints";
import { defineLogPageRecord, parseLogPageIndex } from "@/core/records/log";
import { decodeRecord, encodeRecord, getStorageKey } from "@/core/records/recordDefinition";
import { sessionRecord } from "@/core/records/session";
import { tourCacheRecord, tourDownloadsRecord } from "@/core/records/tours";

import storageV1 from "../../fixtures/storage_v1.json";

export const BACKUP_PATH = "test/fixtures/backup_v1.json";

/** The lists of a regular user, by record name. */
export const USER_RECORDS = Object.fromEntries(
  ["locations", "favourites", "equipment", "equipmentChoice", "presets", "log.0", "log.1"].map((name) => [
    name,
    storageV1[getStorageKey(name)].data,
  ]),
);

const DEFINITIONS = [
  ...Object.values(BACKUP_RECORDS),
  sessionRecord,
  hintsRecord,
  tourCacheRecord,
  tourDownloadsRecord,
];

/** Stores each of `records`, given by name, before every launch at which its key has no value. */
export function seedRecords(page, records) {
  return page.addInitScript(
    // A tab's initial blank document has no storage.
    (entries) => location.origin !== "null" && entries.forEach(([key, text]) => (localStorage[key] ??= text)),
    Object.entries(records).map(([name, value]) => [getStorageKey(name), encodeRecord(value)]),
  );
}

/** Decodes a dump of localStorage. Keys that hold no record are left out. */
export function decodeStorage(textsByKey) {
  return Object.entries(textsByKey).flatMap(([key, text]) => {
    const pageIndex = parseLogPageIndex(key);
    const definition =
      pageIndex === undefined ? DEFINITIONS.find((candidate) => candidate.key === key) : defineLogPageRecord(pageIndex);
    return definition ? [{ key, ...decodeRecord(definition, text) }] : [];
  });
}

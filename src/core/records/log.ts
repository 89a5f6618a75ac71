import * as v from "valibot";

import { timeZoneSchema } from "./locations";
import { defineListRecord, getStorageKey, isoTimeSchema, type RecordDefinition } from "./recordDefinition";

export const MAX_NOTES_LENGTH = 2000;
export const MAX_LOG_LABEL_LENGTH = 120;
export const RATINGS = [1, 2, 3, 4, 5] as const;

const PAGE_KEY_PREFIX = getStorageKey("log.");

const labelSchema = v.pipe(v.string(), v.maxLength(MAX_LOG_LABEL_LENGTH));

/** Names are copied into the entry, so that it outlives the place and the equipment. Text that is unknown is empty. */
export const logEntrySchema = v.object({
  id: v.string(),
  objectId: v.string(),
  objectName: v.string(),
  /** Catalogue numbers, such as "M42" or "NGC 7000, C20". */
  designation: v.string(),
  objectType: v.string(),
  observedAt: isoTimeSchema,
  timeZone: timeZoneSchema,
  placeName: labelSchema,
  equipment: labelSchema,
  rating: v.nullable(v.picklist(RATINGS)),
  notes: v.pipe(v.string(), v.maxLength(MAX_NOTES_LENGTH)),
  /** The time of every edit, oldest first. A restore compares these to tell an older version from a divergent one. */
  editTimes: v.array(isoTimeSchema),
});

export type LogEntry = v.InferOutput<typeof logEntrySchema>;
export type LogPage = readonly LogEntry[];
export type Rating = (typeof RATINGS)[number];

/** The log is stored as numbered pages, so that a change rewrites only one small value. */
export function defineLogPageRecord(pageIndex: number): RecordDefinition<LogPage> {
  return defineListRecord(`log.${pageIndex}`, logEntrySchema);
}

/** Returns undefined when `key` is not the storage key of a log page. */
export function parseLogPageIndex(key: string): number | undefined {
  const pageIndex = key.startsWith(PAGE_KEY_PREFIX) ? Number(key.slice(PAGE_KEY_PREFIX.length)) : NaN;
  return pageIndex >= 0 ? pageIndex : undefined;
}

import * as v from "valibot";

import { acceptInput, rejectInput, type InputResult } from "@/core/input/inputResult";
import { logEntrySchema, type LogEntry } from "@/core/records/log";
import { isoTimeSchema, SCHEMA_VERSION } from "@/core/records/recordDefinition";

import {
  BACKUP_RECORD_NAMES,
  BACKUP_RECORDS,
  LIST_LABELS,
  type Backup,
  type BackupRecords,
  type DeviceData,
} from "./backupContents";

const FORMAT_NAME = "alidade-backup";
const MAX_BACKUP_SIZE_MB = 64;

export const MAX_BACKUP_BYTES = MAX_BACKUP_SIZE_MB * 1024 * 1024;

export const BACKUP_FILE_ERRORS = {
  unreadable: "This file could not be read as text. Choose a file made with “Save backup”.",
  tooLarge: `This file is too large. A backup can be up to ${MAX_BACKUP_SIZE_MB} MB.`,
  empty: "This file is empty. It may not have finished downloading.",
  wrongFormat: "This file is not an Alidade backup. Look for one whose name starts with “alidade-backup”.",
  truncated: "This backup is cut off or damaged. Copy it across again, or save a new one.",
  newerVersion: "This backup was made by a newer version of Alidade. Update the app, then try again.",
};

const headerSchema = v.object({ format: v.literal(FORMAT_NAME), schemaVersion: v.number() });

const backupSchema = v.object({
  createdAt: isoTimeSchema,
  records: v.pipe(
    v.object(Object.fromEntries(BACKUP_RECORD_NAMES.map((name) => [name, BACKUP_RECORDS[name].schema]))),
    v.transform((records) => records as BackupRecords),
  ),
  log: v.array(v.unknown()),
});

export function encodeBackup({ records, logPages }: DeviceData, utcMs: number): string {
  const createdAt = new Date(utcMs).toISOString();
  return JSON.stringify({
    format: FORMAT_NAME,
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    records,
    log: logPages.flat(),
  });
}

/** Whether the start of `text` names the format, or is cut off before it could. */
function resemblesBackup(text: string): boolean {
  const expectedStart = `{"format":"${FORMAT_NAME}"`;
  const actualStart = text.slice(0, 200).replace(/\s/g, "");
  return actualStart.includes(expectedStart) || expectedStart.startsWith(actualStart);
}

/** `pathKeys` lead from the root of the file to the invalid value. */
function describeDamage(pathKeys: readonly unknown[]): string {
  const [sectionKey, itemKey] = pathKeys.filter((key) => key !== "records");
  const label = Object.entries(LIST_LABELS).find(([name]) => name === sectionKey)?.[1] ?? "Settings";
  const section = sectionKey === "createdAt" ? "its date" : `its ${label.toLowerCase()}`;
  const subject = typeof itemKey === "number" ? `item ${itemKey + 1} of ${section}` : section;
  return `This backup is damaged: ${subject} cannot be read.`;
}

/** Accepts only a wholly valid backup. Yields after parsing, and before each log entry. */
export function* parseBackup(fileText: string): Generator<void, InputResult<Backup>, void> {
  // Trimming also removes a byte order mark.
  const text = fileText.trim();
  if (text === "") return rejectInput(BACKUP_FILE_ERRORS.empty);

  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  yield;
  if (!json.success) return rejectInput(BACKUP_FILE_ERRORS[resemblesBackup(text) ? "truncated" : "wrongFormat"]);

  const header = v.safeParse(headerSchema, json.output);
  if (!header.success) return rejectInput(BACKUP_FILE_ERRORS.wrongFormat);
  if (header.output.schemaVersion > SCHEMA_VERSION) return rejectInput(BACKUP_FILE_ERRORS.newerVersion);

  const backup = v.safeParse(backupSchema, json.output, { abortEarly: true });
  if (!backup.success) return rejectInput(describeDamage(backup.issues[0].path?.map(({ key }) => key) ?? []));

  const log: LogEntry[] = [];
  for (const [index, value] of backup.output.log.entries()) {
    yield;
    const entry = v.safeParse(logEntrySchema, value);
    if (!entry.success) return rejectInput(describeDamage(["log", index]));
    log.push(entry.output);
  }
  return acceptInput({ ...backup.output, log });
}

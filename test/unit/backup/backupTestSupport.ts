import { readFileSync } from "node:fs";

import { BACKUP_RECORDS } from "@/core/backup/backupContents";

export const BACKUP_TEXT = readFileSync("test/fixtures/backup_v1.json", "utf8");

const { createdAt, records, log } = JSON.parse(BACKUP_TEXT);

export const BACKUP = { createdAt, records, log };

export function createRecords(overrides = {}) {
  const defaults = Object.entries(BACKUP_RECORDS).map(([name, { defaultValue }]) => [name, defaultValue]);
  return { ...Object.fromEntries(defaults), ...overrides };
}

import { randomUUID } from "node:crypto";

import { MAX_BACKUP_BYTES } from "@/core/backup/backupFile";
import { planRestore } from "@/core/backup/planRestore";
import { LOG_PAGE_SIZE } from "@/core/log/logPages";
import { MAX_NOTES_LENGTH } from "@/core/records/log";
import { encodeRecord } from "@/core/records/recordDefinition";

import { expo as appConfig } from "../../../app.json";
import { runToCompletion } from "../../support/runToCompletion";
import { createEntries } from "../log/logTestSupport";
import { BACKUP, createRecords } from "./backupTestSupport";

const BYTES_PER_MB = 1024 * 1024;

function getPageBytes(character) {
  const overrides = {
    id: randomUUID(),
    notes: character.repeat(MAX_NOTES_LENGTH),
    placeName: character.repeat(40),
    equipment: character.repeat(40),
    editTimes: Array(3).fill(BACKUP.createdAt),
  };
  return Buffer.byteLength(encodeRecord(createEntries(LOG_PAGE_SIZE, overrides)));
}

/** 10,000 entries whose notes are full of three-byte characters. */
const LARGEST_LOG_BYTES = (10_000 / LOG_PAGE_SIZE) * getPageBytes("星");

test("a page of characters that JSON escapes is under half of Android's 2 MB limit for a value", () => {
  expect(getPageBytes("\u0001")).toBeLessThan(BYTES_PER_MB);
});

test("Android's database holds the largest log and its rollback copy", () => {
  const [, { sizeMb }] = appConfig.plugins.find(([name]) => name === "./plugins/withStorageSize");
  expect(2 * LARGEST_LOG_BYTES).toBeLessThan(sizeMb * BYTES_PER_MB);
});

test("a backup of the largest log is small enough to restore", () => {
  expect(LARGEST_LOG_BYTES).toBeLessThan(MAX_BACKUP_BYTES);
});

test("a list that Android could not read back is refused", () => {
  const favourites = Array.from({ length: 40_000 }, (_, index) => ({
    objectId: `hip${index}`,
    addedAt: BACKUP.createdAt,
  }));
  const plan = runToCompletion(
    planRestore({ records: createRecords(), logPages: [] }, { ...BACKUP, records: createRecords({ favourites }) }),
  );
  expect(plan.message).toContain("too large");
});

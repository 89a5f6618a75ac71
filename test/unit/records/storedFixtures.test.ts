import { readdirSync } from "node:fs";

import { BACKUP_RECORDS } from "@/core/backup/backupContents";
import { parseBackup } from "@/core/backup/backupFile";
import { defineLogPageRecord } from "@/core/records/log";
import { decodeRecord } from "@/core/records/recordDefinition";
import { loadDeviceData, restoreBackup } from "@/state/backup/backupOperations";

import storageV1 from "../../fixtures/storage_v1.json";
import { runToCompletion } from "../../support/runToCompletion";
import { BACKUP, BACKUP_TEXT } from "../backup/backupTestSupport";
import { openStores, reopenStores } from "../log/logTestSupport";

/** A release that changes the stored format appends its dump here. Released dumps are never edited. */
const STORAGE_DUMPS = [storageV1];
const DEVICE_ONLY_KEYS = ["alidade.session", "alidade.hints", "alidade.tourCache", "alidade.tourDownloads"];

const EXPORTED_DEFINITIONS = readdirSync("src/core/records")
  .flatMap((fileName) => Object.values(jest.requireActual(`@/core/records/${fileName}`)))
  .filter((value) => value.parseData !== undefined);
const DEFINITIONS = [...EXPORTED_DEFINITIONS, defineLogPageRecord(0), defineLogPageRecord(1)];

test.each(DEFINITIONS)("$key has a fixture", ({ key }) => {
  expect(STORAGE_DUMPS.flatMap(Object.keys)).toContain(key);
});

test.each(EXPORTED_DEFINITIONS)("$key is in the backup or is listed as device-only", ({ key }) => {
  const backupKeys = Object.values(BACKUP_RECORDS).map((definition) => definition.key);
  expect([...backupKeys, ...DEVICE_ONLY_KEYS]).toContain(key);
});

test.each(STORAGE_DUMPS.flatMap(Object.entries))("the stored %s opens whole", (key, envelope) => {
  const definition = DEFINITIONS.find((candidate) => candidate.key === key);
  expect(decodeRecord(definition, JSON.stringify(envelope))).toMatchObject({ value: envelope.data, isIntact: true });
});

test("the version 1 backup restores whole onto a new device", async () => {
  const stores = openStores();
  await restoreBackup(stores, runToCompletion(parseBackup(BACKUP_TEXT)).value);
  expect(await loadDeviceData(reopenStores(stores.storage))).toMatchObject({
    records: BACKUP.records,
    logPages: [BACKUP.log],
  });
});

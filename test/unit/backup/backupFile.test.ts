import fc from "fast-check";

import { encodeBackup, parseBackup } from "@/core/backup/backupFile";
import { pickBackup } from "@/state/backup/backupOperations";

import { runToCompletion } from "../../support/runToCompletion";
import { BACKUP, BACKUP_TEXT } from "./backupTestSupport";

function editBackupText(editFile) {
  const file = JSON.parse(BACKUP_TEXT);
  editFile(file);
  return JSON.stringify(file);
}

function encodeLog(log) {
  return runToCompletion(encodeBackup({ records: BACKUP.records, logPages: [log] }, Date.parse(BACKUP.createdAt)));
}

const SAVED_TEXT = encodeLog(BACKUP.log);

test("a saved backup is read back whole", () => {
  expect(runToCompletion(parseBackup(SAVED_TEXT)).value).toMatchObject(BACKUP);
});

test.each([0, 4])("a saved backup with %i entries is plain JSON, as earlier releases expect", (entryCount) => {
  const log = BACKUP.log.slice(0, entryCount);
  expect(JSON.parse(encodeLog(log))).toMatchObject({ ...BACKUP, log });
});

test("any text in an entry survives a backup", () => {
  const textArbitrary = fc.oneof(fc.string({ unit: "binary" }), fc.constant(`\n${JSON.stringify(BACKUP.log[0])},\n`));
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const log = [{ ...BACKUP.log[0], id: text, notes: text }];
      expect(runToCompletion(parseBackup(encodeLog(log))).value.log).toEqual(log);
    }),
  );
});

test.each([
  ["a byte order mark", `\uFEFF${SAVED_TEXT}`],
  ["CRLF line ends", SAVED_TEXT.replaceAll("\n", "\r\n")],
  ["no line breaks", JSON.stringify(JSON.parse(SAVED_TEXT))],
  ["tab indentation", JSON.stringify(JSON.parse(BACKUP_TEXT), null, "\t")],
])("a file saved again with %s is read the same", (_, text) => {
  expect(runToCompletion(parseBackup(text)).value).toMatchObject(BACKUP);
});

test.each([
  ["an empty file", " \n", /is empty/],
  ["a CSV export", "Local time,Object\r\n", /not an Alidade backup/],
  ["another app's JSON", '{"schemaVersion":1}', /not an Alidade backup/],
  ["a newer backup", '{"format":"alidade-backup","schemaVersion":2}', /newer version/],
  ["an invalid place", editBackupText((file) => (file.records.locations[1].latDeg = 95)), /item 2 of its places/],
  ["an invalid entry", editBackupText((file) => (file.log[2].rating = 6)), /item 3 of its log entries/],
  ["a broken entry line", SAVED_TEXT.replace('"rating":3', '"rating":'), /item 3 of its log entries/],
  ["a backup with a line added above it", `// My copy\n${SAVED_TEXT}`, /damaged/],
  ["a missing list", editBackupText((file) => delete file.records.favourites), /its favourites/],
  ["an invalid setting", editBackupText((file) => (file.records.displaySettings.limitingMag = 99)), /its settings/],
])("%s is rejected with its cause", (_, text, expectedMessage) => {
  expect(runToCompletion(parseBackup(text)).message).toMatch(expectedMessage);
});

test("a file truncated at any length is reported as cut off", () => {
  for (let length = 1; length < SAVED_TEXT.length; length++) {
    expect(runToCompletion(parseBackup(SAVED_TEXT.slice(0, length))).message).toContain("cut off");
  }
});

test("arbitrary JSON under a valid header is rejected without throwing", () => {
  fc.assert(
    fc.property(fc.jsonValue(), (records) => {
      expect(runToCompletion(parseBackup(editBackupText((file) => (file.records = records)))).message).toContain(
        "damaged",
      );
    }),
  );
});

test.each([
  ["an over-large file", async () => ({ status: "tooLarge" }), /too large.*64 MB/],
  ["an unreadable file", () => Promise.reject(new Error("not UTF-8")), /could not be read/],
])("picking %s names the cause", async (_, pickDocument, expectedMessage) => {
  expect((await pickBackup({ pickDocument })).message).toMatch(expectedMessage);
});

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

test("a saved backup is read back whole", () => {
  const text = encodeBackup({ records: BACKUP.records, logPages: [BACKUP.log] }, Date.parse(BACKUP.createdAt));
  expect(runToCompletion(parseBackup(text)).value).toMatchObject(BACKUP);
});

test.each([
  ["a byte order mark", `\uFEFF${BACKUP_TEXT}`],
  ["CRLF line ends", BACKUP_TEXT.replaceAll("\n", "\r\n")],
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
  ["a backup with a line added above it", `// My copy\n${BACKUP_TEXT}`, /damaged/],
  ["a missing list", editBackupText((file) => delete file.records.favourites), /its favourites/],
  ["an invalid setting", editBackupText((file) => (file.records.displaySettings.limitingMag = 99)), /its settings/],
])("%s is rejected with its cause", (_, text, expectedMessage) => {
  expect(runToCompletion(parseBackup(text)).message).toMatch(expectedMessage);
});

test("a file truncated at any length is reported as cut off", () => {
  for (let length = 1; length < BACKUP_TEXT.trimEnd().length; length++) {
    expect(runToCompletion(parseBackup(BACKUP_TEXT.slice(0, length))).message).toContain("cut off");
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

import fc from "fast-check";
import * as v from "valibot";

import { mergeLog } from "@/core/backup/mergeLog";
import { editLogEntry } from "@/core/log/logEntry";
import { logEntrySchema } from "@/core/records/log";

import { createEntry } from "../log/logTestSupport";

const ORIGINAL = createEntry();
const FIRST_EDIT = editLogEntry(ORIGINAL, { notes: "Faint", rating: 2 }, 1000);
const SECOND_EDIT = editLogEntry(FIRST_EDIT, { notes: "Bright" }, 2000);

const mergeEntries = (deviceEntries, backupEntries) => mergeLog([deviceEntries], backupEntries).pages.flat();

test("an older backup does not revert an edit", () => {
  expect(mergeEntries([SECOND_EDIT], [FIRST_EDIT])).toEqual([SECOND_EDIT]);
});

test("a later edit in the backup replaces the entry", () => {
  expect(mergeEntries([FIRST_EDIT], [SECOND_EDIT])).toEqual([SECOND_EDIT]);
});

test("an entry repeated within the file is added once", () => {
  expect(mergeEntries([], [ORIGINAL, ORIGINAL])).toEqual([ORIGINAL]);
});

describe("an entry edited on both devices", () => {
  const editsArbitrary = fc.record({
    notes: fc.constantFrom("", "Faint", "Faint halo", "a".repeat(1990), "b".repeat(1500)),
    rating: fc.constantFrom(null, 1, 5),
    placeName: fc.constantFrom("", "Garden", "Hill"),
  });

  function checkVersions(assertResult) {
    fc.assert(
      fc.property(editsArbitrary, editsArbitrary, fc.constantFrom(1000, 3000), (deviceEdits, backupEdits, utcMs) => {
        const deviceEntry = editLogEntry(ORIGINAL, deviceEdits, 2000);
        const backupEntry = editLogEntry(ORIGINAL, backupEdits, utcMs);
        assertResult({ deviceEntry, backupEntry, merged: mergeEntries([deviceEntry], [backupEntry]) });
      }),
    );
  }

  test("stays one entry with the content of both", () => {
    const otherEdit = editLogEntry(ORIGINAL, { notes: "Dust lane", rating: 5 }, 3000);
    expect(mergeEntries([FIRST_EDIT], [otherEdit])).toMatchObject([
      { rating: 5, notes: "Dust lane\n\nFaint\n\nAlso recorded as: rated 2 of 5" },
    ]);
  });

  test("loses neither note", () => {
    checkVersions(({ deviceEntry, backupEntry, merged }) => {
      const allNotes = merged.map(({ notes }) => notes).join();
      expect(allNotes).toContain(deviceEntry.notes);
      expect(allNotes).toContain(backupEntry.notes);
    });
  });

  test("passes the stored schema", () => {
    checkVersions(({ merged }) => expect(v.is(v.array(logEntrySchema), merged)).toBe(true));
  });

  test("is unchanged by a second restore", () => {
    checkVersions(({ backupEntry, merged }) => expect(mergeEntries(merged, [backupEntry])).toEqual(merged));
  });

  test("has the same notes after a restore back onto the other device", () => {
    const listNotes = (entries) => entries.map(({ notes }) => notes);
    checkVersions(({ backupEntry, merged }) =>
      expect(listNotes(mergeEntries([backupEntry], merged))).toEqual(listNotes(merged)),
    );
  });
});

import * as v from "valibot";

import { loadCatalog } from "@/core/catalog/loadCatalog";
import { buildChecklist } from "@/core/log/checklists";
import { createLogEntry, formatEntryTime, validateLogDraft } from "@/core/log/logEntry";
import { logEntrySchema } from "@/core/records/log";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { createEntry } from "./logTestSupport";

const NOW_UTC_MS = Date.UTC(2027, 0, 8);
const GARDEN = { source: "saved", name: "Garden", timeZone: "Europe/London" };

let catalog;
let notableObjects;

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
  notableObjects = await catalog.loadNotableDeepSkyObjects();
});

async function logObject(name, location = GARDEN) {
  return createLogEntry({
    id: name,
    object: await catalog.loadObject(name),
    utcMs: NOW_UTC_MS,
    location,
    equipment: null,
  });
}

describe("a new entry", () => {
  test.each(["M42", "Moon", "Sirius", "Orion"])("for %s passes the stored schema", async (name) => {
    expect(v.is(logEntrySchema, await logObject(name))).toBe(true);
  });

  test("has both numbers of a Caldwell object", async () => {
    expect((await logObject("NGC 7000")).designation).toBe("NGC 7000, C20");
  });

  test("has no place while the position is unknown", async () => {
    expect((await logObject("M42", { ...GARDEN, source: "none" })).placeName).toBe("");
  });
});

test("the time is shown in the entry's own zone", () => {
  expect(formatEntryTime(createEntry(), true)).toBe("Sat 1 Aug 2026, 00:30");
});

describe("validation", () => {
  test("says by how much the notes are too long", () => {
    const errors = validateLogDraft(createEntry(), createEntry({ notes: "a".repeat(2012) }), NOW_UTC_MS);
    expect(errors.notes).toBe("Notes must be 2,000 characters or fewer (12 too many)");
  });

  test("rejects a move into the future", () => {
    const errors = validateLogDraft(createEntry(), createEntry({ observedAt: "2030-01-01T00:00:00.000Z" }), NOW_UTC_MS);
    expect(errors.observedAt).toBe("The time cannot be in the future");
  });

  test("accepts an unchanged time that is ahead of the device's clock", () => {
    expect(validateLogDraft(createEntry(), createEntry(), 0)).toEqual({});
  });
});

describe("checklists", () => {
  async function listSeenIds(checklistName, objectNames) {
    const entries = await Promise.all(objectNames.map((name) => logObject(name)));
    return buildChecklist(checklistName, notableObjects, entries)
      .filter(({ isSeen }) => isSeen)
      .map(({ id }) => id);
  }

  test.each([
    ["Messier", 110],
    ["Caldwell", 109],
  ])("%s has the numbers 1 to %i in order", (name, length) => {
    const expectedIds = Array.from({ length }, (_, index) => `${name[0]}${index + 1}`);
    expect(buildChecklist(name, notableObjects, []).map(({ id }) => id)).toEqual(expectedIds);
  });

  test("an object logged twice counts once", async () => {
    expect(await listSeenIds("Messier", ["M42", "NGC 1976", "Saturn"])).toEqual(["M42"]);
  });

  test.each(["C14", "NGC 869", "NGC 884"])("%s counts as the Double Cluster", async (name) => {
    expect(await listSeenIds("Caldwell", [name])).toEqual(["C14"]);
  });
});

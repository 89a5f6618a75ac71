import { splitIntoPages } from "@/core/log/logPages";
import { encodeRecord } from "@/core/records/recordDefinition";
import { createObservingLog } from "@/state/log/observingLog";
import { createRecordRegistry } from "@/state/records/recordRegistry";

import { createFakeStorage } from "../../support/fakes/storage";

export function createEntry(overrides = {}) {
  return {
    id: "entry",
    objectId: "m31",
    objectName: "Andromeda Galaxy",
    designation: "M31",
    objectType: "Spiral galaxy",
    observedAt: "2026-07-31T23:30:00.000Z",
    timeZone: "Europe/London",
    placeName: "Garden",
    equipment: "",
    rating: null,
    notes: "",
    editTimes: [],
    ...overrides,
  };
}

export function createEntries(entryCount, overrides = {}) {
  return Array.from({ length: entryCount }, (_, index) => createEntry({ id: `generated-${index}`, ...overrides }));
}

export function createLogStorage(entries) {
  const pages = splitIntoPages(entries).map((page, pageIndex) => [`alidade.log.${pageIndex}`, encodeRecord(page)]);
  return createFakeStorage(Object.fromEntries(pages));
}

/** Creates the stores of one launch of the app. */
export function openStores(storage = createFakeStorage()) {
  const registry = createRecordRegistry(storage, () => {});
  return { storage, registry, log: createObservingLog(registry) };
}

/** Launches on a working copy of what `storage` holds. */
export function reopenStores(storage) {
  return openStores(createFakeStorage(Object.fromEntries(storage.entries)));
}

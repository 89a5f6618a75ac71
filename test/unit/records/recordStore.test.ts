import fc from "fast-check";

import { DEFAULT_DISPLAY_SETTINGS, displaySettingsRecord } from "@/core/records/displaySettings";
import { favouritesRecord } from "@/core/records/favourites";
import { decodeRecord, encodeRecord } from "@/core/records/recordDefinition";
import { sessionRecord } from "@/core/records/session";
import { createRecordStore } from "@/state/records/recordStore";

import { createFakeStorage } from "../../support/fakes/storage";

const SATURN = { objectId: "saturn", addedAt: "2027-01-08T20:00:00.000Z" };
const VEGA = { objectId: "hip91262", addedAt: "2027-01-09T20:00:00.000Z" };

const flushPromises = () => new Promise(setImmediate);
const addVega = (favourites) => [...favourites, VEGA];
const readFavourites = (storage) => JSON.parse(storage.entries.get(favouritesRecord.key)).data;

function openFavourites(storedText, prepareStorage = () => {}) {
  const storage = createFakeStorage(storedText === undefined ? {} : { [favouritesRecord.key]: storedText });
  prepareStorage(storage);
  const problems = [];
  return {
    storage,
    problems,
    store: createRecordStore(favouritesRecord, storage, (problem) => problems.push(problem)),
  };
}

describe("decoding", () => {
  test("known keys of another schema version carry over and unknown keys are dropped", () => {
    const text = JSON.stringify({ schemaVersion: 0, data: { altAzGrid: true, retiredOption: 7 } });
    expect(decodeRecord(displaySettingsRecord, text)).toEqual({
      value: { ...DEFAULT_DISPLAY_SETTINGS, altAzGrid: true },
      isIntact: true,
    });
  });

  test("an invalid field resets alone", () => {
    const text = encodeRecord({ altAzGrid: true, limitingMag: 99 });
    expect(decodeRecord(displaySettingsRecord, text)).toEqual({
      value: { ...DEFAULT_DISPLAY_SETTINGS, altAzGrid: true },
      isIntact: false,
    });
  });

  test("an invalid list item does not cost the others", () => {
    expect(decodeRecord(favouritesRecord, encodeRecord([SATURN, { objectId: 5 }, VEGA]))).toEqual({
      value: [SATURN, VEGA],
      isIntact: false,
    });
  });

  test("a stored time with month 13 is rejected", () => {
    expect(
      decodeRecord(sessionRecord, encodeRecord({ fixedTime: "2027-13-01T00:00:00.000Z" })).value.fixedTime,
    ).toBeNull();
  });

  test("any JSON decodes to a value that is itself intact", () => {
    const fieldArbitrary = fc.constantFrom(...Object.keys(sessionRecord.defaultValue));
    fc.assert(
      fc.property(fc.oneof(fc.jsonValue(), fc.dictionary(fieldArbitrary, fc.jsonValue())), (data) => {
        const { value } = decodeRecord(sessionRecord, encodeRecord(data));
        expect(decodeRecord(sessionRecord, encodeRecord(value)).isIntact).toBe(true);
      }),
    );
  });
});

test("a fresh install writes nothing and reports nothing", async () => {
  const { storage, problems } = openFavourites(undefined);
  await flushPromises();
  expect([storage.entries.size, problems]).toEqual([0, []]);
});

test("a change made while the record is loading is applied on top of the stored value", async () => {
  const { storage, store } = openFavourites(encodeRecord([SATURN]));
  await store.updateValue(addVega);
  expect(readFavourites(storage)).toEqual([SATURN, VEGA]);
});

test("corrupt text is reported and replaced with the default", async () => {
  const { storage, problems } = openFavourites('{"schemaVersion":1,"da');
  await flushPromises();
  expect([problems, readFavourites(storage)]).toEqual([["corrupt"], []]);
});

test("corrupt text is kept under another key", async () => {
  const { storage } = openFavourites('{"schemaVersion":1,"da');
  await flushPromises();
  expect([...storage.entries.values()]).toContain('{"schemaVersion":1,"da');
});

test("corrupt text that cannot be copied aside is not overwritten", async () => {
  const { storage } = openFavourites("corrupt", ({ setItem }) => setItem.mockRejectedValueOnce(new Error("disk full")));
  await flushPromises();
  expect(storage.entries.get(favouritesRecord.key)).toBe("corrupt");
});

test("a record that cannot be read is never written", async () => {
  const { storage, store } = openFavourites(encodeRecord([SATURN]), ({ getItem }) =>
    getItem.mockRejectedValue(new Error("locked")),
  );
  expect([await store.updateValue(addVega), readFavourites(storage)]).toEqual([false, [SATURN]]);
});

test("changes made during a read failure are merged once a read succeeds", async () => {
  const { storage, store } = openFavourites(encodeRecord([SATURN]), ({ getItem }) =>
    getItem.mockRejectedValueOnce(new Error("locked")),
  );
  await flushPromises();
  await store.updateValue(addVega);
  expect(readFavourites(storage)).toEqual([SATURN, VEGA]);
});

test("a failed write is reported and the change stays in memory", async () => {
  const { store, problems } = openFavourites(undefined, ({ setItem }) =>
    setItem.mockRejectedValue(new Error("disk full")),
  );
  await store.updateValue(addVega);
  expect([problems, store.getValue()]).toEqual([["writeFailed"], [VEGA]]);
});

test("a retry stores a change whose write failed", async () => {
  const { storage, store } = openFavourites(undefined, ({ setItem }) =>
    setItem.mockRejectedValueOnce(new Error("disk full")),
  );
  await store.updateValue(addVega);
  store.retryFailedWrite();
  expect(readFavourites(storage)).toEqual([VEGA]);
});

test("text from a newer release is copied aside before it is overwritten", async () => {
  const newerText = JSON.stringify({ schemaVersion: 2, data: [{ ...SATURN, tags: ["rings"] }] });
  const { storage, store } = openFavourites(newerText);
  await store.updateValue(addVega);
  expect([...storage.entries.values()]).toContain(newerText);
});

test("an emptied record stays above the 1,024 characters at which iOS would delete its file before writing", () => {
  expect(encodeRecord([]).length).toBeGreaterThan(1024);
});

import fc from "fast-check";

import { LOG_PAGE_SIZE } from "@/core/log/logPages";

import { createEntries, createEntry, createLogStorage, openStores, reopenStores } from "./logTestSupport";

const openLog = (entryCount) => openStores(createLogStorage(createEntries(entryCount)));
const readStoredEntries = async (storage) => (await reopenStores(storage).log.loadPages()).flat();
const listKeys = (method) => method.mock.calls.map(([key]) => key);
const listSortedIds = (entries) => entries.map(({ id }) => id).sort();

test("nothing is read at launch", async () => {
  const { storage } = openLog(100);
  await new Promise(setImmediate);
  expect([storage.getItem.mock.calls, storage.getAllKeys.mock.calls]).toEqual([[], []]);
});

test("adding to 9,999 entries reads and writes only the last page", async () => {
  const { storage, log } = openLog(9999);
  await log.saveEntry(createEntry());
  expect(listKeys(storage.getItem)).toEqual(["journal", "alidade.log.199"]);
  expect(listKeys(storage.setItem)).toEqual(["alidade.log.199"]);
});

test("starting a new page is a single write, so a kill cannot leave it half done", async () => {
  const { storage, log } = openLog(LOG_PAGE_SIZE);
  await log.saveEntry(createEntry());
  expect(listKeys(storage.setItem)).toEqual(["alidade.log.1"]);
});

test("concurrent additions are all stored", async () => {
  const { storage, log } = openLog(LOG_PAGE_SIZE - 1);
  await Promise.all(["a", "b", "c"].map((id) => log.saveEntry(createEntry({ id }))));
  expect(await readStoredEntries(storage)).toHaveLength(LOG_PAGE_SIZE + 2);
});

test("entries are listed by observation time, newest first", async () => {
  const { log } = openLog(0);
  await log.saveEntry(createEntry({ id: "later", observedAt: "2026-02-01T00:00:00.000Z" }));
  await log.saveEntry(createEntry({ id: "earlier", observedAt: "1999-08-11T10:11:00.000Z" }));
  expect(log.getValue().map(({ id }) => id)).toEqual(["later", "earlier"]);
});

test.each(["getItem", "getAllKeys"])("nothing is written while %s fails", async (methodName) => {
  const { storage, log } = openLog(3);
  storage[methodName].mockRejectedValue(new Error("locked"));
  expect([await log.saveEntry(createEntry()), listKeys(storage.setItem)]).toEqual([false, []]);
});

test.each(["getItem", "getAllKeys", "setItem"])("a retry after %s failed stores the entry once", async (methodName) => {
  const { storage, log } = openLog(LOG_PAGE_SIZE - 1);
  storage[methodName].mockRejectedValueOnce(new Error("unavailable"));
  await log.saveEntry(createEntry());
  await log.saveEntry(createEntry());
  expect(await readStoredEntries(storage)).toHaveLength(LOG_PAGE_SIZE);
});

test("undoing a deletion that was not written does not store the entry twice", async () => {
  const { storage, log } = openLog(120);
  const [[entry]] = await log.loadPages();
  storage.setItem.mockRejectedValueOnce(new Error("disk full"));
  await log.deleteEntry(entry.id);
  await log.saveEntry(entry);
  expect(await readStoredEntries(storage)).toHaveLength(120);
});

test("a corrupt page leaves the other pages readable", async () => {
  const { storage } = openLog(120);
  storage.entries.set("alidade.log.1", "{");
  expect(await readStoredEntries(storage)).toHaveLength(120 - LOG_PAGE_SIZE);
});

test("any sequence of saves and deletions survives a relaunch", async () => {
  const operationArbitrary = fc.record({ index: fc.integer({ min: 45, max: 55 }), isDeletion: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary), async (operations) => {
      const { storage, log } = openLog(LOG_PAGE_SIZE - 1);
      const expectedIds = new Set(listSortedIds((await log.loadPages()).flat()));
      for (const { index, isDeletion } of operations) {
        const id = `generated-${index}`;
        await (isDeletion ? log.deleteEntry(id) : log.saveEntry(createEntry({ id })));
        expectedIds[isDeletion ? "delete" : "add"](id);
      }
      expect(listSortedIds(await readStoredEntries(storage))).toEqual([...expectedIds].sort());
    }),
  );
});

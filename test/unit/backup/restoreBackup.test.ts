import { favouritesRecord } from "@/core/records/favourites";
import { encodeRecord } from "@/core/records/recordDefinition";
import { loadDeviceData, loadRestorePlan, restoreBackup } from "@/state/backup/backupOperations";

import { createEntry, createLogStorage, openStores, reopenStores } from "../log/logTestSupport";
import { BACKUP } from "./backupTestSupport";

const SATURN = { objectId: "saturn", addedAt: "2027-01-08T20:00:00.000Z" };
const MARS = { ...SATURN, objectId: "mars" };

/** Two rollback copies, the journal, eight records and two log pages, then the removal of the journal and the copies. */
const WRITE_COUNT = 16;
const WRITE_INDEXES = [...Array(WRITE_COUNT).keys()];

/** A device with a favourite, an entry of its own and an unedited version of one of the backup's entries. */
function openDevice() {
  const storage = createLogStorage([createEntry(), { ...BACKUP.log[0], notes: "", editTimes: [] }]);
  storage.entries.set(favouritesRecord.key, encodeRecord([SATURN]));
  return openStores(storage);
}

/** Calls `beforeWrite` with the index of each setItem and removeItem. If it throws, the write does not happen. */
function interceptWrites(storage, beforeWrite) {
  let writeIndex = 0;
  for (const method of [storage.setItem, storage.removeItem]) {
    const performWrite = method.getMockImplementation();
    method.mockImplementation(async (...parameters) => {
      beforeWrite(writeIndex++);
      return performWrite(...parameters);
    });
  }
}

async function restoreWithFailures(shouldFail) {
  const device = openDevice();
  interceptWrites(device.storage, (writeIndex) => {
    if (shouldFail(writeIndex)) throw new Error("write failed");
  });
  return { device, result: await restoreBackup(device, BACKUP) };
}

const loadStoredData = ({ storage }) => loadDeviceData(reopenStores(storage));

let dataBefore;
let dataAfter;

beforeAll(async () => {
  dataBefore = await loadDeviceData(openDevice());
  dataAfter = await loadStoredData((await restoreWithFailures(() => false)).device);
});

test("the preview counts only what is new", async () => {
  expect((await loadRestorePlan(openDevice(), BACKUP)).value.additions).toEqual([
    { label: "Log entries", count: 3 },
    { label: "Places", count: 2 },
    { label: "Favourites", count: 2 },
    { label: "Equipment", count: 4 },
    { label: "Display presets", count: 1 },
  ]);
});

test("a restore stores the backup beside the device's data", () => {
  expect(dataAfter.records).toMatchObject({ ...BACKUP.records, favourites: [SATURN, ...BACKUP.records.favourites] });
  expect(dataAfter.logPages.flat()).toEqual([createEntry(), ...BACKUP.log]);
});

test("the same file a second time changes nothing", async () => {
  const { device } = await restoreWithFailures(() => false);
  expect((await loadRestorePlan(reopenStores(device.storage), BACKUP)).value.changes).toEqual([]);
});

test("WRITE_COUNT covers every write of a restore", async () => {
  const shouldFail = jest.fn();
  await restoreWithFailures(shouldFail);
  expect(shouldFail).toHaveBeenCalledTimes(WRITE_COUNT);
});

describe.each(WRITE_INDEXES)("at write %i", (failureIndex) => {
  test("a failure leaves memory and storage as the result reports", async () => {
    const { device, result } = await restoreWithFailures((writeIndex) => writeIndex === failureIndex);
    const expectedData = result.ok ? dataAfter : dataBefore;
    expect([await loadDeviceData(device), await loadStoredData(device)]).toEqual([expectedData, expectedData]);
  });

  test("a kill leaves all or nothing", async () => {
    const { device, result } = await restoreWithFailures((writeIndex) => writeIndex >= failureIndex);
    expect(await loadStoredData(device)).toEqual(result.ok ? dataAfter : dataBefore);
  });

  test("a kill does not prevent a later restore", async () => {
    const { device } = await restoreWithFailures((writeIndex) => writeIndex >= failureIndex);
    const relaunchedDevice = reopenStores(device.storage);
    await restoreBackup(relaunchedDevice, BACKUP);
    expect(await loadStoredData(relaunchedDevice)).toEqual(dataAfter);
  });

  test("of a rollback, a kill leaves the previous data", async () => {
    const lastRecordIndex = 12;
    const { device } = await restoreWithFailures(
      (writeIndex) => writeIndex === lastRecordIndex || writeIndex > lastRecordIndex + failureIndex,
    );
    expect(await loadStoredData(device)).toEqual(dataBefore);
  });
});

test("a change made after an interrupted restore is not rolled back", async () => {
  const { device } = await restoreWithFailures((writeIndex) => writeIndex >= 10);
  const relaunchedDevice = reopenStores(device.storage);
  await relaunchedDevice.registry.getStore(favouritesRecord).updateValue((favourites) => [...favourites, MARS]);
  expect((await loadStoredData(relaunchedDevice)).records).toEqual({
    ...dataBefore.records,
    favourites: [SATURN, MARS],
  });
});

test("a change made during a restore is kept together with the restored data", async () => {
  const device = openDevice();
  let update;
  interceptWrites(device.storage, (writeIndex) => {
    if (writeIndex === 5) update = device.registry.getStore(favouritesRecord).updateValue((list) => [...list, MARS]);
  });
  await restoreBackup(device, BACKUP);
  await update;
  expect((await loadStoredData(device)).records.favourites).toEqual([...dataAfter.records.favourites, MARS]);
});

test("nothing is written while the device's data is unreadable", async () => {
  const device = openDevice();
  device.storage.getItem.mockRejectedValue(new Error("locked"));
  expect((await restoreBackup(device, BACKUP)).message).toContain("could not be read");
  expect(device.storage.setItem).not.toHaveBeenCalled();
});

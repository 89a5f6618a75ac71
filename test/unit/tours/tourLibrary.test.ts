import { tourCacheRecord, tourDownloadsRecord } from "@/core/records/tours";
import { createRecordStore } from "@/state/records/recordStore";
import { createTourLibrary } from "@/state/tours/tourLibrary";

import { createFakeStorage } from "../../support/fakes/storage";
import { createEntry } from "./tourTestSupport";

const TOUR = createEntry({ downloaded: false });

async function createLibrary(storage = createFakeStorage()) {
  const localPaths = new Set();
  const source = {
    getManifest: jest.fn(async () => [TOUR]),
    download: jest.fn(async () => {
      localPaths.add("saved");
      return "saved";
    }),
  };
  const files = { listDownloads: () => [...localPaths], deleteDownload: (localPath) => localPaths.delete(localPath) };
  const cache = createRecordStore(tourCacheRecord, storage, () => {});
  const downloads = createRecordStore(tourDownloadsRecord, storage, () => {});
  await new Promise(setImmediate);
  const library = createTourLibrary(
    { source, files },
    () => cache,
    () => downloads,
  );
  return { library, source, storage, localPaths, cache, downloads };
}

test("a fetched manifest is there after a relaunch", async () => {
  const { library, storage } = await createLibrary();
  await library.refreshManifest();
  expect((await createLibrary(storage)).cache.getValue()).toEqual([TOUR]);
});

test("a failed fetch keeps the cache", async () => {
  const { library, source, cache } = await createLibrary();
  await library.refreshManifest();
  source.getManifest.mockRejectedValue(new Error("offline"));
  await library.refreshManifest();
  expect(library.manifestStatus.getValue()).toBe("failed");
  expect(cache.getValue()).toEqual([TOUR]);
});

test("a download is there after a relaunch", async () => {
  const { library, storage } = await createLibrary();
  await library.downloadTour(TOUR);
  expect((await createLibrary(storage)).downloads.getValue()).toEqual([
    { ...TOUR, downloaded: true, localPath: "saved" },
  ]);
});

test("a double tap starts one download", async () => {
  const { library, source } = await createLibrary();
  await Promise.all([library.downloadTour(TOUR), library.downloadTour(TOUR)]);
  expect(source.download).toHaveBeenCalledTimes(1);
});

test("a failed download is not recorded", async () => {
  const { library, source, downloads } = await createLibrary();
  source.download.mockRejectedValue(new Error("offline"));
  expect(await library.downloadTour(TOUR)).toBe("failed");
  expect(downloads.getValue()).toEqual([]);
});

test("a download that finishes as it is cancelled is deleted", async () => {
  const { library, localPaths } = await createLibrary();
  const outcome = library.downloadTour(TOUR);
  library.cancelDownload(TOUR.id);
  expect(await outcome).toBe("cancelled");
  expect([...localPaths]).toEqual([]);
});

test("a download that cannot be recorded is deleted", async () => {
  const { library, storage, localPaths } = await createLibrary();
  storage.setItem.mockRejectedValue(new Error("full"));
  expect(await library.downloadTour(TOUR)).toBe("failed");
  expect([...localPaths]).toEqual([]);
});

test("cleanup deletes only the files that no record refers to", async () => {
  const { library, localPaths } = await createLibrary();
  await library.downloadTour(TOUR);
  localPaths.add("interrupted");
  library.deleteOrphanedFiles();
  expect([...localPaths]).toEqual(["saved"]);
});

test("cleanup keeps a download in progress", async () => {
  const { library, localPaths } = await createLibrary();
  void library.downloadTour(TOUR);
  library.deleteOrphanedFiles();
  expect([...localPaths]).toEqual(["saved"]);
});

test("cleanup deletes nothing when the record cannot be read", async () => {
  const storage = createFakeStorage();
  storage.getItem.mockRejectedValue(new Error("locked"));
  const { library, localPaths } = await createLibrary(storage);
  localPaths.add("saved");
  library.deleteOrphanedFiles();
  expect([...localPaths]).toEqual(["saved"]);
});

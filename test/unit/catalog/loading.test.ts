import { loadCatalog } from "@/core/catalog/loadCatalog";

import { createQuery, createRegion, createSpyReader, waitUntilLoaded, WHOLE_SKY } from "./catalogTestSupport";

const ORION = createRegion(84, 0, 1);
const MEDIUM_TIER_QUERY = createQuery(ORION, { limitingMag: 7.5, deepLimitingMag: -Infinity });

let reader;
let catalog;

beforeEach(async () => {
  reader = createSpyReader();
  catalog = await loadCatalog(reader);
});

test("launch and a default frame read only two files", () => {
  catalog.getStarTiles(createQuery(WHOLE_SKY, { limitingMag: 6.5, deepLimitingMag: -Infinity }));
  catalog.getDeepSkyObjects(WHOLE_SKY, 120);
  const paths = [...reader.readText.mock.calls, ...reader.readBytes.mock.calls].flat();
  expect(paths).toEqual(["catalog/launch.bin", "catalog/stars_bright.bin"]);
});

test("a frame gets the missing tiles once their reads finish", async () => {
  const query = createQuery(ORION);
  expect(catalog.getStarTiles(query).deep).toEqual([]);
  await waitUntilLoaded(catalog);
  expect(catalog.getStarTiles(query).deep.length).toBeGreaterThan(0);
});

test("repeated frames notify a subscriber once for one read", async () => {
  const listener = jest.fn();
  catalog.subscribe(listener);
  catalog.getStarTiles(MEDIUM_TIER_QUERY);
  catalog.getStarTiles(MEDIUM_TIER_QUERY);
  await waitUntilLoaded(catalog);
  expect(listener.mock.calls).toEqual([[undefined]]);
});

describe("after a frame's read fails", () => {
  const error = new Error("Read failed");
  let listener;

  beforeEach(async () => {
    listener = jest.fn();
    catalog.subscribe(listener);
    reader.readBytes.mockRejectedValueOnce(error);
    catalog.getStarTiles(MEDIUM_TIER_QUERY);
    await waitUntilLoaded(catalog);
  });

  test("subscribers receive the error", () => {
    expect(listener).toHaveBeenCalledWith(error);
  });

  test("a frame after a reset repeats the read", () => {
    catalog.resetFailedReads();
    catalog.getStarTiles(MEDIUM_TIER_QUERY);
    expect(catalog.isLoading()).toBe(true);
  });

  test("the next frame does not repeat the read", () => {
    catalog.getStarTiles(MEDIUM_TIER_QUERY);
    expect(catalog.isLoading()).toBe(false);
  });

  test("an explicit load reads again", async () => {
    const { main } = await catalog.loadStarTiles(MEDIUM_TIER_QUERY);
    expect(main.some((tile) => tile.magnitudes[0] > 7)).toBe(true);
  });
});

test("a narrow field reads under 100 kB of the Tycho-2 files", async () => {
  await catalog.loadStarTiles(createQuery(ORION));
  const lengths = reader.readBytes.mock.calls
    .filter(([path]) => path.includes("tycho"))
    .map(([, range]) => range.length);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(100_000);
});

test("a cached field is not read again", async () => {
  await catalog.loadStarTiles(createQuery(ORION));
  reader.readBytes.mockClear();
  await catalog.loadStarTiles(createQuery(ORION));
  expect(reader.readBytes).not.toHaveBeenCalled();
});

test("a field is evicted after a large part of the sky is read", async () => {
  const limits = { limitingMag: 0, deepLimitingMag: 10 };
  await catalog.loadStarTiles(createQuery(ORION, limits));
  await catalog.loadStarTiles(createQuery(createRegion(190, 30, 42), limits));
  reader.readBytes.mockClear();
  await catalog.loadStarTiles(createQuery(ORION, limits));
  expect(reader.readBytes).toHaveBeenCalled();
});

test.each([
  "",
  "hip0",
  "hip672",
  "hip999999",
  "hip32349h",
  "m111",
  "ast-x",
  "constructor",
  "point-0000000n990000",
  "star-0000000n000000",
])("the unknown id %j resolves to nothing", async (id) => {
  expect(await catalog.loadObject(id)).toBeUndefined();
});

test.each([
  ["M42", "m42"],
  ["ngc224", "m31"],
  ["HIP 32349", "hip32349"],
  ["HD 172167", "hip91262"],
  ["Jupiter", "jupiter"],
  ["Summer Triangle", "ast-summer-triangle"],
  ["Orion", "con-ori"],
])("the exact name %s resolves to %s", async (name, expectedId) => {
  expect((await catalog.loadObject(name)).id).toBe(expectedId);
});

test("the start of a name does not resolve", async () => {
  expect(await catalog.loadObject("Siri")).toBeUndefined();
});

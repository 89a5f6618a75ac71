import fc from "fast-check";

import { readTown } from "@/core/locations/town";
import { describePosition, loadTownIndex } from "@/core/locations/townIndex";
import { decodeColumns, TOWN_RECORDS_LAYOUT, TOWN_RECORDS_PATH } from "@/core/locations/townTables";
import { isKnownTimeZone } from "@/core/time/timeZone";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";

let index;
let towns;

beforeAll(async () => {
  index = await loadTownIndex(fileAssetReader);
  const records = decodeColumns(TOWN_RECORDS_LAYOUT, await fileAssetReader.readBytes(TOWN_RECORDS_PATH));
  towns = Array.from(records.latitudes, (_, townIndex) => readTown(records, townIndex));
});

describe("bundled towns", () => {
  test("number at least 26,000", () => {
    expect(towns.length).toBeGreaterThanOrEqual(26_000);
  });

  test("all have a known time zone", () => {
    expect(towns.filter((town) => !isKnownTimeZone(town.timeZone))).toEqual([]);
  });
});

describe("loadTownIndex", () => {
  test("does not read the search tables", async () => {
    const readBytes = jest.fn(fileAssetReader.readBytes);
    await loadTownIndex({ readBytes });
    expect(readBytes.mock.calls).toEqual([[TOWN_RECORDS_PATH]]);
  });

  test("retries the search tables after a failed read", async () => {
    const readBytes = jest.fn(fileAssetReader.readBytes);
    const { searchTowns } = await loadTownIndex({ readBytes });
    readBytes.mockRejectedValueOnce(new Error("Read failed"));
    await expect(searchTowns("oslo")).rejects.toThrow("Read failed");
    expect((await searchTowns("oslo"))[0].name).toBe("Oslo");
  });
});

describe("search", () => {
  test.each([
    ["lon", "London", "United Kingdom"],
    ["TROMSO", "Tromsø", "Norway"],
    ["sao pa", "São Paulo", "Brazil"],
    ["angeles calif", "Los Angeles", "United States"],
    ["München", "Munich", "Germany"],
    ["cologne", "Köln", "Germany"],
    ["bombay", "Mumbai", "India"],
    ["東京", "Tokyo", "Japan"],
    ["nyc", "New York City", "United States"],
    ["saint louis", "St. Louis", "United States"],
    ["york", "York", "United Kingdom"],
    ["monaco", "Monaco", "Monaco"],
    ["paris", "Paris", "France"],
    ["Paris, France", "Paris", "France"],
    ["paris texas", "Paris", "United States"],
    ["Paris, TX", "Paris", "United States"],
    ["newcastle nsw", "Newcastle", "Australia"],
    ["perth uk", "Perth", "United Kingdom"],
  ])("%j ranks %s, %s first", async (query, name, country) => {
    expect((await index.searchTowns(query))[0]).toMatchObject({ name, country });
  });

  test.each(["", " , ", "qqqq", "paris japan"])("%j has no results", async (query) => {
    expect(await index.searchTowns(query)).toEqual([]);
  });

  test("orders towns of the same name by population", async () => {
    const results = await index.searchTowns("springfield");
    const populations = results.filter((town) => town.name === "Springfield").map((town) => town.population);
    expect(populations.length).toBeGreaterThan(3);
    expect(populations).toEqual([...populations].sort((a, b) => b - a));
  });

  test("returns 20 distinct towns for a common prefix", async () => {
    expect(new Set((await index.searchTowns("s")).map((town) => town.index)).size).toBe(20);
  });

  test("finds any town by its name, region and country", async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(towns.length - 1), async (townIndex) => {
        const { name, region, country } = towns[townIndex];
        expect(await index.searchTowns(`${name}, ${region}, ${country}`)).toContainEqual(towns[townIndex]);
      }),
      { numRuns: 500 },
    );
  });
});

describe("findNearestTown", () => {
  test("measures a minute of latitude as a nautical mile", async () => {
    const [town] = await index.searchTowns("alice springs");
    expect(index.findNearestTown(town.latDeg + 0.5, town.lonDeg).distanceKm).toBeCloseTo(30 * 1.852, 0);
  });

  test("searches across the antimeridian", () => {
    expect(index.findNearestTown(-16.45, -179.95).town.name).toBe("Labasa");
  });
});

describe("describePosition", () => {
  test.each([
    ["Greenwich", 51.4769, -0.0005, "London"],
    ["Westminster", 51.4975, -0.1357, "London"],
    ["Watford", 51.655, -0.396, "Watford"],
    ["Times Square", 40.758, -73.985, "New York City"],
    ["a city next to a larger one in another state", 40.735, -74.172, "Newark"],
    ["a suburb next to a larger city in another country", 31.79, -106.44, "El Paso"],
    ["Sommarøy", 69.63, 18.02, "Near Tromsø"],
    ["the South Pacific", -48.877, -123.393, "48.88° S, 123.39° W"],
    ["the North Pole", 90, 0, "90.00° N, 0.00° E"],
  ])("names %s (%d, %d) %j", (_, latDeg, lonDeg, expected) => {
    expect(describePosition(index, latDeg, lonDeg).name).toBe(expected);
  });

  test.each([
    ["Dandong, on the Korean border", 40.13, 124.39, "Asia/Shanghai"],
    ["Pago Pago, east of the date line", -14.28, -170.7, "Pacific/Pago_Pago"],
    ["Uluru, far from any town", -25.345, 131.036, "Australia/Darwin"],
  ])("finds the zone of %s", (_, latDeg, lonDeg, expected) => {
    expect(describePosition(index, latDeg, lonDeg).timeZone).toBe(expected);
  });
});

import fc from "fast-check";

import { describeObject } from "@/core/catalog/descriptions/describeObject";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { createSkyPoint } from "@/core/catalog/positionIds";
import { CATALOG_ASSET_PATHS } from "@/core/catalog/storage/assetPaths";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { directionArbitrary } from "../../support/arbitraries";

const MALFORMED_PATTERN =
  /null|undefined|NaN|Infinity|\de[+-]\d| 0 | {2}| [.,;]|\.\.|\. [a-z]|\ba [aeio]|\ban [^aeiouA-Z0-9]/;

const constellationNameArbitrary = fc.constantFrom("Orion", undefined);

let catalog;

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

function expectWellFormed(description) {
  expect(description).toMatch(/^[A-Z].+\. [A-Z].+\.$/);
  expect(description).not.toMatch(MALFORMED_PATTERN);
}

const createIdArbitrary = (prefix, maxNumber) =>
  fc.noBias(fc.integer({ min: 1, max: maxNumber })).map((number) => `${prefix}${number}`);

describe.each([
  ["Hipparcos stars", createIdArbitrary("hip", 118_322)],
  ["NGC objects", createIdArbitrary("ngc", 7840)],
  ["IC objects", createIdArbitrary("ic", 5386)],
])("%s", (_catalogName, idArbitrary) => {
  function assertForObjects(checkObject) {
    const property = fc.asyncProperty(idArbitrary, constellationNameArbitrary, async (id, constellationName) => {
      const object = await catalog.loadObject(id);
      fc.pre(object !== undefined);
      checkObject(object, constellationName);
    });
    return fc.assert(property, { numRuns: 1000 });
  }

  test("have well-formed descriptions", () =>
    assertForObjects((object, constellationName) => expectWellFormed(describeObject(object, constellationName))));

  test("get no distance, true size or luminosity when the distance is unknown", () =>
    assertForObjects((object, constellationName) => {
      const withoutDistance = { ...object, id: "unwritten", distanceLy: null };
      expect(describeObject(withoutDistance, constellationName)).not.toMatch(/light year|years ago|visible light/);
    }));
});

test("Tycho-2 stars have well-formed descriptions", async () => {
  const property = fc.asyncProperty(directionArbitrary, fc.nat(), async (center, randomIndex) => {
    const query = { region: { center, radiusDeg: 0.1 }, limitingMag: 12, deepLimitingMag: 12, yearsSinceJ2000: 0 };
    const tiles = (await catalog.loadStarTiles(query)).deep.filter(({ magnitudes }) => magnitudes.length > 0);
    expect(tiles).not.toEqual([]);
    for (const tile of tiles) {
      const star = await catalog.loadObject(tile.getObjectId(randomIndex % tile.magnitudes.length));
      expectWellFormed(describeObject(star, "Orion"));
    }
  });
  await fc.assert(property);
});

describe("asterisms", () => {
  test("all have well-formed descriptions", async () => {
    const asterisms = JSON.parse(await fileAssetReader.readText(CATALOG_ASSET_PATHS.asterisms));
    expect(asterisms).not.toEqual([]);
    for (const asterism of asterisms) expectWellFormed(describeObject(asterism, "Orion"));
  });

  test("the span is the greatest separation of two stars: Kochab and Pherkad are 3° apart", async () => {
    expect(describeObject(await catalog.loadObject("ast-guardians-of-the-pole"), "Ursa Minor")).toContain(
      "Centred in Ursa Minor, it measures about 3 degrees from end to end, small enough to fit in one view",
    );
  });

  test("a guide line is not called a pattern of stars", async () => {
    expect(describeObject(await catalog.loadObject("ast-ursa-major-to-leo"), undefined)).toMatch(
      /^This is a guide line/,
    );
  });
});

test("a typed point is described as a position in its constellation", () => {
  expect(describeObject(createSkyPoint([1, 0, 0]), "Pisces")).toMatch(/^This point in Pisces is a position on the sky/);
});

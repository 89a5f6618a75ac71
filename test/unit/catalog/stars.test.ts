import { applyProperMotion, convertJ2000ToGeometric, getTargetDirection } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { getPackedVector } from "@/core/catalog/stars/packedVectors";
import { getTangentBasis } from "@/core/math/rotation";
import { createHorizonDirection, getDotProduct, getSeparationDeg } from "@/core/math/vector";
import { MS_PER_DAY } from "@/core/time/units";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { getRowSite } from "../../support/astronomy";
import { readReferenceTable } from "../../support/referenceTables";
import { createQuery, createRegion, loadStarsInRegion, WHOLE_SKY } from "./catalogTestSupport";

const ALPHA_CENTAURI_HIP = 71683;

let catalog;

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

describe("against the reference positions for 1800–2200", () => {
  const cases = readReferenceTable("stars.csv")
    .filter((row) => row.hip !== ALPHA_CENTAURI_HIP)
    .map((row) => {
      const yearsSinceJ2000 = (row.utc - Date.UTC(2000, 0, 1, 12)) / (365.25 * MS_PER_DAY);
      const toleranceDeg = (2 + 0.2 * Math.abs(yearsSinceJ2000)) / 3600;
      return {
        id: `hip${row.hip}`,
        row,
        yearsSinceJ2000,
        expected: createRegion(row.ra_j2000_deg, row.dec_j2000_deg, toleranceDeg),
      };
    });

  test("a star's target is within 2″ plus 0.2″ a year", async () => {
    for (const { id, yearsSinceJ2000, expected } of cases) {
      const direction = applyProperMotion((await catalog.loadObject(id)).target, yearsSinceJ2000);
      expect(getSeparationDeg(direction, expected.center)).toBeLessThan(expected.radiusDeg);
    }
  });

  test("a star's altitude and azimuth are within 2″ plus 0.2″ a year", async () => {
    for (const { id, row, expected } of cases) {
      const sky = createSky(getRowSite(row), row.utc.getTime());
      const { target } = await catalog.loadObject(id);
      const direction = convertJ2000ToGeometric(getTargetDirection(target, sky), sky);
      const errorDeg = getSeparationDeg(direction, createHorizonDirection(row.az_deg, row.alt_deg));
      expect(errorDeg).toBeLessThan(expected.radiusDeg);
    }
  });

  test("a star's tile draws it within 2″ plus 0.2″ a year", async () => {
    for (const { id, yearsSinceJ2000, expected } of cases) {
      const stars = await loadStarsInRegion(
        catalog,
        createQuery(expected, { yearsSinceJ2000, deepLimitingMag: -Infinity }),
      );
      expect(stars.map((star) => star.id)).toContain(id);
    }
  });
});

describe("the main tiles", () => {
  let tiles;

  beforeAll(async () => {
    const query = createQuery(WHOLE_SKY, { limitingMag: Infinity, deepLimitingMag: -Infinity, yearsSinceJ2000: 201 });
    tiles = (await catalog.loadStarTiles(query)).main;
  });

  test("hold all 118,216 stars", () => {
    expect(tiles.reduce((starCount, tile) => starCount + tile.magnitudes.length, 0)).toBe(118_216);
  });

  test("are sorted brightest first", () => {
    const isSorted = ({ magnitudes }) =>
      magnitudes.every((magnitude, index) => index === 0 || magnitude >= magnitudes[index - 1]);
    expect(tiles.every(isSorted)).toBe(true);
  });

  test("enclose their stars at the end of 2200", () => {
    const enclosesStars = ({ bounds, directions, magnitudes }) =>
      magnitudes.every(
        (_, index) => getSeparationDeg(bounds.center, getPackedVector(directions, index)) <= bounds.radiusDeg,
      );
    expect(tiles.every(enclosesStars)).toBe(true);
  });

  test("label the brightest star Sirius and α", () => {
    const tile = tiles.find(({ magnitudes }) => magnitudes[0] < -1);
    expect([tile.getProperName(0), tile.getShortDesignation(0)]).toEqual(["Sirius", "α"]);
  });
});

describe("facts", () => {
  test("Sirius has its designations", async () => {
    const { aliases } = await catalog.loadObject("hip32349");
    expect(aliases).toEqual(expect.arrayContaining(["α CMa", "9 CMa", "HIP 32349", "HD 48915"]));
  });

  test("nearby stars are within 5% of the distance of their reference parallax", async () => {
    for (const row of readReferenceTable("star_inputs.csv").filter((star) => star.parallax_mas > 100)) {
      const { distanceLy } = await catalog.loadObject(`hip${row.hip}`);
      expect(distanceLy / (3261.56 / row.parallax_mas)).toBeCloseTo(1, 1);
    }
  });

  // Parallaxes of the 2007 Hipparcos reduction, as tabulated in the Swiss Ephemeris star file.
  test.each([
    ["Hadar", 8.32],
    ["Sargas", 10.86],
    ["Albireo", 7.51],
  ])("the multiple star %s is at the distance of a %d mas parallax", async (name, parallaxMas) => {
    expect((await catalog.loadObject(name)).distanceLy).toBeCloseTo(3261.56 / parallaxMas, 0);
  });

  test("Mira has the range and period of the GCVS", async () => {
    expect((await catalog.loadObject("Mira")).variability).toEqual({
      brightestMag: 2,
      faintestMag: 10.1,
      periodDays: 331.96,
    });
  });

  test.each([
    ["hip3179", "Schedar"],
    ["hip8102", "Tau Ceti"],
    ["hip104214", "61 Cygni A"],
    ["hip65378b", "Mizar B"],
    ["hip1", "HIP 1"],
  ])("%s is named %s", async (id, expectedName) => {
    expect((await catalog.loadObject(id)).name).toBe(expectedName);
  });
});

describe("double stars", () => {
  // Washington Double Star Catalog values, as tabulated in SSCore's Doubles.csv.
  test.each([
    ["Mizar", 14.5, 153],
    ["Almach", 9.6, 63],
  ])("%s has a companion at %d″ in position angle %d°", async (name, separationArcsec, positionAngleDeg) => {
    const [companion] = (await catalog.loadObject(name)).companions;
    expect(companion.separationArcsec).toBeCloseTo(separationArcsec, 0);
    expect(Math.abs(companion.positionAngleDeg - positionAngleDeg)).toBeLessThanOrEqual(2);
  });

  test.each([
    ["Mizar", 2],
    ["Albireo", 2],
    ["Castor", 2],
    ["Polaris", 2],
    ["Trapezium", 4],
  ])("%s splits into %d stars", async (name, expectedCount) => {
    const { target } = await catalog.loadObject(name);
    const stars = await loadStarsInRegion(catalog, createQuery({ center: target.direction, radiusDeg: 40 / 3600 }));
    expect(stars.map((star) => star.id)).toHaveLength(expectedCount);
  });

  async function loadDrawnMagnitude(name, deepLimitingMag) {
    const { id, target } = await catalog.loadObject(name);
    const query = createQuery({ center: target.direction, radiusDeg: 1 / 3600 }, { deepLimitingMag });
    return (await loadStarsInRegion(catalog, query)).find((star) => star.id === id).magnitude;
  }

  // The magnitudes of component A in the IAU Catalog of Star Names.
  test.each([
    ["Castor", 1.98],
    ["Acrux", 1.33],
    ["Mizar", 2.23],
  ])("%s is drawn at magnitude %d beside its companion", async (name, expectedMagnitude) => {
    expect(Math.abs((await loadDrawnMagnitude(name, 12)) - expectedMagnitude)).toBeLessThan(0.1);
  });

  test("an unsplit pair is drawn at its combined magnitude", async () => {
    expect(await loadDrawnMagnitude("Castor", -Infinity)).toBeCloseTo(1.58);
  });
});

describe.each([
  ["the north pole", 0, 90],
  ["the south pole", 0, -90],
  ["RA 0", 0, 0],
  ["a corner of the cube", 45, 35.264],
  ["M7", 268.46, -34.8],
])("a 2° field at %s", (_, raDeg, decDeg) => {
  const region = createRegion(raDeg, decDeg, 1);
  let stars;
  let faintStars;

  beforeAll(async () => {
    stars = await loadStarsInRegion(catalog, createQuery(region));
    faintStars = stars.filter(({ id }) => id.startsWith("star-"));
  });

  test("has faint stars in every quadrant", () => {
    const { east, north } = getTangentBasis(region.center);
    const quadrantCounts = [0, 0, 0, 0];
    for (const { direction } of faintStars) {
      quadrantCounts[(getDotProduct(direction, east) > 0 ? 1 : 0) + (getDotProduct(direction, north) > 0 ? 2 : 0)]++;
    }
    expect(Math.min(...quadrantCounts)).toBeGreaterThanOrEqual(5);
  });

  test("has no doubled faint star", () => {
    const isDoubled = (star) =>
      stars.some((other) => other !== star && getSeparationDeg(star.direction, other.direction) < 2.5 / 3600);
    expect(faintStars.filter(isDoubled).map(({ id }) => id)).toEqual([]);
  });

  test("resolves the id of a faint star to that star", async () => {
    for (const { id, magnitude } of faintStars.filter((_, index) => index % 10 === 0)) {
      expect(await catalog.loadObject(id)).toMatchObject({ id, magnitude: expect.closeTo(magnitude) });
    }
  });
});

test("Omega Centauri holds no false naked-eye stars", async () => {
  const stars = await loadStarsInRegion(catalog, createQuery(createRegion(201.7, -47.48, 0.2)));
  expect(stars.filter(({ magnitude }) => magnitude < 8).map(({ id }) => id)).toEqual([]);
});

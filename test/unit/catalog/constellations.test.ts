import { findConstellationAbbreviation } from "@/core/astro/constellationLookup";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { getTangentBasis, rotateAboutAxis } from "@/core/math/rotation";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import { waitUntilLoaded } from "./catalogTestSupport";

let catalog;

const getNames = (objects) => objects.map((object) => object.name);

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
  catalog.getAsterisms();
  catalog.getBoundaries();
  await waitUntilLoaded(catalog);
});

test("there are 88 constellations", () => {
  expect(catalog.constellations).toHaveLength(88);
});

test("every figure vertex moves with a star", () => {
  const vertices = catalog.constellations.flatMap(({ figure }) => figure.vertices);
  expect(vertices.filter((vertex) => !vertex.properMotion)).toEqual([]);
});

test("Serpens has a label for each of its parts", async () => {
  const { figure } = await catalog.loadObject("con-ser");
  expect(figure.labels.map((label) => label.text)).toEqual(["Serpens Caput", "Serpens Cauda"]);
});

test.each([
  ["Crux", "Crucis"],
  ["Corona Australis", "Coronae Australis"],
])("the genitive of %s is %s", async (name, expectedGenitive) => {
  expect((await catalog.loadObject(name)).genitive).toBe(expectedGenitive);
});

test("the Summer Triangle joins three stars", () => {
  const { figure } = catalog.getAsterisms().find(({ id }) => id === "ast-summer-triangle");
  expect([figure.vertices.length, figure.segments.length]).toEqual([3, 3]);
});

test("every boundary point is within 1′ of a border in the IAU's table", () => {
  function isOnBorder(point) {
    const nearby = rotateAboutAxis(point, getTangentBasis(point).east, 1 / 60);
    const samples = [45, 135, 225, 315].map((angleDeg) => rotateAboutAxis(nearby, point, angleDeg));
    return new Set(samples.map(findConstellationAbbreviation)).size > 1;
  }
  const points = catalog.getBoundaries().flatMap((boundary) => boundary.points);
  expect(points.length).toBeGreaterThan(1000);
  expect(points.filter((point) => !isOnBorder(point))).toEqual([]);
});

test("Orion's brightest stars are Rigel and Betelgeuse", async () => {
  const { stars } = await catalog.loadConstellationHighlights(await catalog.loadObject("con-ori"));
  expect(getNames(stars).slice(0, 2)).toEqual(["Rigel", "Betelgeuse"]);
});

test("Lyra's best object is the Ring Nebula", async () => {
  const { deepSkyObjects } = await catalog.loadConstellationHighlights(await catalog.loadObject("con-lyr"));
  expect(deepSkyObjects[0].name).toBe("Ring Nebula");
});

test("the bright stars start with Sirius and Canopus", async () => {
  expect(getNames((await catalog.loadNotableStars()).brightStars).slice(0, 2)).toEqual(["Sirius", "Canopus"]);
});

test("the showpiece doubles include the classic pairs", async () => {
  const { doubleStars } = await catalog.loadNotableStars();
  expect(getNames(doubleStars)).toEqual(expect.arrayContaining(["Albireo", "Mizar", "Castor", "Almach", "Cor Caroli"]));
});

import fc from "fast-check";

import { loadCatalog } from "@/core/catalog/loadCatalog";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";

let catalog;

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

async function searchIds(query, options) {
  return (await catalog.search(query, options)).objects.map((object) => object.id);
}

describe.each([
  ["m31", ["M31", "m 31", "M-31", "Messier 31", "ngc 224", "NGC 0224", "N.G.C. 224", "31", "galaxy androm"]],
  [
    "hip32349",
    [
      "α CMa",
      "alpha cma",
      "alf CMa",
      "alpha canis majoris",
      "alpha canis major",
      "9 CMa",
      "HIP 32349",
      "hd48915",
      "sir",
    ],
  ],
  ["hip71683", ["alpha centauri", "α¹ Cen", "alpha1 cen"]],
  ["hip107259", ["µ Cep", "mu cephei"]],
  ["ngc5139", ["omega cen", "ω Centauri", "C80", "Caldwell 80"]],
  ["ngc2244", ["NGC2244"]],
  ["con-boo", ["bootes", "BOÖTES"]],
  ["con-uma", ["UMa", "great bear"]],
  ["ast-big-dipper", ["plough", "the plough", "dipper", "bigdip"]],
  ["ast-orions-belt", ["orion's belt", "orions belt", "orion belt"]],
  ["m45", ["seven sisters"]],
  ["hip11767", ["north star"]],
  ["b33", ["horsehead", "horse head", "B33"]],
  ["hip95497", ["RR Lyrae"]],
  ["moon", ["the moon"]],
  ["io", ["io"]],
  ["hip91262", ["HR 7001", "SAO 67174", "HD 172167", "vega star"]],
  ["hip65378", ["Struve 1744", "STF 1744", "Σ1744"]],
  ["point-1745400s290028", ["milky way", "the milky way", "galactic centre", "galactic center", "Sgr A*"]],
  ["star-1045035s594104", ["eta carinae", "η Car"]],
  ["ast-kembles-cascade", ["kemble's cascade"]],
  ["sh2-276", ["barnards loop", "Sh2-276"]],
  ["3c273", ["3C 273", "3c273", "quasar"]],
  ["m44", ["Mel 88", "Collinder 189"]],
  ["ngc7000", ["Sh2-117", "Sharpless 117"]],
  ["m13", ["M13 cluster", "Messier object 13", "m13 hercules"]],
  ["mars", ["planet Mars"]],
  ["con-ori", ["Orion constellation", "the constellation of Orion"]],
  ["lmc", ["Magellanic Clouds"]],
])("%s is the first result", (expectedId, queries) => {
  test.each(queries)("for %j", async (query) => {
    expect((await searchIds(query))[0]).toBe(expectedId);
  });
});

test("every constellation, bright star and notable object is the first result for its own name", async () => {
  const { brightStars, doubleStars } = await catalog.loadNotableStars();
  const objects = [
    ...catalog.constellations,
    ...brightStars,
    ...doubleStars,
    ...(await catalog.loadNotableDeepSkyObjects()),
  ];
  for (const { id, name } of objects) expect([name, await searchIds(name, { limit: 1 })]).toEqual([name, [id]]);
});

test.each([
  ["m1", ["m1", "m10", "m11"]],
  ["hip 1", ["hip1", "hip10", "hip11"]],
  ["ngc 700", ["ngc700", "ngc7000", "ngc7001"]],
])("%j completes in numeric order", async (query, expectedIds) => {
  expect(await searchIds(query, { limit: 3 })).toEqual(expectedIds);
});

test("an HD number completes in numeric order", async () => {
  const { objects } = await catalog.search("hd 358");
  const hdNumbers = objects.map(({ aliases }) => Number(aliases.find((alias) => alias.startsWith("HD 358")).slice(3)));
  expect(hdNumbers).toEqual([358, ...hdNumbers.slice(1).sort((a, b) => a - b)]);
});

test("a type word excludes objects of another type", async () => {
  expect(await searchIds("vega galaxy")).toEqual([]);
});

test("an exact name comes before a more prominent partial match", async () => {
  expect(await searchIds("sagitta", { limit: 2 })).toEqual(["con-sge", "con-sgr"]);
});

test("a prominent object comes before a faint one", async () => {
  expect(await searchIds("sat", { limit: 2 })).toEqual(["saturn", "ngc7009"]);
});

test.each([
  ["star", ["star"]],
  ["constellation", ["asterism", "constellation"]],
  ["planet", ["planet", "sun"]],
  ["deepSky", ["deepSky"]],
])("the %s filter gives only %j", async (filter, expectedTypes) => {
  const { objects } = await catalog.search("s", { filter });
  expect(new Set(objects.map((object) => object.type))).toEqual(new Set(expectedTypes));
});

test("the Messier filter keeps the Messier objects among NGC numbers", async () => {
  expect(await searchIds("ngc 22", { filter: "messier" })).toEqual(["m32", "m31", "m41"]);
});

test("the word Messier lists the whole catalogue", async () => {
  expect(await searchIds("messier", { filter: "messier", limit: 200 })).toHaveLength(110);
});

test.each([
  ["betelguese", "Betelgeuse"],
  ["pleides", "Pleiades"],
  ["wirlpool", "Whirlpool Galaxy"],
  ["jupitor", "Jupiter"],
  ["qzxwvk", undefined],
])("the miss %j suggests %j", async (query, suggestion) => {
  expect(await catalog.search(query)).toEqual({ objects: [], suggestion });
});

test("a suggestion respects the filter", async () => {
  expect((await catalog.search("betelguese", { filter: "planet" })).suggestion).toBeUndefined();
});

test("typed coordinates give a point whose id resolves", async () => {
  const [point] = (await catalog.search("5h 35m 17.3s -5 23 28")).objects;
  expect(await catalog.loadObject(point.id)).toMatchObject({ type: "point", name: "05h 35m 17.3s, −05° 23′ 28″" });
});

test.each(["", "   ", "?!"])("the blank query %j matches nothing", async (query) => {
  expect(await catalog.search(query)).toEqual({ objects: [] });
});

test("a 10,000-character query is refused with its cause", async () => {
  expect(await catalog.search("a".repeat(10_000))).toEqual({
    objects: [],
    notice: "A search can have at most 100 characters",
  });
});

test("any text gives distinct results", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ unit: "binary" }), fc.stringMatching(/^[a-z0-9 :+-]{1,4}$/)),
      async (query) => {
        const ids = await searchIds(query);
        expect(new Set(ids).size).toBe(ids.length);
      },
    ),
  );
});

test.each([
  ["ISS", /satellites/],
  ["Halley’s Comet", /comets/],
  ["Titan", /only moons/],
  ["Perseids", /Events/],
])("%p, which is not in the catalogue, gets a reason and no spelling suggestion", async (query, expectedNotice) => {
  expect(await catalog.search(query)).toEqual({ objects: [], notice: expect.stringMatching(expectedNotice) });
});

import { describeObject } from "@/core/catalog/descriptions/describeObject";
import asterismTexts from "@/core/catalog/descriptions/texts/asterisms.json";
import constellationTexts from "@/core/catalog/descriptions/texts/constellations.json";
import messierTexts from "@/core/catalog/descriptions/texts/messier.json";
import showpieceTexts from "@/core/catalog/descriptions/texts/showpieces.json";
import solarSystemTexts from "@/core/catalog/descriptions/texts/solarSystem.json";
import starTexts from "@/core/catalog/descriptions/texts/stars.json";
import { loadCatalog } from "@/core/catalog/loadCatalog";
import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import { getSeparationDeg } from "@/core/math/vector";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";
import subjectNames from "./subjectNames.json";

const TEXTS_BY_ID = {
  ...solarSystemTexts,
  ...constellationTexts,
  ...asterismTexts,
  ...starTexts,
  ...messierTexts,
  ...showpieceTexts,
};

const findIdsByText = (predicate) => Object.keys(TEXTS_BY_ID).filter((id) => predicate(TEXTS_BY_ID[id]));
const getSortedIds = (objects) => objects.map(({ id }) => id).sort();
const getRelativeError = (actual, expected) => Math.abs(actual / expected - 1);

/** A full stop after a single capital letter ends a sentence unless it belongs to a pair of initials. */
const countSentences = (text) => text.replace(/\b[A-Z]\. [A-Z]\. /g, "").match(/\.( |$)/g).length;

let catalog;

beforeAll(async () => {
  catalog = await loadCatalog(fileAssetReader);
});

describe("coverage", () => {
  test("all 88 constellations have a text", () => {
    expect(Object.keys(constellationTexts)).toHaveLength(88);
    expect(Object.keys(constellationTexts).sort()).toEqual(getSortedIds(catalog.constellations));
  });

  test("all 110 Messier objects have a text", () => {
    expect(Object.keys(messierTexts)).toEqual(Array.from({ length: 110 }, (_, index) => `m${index + 1}`));
  });

  test("every solar-system body has a text", () => {
    expect(Object.keys(solarSystemTexts).sort()).toEqual(getSortedIds(SOLAR_SYSTEM_OBJECTS));
  });

  test.each([
    [100, "stars", starTexts],
    [40, "showpieces", showpieceTexts],
    [12, "asterisms", asterismTexts],
  ])("at least %d %s have a text", (minCount, _subject, texts) => {
    expect(Object.keys(texts).length).toBeGreaterThanOrEqual(minCount);
  });
});

describe("keys", () => {
  test("every text is returned for the catalogue object with its id", async () => {
    for (const [id, text] of Object.entries(TEXTS_BY_ID)) {
      const object = await catalog.loadObject(id);
      expect({ id: object?.id, text: object && describeObject(object, "Orion") }).toEqual({ id, text });
    }
  });

  test("the name of each star and showpiece resolves to the id of its text", async () => {
    for (const id of Object.keys({ ...starTexts, ...showpieceTexts })) {
      const name = subjectNames[id];
      expect({ name, id: (await catalog.loadObject(name))?.id }).toEqual({ name, id });
    }
  });
});

describe("style", () => {
  test("every text has two to four sentences", () => {
    expect(findIdsByText((text) => countSentences(text) < 2 || countSentences(text) > 4)).toEqual([]);
  });

  test.each([
    [
      "an American spelling",
      /\b(color|center|neighbor|favorite|gray|disk|meter|catalog)s?\b|\b(?!sized?|prize)\w+ized?\b/i,
    ],
    ["a season without its hemisphere", /(?<!northern |southern )\b(spring|summer|autumn|winter)\b/],
    ["wording that goes out of date", /\b(currently|recently|at present|to date|this year|latest)\b/i],
    ["a straight quotation mark", /['"]/],
  ])("no text contains %s", (_fault, pattern) => {
    expect(findIdsByText((text) => pattern.test(text))).toEqual([]);
  });

  test("no two texts open with the same six words", () => {
    const openings = Object.values(TEXTS_BY_ID).map((text) => text.split(" ", 6).join(" "));
    expect(openings.filter((opening, index) => openings.indexOf(opening) !== index)).toEqual([]);
  });
});

describe("agreement with the catalogue", () => {
  test.each([
    ["hip32349", "under nine light years", 9],
    ["hip71683", "a little over four light years", 4],
    ["hip87937", "six light years", 6],
    ["hip8102", "twelve light years", 12],
    ["m31", "two and a half million years", 2.5e6],
  ])("%s: %j is within 10% of the catalogue distance", async (id, phrase, quotedLy) => {
    expect(TEXTS_BY_ID[id]).toContain(phrase);
    expect(getRelativeError(quotedLy, (await catalog.loadObject(id)).distanceLy)).toBeLessThan(0.1);
  });

  test.each([
    ["m10", "about three degrees apart", "M12", 3],
    ["m15", "four degrees from Enif", "Enif", 4],
    ["m41", "Four degrees south of Sirius", "Sirius", 4],
    ["m47", "twelve degrees east of Sirius", "Sirius", 12],
    ["m53", "a degree from the star Diadem", "Diadem", 1],
    ["m94", "three degrees from Cor Caroli", "Cor Caroli", 3],
    ["m103", "a degree from Ruchbah", "Ruchbah", 1],
    ["m108", "a degree and a half from Merak", "Merak", 1.5],
    ["ngc457", "two degrees from Ruchbah", "Ruchbah", 2],
    ["ngc752", "five degrees south of Almach", "Almach", 5],
    ["ngc4945", "four degrees from Omega Centauri", "Omega Centauri", 4],
    ["ngc5128", "four and a half degrees north of Omega Centauri", "Omega Centauri", 4.5],
    ["ngc7000", "three degrees east of Deneb", "Deneb", 3],
    ["ngc7789", "three degrees from Caph", "Caph", 3],
    ["hip70890", "two degrees from Alpha Centauri", "Rigil Kentaurus", 2],
  ])("%s: %j is within 15% of the catalogue separation", async (id, phrase, neighborName, quotedDeg) => {
    const [object, neighbor] = await Promise.all([catalog.loadObject(id), catalog.loadObject(neighborName)]);
    const separationDeg = getSeparationDeg(object.target.direction, neighbor.target.direction);
    expect(TEXTS_BY_ID[id]).toContain(phrase);
    expect(getRelativeError(quotedDeg, separationDeg)).toBeLessThan(0.15);
  });
});

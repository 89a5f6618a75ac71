import type { SkyObject } from "../types";
import { describeAsterism } from "./describeAsterism";
import { describeDeepSkyObject } from "./describeDeepSkyObject";
import { describeStar } from "./describeStar";
import { formatSubject, joinSentences } from "./sentences";
import asterismTexts from "./texts/asterisms.json";
import constellationTexts from "./texts/constellations.json";
import messierTexts from "./texts/messier.json";
import showpieceTexts from "./texts/showpieces.json";
import solarSystemTexts from "./texts/solarSystem.json";
import starTexts from "./texts/stars.json";

/** Has an entry for every constellation id. */
const CONSTELLATION_TEXTS: Record<string, string> = constellationTexts;

function findText(textsById: Partial<Record<string, string>>, object: SkyObject): string | undefined {
  return textsById[object.id];
}

function describePoint(constellationName: string | undefined): string {
  return joinSentences([
    `${formatSubject("point", constellationName)} is a position on the sky rather than a catalogued object.`,
    "It is set by right ascension and declination, the sky’s longitude and latitude, so it turns with the stars.",
  ]);
}

/**
 * Returns the written description of `object` or, when it has none, sentences composed from its catalogue data.
 * `constellationName` is the constellation that contains the object.
 */
export function describeObject(object: SkyObject, constellationName: string | undefined): string {
  switch (object.type) {
    case "sun":
    case "moon":
    case "planet":
      return solarSystemTexts[object.target.bodyId];
    case "constellation":
      return CONSTELLATION_TEXTS[object.id];
    case "asterism":
      return findText(asterismTexts, object) ?? describeAsterism(object, constellationName);
    case "star":
      return findText(starTexts, object) ?? describeStar(object, constellationName);
    case "deepSky": {
      const texts = object.messierNumber === null ? showpieceTexts : messierTexts;
      return findText(texts, object) ?? describeDeepSkyObject(object, constellationName);
    }
    case "point":
      return findText(showpieceTexts, object) ?? describePoint(constellationName);
  }
}

import { TOKEN_FLAGS, TOWN_SEARCH_LAYOUT } from "@/core/locations/townTables";
import { foldText } from "@/core/search/foldText";

import { createIndexLookup, encodeColumns, getRowOffsets } from "./encodeColumns";
import type { SourceTown } from "./geoNames";

export type Area = Pick<SourceTown, "region" | "regionCode" | "country" | "countryCode">;

/** Smaller towns keep only their alternate names in the Latin script, which limits the file size. */
const MIN_POPULATION_FOR_ALL_SCRIPTS = 200_000;

const ABBREVIATIONS = { saint: "st", sainte: "ste", sankt: "st", mount: "mt", fort: "ft" };

const COUNTRY_ALIASES: Record<string, string> = {
  AE: "UAE",
  CD: "Democratic Republic of the Congo, DRC",
  CI: "Ivory Coast",
  CZ: "Czech Republic",
  GB: "UK, Great Britain",
  NL: "The Netherlands, Holland",
  TR: "Turkey",
  US: "USA, United States of America",
};

/** Returns `foldedName` and its variants with a word abbreviated or written out. */
function listSpellings(foldedName: string): string[] {
  return Object.entries(ABBREVIATIONS).flatMap(([word, abbreviation]) => {
    const pattern = new RegExp(`\\b(${word}|${abbreviation})\\b`, "g");
    return [foldedName.replace(pattern, word), foldedName.replace(pattern, abbreviation)];
  });
}

function getInitials(name: string): string {
  return name.replace(/[^A-Z]/g, "");
}

/** GeoNames writes machine transliterations in lower case and airport codes in upper case. Both are omitted. */
function isIndexedAlternateName(name: string, town: SourceTown): boolean {
  if (name.length > 1 && name === getInitials(town.name)) return true;
  if (/\p{Script=Latin}/u.test(name)) return /\p{Lu}/u.test(name) && /\p{Ll}/u.test(name);
  return /\p{L}/u.test(name) && town.population >= MIN_POPULATION_FOR_ALL_SCRIPTS;
}

function listNames(town: SourceTown): { words: string[]; isPrimary: boolean }[] {
  const primaryNames = new Set([town.name, town.asciiName].map(foldText).flatMap(listSpellings));
  const alternateNames = town.alternateNames.filter((name) => isIndexedAlternateName(name, town));
  const names = new Set([...primaryNames, ...alternateNames.map(foldText)]);
  return [...names].map((name) => ({ words: name.split(" "), isPrimary: primaryNames.has(name) }));
}

function listAreaWords({ region, regionCode, country, countryCode }: Area): string[] {
  const regionAbbreviation = /^[A-Z]+$/.test(regionCode) ? regionCode : getInitials(region);
  const text = [region, regionAbbreviation, country.replace("&", "and"), countryCode, COUNTRY_ALIASES[countryCode]];
  return [...new Set(listSpellings(foldText(text.join(" "))).flatMap((spelling) => spelling.split(" ")))];
}

function listTokens(town: SourceTown, townIndex: number) {
  const { firstWord, lastWord, primaryName } = TOKEN_FLAGS;
  return listNames(town).flatMap(({ words, isPrimary }) =>
    words.map((word, index) => ({
      word,
      townIndex,
      flags:
        (index === 0 ? firstWord : 0) | (index === words.length - 1 ? lastWord : 0) | (isPrimary ? primaryName : 0),
    })),
  );
}

export function encodeSearchTables(towns: readonly SourceTown[], areas: readonly Area[]): Uint8Array {
  const tokens = towns.flatMap(listTokens);
  const wordsByArea = areas.map(listAreaWords);
  const words = [...new Set([...tokens.map((token) => token.word), ...wordsByArea.flat()])];
  words.sort((a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b)));
  const encodedWords = words.map((word) => [0, ...Buffer.from(word)]);
  const wordOffsets = getRowOffsets(encodedWords);
  const getWordIndex = createIndexLookup(words);
  const getWordId = (word: string) => wordOffsets[getWordIndex(word)];
  const tokenWords = tokens.map((token) => getWordId(token.word));

  return encodeColumns(TOWN_SEARCH_LAYOUT, {
    wordBytes: encodedWords.flat(),
    tokenWords,
    tokenTowns: tokens.map((token) => token.townIndex),
    tokenFlags: tokens.map((token) => token.flags),
    postings: [...tokens.keys()].sort((a, b) => tokenWords[a] - tokenWords[b]),
    areaWordOffsets: getRowOffsets(wordsByArea),
    areaWords: wordsByArea.flat().map(getWordId),
  });
}

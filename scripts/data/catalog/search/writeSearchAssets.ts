import { CATALOG_ASSET_PATHS } from "@/core/catalog/storage/assetPaths";
import type { Constellation } from "@/core/catalog/types";
import type { WordIndex } from "@/core/search/createSearch";
import { createNameKey, splitNameWords } from "@/core/search/nameWords";
import { matchesSearchFilter } from "@/core/search/searchFilters";
import type { Spelling } from "@/core/search/suggestSpelling";
import type { SearchFilter } from "@/core/search/types";

import { writeAsset } from "../../buildContext";
import { encodeJson, encodeLineTable } from "../fileFormats";
import type { SearchEntry } from "./searchEntries";

interface IndexedEntry extends SearchEntry {
  /** The words of each way to write the name: "α CMa" also as "α Canis Majoris" and "α Canis Major". */
  variants: string[][];
}

function removeDuplicates<T extends string[]>(rows: T[]): T[] {
  return [...new Map(rows.map((row) => [row.join("\t"), row])).values()];
}

function getVariants(text: string, constellations: readonly Constellation[]): string[][] {
  const [first, second, ...rest] = text.split(" ");
  const constellation = constellations.find(({ abbreviation }) => abbreviation === second);
  if (!constellation) return [splitNameWords(text)];
  const forms = [constellation.genitive, constellation.abbreviation, constellation.name];
  return forms.map((form) => splitNameWords([first, form, ...rest].join(" ")));
}

function encodeWordList(entries: readonly IndexedEntry[], filter: SearchFilter): string {
  const lines = entries
    .filter(({ objectId, role }) => role !== "key" && matchesSearchFilter(objectId, filter))
    .map(({ objectId, variants: [words, abbreviatedWords = []] }) => {
      const extraWords = abbreviatedWords.filter((short) => !words.some((word) => word.startsWith(short)));
      return `${objectId}\t ${[...words, ...extraWords].join(" ")}\n`;
    });
  return [...new Set(lines)].join("");
}

function createSpellings(entries: readonly SearchEntry[]): Spelling[] {
  return entries
    .filter(({ role }) => role === "name" || role === "alias")
    .flatMap(({ objectId, text }) => {
      // People often leave out the kind of object, as in "wirlpool".
      const forms = new Set([text, text.replace(/ (Nebula|Galaxy|Galaxies|Cluster)$/, "")]);
      return [...forms].map((form) => ({ nameKey: createNameKey(splitNameWords(form)), name: text, objectId }));
    });
}

/** `searchEntries` must be sorted most prominent first. */
export function writeSearchAssets(
  searchEntries: readonly SearchEntry[],
  constellations: readonly Constellation[],
): void {
  const entries = searchEntries.map((entry) => ({ ...entry, variants: getVariants(entry.text, constellations) }));

  const nameRows = entries.flatMap(({ objectId, variants }) =>
    variants.map((words): [string, string] => [createNameKey(words), objectId]),
  );
  writeAsset(CATALOG_ASSET_PATHS.searchNames, encodeLineTable(removeDuplicates(nameRows)));

  const wordIndex: WordIndex = {
    wordLists: {
      all: encodeWordList(entries, "all"),
      star: encodeWordList(entries, "star"),
      constellation: encodeWordList(entries, "constellation"),
      planet: encodeWordList(entries, "planet"),
      deepSky: encodeWordList(entries, "deepSky"),
      messier: encodeWordList(entries, "messier"),
    },
    spellings: createSpellings(entries),
  };
  writeAsset(CATALOG_ASSET_PATHS.searchWords, encodeJson(wordIndex));
}

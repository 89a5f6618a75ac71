import type { AssetReader } from "@/core/assetReader";
import type { StarIndex } from "@/core/catalog/stars/starIndex";
import { CATALOG_ASSET_PATHS } from "@/core/catalog/storage/assetPaths";
import { createLazyJson, createLazyText } from "@/core/catalog/storage/lazyAssets";
import type { LazyValue } from "@/core/catalog/storage/lazyValue";
import type { Catalog, SkyObject } from "@/core/catalog/types";

import { describeMissingSubject } from "./describeMissingSubject";
import { completeHdNumber, findHdIds, parseHdDigits } from "./hdNumbers";
import { findBareNumberIds, findCompletionIds, findExactIds } from "./nameTable";
import { createNameKey, parseDesignation, splitNameWords } from "./nameWords";
import { relaxQuery } from "./relaxQuery";
import { searchCoordinates } from "./searchCoordinates";
import { matchesSearchFilter } from "./searchFilters";
import { suggestSpelling, type Spelling } from "./suggestSpelling";
import type { SearchFilter, SearchOptions, SearchResult } from "./types";
import { findIdsByWords } from "./wordList";

export interface WordIndex {
  wordLists: Record<SearchFilter, string>;
  /** Most prominent first. */
  spellings: Spelling[];
}

const DEFAULT_LIMIT = 30;
const MAX_QUERY_LENGTH = 100;

export function createSearch(
  reader: AssetReader,
  lazyStarIndex: LazyValue<StarIndex>,
  loadObjectById: (id: string) => Promise<SkyObject | undefined>,
): { search: Catalog["search"]; loadObjectByName: Catalog["loadObject"] } {
  const lazyNameTable = createLazyText(reader, CATALOG_ASSET_PATHS.searchNames);
  const lazyWordIndex = createLazyJson<WordIndex>(reader, CATALOG_ASSET_PATHS.searchWords);

  /** Loads the first `limit` distinct objects that exist and pass `filter`. */
  async function loadObjects(ids: readonly string[], filter: SearchFilter, limit: number): Promise<SkyObject[]> {
    const objects: SkyObject[] = [];
    for (const id of new Set(ids)) {
      if (objects.length >= limit) break;
      const object = matchesSearchFilter(id, filter) && (await loadObjectById(id));
      if (object) objects.push(object);
    }
    return objects;
  }

  async function findObjects(words: readonly string[], filter: SearchFilter, limit: number): Promise<SkyObject[]> {
    const hdDigits = parseHdDigits(words);
    if (hdDigits !== undefined) {
      return loadObjects(completeHdNumber(await lazyStarIndex.load(), hdDigits, limit), filter, limit);
    }

    const [nameTable, { wordLists }] = await Promise.all([lazyNameTable.load(), lazyWordIndex.load()]);
    const designation = parseDesignation(words);
    if (designation?.catalog === "hip" && filter !== "all" && filter !== "star") return [];
    // Matched word by word, "M 31" would also find 31 Monocerotis.
    const isCatalogNumber = designation?.suffix === "";
    const candidateIds = findExactIds(nameTable, words).concat(
      findBareNumberIds(nameTable, words),
      isCatalogNumber ? [] : findIdsByWords(wordLists[filter], words, limit),
      findCompletionIds(nameTable, words),
    );
    return loadObjects(candidateIds, filter, limit);
  }

  async function findRelaxedMatches(queryWords: readonly string[], filter: SearchFilter, limit: number) {
    const { words, typeWords } = relaxQuery(queryWords);
    if (words.length === 0 || words.join() === queryWords.join()) return [];
    const objects = await findObjects(words, filter, limit);
    return objects.filter(({ typeLabel }) => typeWords.every((word) => splitNameWords(typeLabel).includes(word)));
  }

  async function search(query: string, options: SearchOptions = {}): Promise<SearchResult> {
    const { filter = "all", limit = DEFAULT_LIMIT } = options;
    const trimmedQuery = query.trim();
    if (trimmedQuery.length > MAX_QUERY_LENGTH) {
      return { objects: [], notice: `A search can have at most ${MAX_QUERY_LENGTH} characters` };
    }
    const coordinateResult = searchCoordinates(trimmedQuery);
    if (coordinateResult) return coordinateResult;
    const words = splitNameWords(trimmedQuery);
    if (words.length === 0) return { objects: [] };

    let objects = await findObjects(words, filter, limit);
    if (objects.length === 0) objects = await findRelaxedMatches(words, filter, limit);
    if (objects.length > 0) return { objects };
    const notice = describeMissingSubject(words);
    if (notice !== undefined) return { objects, notice };
    const { spellings } = await lazyWordIndex.load();
    return { objects, suggestion: suggestSpelling(spellings, createNameKey(words), filter) };
  }

  async function loadObjectByName(name: string): Promise<SkyObject | undefined> {
    if (name.length > MAX_QUERY_LENGTH) return undefined;
    const words = splitNameWords(name);
    const hdNumber = Number(parseHdDigits(words));
    const ids = hdNumber
      ? findHdIds(await lazyStarIndex.load(), hdNumber, hdNumber + 1, 1)
      : findExactIds(await lazyNameTable.load(), words);
    const [object] = await loadObjects(ids, "all", 1);
    return object;
  }

  return { search, loadObjectByName };
}

import type { AssetReader } from "@/core/assetReader";
import { CATALOG_ASSET_PATHS } from "@/core/catalog/storage/assetPaths";
import { createLazyJson, createLazyText } from "@/core/catalog/storage/lazyAssets";
import type { SkyObject } from "@/core/catalog/types";

import { findBareNumberIds, findCompletionIds, findExactIds } from "./nameTable";
import { createNameKey, parseDesignation, splitNameWords } from "./nameWords";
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

export function createSearch(reader: AssetReader, loadObjectById: (id: string) => Promise<SkyObject | undefined>) {
  const lazyNameTable = createLazyText(reader, CATALOG_ASSET_PATHS.searchNames);
  const lazyHdTable = createLazyText(reader, CATALOG_ASSET_PATHS.searchHdNumbers);
  const lazyWordIndex = createLazyJson<WordIndex>(reader, CATALOG_ASSET_PATHS.searchWords);

  function loadNameTable(words: readonly string[]): Promise<string> {
    return (words[0] === "hd" ? lazyHdTable : lazyNameTable).load();
  }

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

    const [nameTable, { wordLists, spellings }] = await Promise.all([loadNameTable(words), lazyWordIndex.load()]);
    const designation = parseDesignation(words);
    const isStarNumber = designation?.catalog === "hip" || designation?.catalog === "hd";
    if (isStarNumber && filter !== "all" && filter !== "star") return { objects: [] };
    // Matched word by word, "M 31" would also find 31 Monocerotis.
    const isCatalogNumber = designation?.suffix === "";
    const candidateIds = findExactIds(nameTable, words).concat(
      findBareNumberIds(nameTable, words),
      isCatalogNumber ? [] : findIdsByWords(wordLists[filter], words, limit),
      findCompletionIds(nameTable, words),
    );
    const objects = await loadObjects(candidateIds, filter, limit);
    if (objects.length > 0) return { objects };
    return { objects, suggestion: suggestSpelling(spellings, createNameKey(words), filter) };
  }

  async function loadObjectByName(name: string): Promise<SkyObject | undefined> {
    if (name.length > MAX_QUERY_LENGTH) return undefined;
    const words = splitNameWords(name);
    const [object] = await loadObjects(findExactIds(await loadNameTable(words), words), "all", 1);
    return object;
  }

  return { search, loadObjectByName };
}

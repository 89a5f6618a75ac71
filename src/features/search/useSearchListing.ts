import { useCallback } from "react";

import { loadCategoryListing, loadFavouriteListing, loadMatchListing, type Listing } from "@/core/facts/searchListing";
import type { SearchFilter } from "@/core/search/types";
import { useAsyncValue, type AsyncValue } from "@/hooks/useAsyncValue";
import { useCatalog } from "@/state/catalog";
import { useFavourites } from "@/state/useFavourites";

export interface SearchCriteria {
  tab: "all" | "favourites";
  query: string;
  filter: SearchFilter;
}

/** `limit` bounds the matches of a query. Every other listing is complete. */
export function useSearchListing({ tab, query, filter }: SearchCriteria, limit: number): AsyncValue<Listing> {
  const catalog = useCatalog();
  const { favourites } = useFavourites();
  const trimmedQuery = query.trim();

  const loadFavourites = useCallback(
    () => loadFavouriteListing(catalog, favourites, trimmedQuery, filter),
    [catalog, favourites, trimmedQuery, filter],
  );
  const loadMatches = useCallback(
    () => loadMatchListing(catalog, trimmedQuery, filter, limit),
    [catalog, trimmedQuery, filter, limit],
  );
  const loadSuggestions = useCallback(
    () => loadCategoryListing(catalog, filter === "all" ? "planet" : filter),
    [catalog, filter],
  );

  const loadAllObjects = trimmedQuery === "" ? loadSuggestions : loadMatches;
  return useAsyncValue(tab === "favourites" ? loadFavourites : loadAllObjects);
}

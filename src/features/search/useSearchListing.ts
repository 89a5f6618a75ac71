import { useCallback } from "react";

import { FILTER_CATEGORIES } from "@/core/search/categories";
import {
  loadCategoryListing,
  loadFavouriteListing,
  loadMatchListing,
  loadUpNowListing,
  type Listing,
} from "@/core/search/searchListing";
import type { SearchFilter } from "@/core/search/types";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useAsyncValue, type AsyncValue } from "@/hooks/useAsyncValue";
import { useCatalog } from "@/state/catalog";
import { useSky } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useFavourites } from "@/state/useFavourites";

export type SearchTab = "all" | "favourites";

export interface SearchCriteria {
  tab: SearchTab;
  query: string;
  filter: SearchFilter;
}

/** Long enough that the rows rarely reorder under the user's finger. */
const RANKING_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** `limit` bounds the matches of a query. Every other listing is complete. */
export function useSearchListing({ tab, query, filter }: SearchCriteria, limit: number): AsyncValue<Listing> {
  const catalog = useCatalog();
  const { favourites } = useFavourites();
  const sky = useSky(RANKING_INTERVAL_MS);
  const location = useActiveLocation();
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
    () =>
      filter === "all"
        ? loadUpNowListing(catalog, sky, location)
        : loadCategoryListing(catalog, FILTER_CATEGORIES[filter]),
    [catalog, filter, sky, location],
  );

  const loadAllObjects = trimmedQuery === "" ? loadSuggestions : loadMatches;
  return useAsyncValue(tab === "favourites" ? loadFavourites : loadAllObjects);
}

import type { Sky } from "@/core/astro/types";
import type { Catalog, SkyObject } from "@/core/catalog/types";
import { listTargetsUpNow } from "@/core/planning/targets/listTargetsUpNow";
import { loadTargetCandidates } from "@/core/planning/targets/loadTargetCandidates";
import type { Favourite } from "@/core/records/favourites";
import type { SiteConditions } from "@/core/records/locations";
import { isSunUp } from "@/core/time/nightfall";

import { findCategory, type Category } from "./categories";
import { findMatchingName } from "./nameMatching";
import { matchesSearchFilter } from "./searchFilters";
import type { SearchFilter, SearchResult } from "./types";

export interface ListingEntry {
  objectId: string;
  /** Undefined for a favourite that is no longer in the catalogue. */
  object: SkyObject | undefined;
  /** The name that matched the query, unless it is the main one. */
  alias?: string;
}

/** What the Search screen lists. */
export interface Listing extends Omit<SearchResult, "objects"> {
  title?: string;
  entries: ListingEntry[];
}

const UP_NOW_COUNT = 20;

function createListingEntry(object: SkyObject, query?: string): ListingEntry {
  const matchingName = query ? findMatchingName(object, query) : undefined;
  return { objectId: object.id, object, alias: matchingName === object.name ? undefined : matchingName };
}

export async function loadUpNowListing(catalog: Catalog, sky: Sky, conditions: SiteConditions): Promise<Listing> {
  const objects = listTargetsUpNow(await loadTargetCandidates(catalog), sky, conditions, UP_NOW_COUNT);
  const title = isSunUp(sky) ? "Up now, in daylight" : "Best up now";
  return { title, entries: objects.map((object) => createListingEntry(object)) };
}

export async function loadCategoryListing(
  catalog: Catalog,
  category: Category,
  filter: SearchFilter = "all",
): Promise<Listing> {
  const objects = (await category.loadObjects(catalog)).filter(({ id }) => matchesSearchFilter(id, filter));
  return { title: category.title, entries: objects.map((object) => createListingEntry(object)) };
}

/** Lists the matches of `query` or, when it is the name of a category such as "planets", that category. */
export async function loadMatchListing(
  catalog: Catalog,
  query: string,
  filter: SearchFilter,
  limit: number,
): Promise<Listing> {
  const category = findCategory(query);
  const categoryListing = category && (await loadCategoryListing(catalog, category, filter));
  if (categoryListing?.entries.length) return categoryListing;
  const { objects, ...messages } = await catalog.search(query, { filter, limit });
  return { ...messages, entries: objects.map((object) => createListingEntry(object, query)) };
}

/** Lists the favourites that match `query` and `filter`, newest first. */
export async function loadFavouriteListing(
  catalog: Catalog,
  favourites: readonly Favourite[],
  query: string,
  filter: SearchFilter,
): Promise<Listing> {
  const objectIds = [...new Set(favourites.map(({ objectId }) => objectId))].reverse();
  const entries = await Promise.all(
    objectIds
      .filter((objectId) => matchesSearchFilter(objectId, filter))
      .map(async (objectId) => ({ objectId, object: await catalog.loadObject(objectId) })),
  );
  if (query === "") return { entries };
  return { entries: entries.filter(({ object }) => object && findMatchingName(object, query) !== undefined) };
}

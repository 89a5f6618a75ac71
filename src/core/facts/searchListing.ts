import type { Sky } from "@/core/astro/types";
import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import type { Catalog, SkyObject } from "@/core/catalog/types";
import { listTargetsUpNow } from "@/core/planning/targets/listTargetsUpNow";
import { loadTargetCandidates } from "@/core/planning/targets/loadTargetCandidates";
import type { Favourite } from "@/core/records/favourites";
import type { SiteConditions } from "@/core/records/locations";
import { matchesSearchFilter } from "@/core/search/searchFilters";
import type { SearchFilter, SearchResult } from "@/core/search/types";
import { isSunUp } from "@/core/time/nightfall";

import { findMatchingName } from "./nameMatching";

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

type Category = Exclude<SearchFilter, "all">;

const CATEGORY_TITLES: Record<Category, string> = {
  star: "Brightest stars",
  constellation: "All constellations",
  planet: "The solar system",
  deepSky: "Deep-sky showpieces",
  messier: "The Messier catalogue",
};

const UP_NOW_COUNT = 20;
const UNKNOWN_MAGNITUDE = 99;

function createListingEntry(object: SkyObject, query?: string): ListingEntry {
  const matchingName = query ? findMatchingName(object, query) : undefined;
  return { objectId: object.id, object, alias: matchingName === object.name ? undefined : matchingName };
}

async function loadCategoryObjects(catalog: Catalog, category: Category): Promise<readonly SkyObject[]> {
  switch (category) {
    case "star":
      return (await catalog.loadNotableStars()).brightStars;
    case "constellation":
      return [...catalog.constellations].sort((a, b) => (a.name < b.name ? -1 : 1));
    case "planet":
      return SOLAR_SYSTEM_OBJECTS;
    case "deepSky":
      return (await catalog.loadNotableDeepSkyObjects())
        .filter(({ name, designation }) => name !== designation)
        .sort((a, b) => (a.magnitude ?? UNKNOWN_MAGNITUDE) - (b.magnitude ?? UNKNOWN_MAGNITUDE));
    case "messier":
      return (await catalog.loadNotableDeepSkyObjects())
        .filter(({ messierNumber }) => messierNumber !== null)
        .sort((a, b) => Number(a.messierNumber) - Number(b.messierNumber));
  }
}

export async function loadUpNowListing(catalog: Catalog, sky: Sky, conditions: SiteConditions): Promise<Listing> {
  const objects = listTargetsUpNow(await loadTargetCandidates(catalog), sky, conditions, UP_NOW_COUNT);
  const title = isSunUp(sky) ? "Up now, in daylight" : "Best up now";
  return { title, entries: objects.map((object) => createListingEntry(object)) };
}

/** Lists a category for browsing, before anything is typed. */
export async function loadCategoryListing(catalog: Catalog, category: Category): Promise<Listing> {
  const objects = await loadCategoryObjects(catalog, category);
  return { title: CATEGORY_TITLES[category], entries: objects.map((object) => createListingEntry(object)) };
}

export async function loadMatchListing(
  catalog: Catalog,
  query: string,
  filter: SearchFilter,
  limit: number,
): Promise<Listing> {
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

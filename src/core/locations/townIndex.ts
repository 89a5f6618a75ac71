import type { AssetReader } from "@/core/assetReader";
import { createLazyValue } from "@/core/catalog/storage/lazyValue";
import { findTimeZone } from "@/core/time/timeZone";

import { findNearestTown, type NearestTown } from "./findNearestTown";
import { formatCoordinates } from "./formatCoordinates";
import { searchTowns } from "./searchTowns";
import type { Town } from "./town";
import {
  decodeColumns,
  TOWN_RECORDS_LAYOUT,
  TOWN_RECORDS_PATH,
  TOWN_SEARCH_LAYOUT,
  TOWN_SEARCH_PATH,
} from "./townTables";

interface TownIndex {
  /**
   * Returns the best matches for word prefixes of a name, optionally followed by a region or country. The first call
   * reads the search tables, which launch does not need. Calls resolve in order.
   */
  searchTowns(query: string): Promise<Town[]>;
  /** Prefers a city to its districts. Returns undefined if no town is within 100 km. */
  findNearestTown(latDeg: number, lonDeg: number): NearestTown | undefined;
}

export interface PositionDescription {
  name: string;
  timeZone: string;
}

// Distances from the edge of a town, within which a position takes its plain name and its time zone.
const TOWN_NAME_MARGIN_KM = 2;
const TOWN_ZONE_MARGIN_KM = 15;

export async function loadTownIndex(reader: AssetReader): Promise<TownIndex> {
  const records = decodeColumns(TOWN_RECORDS_LAYOUT, await reader.readBytes(TOWN_RECORDS_PATH));
  const lazySearchBytes = createLazyValue(() => reader.readBytes(TOWN_SEARCH_PATH));

  return {
    async searchTowns(query) {
      return searchTowns(records, decodeColumns(TOWN_SEARCH_LAYOUT, await lazySearchBytes.load()), query);
    },
    findNearestTown: (latDeg, lonDeg) => findNearestTown(records, latDeg, lonDeg),
  };
}

/**
 * Names a position "London" or "Near Tromsø" and finds its time zone. Far from any town, or with no `index`, the name
 * is its coordinates.
 */
export function describePosition(index: TownIndex | null, latDeg: number, lonDeg: number): PositionDescription {
  const nearest = index?.findNearestTown(latDeg, lonDeg);
  if (!nearest) return { name: formatCoordinates({ latDeg, lonDeg }), timeZone: findTimeZone(latDeg, lonDeg) };

  const { town, edgeDistanceKm } = nearest;
  return {
    name: edgeDistanceKm <= TOWN_NAME_MARGIN_KM ? town.name : `Near ${town.name}`,
    timeZone: edgeDistanceKm <= TOWN_ZONE_MARGIN_KM ? town.timeZone : findTimeZone(latDeg, lonDeg),
  };
}

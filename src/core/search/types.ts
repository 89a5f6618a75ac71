import type { SkyObject } from "@/core/catalog/types";

/** "constellation" includes asterisms, "planet" the whole solar system, and "deepSky" the Messier objects. */
export type SearchFilter = "all" | "star" | "constellation" | "planet" | "deepSky" | "messier";

export interface SearchOptions {
  /** Defaults to "all". */
  filter?: SearchFilter;
  /** The maximum number of objects. Defaults to 30. */
  limit?: number;
}

export interface SearchResult {
  /** Exact matches first, then the most prominent. */
  objects: readonly SkyObject[];
  /** When nothing matches, a name with a similar spelling. */
  suggestion?: string;
  /** When the query is invalid or its subject is not in the catalogue, the reason in the user's words. */
  notice?: string;
}

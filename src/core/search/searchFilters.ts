import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";

import type { SearchFilter } from "./types";

const BODY_IDS = new Set(SOLAR_SYSTEM_OBJECTS.map((object) => object.id));

function getNarrowestFilter(objectId: string): SearchFilter {
  if (/^(hip\d|star-)/.test(objectId)) return "star";
  if (/^(con|ast)-/.test(objectId)) return "constellation";
  if (/^m\d/.test(objectId)) return "messier";
  if (objectId.startsWith("point-")) return "all";
  return BODY_IDS.has(objectId) ? "planet" : "deepSky";
}

/** Decides from the id alone, so that candidates are filtered before their objects are loaded. */
export function matchesSearchFilter(objectId: string, filter: SearchFilter): boolean {
  if (filter === "all") return true;
  const narrowestFilter = getNarrowestFilter(objectId);
  return filter === narrowestFilter || (filter === "deepSky" && narrowestFilter === "messier");
}

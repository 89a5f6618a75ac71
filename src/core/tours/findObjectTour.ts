import type { SkyObject } from "@/core/catalog/types";
import { createNameKey, splitNameWords } from "@/core/search/nameWords";

import type { Tour } from "./tour";

function normalizeName(name: string): string {
  return createNameKey(splitNameWords(name));
}

/** A tour's `objectId` may be the id, name or an alias of `object`, spelt as in Search. A downloaded tour is preferred. */
export function findObjectTour(tours: readonly Tour[], object: SkyObject): Tour | undefined {
  const names = new Set([object.id, object.name, ...object.aliases].map(normalizeName));
  const matches = tours.filter((tour) => names.has(normalizeName(tour.objectId)));
  return matches.find((tour) => tour.downloaded) ?? matches[0];
}

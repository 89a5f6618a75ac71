import { distance } from "fastest-levenshtein";

import { matchesSearchFilter } from "./searchFilters";
import type { SearchFilter } from "./types";

export interface Spelling {
  nameKey: string;
  name: string;
  objectId: string;
}

function getMaxEditCount(keyLength: number): number {
  if (keyLength < 4) return 0;
  if (keyLength < 5) return 1;
  return keyLength < 9 ? 2 : 3;
}

/** A cheap test that excludes most names before their edit distance is computed. Any single edit passes it. */
function haveSimilarStart(a: string, b: string): boolean {
  return a[0] === b[0] || a[1] === b[1] || a[0] === b[1] || a[1] === b[0];
}

/** Returns the name with the smallest edit distance from `queryKey`. A tie goes to the earlier of `spellings`. */
export function suggestSpelling(
  spellings: readonly Spelling[],
  queryKey: string,
  filter: SearchFilter,
): string | undefined {
  let maxEditCount = getMaxEditCount(queryKey.length);
  let suggestion: string | undefined;
  for (const { nameKey, name, objectId } of spellings) {
    if (Math.abs(nameKey.length - queryKey.length) > maxEditCount || !haveSimilarStart(nameKey, queryKey)) continue;
    const editCount = distance(queryKey, nameKey);
    if (editCount <= maxEditCount && matchesSearchFilter(objectId, filter)) {
      suggestion = name;
      maxEditCount = editCount - 1;
    }
  }
  return suggestion;
}

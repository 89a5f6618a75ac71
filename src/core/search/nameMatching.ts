import type { SkyObject } from "@/core/catalog/types";
import { listOtherNames } from "@/core/facts/objectSummary";

import { splitNameWords } from "./nameWords";

/** Returns the first name of `object`, main name first, that has a word beginning with each word of `query`. */
export function findMatchingName(object: SkyObject, query: string): string | undefined {
  const queryWords = splitNameWords(query);
  return [object.name, ...listOtherNames(object)].find((name) => {
    const nameWords = splitNameWords(name);
    return queryWords.every((queryWord) => nameWords.some((nameWord) => nameWord.startsWith(queryWord)));
  });
}

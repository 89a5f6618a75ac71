/** Lookups in a name table: a line table from name key to object id, with the most prominent object first in a tie. */
import { MAX_HIP_NUMBER } from "@/core/catalog/stars/starKeys";
import { findValuesByPrefix } from "@/core/catalog/storage/lineTable";

import { createNameKey, MAX_DESIGNATION_DIGITS, parseDesignation, type Designation } from "./nameWords";

/** Bounds the work of a query whose filter rejects most of the candidates. */
const MAX_CANDIDATE_COUNT = 1200;
const MIN_KEY_PREFIX_LENGTH = 2;
const BARE_NUMBER_CATALOGS = ["m", "ngc", "ic", "c", "hip"];

/** HIP numbers are not in the table, because they are the object ids. A few of the ids returned do not exist. */
function listHipIds(digits: string, addedDigitCount: number, maxCount: number): string[] {
  const rangeSize = 10 ** addedDigitCount;
  const firstNumber = Number(digits) * rangeSize;
  const length = Math.min(rangeSize, maxCount, MAX_HIP_NUMBER + 1 - firstNumber);
  return Array.from({ length }, (_, index) => `hip${firstNumber + index}`);
}

export function findExactIds(table: string, words: readonly string[]): string[] {
  const designation = parseDesignation(words);
  if (designation?.catalog === "hip") return [`hip${designation.digits}${designation.suffix}`];
  return findValuesByPrefix(table, `${createNameKey(words)}\t`, Infinity);
}

/** For a query that is only a number, returns the objects that have that number in any catalogue but HD. */
export function findBareNumberIds(table: string, words: readonly string[]): string[] {
  if (!/^\d+$/.test(words.join(" "))) return [];
  return BARE_NUMBER_CATALOGS.flatMap((catalog) => findExactIds(table, [catalog, ...words]));
}

/** Returns the objects whose number starts with the typed digits, in numeric order: M1, M10 to M19, M100 to M110. */
function completeDesignation(table: string, { catalog, digits }: Designation): string[] {
  const ids: string[] = [];
  for (let addedDigitCount = 0; digits.length + addedDigitCount <= MAX_DESIGNATION_DIGITS; addedDigitCount++) {
    const maxCount = MAX_CANDIDATE_COUNT - ids.length;
    if (catalog === "hip") {
      ids.push(...listHipIds(digits, addedDigitCount, maxCount));
    } else {
      const keyPrefix = catalog + digits.padStart(MAX_DESIGNATION_DIGITS - addedDigitCount, "0");
      ids.push(...findValuesByPrefix(table, keyPrefix, maxCount));
    }
  }
  return ids;
}

/** Returns the objects that have a name starting with the query, ignoring spaces. */
export function findCompletionIds(table: string, words: readonly string[]): string[] {
  const key = createNameKey(words);
  if (key === "hip") return listHipIds("0", MAX_DESIGNATION_DIGITS, MAX_CANDIDATE_COUNT);
  const designation = parseDesignation(words);
  if (designation?.suffix === "") return completeDesignation(table, designation);
  return key.length < MIN_KEY_PREFIX_LENGTH ? [] : findValuesByPrefix(table, key, MAX_CANDIDATE_COUNT);
}

import type { StarIndex } from "@/core/catalog/stars/starIndex";

import { findPartitionPoint } from "./findPartitionPoint";
import { MAX_DESIGNATION_DIGITS } from "./nameWords";

/** Returns up to `maxCount` stars whose HD number is at least `startNumber` and less than `endNumber`. */
export function findHdIds(index: StarIndex, startNumber: number, endNumber: number, maxCount: number): string[] {
  const { hdNumbers, hipNumbersInHdOrder: hipNumbers } = index;
  const findRow = (hdNumber: number) =>
    findPartitionPoint(hipNumbers.length, (row) => hdNumbers[hipNumbers[row]] < hdNumber);
  const startRow = findRow(startNumber);
  const endRow = Math.min(findRow(endNumber), startRow + maxCount);
  return Array.from(hipNumbers.subarray(startRow, endRow), (hipNumber) => `hip${hipNumber}`);
}

/** Returns up to `maxCount` stars whose HD number starts with `digits`, in numeric order. */
export function completeHdNumber(index: StarIndex, digits: string, maxCount: number): string[] {
  const prefix = Number(digits);
  if (prefix === 0) return findHdIds(index, 0, Infinity, maxCount);
  const ids: string[] = [];
  for (let addedDigitCount = 0; digits.length + addedDigitCount <= MAX_DESIGNATION_DIGITS; addedDigitCount++) {
    const rangeSize = 10 ** addedDigitCount;
    ids.push(...findHdIds(index, prefix * rangeSize, (prefix + 1) * rangeSize, maxCount - ids.length));
  }
  return ids;
}

/** Returns the digits of a query such as "HD 48915", "" for "HD" alone, and undefined for any other query. */
export function parseHdDigits(words: readonly string[]): string | undefined {
  return /^hd(\d*)$/.exec(words.join(""))?.[1];
}

import type { StarTile } from "../types";

export const SPLIT_DIMMING_STEPS_PER_MAG = 50;

/**
 * Returns `tile` as it is drawn beside the companions: each primary has its own magnitude instead of its pair's combined
 * one, and the stars are sorted again.
 */
export function splitPairs(tile: StarTile, splitDimmings: Uint8Array): StarTile {
  if (!splitDimmings.some(Boolean)) return tile;
  const starCount = splitDimmings.length;
  const magnitudes = new Float32Array(starCount);
  const sourceIndexes = new Uint16Array(starCount);
  const directions = tile.directions.slice();
  const colorIndexes = tile.colorIndexes.slice();

  // An insertion sort, which takes linear time here because few stars move.
  for (let sourceIndex = starCount - 1; sourceIndex >= 0; sourceIndex--) {
    const magnitude = tile.magnitudes[sourceIndex] + splitDimmings[sourceIndex] / SPLIT_DIMMING_STEPS_PER_MAG;
    let index = sourceIndex;
    for (; index + 1 < starCount && magnitudes[index + 1] < magnitude; index++) {
      magnitudes[index] = magnitudes[index + 1];
      sourceIndexes[index] = sourceIndexes[index + 1];
    }
    magnitudes[index] = magnitude;
    sourceIndexes[index] = sourceIndex;
  }
  for (let index = 0; index < starCount; index++) {
    const sourceIndex = sourceIndexes[index];
    if (sourceIndex === index) continue;
    for (let axis = 0; axis < 3; axis++) directions[3 * index + axis] = tile.directions[3 * sourceIndex + axis];
    colorIndexes[index] = tile.colorIndexes[sourceIndex];
  }

  return {
    bounds: tile.bounds,
    directions,
    magnitudes,
    colorIndexes,
    getObjectId: (starIndex) => tile.getObjectId(sourceIndexes[starIndex]),
    getProperName: (starIndex) => tile.getProperName(sourceIndexes[starIndex]),
    getShortDesignation: (starIndex) => tile.getShortDesignation(sourceIndexes[starIndex]),
  };
}

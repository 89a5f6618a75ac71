import { createPositionId } from "../positionIds";
import { getGridDirection, type GridTile } from "../skyGrid";
import type { StarTile } from "../types";
import { getPackedVector } from "./packedVectors";
import type { TychoTierSpec } from "./starTiers";

/**
 * A stored tile is a uint16 star count, then runs of stars of equal magnitude, brightest first. A run is a uint8
 * magnitude and a uint8 star count, then for each star uint16 u and v in the tile and, if the tier has colours, uint8 B−V.
 */
export const TYCHO_SCALES = {
  maxCoordinate: 0xffff,
  stepsPerMagnitude: 20,
  stepsPerColorIndex: 50,
  minColorIndex: -0.5,
} as const;

const getNoLabel = () => undefined;

export function decodeTychoTile(buffer: ArrayBuffer, spec: TychoTierSpec, { tileIndex, bounds }: GridTile): StarTile {
  const { maxCoordinate, stepsPerMagnitude, stepsPerColorIndex, minColorIndex } = TYCHO_SCALES;
  const { gridLevel, hasColors } = spec;
  const view = new DataView(buffer);
  const starCount = view.getUint16(0, true);
  const directions = new Float32Array(starCount * 3);
  const magnitudes = new Float32Array(starCount);
  const colorIndexes = new Float32Array(starCount);

  let offset = 2;
  let starIndex = 0;
  while (starIndex < starCount) {
    const magnitude = view.getUint8(offset) / stepsPerMagnitude;
    const runEndIndex = starIndex + view.getUint8(offset + 1);
    offset += 2;
    for (; starIndex < runEndIndex; starIndex++) {
      const u = view.getUint16(offset, true) / maxCoordinate;
      const v = view.getUint16(offset + 2, true) / maxCoordinate;
      directions.set(getGridDirection(gridLevel, tileIndex, u, v), starIndex * 3);
      magnitudes[starIndex] = magnitude;
      colorIndexes[starIndex] = hasColors ? view.getUint8(offset + 4) / stepsPerColorIndex + minColorIndex : NaN;
      offset += hasColors ? 5 : 4;
    }
  }
  return {
    bounds,
    directions,
    magnitudes,
    colorIndexes,
    getObjectId: (index) => createPositionId("star", getPackedVector(directions, index)),
    getProperName: getNoLabel,
    getShortDesignation: getNoLabel,
  };
}

import { getGridPosition } from "@/core/catalog/skyGrid";
import type { TychoTierSpec } from "@/core/catalog/stars/starTiers";
import { TYCHO_SCALES } from "@/core/catalog/stars/tychoTile";

import { writeAsset } from "../../buildContext";
import { getRowOffsets } from "../../towns/encodeColumns";
import { sortIntoTiles } from "../fileFormats";
import { groupBy } from "../groupBy";
import type { TychoStar } from "./tychoStars";

const { maxCoordinate, stepsPerMagnitude, stepsPerColorIndex, minColorIndex } = TYCHO_SCALES;

function encodeTile({ gridLevel, hasColors }: TychoTierSpec, stars: readonly TychoStar[]): Buffer {
  const fields: Buffer[] = [];
  /** Throws if `value` does not fit in `byteCount` bytes. */
  function appendInteger(value: number, byteCount: number): void {
    const field = Buffer.allocUnsafe(byteCount);
    field.writeUIntLE(Math.round(value), 0, byteCount);
    fields.push(field);
  }

  appendInteger(stars.length, 2);
  for (const [magnitudeCode, run] of groupBy(stars, (star) => Math.round(star.magnitude * stepsPerMagnitude))) {
    appendInteger(magnitudeCode, 1);
    appendInteger(run.length, 1);
    for (const { direction, colorIndexBV } of run) {
      const { u, v } = getGridPosition(direction, gridLevel);
      appendInteger(u * maxCoordinate, 2);
      appendInteger(v * maxCoordinate, 2);
      if (!hasColors) continue;
      if (colorIndexBV === undefined) throw new Error("A tier with hasColors has a star without colorIndexBV.");
      appendInteger((colorIndexBV - minColorIndex) * stepsPerColorIndex, 1);
    }
  }
  return Buffer.concat(fields);
}

/** `stars` must be sorted brightest first. */
export function writeTychoTier(spec: TychoTierSpec, stars: readonly TychoStar[]): void {
  const tiles = sortIntoTiles(stars, spec.gridLevel).tiles.map((tileStars) => encodeTile(spec, tileStars));
  const headerByteCount = (tiles.length + 1) * Uint32Array.BYTES_PER_ELEMENT;
  const tileOffsets = Uint32Array.from(getRowOffsets(tiles), (offset) => headerByteCount + offset);
  writeAsset(spec.assetPath, Buffer.concat([Buffer.from(tileOffsets.buffer), ...tiles]));
}

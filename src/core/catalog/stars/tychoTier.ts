import type { AssetReader } from "@/core/assetReader";

import { createPositionId } from "../positionIds";
import { getGridDirection, getTileCount, type GridTile } from "../skyGrid";
import { createLazyValue, type LazyValue, type ReadTracker } from "../storage/lazyValue";
import type { StarTile } from "../types";
import { getPackedVector } from "./packedVectors";
import type { StarTier, StarTierSpec } from "./starTiers";

/**
 * A tier file holds the uint32 first row of each tile and the row count, then one record for each star: uint16 u and v
 * in the tile, uint8 magnitude and uint8 B−V.
 */
export const TYCHO_RECORD = {
  byteCount: 6,
  maxCoordinate: 0xffff,
  stepsPerMagnitude: 20,
  stepsPerColorIndex: 50,
  minColorIndex: -0.5,
  unknownColorCode: 0xff,
} as const;

/** About 4 MB for the denser tier. */
const MAX_CACHED_TILE_COUNT = 768;

const getNoLabel = () => undefined;

function decodeTile(buffer: ArrayBuffer, gridLevel: number, { tileIndex, bounds }: GridTile): StarTile {
  const { byteCount, maxCoordinate, stepsPerMagnitude, stepsPerColorIndex, minColorIndex, unknownColorCode } =
    TYCHO_RECORD;
  const records = new DataView(buffer);
  const starCount = buffer.byteLength / byteCount;
  const directions = new Float32Array(starCount * 3);
  const magnitudes = new Float32Array(starCount);
  const colorIndexes = new Float32Array(starCount);
  for (let starIndex = 0; starIndex < starCount; starIndex++) {
    const offset = starIndex * byteCount;
    const u = records.getUint16(offset, true) / maxCoordinate;
    const v = records.getUint16(offset + 2, true) / maxCoordinate;
    const colorCode = records.getUint8(offset + 5);
    directions.set(getGridDirection(gridLevel, tileIndex, u, v), starIndex * 3);
    magnitudes[starIndex] = records.getUint8(offset + 4) / stepsPerMagnitude;
    colorIndexes[starIndex] = colorCode === unknownColorCode ? NaN : colorCode / stepsPerColorIndex + minColorIndex;
  }
  return {
    bounds,
    directions,
    magnitudes,
    colorIndexes,
    getObjectId: (starIndex) => createPositionId("star", getPackedVector(directions, starIndex)),
    getProperName: getNoLabel,
    getShortDesignation: getNoLabel,
  };
}

function selectTiles(tiles: readonly (StarTile | undefined)[], limitingMag: number): StarTile[] {
  return tiles.filter((tile): tile is StarTile => tile !== undefined && tile.magnitudes[0] <= limitingMag);
}

/** A tier of anonymous stars fixed at epoch J2000. It is read one tile at a time into a bounded cache. */
export function createTychoTier(reader: AssetReader, tracker: ReadTracker, spec: StarTierSpec): StarTier {
  const headerByteCount = (getTileCount(spec.gridLevel) + 1) * Uint32Array.BYTES_PER_ELEMENT;
  const lazyTileStarts = createLazyValue(
    async () => new Uint32Array(await reader.readBytes(spec.assetPath, { offset: 0, length: headerByteCount })),
  );
  /** By tile index, least recently used first. */
  const cache = new Map<number, LazyValue<StarTile>>();

  async function readTile(gridTile: GridTile): Promise<StarTile> {
    const tileStarts = await lazyTileStarts.load();
    const startRow = tileStarts[gridTile.tileIndex];
    const offset = headerByteCount + startRow * TYCHO_RECORD.byteCount;
    const length = (tileStarts[gridTile.tileIndex + 1] - startRow) * TYCHO_RECORD.byteCount;
    return decodeTile(await reader.readBytes(spec.assetPath, { offset, length }), spec.gridLevel, gridTile);
  }

  function getLazyTiles(gridTiles: readonly GridTile[]): LazyValue<StarTile>[] {
    const lazyTiles = gridTiles.map((gridTile) => {
      const lazyTile = cache.get(gridTile.tileIndex) ?? createLazyValue(() => readTile(gridTile));
      cache.delete(gridTile.tileIndex);
      cache.set(gridTile.tileIndex, lazyTile);
      return lazyTile;
    });
    // A query never evicts its own tiles, which would make every frame read them again.
    const capacity = Math.max(MAX_CACHED_TILE_COUNT, gridTiles.length);
    for (const tileIndex of cache.keys()) {
      if (cache.size <= capacity) break;
      cache.delete(tileIndex);
    }
    return lazyTiles;
  }

  return {
    spec,
    marginDeg: 0,
    getTiles(gridTiles, limitingMag) {
      const tiles = getLazyTiles(gridTiles).map((lazyTile) => lazyTile.get(tracker));
      return selectTiles(tiles, limitingMag);
    },
    async loadTiles(gridTiles, limitingMag) {
      const tiles = await Promise.all(getLazyTiles(gridTiles).map((lazyTile) => lazyTile.load()));
      return selectTiles(tiles, limitingMag);
    },
  };
}

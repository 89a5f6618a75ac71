import type { AssetReader } from "@/core/assetReader";

import { getTileCount, type GridTile } from "../skyGrid";
import { createLazyValue, type LazyValue, type ReadTracker } from "../storage/lazyValue";
import type { StarTile } from "../types";
import type { StarTier, TychoTierSpec } from "./starTiers";
import { decodeTychoTile } from "./tychoTile";

/** About 4 MB for the denser tier. */
const MAX_CACHED_TILE_COUNT = 768;

function selectTiles(tiles: readonly (StarTile | undefined)[], limitingMag: number): StarTile[] {
  return tiles.filter((tile): tile is StarTile => tile !== undefined && tile.magnitudes[0] <= limitingMag);
}

/**
 * A tier of anonymous stars fixed at epoch J2000. It is read one tile at a time into a bounded cache. Its file holds the
 * uint32 byte offset of each tile and the file's length, then the tiles.
 */
export function createTychoTier(reader: AssetReader, tracker: ReadTracker, spec: TychoTierSpec): StarTier {
  const headerByteCount = (getTileCount(spec.gridLevel) + 1) * Uint32Array.BYTES_PER_ELEMENT;
  const lazyTileOffsets = createLazyValue(
    async () => new Uint32Array(await reader.readBytes(spec.assetPath, { offset: 0, length: headerByteCount })),
  );
  /** By tile index, least recently used first. */
  const cache = new Map<number, LazyValue<StarTile>>();

  async function readTile(gridTile: GridTile): Promise<StarTile> {
    const tileOffsets = await lazyTileOffsets.load();
    const offset = tileOffsets[gridTile.tileIndex];
    const length = tileOffsets[gridTile.tileIndex + 1] - offset;
    return decodeTychoTile(await reader.readBytes(spec.assetPath, { offset, length }), spec, gridTile);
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
    getTiles(gridTiles, { limitingMag }) {
      const tiles = getLazyTiles(gridTiles).map((lazyTile) => lazyTile.get(tracker));
      return selectTiles(tiles, limitingMag);
    },
    async loadTiles(gridTiles, { limitingMag }) {
      const tiles = await Promise.all(getLazyTiles(gridTiles).map((lazyTile) => lazyTile.load()));
      return selectTiles(tiles, limitingMag);
    },
  };
}

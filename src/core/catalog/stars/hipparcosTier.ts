import type { AssetReader } from "@/core/assetReader";
import { RAD_PER_DEG } from "@/core/math/scalar";

import type { GridTile } from "../skyGrid";
import { createLazyValue, type ReadTracker } from "../storage/lazyValue";
import { createSectionReader } from "../storage/sectionFile";
import type { StarTile } from "../types";
import { formatStarId } from "./starKeys";
import { splitPairs } from "./splitPairs";
import type { StarTier, StarTierSpec, TierQuery } from "./starTiers";

/** The unit of `StarColumns.motions`: 0.5 milliarcseconds a year. */
export const MOTION_UNIT_RAD = (0.0005 / 3600) * RAD_PER_DEG;
/** Barnard's Star, the fastest, moves 0.58° between 2000 and either end of 1800–2200. */
const MOTION_MARGIN_DEG = 0.6;
/** A tile is recomputed when its fastest star is this far from where the tile has it. */
const MAX_DRIFT_RAD = (0.25 / 3600) * RAD_PER_DEG;

/** The sections of a tier file, in file order. Rows are sorted by tile and then by magnitude. */
export interface StarColumns {
  /** The first row of each tile, and the row count as a final element. */
  tileStarts: Uint32Array;
  /** The largest proper motion in each tile, in radians a year. */
  tileMaxMotions: Float32Array;
  starKeys: Uint32Array;
  /** x, y, z at epoch J2000. */
  directions: Float32Array;
  /** x, y, z. */
  motions: Int16Array;
  magnitudes: Float32Array;
  colorIndexes: Float32Array;
  /** How much fainter a star is without its companions, in steps of 1 / SPLIT_DIMMING_STEPS_PER_MAG. */
  splitDimmings: Uint8Array;
}

/** The text that the sky shows beside stars, by star key. */
export interface StarLabels {
  properNames: Record<number, string | undefined>;
  shortDesignations: Record<number, string | undefined>;
}

export interface HipparcosTier extends StarTier {
  loadColumns(): Promise<StarColumns>;
}

interface CachedTile {
  tile: StarTile;
  splitTile?: StarTile;
  minYears: number;
  maxYears: number;
}

function decodeColumns(buffer: ArrayBuffer): StarColumns {
  const readSection = createSectionReader(buffer);
  return {
    tileStarts: readSection(Uint32Array),
    tileMaxMotions: readSection(Float32Array),
    starKeys: readSection(Uint32Array),
    directions: readSection(Float32Array),
    motions: readSection(Int16Array),
    magnitudes: readSection(Float32Array),
    colorIndexes: readSection(Float32Array),
    splitDimmings: readSection(Uint8Array),
  };
}

function applyProperMotions(directions: Float32Array, motions: Int16Array, yearsSinceJ2000: number): Float32Array {
  const motionScale = MOTION_UNIT_RAD * yearsSinceJ2000;
  const { length } = directions;
  const moved = new Float32Array(length);
  for (let offset = 0; offset < length; offset += 3) {
    const x = directions[offset] + motions[offset] * motionScale;
    const y = directions[offset + 1] + motions[offset + 1] * motionScale;
    const z = directions[offset + 2] + motions[offset + 2] * motionScale;
    const norm = Math.sqrt(x * x + y * y + z * z);
    moved[offset] = x / norm;
    moved[offset + 1] = y / norm;
    moved[offset + 2] = z / norm;
  }
  return moved;
}

function createCachedTile(columns: StarColumns, labels: StarLabels, gridTile: GridTile, years: number): CachedTile {
  const { tileIndex, bounds } = gridTile;
  const startRow = columns.tileStarts[tileIndex];
  const endRow = columns.tileStarts[tileIndex + 1];
  const tile: StarTile = {
    bounds: { center: bounds.center, radiusDeg: bounds.radiusDeg + MOTION_MARGIN_DEG },
    directions: applyProperMotions(
      columns.directions.subarray(startRow * 3, endRow * 3),
      columns.motions.subarray(startRow * 3, endRow * 3),
      years,
    ),
    magnitudes: columns.magnitudes.subarray(startRow, endRow),
    colorIndexes: columns.colorIndexes.subarray(startRow, endRow),
    getObjectId: (starIndex) => formatStarId(columns.starKeys[startRow + starIndex]),
    getProperName: (starIndex) => labels.properNames[columns.starKeys[startRow + starIndex]],
    getShortDesignation: (starIndex) => labels.shortDesignations[columns.starKeys[startRow + starIndex]],
  };
  const validYears = MAX_DRIFT_RAD / columns.tileMaxMotions[tileIndex];
  return { tile, minYears: years - validYears, maxYears: years + validYears };
}

/** A tier of stars with HIP numbers and proper motions. Its file is read whole and stays in memory. */
export function createHipparcosTier(
  reader: AssetReader,
  tracker: ReadTracker,
  spec: StarTierSpec,
  loadLabels: () => Promise<StarLabels>,
): HipparcosTier {
  const lazyData = createLazyValue(async () => {
    const [buffer, labels] = await Promise.all([reader.readBytes(spec.assetPath), loadLabels()]);
    return { columns: decodeColumns(buffer), labels };
  });
  const cachedTiles: (CachedTile | undefined)[] = [];

  function getTiles(gridTiles: readonly GridTile[], query: TierQuery): StarTile[] {
    const { limitingMag, yearsSinceJ2000: years, arePairsSplit } = query;
    const data = lazyData.get(tracker);
    if (!data) return [];
    const { columns, labels } = data;
    const { tileStarts, magnitudes, splitDimmings } = columns;
    const tiles: StarTile[] = [];
    for (const gridTile of gridTiles) {
      const { tileIndex } = gridTile;
      const startRow = tileStarts[tileIndex];
      const endRow = tileStarts[tileIndex + 1];
      if (startRow === endRow || magnitudes[startRow] > limitingMag) continue;
      let cached = cachedTiles[tileIndex];
      if (!cached || years < cached.minYears || years > cached.maxYears) {
        cached = createCachedTile(columns, labels, gridTile, years);
        cachedTiles[tileIndex] = cached;
      }
      if (arePairsSplit) {
        cached.splitTile ??= splitPairs(cached.tile, splitDimmings.subarray(startRow, endRow));
        tiles.push(cached.splitTile);
      } else {
        tiles.push(cached.tile);
      }
    }
    return tiles;
  }

  return {
    spec,
    marginDeg: MOTION_MARGIN_DEG,
    getTiles,
    async loadTiles(gridTiles, query) {
      await lazyData.load();
      return getTiles(gridTiles, query);
    },
    loadColumns: async () => (await lazyData.load()).columns,
  };
}

import type { GridTile } from "../skyGrid";
import type { StarTile } from "../types";

/** One file of stars, with magnitudes above `minMag` and up to `maxMag`, tiled at `gridLevel`. */
export interface StarTierSpec {
  assetPath: string;
  gridLevel: number;
  minMag: number;
  maxMag: number;
}

export interface TychoTierSpec extends StarTierSpec {
  hasColors: boolean;
}

export interface TierQuery {
  limitingMag: number;
  yearsSinceJ2000: number;
  /** Whether companions are drawn too, so that a primary's magnitude must exclude their light. */
  arePairsSplit: boolean;
}

export interface StarTier {
  spec: StarTierSpec;
  /** How far a star can lie outside the bounds of its grid tile. */
  marginDeg: number;
  /** Returns the tiles in memory that hold a star as bright as `limitingMag`, and starts reading the missing ones. */
  getTiles(gridTiles: readonly GridTile[], query: TierQuery): StarTile[];
  loadTiles(gridTiles: readonly GridTile[], query: TierQuery): Promise<StarTile[]>;
}

/** The first tier is read at launch. */
export const MAIN_TIER_SPECS: readonly StarTierSpec[] = [
  { assetPath: "catalog/stars_bright.bin", gridLevel: 2, minMag: -Infinity, maxMag: 7 },
  { assetPath: "catalog/stars_medium.bin", gridLevel: 3, minMag: 7, maxMag: 8 },
  { assetPath: "catalog/stars_faint.bin", gridLevel: 3, minMag: 8, maxMag: Infinity },
];

/** The fainter components of the double stars that Hipparcos lists under one number. */
export const COMPANION_TIER_SPEC: StarTierSpec = {
  assetPath: "catalog/stars_companions.bin",
  gridLevel: 3,
  minMag: -Infinity,
  maxMag: Infinity,
};

export const TYCHO_TIER_SPECS: readonly TychoTierSpec[] = [
  { assetPath: "catalog/tycho_bright.bin", gridLevel: 5, minMag: -Infinity, maxMag: 10.5, hasColors: true },
  { assetPath: "catalog/tycho_faint.bin", gridLevel: 5, minMag: 10.5, maxMag: 12, hasColors: false },
];

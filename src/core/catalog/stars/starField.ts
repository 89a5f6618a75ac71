import { findGridTiles, type GridTile } from "../skyGrid";
import type { Catalog, StarQuery, StarTile } from "../types";
import type { StarTier, TierQuery } from "./starTiers";

/** Returns the tiers that can hold a star as bright as `limitingMag`, each with its grid tiles in the queried region. */
function cullTiers(tiers: readonly StarTier[], query: StarQuery, limitingMag: number) {
  const culledTiers: { tier: StarTier; gridTiles: GridTile[] }[] = [];
  for (const tier of tiers) {
    if (limitingMag <= tier.spec.minMag) continue;
    const sameGrid = culledTiers.find(
      (culled) => culled.tier.spec.gridLevel === tier.spec.gridLevel && culled.tier.marginDeg === tier.marginDeg,
    );
    const gridTiles = sameGrid?.gridTiles ?? findGridTiles(query.region, tier.spec.gridLevel, tier.marginDeg);
    culledTiers.push({ tier, gridTiles });
  }
  return culledTiers;
}

function createTierQuery({ deepLimitingMag, yearsSinceJ2000 }: StarQuery, limitingMag: number): TierQuery {
  return { limitingMag, yearsSinceJ2000, arePairsSplit: deepLimitingMag > -Infinity };
}

function getTiles(tiers: readonly StarTier[], query: StarQuery, limitingMag: number): StarTile[] {
  const tiles: StarTile[] = [];
  for (const { tier, gridTiles } of cullTiers(tiers, query, limitingMag)) {
    tiles.push(...tier.getTiles(gridTiles, createTierQuery(query, limitingMag)));
  }
  return tiles;
}

async function loadTiles(tiers: readonly StarTier[], query: StarQuery, limitingMag: number): Promise<StarTile[]> {
  const reads = cullTiers(tiers, query, limitingMag).map(({ tier, gridTiles }) =>
    tier.loadTiles(gridTiles, createTierQuery(query, limitingMag)),
  );
  return (await Promise.all(reads)).flat();
}

export function createStarField(
  mainTiers: readonly StarTier[],
  deepTiers: readonly StarTier[],
): Pick<Catalog, "getStarTiles" | "loadStarTiles"> {
  return {
    getStarTiles: (query) => ({
      main: getTiles(mainTiers, query, query.limitingMag),
      deep: getTiles(deepTiers, query, query.deepLimitingMag),
    }),
    async loadStarTiles(query) {
      const [main, deep] = await Promise.all([
        loadTiles(mainTiers, query, query.limitingMag),
        loadTiles(deepTiers, query, query.deepLimitingMag),
      ]);
      return { main, deep };
    },
  };
}

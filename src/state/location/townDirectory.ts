import type { AssetReader } from "@/core/assetReader";
import { createLazyValue } from "@/core/catalog/storage/lazyValue";
import type { Position } from "@/core/locations/position";
import type { Town } from "@/core/locations/town";
import { describePosition, loadTownIndex, type PositionDescription } from "@/core/locations/townIndex";

/** The town index, loaded on first use. */
export interface TownDirectory {
  searchTowns(query: string): Promise<Town[]>;
  /** Never rejects: if the index cannot be read, the position is named by its coordinates. */
  describePosition(position: Position): Promise<PositionDescription>;
}

export function createTownDirectory(assets: AssetReader): TownDirectory {
  const { load: loadIndex } = createLazyValue(() => loadTownIndex(assets));

  return {
    searchTowns: async (query) => (await loadIndex()).searchTowns(query),
    async describePosition({ latDeg, lonDeg }) {
      return describePosition(await loadIndex().catch(() => null), latDeg, lonDeg);
    },
  };
}

import type { AssetReader } from "@/core/assetReader";

import { CATALOG_ASSET_PATHS } from "./storage/assetPaths";
import { createLazyJson } from "./storage/lazyAssets";
import type { Catalog, DeepSkyObject, SkyObject, Star } from "./types";

/** The object ids of the lists that the data build selects. */
export interface CollectionIds {
  notableDeepSkyIds: string[];
  brightStarIds: string[];
  doubleStarIds: string[];
  highlightsByConstellationId: Record<string, { starIds: string[]; deepSkyIds: string[] }>;
}

export function createCollections(
  reader: AssetReader,
  loadObjectById: (id: string) => Promise<SkyObject | undefined>,
): Pick<Catalog, "loadNotableDeepSkyObjects" | "loadNotableStars" | "loadConstellationHighlights"> {
  const lazyIds = createLazyJson<CollectionIds>(reader, CATALOG_ASSET_PATHS.collections);

  async function loadStars(ids: string[]): Promise<Star[]> {
    return (await Promise.all(ids.map(loadObjectById))).filter((object) => object?.type === "star");
  }

  async function loadDeepSkyObjects(ids: string[]): Promise<DeepSkyObject[]> {
    return (await Promise.all(ids.map(loadObjectById))).filter((object) => object?.type === "deepSky");
  }

  return {
    loadNotableDeepSkyObjects: async () => loadDeepSkyObjects((await lazyIds.load()).notableDeepSkyIds),
    async loadNotableStars() {
      const { brightStarIds, doubleStarIds } = await lazyIds.load();
      return { brightStars: await loadStars(brightStarIds), doubleStars: await loadStars(doubleStarIds) };
    },
    async loadConstellationHighlights(constellation) {
      const { starIds, deepSkyIds } = (await lazyIds.load()).highlightsByConstellationId[constellation.id];
      return { stars: await loadStars(starIds), deepSkyObjects: await loadDeepSkyObjects(deepSkyIds) };
    },
  };
}

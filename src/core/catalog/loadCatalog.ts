import type { AssetReader } from "@/core/assetReader";
import { createSearch } from "@/core/search/createSearch";

import { createCollections } from "./collections";
import { decodeDeepSkyRow, type DeepSkyRow } from "./deepSky/deepSkyRow";
import { createDeepSkyStore } from "./deepSky/deepSkyStore";
import { createSkyPoint, parsePositionId } from "./positionIds";
import { SOLAR_SYSTEM_OBJECTS } from "./solarSystem";
import { createHipparcosStarLoader } from "./stars/hipparcosStars";
import { createHipparcosTier, type StarLabels } from "./stars/hipparcosTier";
import { loadTychoStar } from "./stars/loadTychoStar";
import { createStarField } from "./stars/starField";
import { readStarIndex } from "./stars/starIndex";
import { parseStarId } from "./stars/starKeys";
import { COMPANION_TIER_SPEC, MAIN_TIER_SPECS, TYCHO_TIER_SPECS } from "./stars/starTiers";
import { createTychoTier } from "./stars/tychoTier";
import { CATALOG_ASSET_PATHS } from "./storage/assetPaths";
import { createLazyJson } from "./storage/lazyAssets";
import { createLazyValue, createReadTracker } from "./storage/lazyValue";
import type { Asterism, Boundary, Catalog, Constellation, SkyObject } from "./types";

/** Everything that the first frame needs besides the brightest star tier. */
export interface LaunchData {
  constellations: Constellation[];
  starLabels: StarLabels;
  /** Sorted by descending `maxFovDeg`. */
  deepSkyRows: DeepSkyRow[];
}

/** Reads the launch data and the brightest star tier. The catalogue reads every other file on first use. */
export async function loadCatalog(reader: AssetReader): Promise<Catalog> {
  const tracker = createReadTracker();
  const lazyLaunchData = createLazyJson<LaunchData>(reader, CATALOG_ASSET_PATHS.launch);
  const loadLabels = async () => (await lazyLaunchData.load()).starLabels;

  const mainTiers = MAIN_TIER_SPECS.map((spec) => createHipparcosTier(reader, tracker, spec, loadLabels));
  const companionTier = createHipparcosTier(reader, tracker, COMPANION_TIER_SPEC, loadLabels);
  const tychoTiers = TYCHO_TIER_SPECS.map((spec) => createTychoTier(reader, tracker, spec));
  const lazyStarIndex = createLazyValue(() => readStarIndex(reader));
  const loadHipparcosStar = createHipparcosStarLoader(reader, lazyStarIndex, mainTiers, companionTier);

  const [{ constellations, deepSkyRows }] = await Promise.all([lazyLaunchData.load(), mainTiers[0].loadColumns()]);
  const launchDeepSkyObjects = deepSkyRows.map(decodeDeepSkyRow);
  const deepSkyStore = createDeepSkyStore(reader, tracker, launchDeepSkyObjects);
  const lazyAsterisms = createLazyJson<Asterism[]>(reader, CATALOG_ASSET_PATHS.asterisms);
  const lazyBoundaries = createLazyJson<Boundary[]>(reader, CATALOG_ASSET_PATHS.boundaries);
  const launchObjectsById = new Map<string, SkyObject>(
    [...SOLAR_SYSTEM_OBJECTS, ...constellations, ...launchDeepSkyObjects].map((object) => [object.id, object]),
  );

  async function loadObjectById(id: string): Promise<SkyObject | undefined> {
    if (launchObjectsById.has(id)) return launchObjectsById.get(id);
    const starId = parseStarId(id);
    if (starId) return loadHipparcosStar(starId.hipNumber, starId.componentIndex);
    const starPosition = parsePositionId("star", id);
    if (starPosition) return loadTychoStar(tychoTiers, starPosition);
    const pointPosition = parsePositionId("point", id);
    if (pointPosition) return createSkyPoint(pointPosition);
    if (id.startsWith("ast-")) return (await lazyAsterisms.load()).find((asterism) => asterism.id === id);
    return deepSkyStore.loadObject(id);
  }

  const { search, loadObjectByName } = createSearch(reader, lazyStarIndex, loadObjectById);

  return {
    constellations,
    getAsterisms: () => lazyAsterisms.get(tracker) ?? [],
    getBoundaries: () => lazyBoundaries.get(tracker) ?? [],
    getDeepSkyObjects: deepSkyStore.getObjects,
    ...createStarField(mainTiers, [companionTier, ...tychoTiers]),
    ...createCollections(reader, loadObjectById),
    loadObject: async (idOrName) => (await loadObjectById(idOrName)) ?? loadObjectByName(idOrName),
    search,
    resetFailedReads: tracker.resetFailedReads,
    isLoading: tracker.isLoading,
    subscribe: tracker.subscribe,
  };
}

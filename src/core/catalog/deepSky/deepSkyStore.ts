import type { AssetReader } from "@/core/assetReader";
import { RAD_PER_DEG } from "@/core/math/scalar";
import type { Cone } from "@/core/math/vector";

import { findGridTiles } from "../skyGrid";
import { CATALOG_ASSET_PATHS } from "../storage/assetPaths";
import { createLazyText } from "../storage/lazyAssets";
import { createLazyValue, type ReadTracker } from "../storage/lazyValue";
import { findValue, getValueAtOffset } from "../storage/lineTable";
import { createSectionReader } from "../storage/sectionFile";
import type { Catalog, DeepSkyObject } from "../types";
import { decodeDeepSkyRow } from "./deepSkyRow";

/**
 * An object is tiled by its centre in the first tier that allows both its `maxFovDeg` and its radius. The objects that
 * fit no tier are in the launch data.
 */
export const DEEP_SKY_TIER_SPECS = [
  { gridLevel: 5, maxFovDeg: 7, maxRadiusDeg: 0.1 },
  { gridLevel: 3, maxFovDeg: 30, maxRadiusDeg: 1.5 },
] as const;

export function getDeepSkyRadiusDeg(object: DeepSkyObject): number {
  return (object.majorAxisArcmin ?? 0) / 120;
}

/** `candidates` must be sorted by descending `maxFovDeg`. */
function appendVisibleObjects(
  output: DeepSkyObject[],
  candidates: readonly DeepSkyObject[],
  region: Cone<"j2000">,
  fovDeg: number,
): void {
  const { center, radiusDeg } = region;
  for (const object of candidates) {
    if (object.maxFovDeg < fovDeg) return;
    const { direction } = object.target;
    const cosSeparation = center[0] * direction[0] + center[1] * direction[1] + center[2] * direction[2];
    const reachDeg = radiusDeg + getDeepSkyRadiusDeg(object);
    if (reachDeg >= 180 || cosSeparation >= Math.cos(reachDeg * RAD_PER_DEG)) output.push(object);
  }
}

/** `launchObjects` must be sorted by descending `maxFovDeg`. */
export function createDeepSkyStore(
  reader: AssetReader,
  tracker: ReadTracker,
  launchObjects: readonly DeepSkyObject[],
): { getObjects: Catalog["getDeepSkyObjects"]; loadObject(id: string): Promise<DeepSkyObject | undefined> } {
  const lazyRowTable = createLazyText(reader, CATALOG_ASSET_PATHS.deepSkyRows);

  /** For each tier, a function that decodes a tile on first use. */
  const lazyTileGetters = createLazyValue(async () => {
    const [rowTable, buffer] = await Promise.all([
      lazyRowTable.load(),
      reader.readBytes(CATALOG_ASSET_PATHS.deepSkyTiles),
    ]);
    const decodeLine = (lineOffset: number) => decodeDeepSkyRow(JSON.parse(getValueAtOffset(rowTable, lineOffset)));
    const readSection = createSectionReader(buffer);
    return DEEP_SKY_TIER_SPECS.map(() => {
      const tileStarts = readSection(Uint32Array);
      const lineOffsets = readSection(Uint32Array);
      const tiles: DeepSkyObject[][] = [];
      return function getTile(tileIndex: number): DeepSkyObject[] {
        tiles[tileIndex] ??= Array.from(
          lineOffsets.subarray(tileStarts[tileIndex], tileStarts[tileIndex + 1]),
          decodeLine,
        );
        return tiles[tileIndex];
      };
    });
  });

  function getObjects(region: Cone<"j2000">, fovDeg: number): DeepSkyObject[] {
    const objects: DeepSkyObject[] = [];
    appendVisibleObjects(objects, launchObjects, region, fovDeg);
    for (let tierIndex = DEEP_SKY_TIER_SPECS.length - 1; tierIndex >= 0; tierIndex--) {
      const { gridLevel, maxFovDeg, maxRadiusDeg } = DEEP_SKY_TIER_SPECS[tierIndex];
      const getTile = fovDeg <= maxFovDeg && lazyTileGetters.get(tracker)?.[tierIndex];
      if (!getTile) break;
      for (const { tileIndex } of findGridTiles(region, gridLevel, maxRadiusDeg)) {
        appendVisibleObjects(objects, getTile(tileIndex), region, fovDeg);
      }
    }
    return objects;
  }

  async function loadObject(id: string): Promise<DeepSkyObject | undefined> {
    const rowJson = findValue(await lazyRowTable.load(), id);
    return rowJson === undefined ? undefined : decodeDeepSkyRow(JSON.parse(rowJson));
  }

  return { getObjects, loadObject };
}

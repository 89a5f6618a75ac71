import { getPackedVector } from "@/core/catalog/stars/packedVectors";
import { createDirection, getSeparationDeg } from "@/core/math/vector";

import { fileAssetReader } from "../../../scripts/support/fileAssetReader";

export const WHOLE_SKY = { center: [0, 0, 1], radiusDeg: 180 };

export const createRegion = (raDeg, decDeg, radiusDeg) => ({ center: createDirection(raDeg, decDeg), radiusDeg });

export function createQuery(region, overrides = {}) {
  return { region, limitingMag: 12, deepLimitingMag: 12, yearsSinceJ2000: 0, ...overrides };
}

export function createSpyReader() {
  return { readBytes: jest.fn(fileAssetReader.readBytes), readText: jest.fn(fileAssetReader.readText) };
}

export async function waitUntilLoaded(catalog) {
  while (catalog.isLoading()) await new Promise(setImmediate);
}

/** Returns the stars of every tier that lie inside the queried region. */
export async function loadStarsInRegion(catalog, query) {
  const { main, deep } = await catalog.loadStarTiles(query);
  return [...main, ...deep]
    .flatMap((tile) =>
      Array.from(tile.magnitudes, (magnitude, starIndex) => ({
        tile,
        starIndex,
        magnitude,
        direction: getPackedVector(tile.directions, starIndex),
      })),
    )
    .filter(({ direction }) => getSeparationDeg(direction, query.region.center) <= query.region.radiusDeg)
    .map((star) => ({ ...star, id: star.tile.getObjectId(star.starIndex) }));
}

import { getSeparationDeg, normalizeVector, type Vector } from "@/core/math/vector";

import { NAMED_POSITIONS } from "../namedPositions";
import { formatPositionDesignation } from "../positionIds";
import { findGridTiles } from "../skyGrid";
import type { Star } from "../types";
import { createStar } from "./createStar";
import { getPackedVector } from "./packedVectors";
import type { StarTier, TierQuery } from "./starTiers";

/** An id rounds the position by up to 0.9″, and the tiers' stars are at least 3″ apart, so at most one star matches. */
const MATCH_RADIUS_DEG = 1.4 / 3600;
const ALL_STARS_QUERY: TierQuery = { limitingMag: Infinity, yearsSinceJ2000: 0, arePairsSplit: true };

/** Returns the star at `position`, the direction that its id encodes. */
export async function loadTychoStar(tiers: readonly StarTier[], position: Vector<"j2000">): Promise<Star | undefined> {
  const region = { center: position, radiusDeg: MATCH_RADIUS_DEG };
  for (const tier of tiers) {
    for (const tile of await tier.loadTiles(findGridTiles(region, tier.spec.gridLevel, 0), ALL_STARS_QUERY)) {
      const starIndex = tile.magnitudes.findIndex(
        (_, index) => getSeparationDeg(position, getPackedVector(tile.directions, index)) <= MATCH_RADIUS_DEG,
      );
      if (starIndex < 0) continue;
      const direction = getPackedVector(tile.directions, starIndex);
      const star = createStar({
        id: tile.getObjectId(starIndex),
        name: `Star ${formatPositionDesignation(direction)}`,
        target: { kind: "fixed", direction: normalizeVector(direction) },
        magnitude: tile.magnitudes[starIndex],
        colorIndexBV: tile.colorIndexes[starIndex],
      });
      return { ...star, ...NAMED_POSITIONS.get(star.id) };
    }
  }
  return undefined;
}

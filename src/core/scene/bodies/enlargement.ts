import { clampNumber } from "@/core/math/scalar";

import type { SceneContext } from "../types";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";
import type { PlacedBody } from "./placeBodies";

/** In wide fields the Sun and Moon are drawn with about this radius, in layout points. */
const READABLE_RADIUS = 13;
const MEAN_RADIUS_DEG = 0.265;

/** The Moon shrinks to keep this distance from a bright neighbour, but not below `MIN_MOON_RADIUS`. */
const NEIGHBOR_GAP = 4;
const MIN_MOON_RADIUS = 6;

/** Once the discs have parted, the gap between them opens at this fraction of the true rate until the Moon is in place. */
const GAP_RATE = 0.3;

/** Returns the factor for both the Sun and the Moon, which keeps the ratio of their sizes true. */
export function getEnlargement({ projection }: SceneContext): number {
  return Math.max(1, READABLE_RADIUS / (MEAN_RADIUS_DEG * projection.pointsPerDeg));
}

export function getDrawnRadius({ trueRadius, enlargement }: PlacedBody): number {
  return trueRadius * enlargement;
}

/**
 * Enlarges the Moon without faking an eclipse or an occultation. Beside the Sun its offset is enlarged too, so the
 * discs overlap exactly as the true ones do. Elsewhere it shrinks away from `neighbors`, which it does not truly cover.
 */
export function enlargeMoon(
  moon: PlacedBody,
  enlargement: number,
  sun: PlacedBody | undefined,
  neighbors: readonly ScreenPoint[],
): PlacedBody {
  if (sun) {
    const distance = getScreenDistance(sun, moon);
    const contactDistance = sun.trueRadius + moon.trueRadius;
    const partedDistance = enlargement * contactDistance + GAP_RATE * (distance - contactDistance);
    const offsetFactor = distance <= contactDistance ? enlargement : partedDistance / distance;
    if (offsetFactor > 1) {
      const x = sun.x + (moon.x - sun.x) * offsetFactor;
      const y = sun.y + (moon.y - sun.y) * offsetFactor;
      return { ...moon, x, y, enlargement };
    }
  }
  const freeRadius = Math.min(...neighbors.map((neighbor) => getScreenDistance(moon, neighbor) - NEIGHBOR_GAP));
  return { ...moon, enlargement: clampNumber(Math.max(MIN_MOON_RADIUS, freeRadius) / moon.trueRadius, 1, enlargement) };
}

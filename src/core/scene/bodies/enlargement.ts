import { clampNumber } from "@/core/math/scalar";

import type { SceneContext } from "../types";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";
import type { PlacedBody } from "./placeBodies";

/** In wide fields the Sun and Moon are drawn with about this radius, in layout points. */
const READABLE_RADIUS = 13;
const MEAN_RADIUS_DEG = 0.265;

/** An enlarged disc shrinks to keep this distance from a bright neighbour, but not below `MIN_RADIUS`. */
const NEIGHBOR_GAP = 6;
const MIN_RADIUS = 6;

/** Once the discs have parted, the gap between them opens at this fraction of the true rate until the Moon is in place. */
const GAP_RATE = 0.3;

/** Returns the factor that makes the Sun and Moon readable. It is 1 in fields narrower than about 17°. */
export function getMaxEnlargement({ projection }: SceneContext): number {
  return Math.max(1, READABLE_RADIUS / (MEAN_RADIUS_DEG * projection.pointsPerDeg));
}

export function getDrawnRadius({ trueRadius, enlargement }: PlacedBody): number {
  return trueRadius * enlargement;
}

/** Enlarges the Sun or the Moon as far as it can without covering any of `neighbors`. */
export function enlargeBody(body: PlacedBody, maxEnlargement: number, neighbors: readonly ScreenPoint[]): PlacedBody {
  const freeRadius = Math.min(...neighbors.map((neighbor) => getScreenDistance(body, neighbor) - NEIGHBOR_GAP));
  return { ...body, enlargement: clampNumber(Math.max(MIN_RADIUS, freeRadius) / body.trueRadius, 1, maxEnlargement) };
}

/** Returns `point` with its offset from `center` multiplied by `factor`. */
export function scaleOffset(point: ScreenPoint, center: ScreenPoint, factor: number): ScreenPoint {
  return { x: center.x + (point.x - center.x) * factor, y: center.y + (point.y - center.y) * factor };
}

/**
 * Enlarges both the new Moon and its offset by the factor of `sun`, so that the discs overlap exactly as the true ones
 * do. Returns undefined when the Moon is far enough from the Sun to stay in its true place.
 */
export function enlargeMoonWithSun(moon: PlacedBody, sun: PlacedBody): PlacedBody | undefined {
  const { enlargement } = sun;
  const distance = getScreenDistance(sun, moon);
  const contactDistance = sun.trueRadius + moon.trueRadius;
  const partedDistance = enlargement * contactDistance + GAP_RATE * (distance - contactDistance);
  const offsetFactor = distance <= contactDistance ? enlargement : partedDistance / distance;
  return offsetFactor > 1 ? { ...moon, ...scaleOffset(moon, sun, offsetFactor), enlargement } : undefined;
}

import { convertApparentToJ2000 } from "@/core/astro/observation";
import type { StarTile } from "@/core/catalog/types";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { getDotProduct, type Cone } from "@/core/math/vector";

import { PATH_UNITS_PER_POINT } from "../pathData";
import { getRefractionOffset } from "../refractionTable";
import type { SceneContext } from "../types";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";
import { createStarProjection, type StarProjection } from "./starProjection";

/** Stars this many path units outside the viewport still count as visible, so that glows do not pop at the edges. */
const SCREEN_MARGIN = 12 * PATH_UNITS_PER_POINT;

/** A tile whose stars' refraction differs by less than this many points is refracted as a whole. */
const MAX_REFRACTION_ERROR = 0.15;

/** Refraction raises nothing from below this sine of the geometric altitude. */
const SIN_LOWEST_VISIBLE_ALT = -0.011;
/** Above every result of `getRefractionOffset`. */
const MAX_REFRACTION_OFFSET = 0.013;

/** `column` and `row` are the position in whole path units. `magnitude` includes extinction. */
export type StarVisitor = (column: number, row: number, magnitude: number, tile: StarTile, starIndex: number) => void;

export interface VisibleStar extends ScreenPoint {
  objectId: string;
  magnitude: number;
}

interface StarTraversal {
  context: SceneContext;
  region: Cone<"j2000">;
  starProjection: StarProjection;
  visitStar: StarVisitor;
}

function getMinSinAlt({ groundOpacity }: SceneContext): number {
  return groundOpacity === 1 ? SIN_LOWEST_VISIBLE_ALT : -Infinity;
}

/** A binary search of the ascending `magnitudes`. */
function countStarsWithinLimit(magnitudes: Float32Array, limitingMag: number): number {
  let low = 0;
  let high = magnitudes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (magnitudes[middle] <= limitingMag) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * `tileOffset` is the refraction offset of the whole tile, or undefined if each star needs its own. Without a JIT
 * compiler this loop is half the cost of a frame, so the values that every star needs are in local variables.
 */
function visitTileStars(
  tile: StarTile,
  limitingMag: number,
  tileOffset: number | undefined,
  traversal: StarTraversal,
): void {
  const { directions, magnitudes } = tile;
  const { context, region, starProjection, visitStar } = traversal;
  const { right, down, forward, vertical, centerColumn, centerRow } = starProjection;
  const { x: rightX, y: rightY, z: rightZ } = right;
  const { x: downX, y: downY, z: downZ } = down;
  const { x: forwardX, y: forwardY, z: forwardZ } = forward;
  const { getExtinctionMag } = context.dimming;
  const minSinAlt = getMinSinAlt(context);
  const maxColumnOffset = centerColumn + SCREEN_MARGIN;
  const maxRowOffset = centerRow + SCREEN_MARGIN;
  // The denominator is at most about 2, so the numerator alone rules out most stars beside the viewport.
  const maxRight = (2 + MAX_REFRACTION_OFFSET) * maxColumnOffset + MAX_REFRACTION_OFFSET * Math.abs(right.zenith);
  const minRight = -maxRight;

  const baseRight = right.aberration + (tileOffset ?? 0) * right.zenith;
  const baseDown = down.aberration + (tileOffset ?? 0) * down.zenith;
  const baseDenominator = 1 + forward.aberration + (tileOffset ?? 0) * forward.zenith;

  // Most stars of a tile that is larger than the region lie outside it, and two coordinates rule them out.
  const isLargerThanRegion = tile.bounds.radiusDeg > region.radiusDeg;
  const regionRadius = region.radiusDeg * RAD_PER_DEG;
  const minStarX = region.center[0] - regionRadius;
  const maxStarX = region.center[0] + regionRadius;
  const minStarY = region.center[1] - regionRadius;
  const maxStarY = region.center[1] + regionRadius;

  const starCount = countStarsWithinLimit(magnitudes, limitingMag);
  for (let starIndex = 0; starIndex < starCount; starIndex++) {
    const vectorIndex = 3 * starIndex;
    const starX = directions[vectorIndex];
    if (isLargerThanRegion && (starX < minStarX || starX > maxStarX)) continue;
    const starY = directions[vectorIndex + 1];
    if (isLargerThanRegion && (starY < minStarY || starY > maxStarY)) continue;
    const starZ = directions[vectorIndex + 2];

    let starRight = baseRight + rightX * starX + rightY * starY + rightZ * starZ;
    if (starRight < minRight || starRight > maxRight) continue;
    let starDown = baseDown;
    let extinctionMag = 0;
    let denominator = baseDenominator + forwardX * starX + forwardY * starY + forwardZ * starZ;
    if (tileOffset === undefined) {
      const sinAlt = vertical.aberration + vertical.x * starX + vertical.y * starY + vertical.z * starZ;
      if (sinAlt < minSinAlt) continue;
      const offset = getRefractionOffset(sinAlt);
      starRight += offset * right.zenith;
      starDown += offset * down.zenith;
      denominator += offset * forward.zenith;
      if (getExtinctionMag) {
        extinctionMag = getExtinctionMag(sinAlt + offset);
        if (magnitudes[starIndex] + extinctionMag > limitingMag) continue;
      }
    }

    const columnOffset = (starRight / denominator) | 0;
    if (columnOffset < -maxColumnOffset || columnOffset > maxColumnOffset) continue;
    const rowOffset = ((starDown + downX * starX + downY * starY + downZ * starZ) / denominator) | 0;
    if (rowOffset < -maxRowOffset || rowOffset > maxRowOffset) continue;
    visitStar(
      centerColumn + columnOffset,
      centerRow + rowOffset,
      magnitudes[starIndex] + extinctionMag,
      tile,
      starIndex,
    );
  }
}

function visitTile(tile: StarTile, limitingMag: number, traversal: StarTraversal): void {
  const { projection, sky } = traversal.context;
  const centerSinAlt = getDotProduct(sky.j2000ToHorizon[2], tile.bounds.center);
  const sinAltSpread = tile.bounds.radiusDeg * RAD_PER_DEG;
  if (centerSinAlt + sinAltSpread < getMinSinAlt(traversal.context) || !projection.isConeVisible(tile.bounds)) return;

  const lowestSinAlt = centerSinAlt - sinAltSpread;
  const centerOffset = getRefractionOffset(centerSinAlt);
  const isRefractedAsOne =
    traversal.context.dimming.getExtinctionMag === undefined &&
    lowestSinAlt > 0 &&
    ((getRefractionOffset(lowestSinAlt) - centerOffset) * projection.focalLength) / 2 <= MAX_REFRACTION_ERROR;
  visitTileStars(tile, limitingMag, isRefractedAsOne ? centerOffset : undefined, traversal);
}

/** Calls `visitStar` for each star in or near `region` that is on screen, within the limit and not behind the ground. */
export function visitVisibleStars(context: SceneContext, region: Cone<"j2000">, visitStar: StarVisitor): void {
  const { limitingMag, deepLimitingMag } = context.starScale;
  const { yearsSinceJ2000 } = context.sky;
  const tiles = context.catalog.getStarTiles({ region, limitingMag, deepLimitingMag, yearsSinceJ2000 });
  const traversal = { context, region, starProjection: createStarProjection(context), visitStar };
  for (const tile of tiles.main) visitTile(tile, limitingMag, traversal);
  for (const tile of tiles.deep) visitTile(tile, deepLimitingMag, traversal);
}

/** Returns the visible stars within `radius` points of `center`. */
export function findStarsNearPoint(context: SceneContext, center: ScreenPoint, radius: number): VisibleStar[] {
  const { projection, sky } = context;
  // The margin allows for refraction, which compresses altitudes near the horizon.
  const region = {
    center: convertApparentToJ2000(projection.unprojectPoint(center), sky),
    radiusDeg: (1.25 * radius) / projection.pointsPerDeg,
  };
  const stars: VisibleStar[] = [];
  visitVisibleStars(context, region, (column, row, magnitude, tile, starIndex) => {
    const point = { x: column / PATH_UNITS_PER_POINT, y: row / PATH_UNITS_PER_POINT };
    if (getScreenDistance(point, center) <= radius)
      stars.push({ ...point, magnitude, objectId: tile.getObjectId(starIndex) });
  });
  return stars;
}

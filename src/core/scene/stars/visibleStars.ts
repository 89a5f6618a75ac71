import { convertApparentToJ2000 } from "@/core/astro/observation";
import type { StarTile } from "@/core/catalog/types";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { getDotProduct, scaleVector, type Cone } from "@/core/math/vector";

import { PATH_UNITS_PER_POINT, toPathUnits } from "../pathData";
import { getRefractionOffset } from "../refractionTable";
import type { SceneContext } from "../types";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";

/** Stars this many path units outside the viewport still count as visible, so that glows do not pop at the edges. */
const SCREEN_MARGIN = 12 * PATH_UNITS_PER_POINT;

/** A tile whose stars' refraction differs by less than this many points is refracted as a whole. */
const MAX_REFRACTION_ERROR = 0.15;

/** Refraction raises nothing from below this sine of the geometric altitude. */
const SIN_LOWEST_VISIBLE_ALT = -0.011;

/** `column` and `row` are the position in whole path units. `magnitude` includes extinction. */
export type StarVisitor = (column: number, row: number, magnitude: number, tile: StarTile, starIndex: number) => void;

export interface VisibleStar extends ScreenPoint {
  objectId: string;
  magnitude: number;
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

/** Calls `visitStar` for each star in or near `region` that is on screen, within the limit and not behind the ground. */
export function visitVisibleStars(context: SceneContext, region: Cone<"j2000">, visitStar: StarVisitor): void {
  const { projection, sky, starScale } = context;
  const { focalLength, viewport, camera } = projection;
  const { getExtinctionMag } = context.dimming;
  const isGroundOpaque = context.groundOpacity === 1;
  const zenith = sky.j2000ToHorizon[2];

  // This is SkyProjection.projectJ2000 with its constants folded and its vectors unpacked. Without a JIT compiler the
  // loop below is half the cost of a frame.
  const scale = focalLength * PATH_UNITS_PER_POINT;
  const right = scaleVector(projection.j2000ToView[0], camera.isMirrored ? -scale : scale);
  const down = scaleVector(projection.j2000ToView[1], -scale);
  const forward = scaleVector(projection.j2000ToView[2], -1);
  const [[rightX, rightY, rightZ], [downX, downY, downZ], [forwardX, forwardY, forwardZ]] = [right, down, forward];
  const [zenithX, zenithY, zenithZ] = zenith;
  const zenithAberration = getDotProduct(zenith, sky.aberration);
  const [zenithRight, zenithDown, zenithForward] = [right, down, forward].map((axis) => getDotProduct(axis, zenith));
  const [aberrationRight, aberrationDown, aberrationForward] = [right, down, forward].map((axis) =>
    getDotProduct(axis, sky.aberration),
  );
  const [minStarX, minStarY] = region.center.map((component) => component - region.radiusDeg * RAD_PER_DEG);
  const [maxStarX, maxStarY] = region.center.map((component) => component + region.radiusDeg * RAD_PER_DEG);
  const centerColumn = toPathUnits(viewport.width / 2);
  const centerRow = toPathUnits(viewport.height / 2);
  const maxColumn = 2 * centerColumn + SCREEN_MARGIN;
  const maxRow = 2 * centerRow + SCREEN_MARGIN;

  function visitTile(tile: StarTile, limitingMag: number): void {
    const { bounds, directions, magnitudes } = tile;
    const centerSinAlt = getDotProduct(zenith, bounds.center);
    const sinAltSpread = bounds.radiusDeg * RAD_PER_DEG;
    if (isGroundOpaque && centerSinAlt + sinAltSpread < SIN_LOWEST_VISIBLE_ALT) return;
    if (!projection.isConeVisible(bounds)) return;

    const minSinAlt = centerSinAlt - sinAltSpread;
    const needsAltitudes =
      getExtinctionMag !== undefined ||
      minSinAlt <= 0 ||
      ((getRefractionOffset(minSinAlt) - getRefractionOffset(centerSinAlt)) * focalLength) / 2 > MAX_REFRACTION_ERROR;
    const tileOffset = needsAltitudes ? 0 : getRefractionOffset(centerSinAlt);
    const baseRight = aberrationRight + tileOffset * zenithRight;
    const baseDown = aberrationDown + tileOffset * zenithDown;
    const baseDenominator = 1 + aberrationForward + tileOffset * zenithForward;

    // Most stars of a tile that is larger than the region lie outside it, and two coordinates rule them out.
    const isLargerThanRegion = bounds.radiusDeg > region.radiusDeg;

    for (
      let starIndex = 0, starCount = countStarsWithinLimit(magnitudes, limitingMag);
      starIndex < starCount;
      starIndex++
    ) {
      const starX = directions[3 * starIndex];
      if (isLargerThanRegion && (starX < minStarX || starX > maxStarX)) continue;
      const starY = directions[3 * starIndex + 1];
      if (isLargerThanRegion && (starY < minStarY || starY > maxStarY)) continue;
      const starZ = directions[3 * starIndex + 2];

      let starRight = baseRight + rightX * starX + rightY * starY + rightZ * starZ;
      let starDown = baseDown;
      let extinctionMag = 0;
      let denominator = baseDenominator + forwardX * starX + forwardY * starY + forwardZ * starZ;
      if (needsAltitudes) {
        const sinAlt = zenithAberration + zenithX * starX + zenithY * starY + zenithZ * starZ;
        if (isGroundOpaque && sinAlt < SIN_LOWEST_VISIBLE_ALT) continue;
        const offset = getRefractionOffset(sinAlt);
        starRight += offset * zenithRight;
        starDown += offset * zenithDown;
        denominator += offset * zenithForward;
        if (getExtinctionMag) {
          extinctionMag = getExtinctionMag(sinAlt + offset);
          if (magnitudes[starIndex] + extinctionMag > limitingMag) continue;
        }
      }

      const column = centerColumn + ((starRight / denominator) | 0);
      if (column < -SCREEN_MARGIN || column > maxColumn) continue;
      const row = centerRow + (((starDown + downX * starX + downY * starY + downZ * starZ) / denominator) | 0);
      if (row < -SCREEN_MARGIN || row > maxRow) continue;
      visitStar(column, row, magnitudes[starIndex] + extinctionMag, tile, starIndex);
    }
  }

  const { limitingMag, deepLimitingMag } = starScale;
  const tiles = context.catalog.getStarTiles({
    region,
    limitingMag,
    deepLimitingMag,
    yearsSinceJ2000: sky.yearsSinceJ2000,
  });
  for (const tile of tiles.main) visitTile(tile, limitingMag);
  for (const tile of tiles.deep) visitTile(tile, deepLimitingMag);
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

import type { StarTile } from "@/core/catalog/types";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { getDotProduct, scaleVector, type Cone } from "@/core/math/vector";

import { getRefractionOffset } from "../refractionTable";
import type { SceneContext } from "../types";

/** Stars this many points outside the viewport still count as visible, so that glows do not pop at the edges. */
const SCREEN_MARGIN = 12;

/** A tile whose stars' refraction differs by less than this many points is refracted as a whole. */
const MAX_REFRACTION_ERROR = 0.15;

/** Refraction raises nothing from below this sine of the geometric altitude. */
const SIN_LOWEST_VISIBLE_ALT = -0.011;

/** `magnitude` includes extinction. */
export type StarVisitor = (x: number, y: number, magnitude: number, tile: StarTile, starIndex: number) => void;

/** Calls `visitStar` for each star in or near `region` that is on screen, within the limit and not behind the ground. */
export function visitVisibleStars(context: SceneContext, region: Cone<"j2000">, visitStar: StarVisitor): void {
  const { projection, sky, starScale } = context;
  const { focalLength, viewport, camera } = projection;
  const { getExtinctionMag } = context.dimming;
  const isGroundOpaque = context.groundOpacity === 1;
  const zenith = sky.j2000ToHorizon[2];

  // This is SkyProjection.projectJ2000 with its constants folded and its vectors unpacked. Without a JIT compiler the
  // loop below is half the cost of a frame.
  const right = scaleVector(projection.j2000ToView[0], camera.isMirrored ? -focalLength : focalLength);
  const down = scaleVector(projection.j2000ToView[1], -focalLength);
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
  const centerX = viewport.width / 2;
  const centerY = viewport.height / 2;
  const maxX = viewport.width + SCREEN_MARGIN;
  const maxY = viewport.height + SCREEN_MARGIN;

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

    for (let starIndex = 0, starCount = magnitudes.length; starIndex < starCount; starIndex++) {
      let magnitude = magnitudes[starIndex];
      if (magnitude > limitingMag) return;
      const starX = directions[3 * starIndex];
      if (starX < minStarX || starX > maxStarX) continue;
      const starY = directions[3 * starIndex + 1];
      if (starY < minStarY || starY > maxStarY) continue;
      const starZ = directions[3 * starIndex + 2];

      let starRight = baseRight + rightX * starX + rightY * starY + rightZ * starZ;
      let starDown = baseDown + downX * starX + downY * starY + downZ * starZ;
      let denominator = baseDenominator + forwardX * starX + forwardY * starY + forwardZ * starZ;
      if (needsAltitudes) {
        const sinAlt = zenithX * starX + zenithY * starY + zenithZ * starZ;
        if (isGroundOpaque && sinAlt < SIN_LOWEST_VISIBLE_ALT) continue;
        const offset = getRefractionOffset(sinAlt + zenithAberration);
        starRight += offset * zenithRight;
        starDown += offset * zenithDown;
        denominator += offset * zenithForward;
        if (getExtinctionMag) magnitude += getExtinctionMag(sinAlt + offset);
      }

      const x = centerX + starRight / denominator;
      if (!(x >= -SCREEN_MARGIN && x <= maxX)) continue;
      const y = centerY + starDown / denominator;
      if (y >= -SCREEN_MARGIN && y <= maxY && magnitude <= limitingMag) visitStar(x, y, magnitude, tile, starIndex);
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

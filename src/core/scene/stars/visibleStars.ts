import type { StarTile } from "@/core/catalog/types";
import { applyRotation } from "@/core/math/rotation";
import { doConesOverlap, type Cone } from "@/core/math/vector";

import { REFRACTION_TABLE, REFRACTION_TABLE_RESOLUTION } from "../refractionTable";
import type { SceneContext } from "../types";

/** Stars this many points outside the viewport still count as visible, so that glows do not pop at the edges. */
export const STAR_SCREEN_MARGIN = 12;

/** `magnitude` includes extinction. */
export type StarVisitor = (x: number, y: number, magnitude: number, tile: StarTile, starIndex: number) => void;

/**
 * Calls `visitStar` for each star that is on screen, within the magnitude limit and not behind opaque ground, in the
 * tiles that overlap `region`.
 */
export function visitVisibleStars(context: SceneContext, region: Cone<"j2000">, visitStar: StarVisitor): void {
  const { projection, sky, starScale } = context;

  // The arithmetic of SkyProjection.projectJ2000, inlined: two allocations for each star would double the frame's cost.
  const [[rightX, rightY, rightZ], [upX, upY, upZ], [backX, backY, backZ]] = projection.j2000ToView;
  const [aberrationX, aberrationY, aberrationZ] = applyRotation(projection.j2000ToView, sky.aberration);
  const [zenithX, zenithY, zenithZ] = projection.zenithInView;
  const { width, height } = projection.viewport;
  const centerX = width / 2;
  const centerY = height / 2;
  const focalLengthX = projection.camera.isMirrored ? -projection.focalLength : projection.focalLength;
  const focalLengthY = -projection.focalLength;
  const minCoordinate = -STAR_SCREEN_MARGIN;
  const maxX = width + STAR_SCREEN_MARGIN;
  const maxY = height + STAR_SCREEN_MARGIN;
  const refractionTable = REFRACTION_TABLE;
  const tableResolution = REFRACTION_TABLE_RESOLUTION;
  const { getExtinctionMag } = context.dimming;
  const isGroundOpaque = context.groundOpacity === 1;
  const unobstructedRegion = { center: sky.j2000ToHorizon[2], radiusDeg: isGroundOpaque ? 91 : 180 };

  function visitTile(tile: StarTile, limitingMag: number): void {
    if (!doConesOverlap(tile.bounds, unobstructedRegion) || !projection.isConeVisible(tile.bounds)) return;
    const { directions, magnitudes } = tile;
    const starCount = magnitudes.length;
    for (let starIndex = 0; starIndex < starCount; starIndex++) {
      let magnitude = magnitudes[starIndex];
      if (magnitude > limitingMag) return;
      const starX = directions[3 * starIndex];
      const starY = directions[3 * starIndex + 1];
      const starZ = directions[3 * starIndex + 2];
      const viewX = rightX * starX + rightY * starY + rightZ * starZ + aberrationX;
      const viewY = upX * starX + upY * starY + upZ * starZ + aberrationY;
      const viewZ = backX * starX + backY * starY + backZ * starZ + aberrationZ;

      const sinAlt = zenithX * viewX + zenithY * viewY + zenithZ * viewZ;
      const tablePosition = (sinAlt + 1) * tableResolution;
      const tableIndex = tablePosition | 0;
      const lowerOffset = refractionTable[tableIndex];
      const offset = lowerOffset + (refractionTable[tableIndex + 1] - lowerOffset) * (tablePosition - tableIndex);
      if (isGroundOpaque && sinAlt + offset < 0) continue;

      const denominator = 1 - viewZ - offset * zenithZ;
      const x = centerX + (focalLengthX * (viewX + offset * zenithX)) / denominator;
      const y = centerY + (focalLengthY * (viewY + offset * zenithY)) / denominator;
      if (!(x >= minCoordinate && x <= maxX && y >= minCoordinate && y <= maxY)) continue;

      if (getExtinctionMag) magnitude += getExtinctionMag(sinAlt + offset);
      if (magnitude <= limitingMag) visitStar(x, y, magnitude, tile, starIndex);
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

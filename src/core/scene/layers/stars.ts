import type { StarTile } from "@/core/catalog/types";

import { getZoomFactor } from "../camera";
import { DENSITY_OFFSETS_MAG } from "../labels/labelStyles";
import { PATH_UNITS_PER_POINT } from "../pathData";
import { createStarBatch } from "../stars/starBatch";
import { getStarRadius } from "../stars/starScale";
import { visitVisibleStars } from "../stars/visibleStars";
import type { LabelCandidate, LayerContent, SceneContext } from "../types";
import { getScreenDistance } from "../viewProjection";

/** At 1× zoom and medium density, stars brighter than this are named. */
const NAME_LIMIT_MAG = 1.7;
const NAME_MAG_PER_ZOOM_DOUBLING = 1.4;
/** No fainter star has a Bayer letter or a Flamsteed number, and only a handful have a name. */
const FAINTEST_DESIGNATED_MAG = 7;
const DESIGNATION_MAX_FOV_DEG = 45;
/** Stars closer than this many points look like one. */
const RESOLVED_DISTANCE = 3;

export function buildStars(context: SceneContext): LayerContent & { starCount: number } {
  const { projection, settings, starScale } = context;
  const { fovDeg } = projection.camera;
  const nameLimitMag =
    NAME_LIMIT_MAG +
    DENSITY_OFFSETS_MAG[settings.labelDensity] +
    NAME_MAG_PER_ZOOM_DOUBLING * Math.log2(getZoomFactor(fovDeg));
  const designationLimitMag = fovDeg <= DESIGNATION_MAX_FOV_DEG ? FAINTEST_DESIGNATED_MAG : -Infinity;
  const { addStar, finishBatch } = createStarBatch(context);
  const labels: LabelCandidate[] = [];
  let labelledTile: StarTile | undefined;
  let tileStartIndex = 0;
  let starCount = 0;

  visitVisibleStars(context, projection.region, (column, row, magnitude, tile, starIndex) => {
    starCount++;
    addStar(column, row, magnitude, tile, starIndex);
    if (magnitude > nameLimitMag) return;
    const properName = tile.getProperName(starIndex);
    const text = properName ?? (magnitude <= designationLimitMag ? tile.getShortDesignation(starIndex) : undefined);
    if (text === undefined) return;
    const x = column / PATH_UNITS_PER_POINT;
    const y = row / PATH_UNITS_PER_POINT;
    if (tile !== labelledTile) [labelledTile, tileStartIndex] = [tile, labels.length];
    // A tile's stars arrive brightest first, so this leaves an unresolved pair with the name of its brighter star.
    if (labels.slice(tileStartIndex).some((label) => getScreenDistance(label, { x, y }) < RESOLVED_DISTANCE)) return;
    const objectId = tile.getObjectId(starIndex);
    labels.push({
      key: objectId,
      objectId,
      text,
      kind: properName ? "star" : "designation",
      x,
      y,
      clearance: getStarRadius(magnitude, starScale),
      rank: properName ? magnitude : magnitude + 3,
    });
  });

  return { ...finishBatch(), labels, starCount };
}

import { hasFigure } from "@/core/catalog/hasFigure";

import { isPointInRect } from "../labels/placeLabels";
import { formatCircle, formatCrosshair } from "../pathData";
import { findStarsNearPoint } from "../stars/visibleStars";
import type { LayerContent, PickTarget, SceneContext } from "../types";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";

const MIN_MARKER_RADIUS = 15;
/** A larger object needs no marker to be found, and round the Sun the ring would look like an annular eclipse. */
const MAX_MARKER_RADIUS = 32;
const TICK_LENGTH = 5;

/** Double stars separate only in narrower fields. */
const MAX_DOUBLE_STAR_FOV_DEG = 2;

/** Returns the distance of the farthest star that the smallest marker would enclose or hide, in layout points. */
function getCompanionDistance(center: ScreenPoint, context: SceneContext): number {
  if (context.projection.camera.fovDeg > MAX_DOUBLE_STAR_FOV_DEG || !context.projection.isOnScreen(center)) return 0;
  const stars = findStarsNearPoint(context, center, MIN_MARKER_RADIUS + TICK_LENGTH + 2);
  return Math.max(0, ...stars.map((star) => getScreenDistance(star, center)));
}

/** Rings the selected object and names it. `pickTargets` supply its drawn size. */
export function buildSelectionMarker(context: SceneContext, pickTargets: readonly PickTarget[]): LayerContent {
  const { selectedObject: object, projection, palette, starScale } = context;
  if (!object || hasFigure(object)) return {};
  const center = projection.projectTarget(object.target);
  const drawnTarget = pickTargets.find((target) => target.objectId === object.id);
  const extent = object.type === "star" ? getCompanionDistance(center, context) : (drawnTarget?.radius ?? 0);
  const radius = Math.max(MIN_MARKER_RADIUS, extent + 7);
  if (radius > MAX_MARKER_RADIUS || !projection.isOnScreen(center, radius)) return {};

  const isBelowLimit = object.type === "star" && (object.magnitude ?? 0) > starScale.limitingMag - 1;
  const ringPathData = formatCircle(center, radius) + formatCrosshair(center, radius, radius + TICK_LENGTH);
  return {
    paths: [
      { key: "selectedStar", pathData: isBelowLimit ? formatCircle(center, 1.1) : "", fill: palette.starWhite },
      { key: "selectionMarker", pathData: ringPathData, stroke: palette.annotation, strokeWidth: 1.25 },
    ],
    labels: [
      {
        key: object.id,
        objectId: object.id,
        text: object.name,
        kind: "body",
        x: center.x,
        y: center.y,
        clearance: radius + TICK_LENGTH,
        rank: -60,
      },
    ],
    coversRect: (rect) => isPointInRect(center, rect, radius),
  };
}

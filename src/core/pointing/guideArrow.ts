import { RAD_PER_DEG } from "@/core/math/scalar";
import { formatPolygon, formatSegment } from "@/core/scene/pathData";
import type { LayerContent, SceneContext } from "@/core/scene/types";
import type { ScreenPoint } from "@/core/scene/viewProjection";

import { getArrivalRadiusDeg, getGuidance } from "./guide";
import { RETICLE_RADIUS } from "./reticle";

// Lengths are in layout points.
const ARROW_BASE_DISTANCE = RETICLE_RADIUS + 11;
const ARROW_NOTCH_DISTANCE = ARROW_BASE_DISTANCE + 5;
const ARROW_TIP_DISTANCE = ARROW_BASE_DISTANCE + 21;
const ARROW_HALF_WIDTH = 11;
const TRAIL_START_DISTANCE = ARROW_TIP_DISTANCE + 7;
const TRAIL_TARGET_CLEARANCE = 26;
const MAX_TRAIL_END_DISTANCE = 190;

/** Draws an arrow beside the reticle, and a dashed trail from it toward the selected object. */
export function buildGuideArrow({ selectedObject, sky, projection, palette }: SceneContext): LayerContent {
  if (!selectedObject) return {};
  const { camera, viewport, focalLength } = projection;
  const { separationDeg, screenAngleDeg } = getGuidance(selectedObject, sky, camera);
  const targetDistance = focalLength * Math.tan((separationDeg * RAD_PER_DEG) / 2);
  // Closer in, the arrow would cover the object or point past it.
  if (targetDistance < TRAIL_START_DISTANCE) return {};
  if (separationDeg <= getArrivalRadiusDeg(selectedObject, camera.fovDeg)) return {};

  const sinAngle = Math.sin(screenAngleDeg * RAD_PER_DEG);
  const cosAngle = Math.cos(screenAngleDeg * RAD_PER_DEG);
  const getPoint = (distance: number, sideOffset = 0): ScreenPoint => ({
    x: viewport.width / 2 + distance * sinAngle + sideOffset * cosAngle,
    y: viewport.height / 2 - distance * cosAngle + sideOffset * sinAngle,
  });

  const arrowPathData = formatPolygon([
    getPoint(ARROW_TIP_DISTANCE),
    getPoint(ARROW_BASE_DISTANCE, ARROW_HALF_WIDTH),
    getPoint(ARROW_NOTCH_DISTANCE),
    getPoint(ARROW_BASE_DISTANCE, -ARROW_HALF_WIDTH),
  ]);
  const trailEndDistance = Math.min(targetDistance - TRAIL_TARGET_CLEARANCE, MAX_TRAIL_END_DISTANCE);
  const hasTrail = trailEndDistance > TRAIL_START_DISTANCE;
  const trailPathData = hasTrail ? formatSegment(getPoint(TRAIL_START_DISTANCE), getPoint(trailEndDistance)) : "";
  return {
    paths: [
      { key: "guideTrail", pathData: trailPathData, stroke: palette.annotation, strokeWidth: 1.5, dashLength: 5 },
      { key: "guideArrow", pathData: arrowPathData, fill: palette.annotation },
    ],
  };
}

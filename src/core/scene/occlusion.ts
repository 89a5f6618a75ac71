import type { PickTarget, SceneContext } from "./types";
import { getScreenDistance, type ScreenPoint } from "./viewProjection";

function isBehindGround(point: ScreenPoint, { groundOpacity, projection }: SceneContext): boolean {
  return groundOpacity === 1 && projection.unprojectPoint(point)[2] < 0;
}

/**
 * Whether the ground or another body's disc hides the object at `point`. A point with no `objectId`, such as a lunar
 * crater, can lie on a disc.
 */
export function isObjectHidden(
  point: ScreenPoint & { objectId?: string },
  opaqueTargets: readonly PickTarget[],
  context: SceneContext,
): boolean {
  if (isBehindGround(point, context)) return true;
  if (point.objectId === undefined || opaqueTargets.some((target) => target.objectId === point.objectId)) return false;
  return opaqueTargets.some((target) => getScreenDistance(target, point) < target.radius);
}

import { convertApparentToJ2000 } from "@/core/astro/observation";
import type { BodyState } from "@/core/astro/types";
import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import type { SolarSystemObject } from "@/core/catalog/types";
import { getSeparationDeg } from "@/core/math/vector";

import type { PickTarget, SceneContext } from "./types";
import { getScreenDistance, type ScreenPoint } from "./viewProjection";

function isBehindGround(point: ScreenPoint, { groundOpacity, projection }: SceneContext): boolean {
  return groundOpacity === 1 && projection.unprojectPoint(point)[2] < 0;
}

/** Whether `point` lies within the true disc of `body`, which is smaller than an enlarged one. */
export function isBehindBody(point: ScreenPoint, body: BodyState, { projection, sky }: SceneContext): boolean {
  const direction = convertApparentToJ2000(projection.unprojectPoint(point), sky);
  return getSeparationDeg(direction, body.direction) < body.diameterDeg / 2;
}

function findSolarSystemObject(objectId: string): SolarSystemObject | undefined {
  return SOLAR_SYSTEM_OBJECTS.find(({ id }) => id === objectId);
}

/**
 * Whether the ground or a body's true disc hides the object at `point`. A point with no `objectId`, such as a lunar
 * crater, can lie on a disc. So can a body in transit: the bodies layer omits those that are occulted.
 */
export function isObjectHidden(
  point: ScreenPoint & { objectId?: string },
  opaqueTargets: readonly PickTarget[],
  context: SceneContext,
): boolean {
  if (isBehindGround(point, context)) return true;
  const { objectId } = point;
  if (objectId === undefined) return false;
  return opaqueTargets.some((target) => {
    if (getScreenDistance(target, point) >= target.radius || findSolarSystemObject(objectId)) return false;
    const cover = findSolarSystemObject(target.objectId);
    return cover !== undefined && isBehindBody(point, context.sky.getBody(cover.target.bodyId), context);
  });
}

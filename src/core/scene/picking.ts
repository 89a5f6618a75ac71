import { clampNumber } from "@/core/math/scalar";

import type { Scene } from "./buildScene";
import { isPointInRect } from "./labels/placeLabels";
import { isObjectHidden } from "./occlusion";
import { getStarRadius } from "./stars/starScale";
import { findStarsNearPoint } from "./stars/visibleStars";
import type { PickTarget } from "./types";
import { getScreenDistance, type ScreenPoint } from "./viewProjection";

/** Half the width of a fingertip. */
const TAP_RADIUS = 24;
/** How many points of distance one magnitude of brightness outweighs. */
const POINTS_PER_MAG = 4;
/** Brighter objects gain no further advantage, so that a star beside the Moon can still be tapped. */
const MAX_ADVANTAGE_MAG = 7;

/** Returns the visible objects whose centre, or opaque disc, is within `radius` points of `point`. */
export function findNearbyTargets(
  scene: Scene,
  point: ScreenPoint,
  radius: number,
): (PickTarget & { distance: number })[] {
  const { context } = scene;
  const starTargets = findStarsNearPoint(context, point, radius).map((star) => ({
    ...star,
    radius: getStarRadius(star.magnitude, context.starScale),
  }));
  const targets: PickTarget[] = [...scene.pickTargets, ...starTargets];
  const opaqueTargets = scene.pickTargets.filter((target) => target.isOpaque);
  return targets
    .map((target) => ({
      ...target,
      distance: Math.max(0, getScreenDistance(target, point) - (target.isOpaque ? target.radius : 0)),
    }))
    .filter((target) => target.distance <= radius && !isObjectHidden(target, opaqueTargets, context));
}

/** Returns the id of the object that a tap at `point` most likely means: its label, or the bright before the faint. */
export function pickObjectId(scene: Scene, point: ScreenPoint): string | undefined {
  const label = scene.labels.find(
    (candidate) => candidate.objectId !== undefined && isPointInRect(point, candidate, 2),
  );
  if (label) return label.objectId;

  const { referenceMag } = scene.context.starScale;
  const getCost = ({ distance, magnitude }: PickTarget & { distance: number }): number =>
    distance - POINTS_PER_MAG * clampNumber(referenceMag - magnitude, 0, MAX_ADVANTAGE_MAG);
  const [nearest] = findNearbyTargets(scene, point, TAP_RADIUS).sort(
    (a, b) => getCost(a) - getCost(b) || a.radius - b.radius,
  );
  return nearest?.objectId;
}

import { PLANET_IDS, type BodyId } from "@/core/astro/types";
import { getSolarSystemObject } from "@/core/catalog/solarSystem";

import { createPointSourceBatch } from "../stars/pointSourceBatch";
import type { LabelCandidate, LayerContent, PickTarget, SceneContext } from "../types";
import type { ScreenPoint } from "../viewProjection";
import { getPointSourceRadius } from "./stars";

/** A body that is large enough on screen to show its disc. */
export interface BodyDisc extends ScreenPoint {
  bodyId: BodyId;
  radius: number;
}

export function buildBodies(context: SceneContext): LayerContent & { discs: BodyDisc[] } {
  const { sky, projection, settings, starScale } = context;
  const batch = createPointSourceBatch("bodies", context);
  const discs: BodyDisc[] = [];
  const labels: LabelCandidate[] = [];
  const pickTargets: PickTarget[] = [];
  const bodyIds: BodyId[] = [...(settings.showPlanets ? PLANET_IDS : []), "sun", "moon"];
  for (const bodyId of bodyIds) {
    const { direction, magnitude, diameterDeg } = sky.getBody(bodyId);
    const { x, y, pointsPerDeg } = projection.projectJ2000(direction);
    const isDisc = bodyId === "sun" || bodyId === "moon";
    const radius = isDisc ? Math.max(10, (diameterDeg / 2) * pointsPerDeg) : getPointSourceRadius(magnitude, starScale);
    if (!projection.isOnScreen({ x, y }, radius) || magnitude > starScale.limitingMag) continue;
    if (isDisc) discs.push({ bodyId, x, y, radius });
    else batch.addPoint(x, y, magnitude, NaN);
    const text = getSolarSystemObject(bodyId).name;
    labels.push({ key: bodyId, objectId: bodyId, text, kind: "body", x, y, clearance: radius, rank: magnitude - 10 });
    pickTargets.push({ objectId: bodyId, x, y, radius, magnitude, isOpaque: isDisc });
  }
  return { ...batch.finishBatch(), discs, labels, pickTargets };
}

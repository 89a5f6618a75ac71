import { getSolarSystemObject } from "@/core/catalog/solarSystem";

import { DENSITY_OFFSETS_MAG, type LabelKind } from "../labels/labelStyles";
import type { LabelCandidate, PickTarget, SceneContext } from "../types";
import { getScreenDistance } from "../viewProjection";
import { getDrawnRadius } from "./enlargement";
import { getPointRadius, type PlacedBody } from "./placeBodies";
import { getPlanetExtent } from "./planetDiscs";

/** A label's weight, by how many magnitudes brighter than `StarScale.referenceMag` the body is. Heaviest first. */
const LABEL_TIERS: readonly { minExcessMag: number; kind: LabelKind; rankOffset: number }[] = [
  { minExcessMag: 4.4, kind: "body", rankOffset: -10 },
  { minExcessMag: 2, kind: "star", rankOffset: -5 },
  { minExcessMag: 0.4, kind: "designation", rankOffset: -3 },
];

function getVisibleRadius(body: PlacedBody, context: SceneContext): number {
  return Math.max(getDrawnRadius(body), getPlanetExtent(body), getPointRadius(body.magnitude, context));
}

export function buildPickTarget(body: PlacedBody, context: SceneContext): PickTarget {
  const { state, x, y, magnitude } = body;
  const isOpaque = getDrawnRadius(body) >= getPointRadius(magnitude, context);
  return { objectId: state.bodyId, x, y, radius: getVisibleRadius(body, context), magnitude, isOpaque };
}

/** Returns no label for a body that is too faint at this zoom. A label clears any of `enlargedBodies` that it lies on. */
export function buildBodyLabels(
  body: PlacedBody,
  enlargedBodies: readonly PlacedBody[],
  context: SceneContext,
): LabelCandidate[] {
  const { state, x, y, magnitude } = body;
  const { id, name, type } = getSolarSystemObject(state.bodyId);
  const excessMag = context.starScale.referenceMag + DENSITY_OFFSETS_MAG[context.settings.labelDensity] - magnitude;
  const isJupiterMoon = type === "moon" && id !== "moon";
  const tier = LABEL_TIERS.find(
    ({ minExcessMag, kind }) => excessMag >= minExcessMag && !(isJupiterMoon && kind === "body"),
  );
  if (!tier) return [];

  const host = enlargedBodies.find((other) => getScreenDistance(other, body) < getDrawnRadius(other));
  const clearance = 2 + (host ? getDrawnRadius(host) + getScreenDistance(host, body) : getVisibleRadius(body, context));
  return [{ key: id, objectId: id, text: name, kind: tier.kind, x, y, clearance, rank: magnitude + tier.rankOffset }];
}

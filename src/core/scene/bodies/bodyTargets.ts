import { JUPITER_MOON_IDS } from "@/core/astro/types";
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

// In layout points.
const LABEL_GAP = 2;
const LABEL_ROW_SPACING = 26;
const CLOSE_MOON_DISTANCE = 22;

function isJupiterMoon({ state }: PlacedBody): boolean {
  return JUPITER_MOON_IDS.some((moonId) => moonId === state.bodyId);
}

function isPlanet({ state }: PlacedBody): boolean {
  return getSolarSystemObject(state.bodyId).type === "planet";
}

function isOnSunDisc(body: PlacedBody, other: PlacedBody): boolean {
  const canTransit = body.state.bodyId === "mercury" || body.state.bodyId === "venus";
  return canTransit && other.state.bodyId === "sun" && getScreenDistance(body, other) < other.trueRadius;
}

function getVisibleRadius(body: PlacedBody, context: SceneContext): number {
  return Math.max(getDrawnRadius(body), getPlanetExtent(body), getPointRadius(body.magnitude, context));
}

export function buildPickTarget(body: PlacedBody, context: SceneContext): PickTarget {
  const { state, x, y, magnitude } = body;
  const isOpaque = getDrawnRadius(body) >= getPointRadius(magnitude, context);
  return { objectId: state.bodyId, x, y, radius: getVisibleRadius(body, context), magnitude, isOpaque };
}

/** A label stands clear of an enlarged disc under its body, and a planet's label of the moons that crowd it. */
function getLabelClearance(body: PlacedBody, bodies: readonly PlacedBody[], context: SceneContext): number {
  let clearance = getVisibleRadius(body, context);
  for (const other of bodies) {
    const distance = getScreenDistance(body, other);
    const isUnderBody = other.enlargement > 1 && distance < getDrawnRadius(other);
    const isCloseMoon = isPlanet(body) && distance < CLOSE_MOON_DISTANCE && isJupiterMoon(other);
    if (isUnderBody || isCloseMoon) {
      clearance = Math.max(clearance, distance + getVisibleRadius(other, context));
    }
  }
  return clearance + LABEL_GAP;
}

/** The labels of two planets in conjunction move apart to a row each, in the order of the planets. */
function getLabelY(body: PlacedBody, bodies: readonly PlacedBody[]): number {
  const partner = bodies.find(
    (other) => other !== body && getScreenDistance(body, other) < LABEL_ROW_SPACING && isPlanet(other),
  );
  if (!partner || !isPlanet(body)) return body.y;
  return (body.y + partner.y + Math.sign(body.y - partner.y) * LABEL_ROW_SPACING) / 2;
}

/** Returns no label for a body that is too faint at this zoom. `bodies` are all those in the view. */
export function buildBodyLabels(
  body: PlacedBody,
  bodies: readonly PlacedBody[],
  context: SceneContext,
): LabelCandidate[] {
  const { state, x, magnitude } = body;
  const { id, name } = getSolarSystemObject(state.bodyId);
  const excessMag = context.starScale.referenceMag + DENSITY_OFFSETS_MAG[context.settings.labelDensity] - magnitude;
  const tiers = isJupiterMoon(body) ? LABEL_TIERS.slice(1) : LABEL_TIERS;
  const tier = tiers.find(({ minExcessMag }) => excessMag >= minExcessMag);
  if (!tier) return [];
  const y = getLabelY(body, bodies);
  const clearance = getLabelClearance(body, bodies, context);
  // A surface feature's label has a dark backing, without which a planet's name is lost on the Sun's disc.
  const kind = bodies.some((other) => isOnSunDisc(body, other)) ? "surfaceFeature" : tier.kind;
  return [{ key: id, objectId: id, text: name, kind, x, y, clearance, rank: magnitude + tier.rankOffset }];
}

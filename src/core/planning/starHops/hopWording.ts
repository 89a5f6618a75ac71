import { observeTarget } from "@/core/astro/observation";
import type { Sky } from "@/core/astro/types";
import type { Constellation, SkyObject } from "@/core/catalog/types";
import { findHostConstellation, formatMagnitudeTag } from "@/core/facts/objectSummary";
import { describeDirection, formatScreenDirection, getOctantIndex } from "@/core/format/formatDirection";
import { formatNumber } from "@/core/format/formatNumber";
import { getPositionAngleDeg } from "@/core/math/rotation";
import { getSeparationDeg } from "@/core/math/vector";

import type { Finder } from "./finders";
import type { HopRoute } from "./planStarHop";

interface WordingContext {
  sky: Sky;
  finder: Finder;
  constellations: readonly Constellation[];
}

/** By octant, clockwise from the top. */
const FIELD_SIDES = ["top", "upper right", "right", "lower right", "bottom", "lower left", "left", "upper left"];

const HOP_LENGTHS = [
  { maxFields: 0.18, phrase: "just a nudge" },
  { maxFields: 0.29, phrase: "a quarter of the field" },
  { maxFields: 0.42, phrase: "a third of the field" },
  { maxFields: 0.58, phrase: "half the field" },
  { maxFields: 0.71, phrase: "two thirds of the field" },
  { maxFields: 0.92, phrase: "most of the field" },
  { maxFields: 1.25, phrase: "a whole field" },
];

const MIN_HOP_DEG = 0.15;

function describeStart(start: SkyObject, isTarget: boolean, { sky, constellations }: WordingContext): string {
  const position = describeDirection(observeTarget(start.target, sky));
  if (isTarget) return `No hop is needed: you can see it by eye, ${position}. Aim straight at it.`;
  const constellation = findHostConstellation(start, sky, constellations);
  const region = constellation && !start.name.endsWith(constellation.genitive) ? ` in ${constellation.name}` : "";
  return `Find ${start.name}${region} by eye, ${position}, and centre it in your finder.`;
}

/** A catalogue number would tell the user nothing. */
function describeGuideStar({ name, magnitude }: SkyObject): string {
  if (magnitude === null) return name;
  const tag = formatMagnitudeTag(magnitude);
  return /^(HIP|HD|HR) /.test(name) ? `a ${tag} star` : `${name} (${tag})`;
}

function describeHop(from: SkyObject, to: SkyObject, isTarget: boolean, { sky, finder }: WordingContext): string {
  const [fromDirection, toDirection] = [from, to].map(({ target }) => observeTarget(target, sky).direction);
  const hopDeg = getSeparationDeg(fromDirection, toDirection);
  if (isTarget && hopDeg < MIN_HOP_DEG) return "Stay where you are: your target is already in the middle of the field.";

  // In the horizon frame the position angle runs anticlockwise from the zenith, as the user sees it.
  const screenAngleDeg = -getPositionAngleDeg(fromDirection, toDirection);
  const motion = formatScreenDirection(screenAngleDeg);
  const length =
    HOP_LENGTHS.find(({ maxFields }) => hopDeg / finder.fieldDeg <= maxFields)?.phrase ?? "a field and a half";
  const destination = isTarget ? "your target" : describeGuideStar(to);
  const instruction = `Move ${formatNumber(hopDeg, 1)}° ${motion}, ${length}, to ${destination}.`;
  if (finder.imageType === "upright") return instruction;
  return `${instruction} Your finder shows it at the ${FIELD_SIDES[getOctantIndex(screenAngleDeg + 180)]}.`;
}

/** Says how to reach `route[stepIndex]`. Up, down, left and right are as the user faces the sky at `context.sky`. */
export function describeHopStep(route: HopRoute, stepIndex: number, context: WordingContext): string {
  const isTarget = stepIndex === route.length - 1;
  return stepIndex === 0
    ? describeStart(route[0], isTarget, context)
    : describeHop(route[stepIndex - 1], route[stepIndex], isTarget, context);
}

import type { DeepSkyKind, DeepSkyObject } from "../types";
import { describeDeepSkyVisibility } from "./describeDeepSkyVisibility";
import { describeSize } from "./describeSize";
import { describeDistance, formatSubject, joinSentences } from "./sentences";

const DEFINITION_BY_KIND: Record<DeepSkyKind, string> = {
  galaxy: "a separate system of stars, far beyond the Milky Way",
  galaxyGroup: "a gathering of star systems, far beyond the Milky Way, that appear close together",
  openCluster: "a family of stars that formed together from one cloud of gas",
  globularCluster: "a dense ball of many thousands of stars, held together by gravity",
  nebula: "a cloud of gas and dust between the stars",
  darkNebula: "a cloud of dust thick enough to hide what lies behind it",
  planetaryNebula: "a shell of glowing gas cast off by a dying star, and has nothing to do with planets",
  supernovaRemnant: "the expanding debris of a star that exploded",
  starGroup: "either a loose cluster or a chance alignment",
};

/** More specific definitions, for the labels that name a subtype. */
const DEFINITION_BY_TYPE_LABEL: Partial<Record<string, string>> = {
  "Spiral galaxy": "a turning disc of stars, gas and dust, far beyond the Milky Way",
  "Barred spiral galaxy": "a turning disc of stars, gas and dust, with a bar of stars across its middle",
  "Elliptical galaxy": "a smooth swarm of mostly old stars, far beyond the Milky Way",
  "Lenticular galaxy": "a disc of stars with a central bulge but no spiral arms",
  "Irregular galaxy": "a system of stars and gas with no orderly shape, far beyond the Milky Way",
  "Dwarf galaxy": "a separate system of stars, much smaller than the Milky Way",
};

/** The labels of NGC and IC entries that are not deep-sky objects. Their other measurements are unreliable. */
const EXPLANATION_BY_MISIDENTIFIED_LABEL: Partial<Record<string, string>> = {
  Star: "Later observations found only a star at that position.",
  "Double star": "Later observations found only a close pair of stars, which is easily mistaken for a faint glow.",
  "Unconfirmed object": "It has not been confirmed as one, and may be a mistake or a repeat of another entry.",
};

export function describeDeepSkyObject(object: DeepSkyObject, constellationName: string | undefined): string {
  const explanation = EXPLANATION_BY_MISIDENTIFIED_LABEL[object.typeLabel];
  if (explanation) {
    const subject = formatSubject("catalogue entry", constellationName);
    return joinSentences([`${subject} was first recorded as a nebula or star cluster.`, explanation]);
  }

  const definition = DEFINITION_BY_TYPE_LABEL[object.typeLabel] ?? DEFINITION_BY_KIND[object.kind];
  return joinSentences([
    `${formatSubject(object.typeLabel.toLowerCase(), constellationName)} is ${definition}.`,
    describeDistance(object.distanceLy),
    describeSize(object),
    describeDeepSkyVisibility(object),
  ]);
}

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
  starGroup: "a set of stars that appear close together but need not be related",
};

/** More specific definitions, for the labels that name a subtype. */
const DEFINITION_BY_TYPE_LABEL: Partial<Record<string, string>> = {
  "Spiral galaxy": "a turning disc of stars, gas and dust, far beyond the Milky Way",
  "Barred spiral galaxy": "a turning disc of stars, gas and dust, with a bar of stars across its middle",
  "Elliptical galaxy": "a smooth swarm of mostly old stars, far beyond the Milky Way",
  "Lenticular galaxy": "a disc of stars with a central bulge but no spiral arms",
  "Irregular galaxy": "a system of stars and gas with no orderly shape, far beyond the Milky Way",
  "Emission nebula": "a cloud of gas made to glow by hot stars",
  "Reflection nebula": "a cloud of dust that shines by scattering the light of nearby stars",
};

export function describeDeepSkyObject(object: DeepSkyObject, constellationName: string | undefined): string {
  const definition = DEFINITION_BY_TYPE_LABEL[object.typeLabel] ?? DEFINITION_BY_KIND[object.kind];
  return joinSentences([
    `${formatSubject(object.typeLabel.toLowerCase(), constellationName)} is ${definition}.`,
    describeDistance(object.distanceLy),
    describeSize(object),
    describeDeepSkyVisibility(object),
  ]);
}

import { NAMED_POSITIONS } from "@/core/catalog/namedPositions";
import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import type { Asterism, DeepSkyObject } from "@/core/catalog/types";
import { parseDesignation, splitNameWords } from "@/core/search/nameWords";

import { isCrossReference, isNotable } from "../deepSky/classification";
import type { CatalogContent } from "../selectCollections";
import type { HipparcosStar } from "../stars/mainStars";
import type { StarNames } from "../stars/starNames";

/**
 * - "name" and "alias" are matched word by word and offered as spellings.
 * - "designation", such as "α CMa", is matched word by word.
 * - "key", such as "NGC 7331" or "V1016 Ori", is matched only from its start.
 */
type NameRole = "name" | "alias" | "designation" | "key";

export interface SearchEntry {
  objectId: string;
  text: string;
  role: NameRole;
  /** On the scale of star magnitudes: a lower score sorts first. */
  score: number;
}

const ROLE_PENALTIES: Record<NameRole, number> = { name: 0, alias: 5, designation: 6, key: 6 };

function createEntries(
  objectId: string,
  prominence: number,
  textsByRole: [NameRole, readonly string[]][],
): SearchEntry[] {
  return textsByRole.flatMap(([role, texts]) =>
    texts.map((text) => ({ objectId, text, role, score: prominence + ROLE_PENALTIES[role] })),
  );
}

function createNamedEntries(object: { id: string; name: string; aliases: readonly string[] }, prominence: number) {
  return createEntries(object.id, prominence, [
    ["name", [object.name]],
    ["alias", object.aliases],
  ]);
}

function createStarEntries({ id, magnitude }: HipparcosStar, names: StarNames): SearchEntry[] {
  const { name, properName, otherNames, designations, catalogNumbers } = names;
  // "θ¹ Ori C" is also found as "θ¹ Ori" and "θ Ori".
  const systems = designations.map((designation) => designation.replace(/ [A-D]$/, ""));
  const groups = systems.map((system) => system.replace(/[⁰¹²³⁴-⁹]/g, ""));
  return createEntries(id, magnitude, [
    ["name", properName ? [properName] : []],
    ["alias", otherNames],
    ["designation", designations.filter((designation) => !/^(V\d|[A-Z]{2})/.test(designation))],
    ["key", [...designations, ...systems, ...groups, ...catalogNumbers, ...(name.startsWith("HIP ") ? [] : [name])]],
  ]);
}

function createDeepSkyEntries(object: DeepSkyObject): SearchEntry[] {
  // A showpiece ranks with a first-magnitude star, and every halving of the field costs two magnitudes.
  const prominence = 1 + 2 * Math.log2(120 / Math.max(object.maxFovDeg, isNotable(object) ? 20 : 0.5));
  const isNumber = (text: string) =>
    text === object.designation || parseDesignation(splitNameWords(text)) !== undefined;
  return createEntries(object.id, prominence, [
    ["name", isNumber(object.name) ? [] : [object.name]],
    ["alias", object.aliases.filter((alias) => !isNumber(alias) && !isCrossReference(alias))],
    ["key", object.aliases.filter(isCrossReference)],
    [isNotable(object) ? "designation" : "key", [object.name, ...object.aliases].filter(isNumber)],
    ["designation", object.messierNumber ? ["Messier"] : []],
    ["designation", object.caldwellNumber ? ["Caldwell"] : []],
  ]);
}

/** Returns every searchable name other than the HIP and HD numbers, most prominent first. */
export function createSearchEntries(
  { constellations, mainStars, namesById, deepSkyObjects }: CatalogContent,
  companionStars: readonly HipparcosStar[],
  asterisms: readonly Asterism[],
): SearchEntry[] {
  return [
    ...SOLAR_SYSTEM_OBJECTS.flatMap((body, index) => createNamedEntries(body, index / 2 - 5)),
    ...constellations.flatMap((constellation) => createNamedEntries(constellation, constellation.rank - 0.5)),
    ...constellations.flatMap(({ id, rank, abbreviation, genitive }) =>
      createEntries(id, rank, [["key", [abbreviation, genitive]]]),
    ),
    ...asterisms.flatMap((asterism) => createNamedEntries(asterism, asterism.rank * 2 - 0.5)),
    ...[...NAMED_POSITIONS].flatMap(([id, names]) => createNamedEntries({ id, ...names }, 0)),
    ...deepSkyObjects.flatMap(createDeepSkyEntries),
    ...[...mainStars, ...companionStars].flatMap((star) => createStarEntries(star, namesById[star.id])),
  ].sort((a, b) => a.score - b.score);
}

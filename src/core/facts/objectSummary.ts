import { findConstellationAbbreviation } from "@/core/astro/constellationLookup";
import { getTargetDirection } from "@/core/astro/observation";
import type { Sky } from "@/core/astro/types";
import type { Constellation, SkyObject } from "@/core/catalog/types";
import { formatNumber } from "@/core/format/formatNumber";
import type { Vector } from "@/core/math/vector";

/** Returns null when the magnitude is unknown or, as for a constellation, does not apply. */
export function getObjectMagnitude({ target, magnitude }: SkyObject, sky: Sky): number | null {
  return target.kind === "body" ? sky.getBody(target.bodyId).magnitude : magnitude;
}

export function findConstellationAt(
  direction: Vector<"j2000">,
  constellations: readonly Constellation[],
): Constellation | undefined {
  const abbreviation = findConstellationAbbreviation(direction);
  return constellations.find((constellation) => constellation.abbreviation === abbreviation);
}

/** Returns the constellation that contains `object`, or undefined if it is one itself. */
export function findHostConstellation(
  object: SkyObject,
  sky: Sky,
  constellations: readonly Constellation[],
): Constellation | undefined {
  if (object.type === "constellation") return undefined;
  return findConstellationAt(getTargetDirection(object.target, sky), constellations);
}

/** Returns "Nebula in Orion" or, for an object that moves, "Planet · now in Cetus". */
export function formatTypeAndConstellation(object: SkyObject, constellation: Constellation | undefined): string {
  if (!constellation) return object.typeLabel;
  return `${object.typeLabel} ${object.target.kind === "body" ? "· now in" : "in"} ${constellation.name}`;
}

/** Returns every name but the main one, with the catalogue designation first. */
export function listOtherNames(object: SkyObject): string[] {
  const names = object.type === "deepSky" ? [object.designation, ...object.aliases] : object.aliases;
  return [...new Set(names)].filter((name) => name !== object.name);
}

/** Returns the line under an object's name, such as "M31 · Spiral galaxy · mag 3.4". `alias` replaces the "M31". */
export function formatObjectSummary(object: SkyObject, sky: Sky, alias?: string): string {
  const otherName = alias ?? (object.type === "deepSky" ? object.designation : object.name);
  const magnitude = getObjectMagnitude(object, sky);
  const parts = [object.typeLabel];
  if (otherName !== object.name) parts.unshift(otherName);
  if (magnitude !== null) parts.push(formatMagnitudeTag(magnitude));
  // The non-breaking space keeps a dot from starting a line.
  return parts.join("\u00A0· ");
}

/** Returns "mag 3.4", with a non-breaking space. */
export function formatMagnitudeTag(magnitude: number): string {
  return `mag\u00A0${formatNumber(magnitude, 1)}`;
}

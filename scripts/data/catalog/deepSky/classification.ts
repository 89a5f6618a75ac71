import type { DeepSkyKind, DeepSkyObject } from "@/core/catalog/types";

/** The KStars type of duplicates, of objects that were never found again and of everything it has no type for. */
export const OTHER_TYPE_CODE = 255;

const KINDS_BY_TYPE_CODE: Record<number, DeepSkyKind | undefined> = {
  3: "openCluster",
  4: "globularCluster",
  5: "nebula",
  6: "planetaryNebula",
  7: "supernovaRemnant",
  8: "galaxy",
  13: "starGroup",
  14: "galaxyGroup",
};

/** Entries of NGC and IC that turned out not to be deep-sky objects. They are searchable but never drawn. */
export const UNDRAWN_TYPE_LABELS: Record<number, string | undefined> = {
  0: "Star",
  17: "Double star",
  [OTHER_TYPE_CODE]: "Unconfirmed object",
};

const KIND_LABELS: Record<DeepSkyKind, string> = {
  galaxy: "Galaxy",
  galaxyGroup: "Group of galaxies",
  openCluster: "Open cluster",
  globularCluster: "Globular cluster",
  nebula: "Nebula",
  darkNebula: "Dark nebula",
  planetaryNebula: "Planetary nebula",
  supernovaRemnant: "Supernova remnant",
  starGroup: "Group of stars",
};

/** The first pattern that matches a Hubble or de Vaucouleurs class, without its parenthesised parts, gives the label. */
const GALAXY_LABELS: [RegExp, string][] = [
  [/^S[AB]*0/, "Lenticular galaxy"],
  [/^(S[AB]*m|d?I)/, "Irregular galaxy"],
  [/^SB/, "Barred spiral galaxy"],
  [/^S[AB]*[a-d]/, "Spiral galaxy"],
  [/^d(Sph|E)/, "Dwarf galaxy"],
  [/^(c?E|cD)/, "Elliptical galaxy"],
];

export function getDeepSkyKind(typeCode: number): DeepSkyKind {
  return KINDS_BY_TYPE_CODE[typeCode] ?? "starGroup";
}

export function getTypeLabel(kind: DeepSkyKind, morphology: string): string {
  const galaxyClass = kind === "galaxy" ? morphology.replace(/\(.*?\)/g, "") : "";
  return GALAXY_LABELS.find(([pattern]) => pattern.test(galaxyClass))?.[1] ?? KIND_LABELS[kind];
}

/** Whether `designation` is a Collinder, Melotte or Sharpless number. */
export function isCrossReference(designation: string): boolean {
  return /^(Cr|Mel|Sh2)[ -]\d+$/.test(designation);
}

export function hasCommonName(object: DeepSkyObject): boolean {
  return object.name !== object.designation;
}

export function isNotable(object: DeepSkyObject): boolean {
  return object.messierNumber !== null || object.caldwellNumber !== null || hasCommonName(object);
}

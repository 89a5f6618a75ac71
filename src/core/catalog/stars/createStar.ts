import type { Star } from "../types";

/** The smallest range of brightness that a visual observer notices. */
const MIN_VISIBLE_AMPLITUDE_MAG = 0.4;

type StarFields = Pick<Star, "id" | "name" | "target"> &
  Partial<Pick<Star, "aliases" | "distanceLy" | "spectralType" | "variability" | "companions">> & {
    magnitude: number;
    /** NaN when unknown. */
    colorIndexBV: number;
  };

function getTypeLabel({ variability, companions = [] }: StarFields): string {
  if (variability && variability.faintestMag - variability.brightestMag >= MIN_VISIBLE_AMPLITUDE_MAG) {
    return "Variable star";
  }
  if (companions.length === 0) return "Star";
  return companions.length === 1 ? "Double star" : "Multiple star";
}

/** Fills in the optional fields, and rounds the photometry to remove the error of its 32-bit storage. */
export function createStar(fields: StarFields): Star {
  return {
    type: "star",
    typeLabel: getTypeLabel(fields),
    aliases: [],
    distanceLy: null,
    spectralType: null,
    variability: null,
    companions: [],
    ...fields,
    magnitude: Number(fields.magnitude.toFixed(2)),
    colorIndexBV: Number.isNaN(fields.colorIndexBV) ? null : Number(fields.colorIndexBV.toFixed(2)),
  };
}

import type { Star } from "../types";

export type CompanionRow = [
  id: string,
  name: string,
  magnitude: number,
  separationArcsec: number,
  positionAngleDeg: number,
  epochYear: number,
];

/**
 * A value of the star facts line table, which is keyed by object id and omits the stars that have `EMPTY_FACTS_ROW`.
 * A name is "" when `formatHipName` gives it.
 */
export type StarFactsRow = [
  name: string,
  aliases: string[],
  variability: [brightestMag: number, faintestMag: number, periodDays: number | null] | null,
  companions: CompanionRow[],
];

export const EMPTY_FACTS_ROW: StarFactsRow = ["", [], null, []];

/** Turns "hip1" into "HIP 1" and "hip1b" into "HIP 1 B". */
export function formatHipName(starId: string): string {
  return starId.toUpperCase().replace(/\d+/, " $& ").trimEnd();
}

export function decodeStarFacts(
  starId: string,
  [starName, aliases, variability, companions]: StarFactsRow,
): Pick<Star, "name" | "aliases" | "variability" | "companions"> {
  return {
    name: starName || formatHipName(starId),
    aliases,
    variability: variability && {
      brightestMag: variability[0],
      faintestMag: variability[1],
      periodDays: variability[2],
    },
    companions: companions.map(([id, name, magnitude, separationArcsec, positionAngleDeg, epochYear]) => ({
      id,
      name: name || formatHipName(id),
      magnitude,
      separationArcsec,
      positionAngleDeg,
      epochYear,
    })),
  };
}

import type { Constellation } from "@/core/catalog/types";
import { getGreekLetterName } from "@/core/search/greekLetters";

import type { BuildContext } from "../../buildContext";
import { readHipTable } from "../sources/textSources";
import { FAMILIAR_STAR_NAMES } from "./familiarStarNames";
import type { HipparcosStar } from "./mainStars";

export interface StarNames {
  name: string;
  /** Without the HIP and HD numbers. */
  aliases: string[];
  properName?: string;
  shortDesignation?: string;
  /** The traditional names other than `properName`. */
  otherNames: string[];
  /** Such as "α¹ Cen", "61 Cyg A" and "R Leo", most familiar first. */
  designations: string[];
  /** Struve, HR and SAO numbers, for Search. */
  catalogNumbers: string[];
}

/** The entries of Stellarium's reference list that are IAU publications. */
const IAU_REFERENCES = ["6", "12", "36"];
/** SAO numbers are kept for the stars that a telescope mount aligns on, which limits the size of the name table. */
const MAX_SAO_MAG = 6.5;
const SUPERSCRIPT_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";

/** Turns "θ1_Ori_C" into "θ¹ Ori C". */
function formatDesignation(source: string): string {
  return source
    .replace(/[_\s]+/g, " ")
    .replace(/(?<=^[α-ωa-zA-Q])\d+/, (index) => [...index].map((digit) => SUPERSCRIPT_DIGITS[Number(digit)]).join(""));
}

function getFamiliarityRank(designation: string): number {
  if (/^[α-ω]/.test(designation)) return 0;
  return /^\d/.test(designation) ? 1 : 2;
}

/** Turns "θ¹ Ori C" into "Theta¹ Orionis C". */
function spellDesignation(designation: string, genitives: Map<string, string>): string {
  const [letter, abbreviation, ...component] = designation.split(" ");
  const spelledLetter = letter.replace(/^[α-ω]/, (greek) =>
    getGreekLetterName(greek).replace(/^./, (initial) => initial.toUpperCase()),
  );
  return [spelledLetter, genitives.get(abbreviation), ...component].join(" ");
}

function readTraditionalNames(context: BuildContext): Map<number, { properName?: string; names: string[] }> {
  const rowsByHip = readHipTable(context, "skycultures/western/star_names.fab", "|");
  const hips = new Set([...rowsByHip.keys(), ...Object.keys(FAMILIAR_STAR_NAMES).map(Number)]);
  return new Map(
    [...hips].map((hip) => {
      const entries = (rowsByHip.get(hip) ?? [])
        .map(([field]) => field.split('"'))
        .map(([, name, references]) => ({ name: name.replaceAll("'", "’"), references: references.split(/\D+/) }))
        // Numbered members of a group, such as "Dolones IV", are not in common use.
        .filter(({ name }) => !/ [IVX]+$/.test(name));
      const familiarNames = FAMILIAR_STAR_NAMES[hip] ?? [];
      const iauEntry = entries.find(({ references }) => references.some((id) => IAU_REFERENCES.includes(id)));
      const names = [...new Set([...familiarNames, ...entries.map(({ name }) => name)])];
      return [hip, { properName: familiarNames[0] ?? iauEntry?.name, names }];
    }),
  );
}

/** Each of `crossIdRows` is one component: its letter, then its SAO, HD and HR numbers. */
function listBrightStarNumbers(crossIdRows: readonly string[][], magnitude: number): string[] {
  return crossIdRows.flatMap(([, saoNumber, , hrNumber]) => [
    ...(Number(hrNumber) > 0 ? [`HR ${hrNumber}`] : []),
    ...(Number(saoNumber) > 0 && magnitude <= MAX_SAO_MAG ? [`SAO ${saoNumber}`] : []),
  ]);
}

/** A companion is "Mizar B", or "HIP 96901 B" when the primary's own name already ends in a later letter. */
function nameCompanion(companion: HipparcosStar, primary: StarNames): StarNames {
  const letter = companion.id.slice(-1).toUpperCase();
  const systemName = / [B-D]$/.test(primary.name) ? `HIP ${companion.hip}` : primary.name.replace(/ A$/, "");
  return { name: `${systemName} ${letter}`, aliases: [], otherNames: [], designations: [], catalogNumbers: [] };
}

/** Returns the names of `mainStars` and `companions` by object id. */
export function readStarNames(
  context: BuildContext,
  constellations: readonly Constellation[],
  mainStars: readonly HipparcosStar[],
  companions: readonly HipparcosStar[],
): Record<string, StarNames> {
  const genitives = new Map(constellations.map(({ abbreviation, genitive }) => [abbreviation, genitive]));
  const letterRows = readHipTable(context, "stars/default/name.fab", "|");
  const variableRows = readHipTable(context, "stars/default/gcvs_hip_part.dat");
  const crossIdRows = readHipTable(context, "stars/default/cross-id.dat");
  const doubleStarRows = readHipTable(context, "stars/default/extra_name.fab", "|");
  const traditionalNames = readTraditionalNames(context);
  const properNames = new Set([...traditionalNames.values()].map(({ properName }) => properName));

  const namesById: Record<string, StarNames> = {};
  for (const { id, hip, magnitude } of mainStars) {
    const readDesignations = (table: Map<number, string[][]>) =>
      (table.get(hip) ?? [])
        .map(([source]) => formatDesignation(source))
        .filter((designation) => genitives.has(/^\S+ (\w+)(?: [A-D])?$/.exec(designation)?.[1] ?? ""))
        .sort((a, b) => getFamiliarityRank(a) - getFamiliarityRank(b));
    const letters = readDesignations(letterRows);
    const designations = [...new Set([...letters, ...readDesignations(variableRows)])];
    const { properName, names = [] } = traditionalNames.get(hip) ?? {};
    // A name that the IAU gave to one star is dropped from the others that once shared it.
    const otherNames = names.filter((name) => !properNames.has(name));
    const spelled = designations.slice(0, 1).map((designation) => spellDesignation(designation, genitives));
    const [name = `HIP ${hip}`, ...formalAliases] = [...(properName ? [properName] : []), ...spelled, ...designations];
    const shortDesignation = letters[0]?.split(" ")[0];
    const struveNumbers = (doubleStarRows.get(hip) ?? []).flatMap(([source]) => /^Σ_(\d+)$/.exec(source)?.[1] ?? []);
    const struveNames = struveNumbers.map((number) => `Struve ${number}`);
    const aliases = [...otherNames, ...formalAliases, ...struveNames];
    const catalogNumbers = [
      ...struveNames,
      ...struveNumbers.map((number) => `Σ ${number}`),
      ...listBrightStarNumbers(crossIdRows.get(hip) ?? [], magnitude),
    ];
    namesById[id] = { name, aliases, properName, shortDesignation, otherNames, designations, catalogNumbers };
  }
  for (const companion of companions)
    namesById[companion.id] = nameCompanion(companion, namesById[`hip${companion.hip}`]);
  return namesById;
}

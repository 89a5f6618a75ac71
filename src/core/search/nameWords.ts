/** The normalisation that the data build applies to every name and Search applies to the query. */
import { foldText } from "./foldText";
import { getGreekLetterName } from "./greekLetters";

/** A catalogue number, such as NGC 5004A. */
export interface Designation {
  catalog: string;
  digits: string;
  suffix: string;
}

export const MAX_DESIGNATION_DIGITS = 6;

const CATALOG_ABBREVIATIONS = new Map([
  ["messier", "m"],
  ["caldwell", "c"],
  ["hipparcos", "hip"],
  ["barnard", "b"],
  ["melotte", "mel"],
  ["collinder", "cr"],
  ["sharpless", "sh2"],
  ["stf", "struve"],
]);

/** Spellings of Greek letters, as in SIMBAD, that are not a prefix of the letter's name. */
const GREEK_LETTER_VARIANTS = new Map([
  ["alf", "alpha"],
  ["alfa", "alpha"],
  ["tet", "theta"],
  ["ksi", "xi"],
  ["khi", "chi"],
]);

/** Splits a name into folded words and numbers: "The α¹ Cen" gives alpha, 1, cen and "Messier031" gives m, 31. */
export function splitNameWords(name: string): string[] {
  const text = foldText(name)
    .replace(/^the /, "")
    .replace(/[α-ω]/g, (letter) => ` ${getGreekLetterName(letter)} `);
  const words = (text.match(/\d+|[^\d ]+/g) ?? []).map((word) => word.replace(/^0+(?=\d)/, ""));
  if (words.length < 2) return words;
  const abbreviation = /^\d/.test(words[1]) ? CATALOG_ABBREVIATIONS.get(words[0]) : undefined;
  return [abbreviation ?? GREEK_LETTER_VARIANTS.get(words[0]) ?? words[0], ...words.slice(1)];
}

export function parseDesignation(words: readonly string[]): Designation | undefined {
  const match = /^(m|c|ngc|ic|hip|hd)(\d{1,6})([a-z]?)$/.exec(words.join(""));
  return match ? { catalog: match[1], digits: match[2], suffix: match[3] } : undefined;
}

/** Returns the key of a name in the name tables. It has no spaces, and catalogue numbers are padded to sort by value. */
export function createNameKey(words: readonly string[]): string {
  const designation = parseDesignation(words);
  if (!designation) return words.join("");
  return designation.catalog + designation.digits.padStart(MAX_DESIGNATION_DIGITS, "0") + designation.suffix;
}

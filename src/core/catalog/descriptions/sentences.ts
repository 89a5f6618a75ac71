import { formatLightYears } from "@/core/format/formatNumber";

/** Phrases for consecutive ranges of a quantity, in ascending order of `max`. The last `max` is Infinity. */
export type PhraseTable = readonly { max: number; phrase: string }[];

export function selectPhrase(table: PhraseTable, value: number): string {
  return table[table.findIndex(({ max }) => value <= max)].phrase;
}

/** Joins `sentences` into a paragraph. An undefined entry is a sentence for which there is no data. */
export function joinSentences(sentences: readonly (string | undefined)[]): string {
  return sentences.filter((sentence) => sentence !== undefined).join(" ");
}

/** Returns the subject of an opening sentence, such as "This orange giant in Taurus". */
export function formatSubject(noun: string, constellationName: string | undefined): string {
  return constellationName ? `This ${noun} in ${constellationName}` : `This ${noun}`;
}

export function describeDistance(distanceLy: number | null): string | undefined {
  if (distanceLy === null) return undefined;
  return `It lies about ${formatLightYears(distanceLy, 2)} away, so you see it as it was that many years ago.`;
}

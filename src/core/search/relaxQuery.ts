import { parseDesignation, splitNameWords } from "./nameWords";

const STOP_WORDS = ["the", "in", "of", "object", "number", "no"];
const TYPE_WORDS = ["star", "planet", "moon", "constellation", "asterism", "galaxy", "nebula", "cluster", "globular"];

interface RelaxedQuery {
  words: string[];
  /** The words that the type label of a result must contain. */
  typeWords: string[];
}

/** Removes what people add to a name: "M81 galaxy", "planet Mars", "Messier object 13", "Magellanic Clouds". */
export function relaxQuery(queryWords: readonly string[]): RelaxedQuery {
  const words = splitNameWords(queryWords.filter((word) => !STOP_WORDS.includes(word)).join(" "));
  const leadingWords = words.slice(0, 2);
  // A letter or a number after a catalogue number can name another object, as in "NGC 5004 D".
  const isDescription = words.slice(2).every((word) => /^\D{2}/.test(word));
  if (parseDesignation(leadingWords) && isDescription) return { words: leadingWords, typeWords: [] };

  const singularWords = words.map((word) => word.replace(/(\D{4})s$/, "$1"));
  return {
    words: singularWords.filter((word) => !TYPE_WORDS.includes(word)),
    typeWords: singularWords.filter((word) => TYPE_WORDS.includes(word)),
  };
}

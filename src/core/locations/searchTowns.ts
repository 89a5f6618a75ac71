import { foldText } from "@/core/search/foldText";

import { readTown, type Town } from "./town";
import { decodeString, findPartitionPoint, type TownRecords, type TownSearchTables } from "./townTables";

/** A query word, as the range [start, end) of indexed words that it is a prefix of. */
interface Term {
  start: number;
  end: number;
  /** The index of the word equal to it, or −1. */
  exactWord: number;
}

interface Match {
  townIndex: number;
  score: number;
}

const MAX_RESULT_COUNT = 20;

// A match scores the town's population multiplied by each weight that applies.
const EXACT_NAME_WEIGHT = 20;
const INNER_WORD_WEIGHT = 0.2;
const ALTERNATE_NAME_WEIGHT = 0.01;
const AREA_QUALIFIER_WEIGHT = 0.01;

function createTerm({ wordOffsets, wordCodeUnits }: TownSearchTables, prefix: string): Term {
  const wordCount = wordOffsets.length - 1;
  const readWord = (index: number) => decodeString(wordOffsets, wordCodeUnits, index);
  const start = findPartitionPoint(wordCount, (index) => readWord(index) < prefix);
  const end = findPartitionPoint(wordCount, (index) => readWord(index).slice(0, prefix.length) <= prefix);
  return { start, end, exactWord: start < end && readWord(start) === prefix ? start : -1 };
}

function doesAreaMatch({ areaWordOffsets, areaWords }: TownSearchTables, areaIndex: number, term: Term): boolean {
  for (let offset = areaWordOffsets[areaIndex]; offset < areaWordOffsets[areaIndex + 1]; offset++) {
    if (areaWords[offset] >= term.start && areaWords[offset] < term.end) return true;
  }
  return false;
}

/** Leading terms must match words of the name, in order, and the others words of the area. Returns 0 otherwise. */
function getMatchWeight(tables: TownSearchTables, nameIndex: number, areaIndex: number, terms: Term[]): number {
  const { nameWordOffsets, nameWords } = tables;
  const startOffset = nameWordOffsets[nameIndex];
  let weight = 1;
  let nameTermCount = 0;
  let isExactName = true;

  for (let offset = startOffset; offset < nameWordOffsets[nameIndex + 1]; offset++) {
    const word = nameWords[offset];
    const term = terms[nameTermCount];
    const isMatch = term !== undefined && word >= term.start && word < term.end;
    if (isMatch) nameTermCount++;
    else if (offset === startOffset) weight *= INNER_WORD_WEIGHT;
    isExactName &&= isMatch && word === term.exactWord;
  }
  for (let termIndex = nameTermCount; termIndex < terms.length; termIndex++) {
    if (!doesAreaMatch(tables, areaIndex, terms[termIndex])) return 0;
  }

  if (nameTermCount < terms.length) weight *= AREA_QUALIFIER_WEIGHT;
  return isExactName ? weight * EXACT_NAME_WEIGHT : weight;
}

/** Keeps `matches` sorted by descending score, with one entry per town and at most `MAX_RESULT_COUNT` entries. */
function insertMatch(matches: Match[], match: Match): void {
  const existingIndex = matches.findIndex(({ townIndex }) => townIndex === match.townIndex);
  if (existingIndex >= 0) {
    if (matches[existingIndex].score >= match.score) return;
    matches.splice(existingIndex, 1);
  }
  const insertionIndex = findPartitionPoint(matches.length, (index) => matches[index].score >= match.score);
  matches.splice(insertionIndex, 0, match);
  if (matches.length > MAX_RESULT_COUNT) matches.pop();
}

export function searchTowns(records: TownRecords, tables: TownSearchTables, query: string): Town[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === "") return [];
  const terms = foldedQuery.split(" ").map((prefix) => createTerm(tables, prefix));

  const { postingOffsets, postingNames, nameTowns, namePrimaryFlags } = tables;
  const { populations, areas } = records;
  const endOffset = postingOffsets[terms[0].end];
  const exactEndOffset = postingOffsets[terms[0].exactWord + 1];
  const matches: Match[] = [];
  let minScore = 0;

  for (let offset = postingOffsets[terms[0].start]; offset < endOffset; offset++) {
    const nameIndex = postingNames[offset];
    const townIndex = nameTowns[nameIndex];
    // Some capitals have a recorded population of 0.
    const baseScore = (populations[townIndex] + 1) * (namePrimaryFlags[nameIndex] ? 1 : ALTERNATE_NAME_WEIGHT);
    const maxScore = offset < exactEndOffset ? baseScore * EXACT_NAME_WEIGHT : baseScore;
    if (maxScore <= minScore) continue;

    const score = baseScore * getMatchWeight(tables, nameIndex, areas[townIndex], terms);
    if (score <= minScore) continue;
    insertMatch(matches, { townIndex, score });
    minScore = matches[MAX_RESULT_COUNT - 1]?.score ?? 0;
  }
  return matches.map(({ townIndex }) => readTown(records, townIndex));
}

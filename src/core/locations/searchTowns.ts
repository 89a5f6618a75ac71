import { findPartitionPoint } from "@/core/search/findPartitionPoint";
import { foldText } from "@/core/search/foldText";

import { readTown, type Town } from "./town";
import { TOKEN_FLAGS, type TownRecords, type TownSearchTables } from "./townTables";

/** A query word, as the range [start, end) of the ids of the words that it is a prefix of. */
interface Term {
  start: number;
  end: number;
  /** The id of the word equal to it, or −1. */
  exactWord: number;
}

interface Match {
  townIndex: number;
  score: number;
}

const { firstWord, lastWord, primaryName } = TOKEN_FLAGS;

const MAX_RESULT_COUNT = 20;

// A match scores the town's population multiplied by each weight that applies.
const EXACT_NAME_WEIGHT = 20;
const INNER_WORD_WEIGHT = 0.2;
const ALTERNATE_NAME_WEIGHT = 0.01;
const AREA_QUALIFIER_WEIGHT = 0.01;

function createTerm({ wordBytes }: TownSearchTables, prefix: string): Term {
  const prefixBytes = new TextEncoder().encode(prefix);

  /** Compares the start of the word that contains `byteOffset` with the prefix. */
  function compareWord(byteOffset: number): number {
    const wordStart = wordBytes.lastIndexOf(0, byteOffset) + 1;
    const index = prefixBytes.findIndex((byte, byteIndex) => byte !== wordBytes[wordStart + byteIndex]);
    return index < 0 ? 0 : (wordBytes[wordStart + index] ?? 0) - prefixBytes[index];
  }

  const start = findPartitionPoint(wordBytes.length, (byteOffset) => compareWord(byteOffset) < 0);
  const end = findPartitionPoint(wordBytes.length, (byteOffset) => compareWord(byteOffset) <= 0);
  const isWholeWord = start < end && !wordBytes[start + 1 + prefixBytes.length];
  return { start, end, exactWord: isWholeWord ? start : -1 };
}

function findFirstPosting({ postings, tokenWords }: TownSearchTables, minWord: number): number {
  return findPartitionPoint(postings.length, (offset) => tokenWords[postings[offset]] < minWord);
}

function doesAreaMatch({ areaWordOffsets, areaWords }: TownSearchTables, areaIndex: number, term: Term): boolean {
  for (let offset = areaWordOffsets[areaIndex]; offset < areaWordOffsets[areaIndex + 1]; offset++) {
    if (areaWords[offset] >= term.start && areaWords[offset] < term.end) return true;
  }
  return false;
}

/**
 * The first term matches `startToken`. The next terms must match later words of the name, in order, and the others
 * words of the area. Returns 0 otherwise.
 */
function getMatchWeight(tables: TownSearchTables, startToken: number, areaIndex: number, terms: Term[]): number {
  const { tokenWords, tokenFlags } = tables;
  let isExactName = (tokenFlags[startToken] & firstWord) !== 0;
  let weight = isExactName ? 1 : INNER_WORD_WEIGHT;
  let nameTermCount = 0;

  for (let token = startToken; ; token++) {
    const word = tokenWords[token];
    const term = terms[nameTermCount];
    const isMatch = term !== undefined && word >= term.start && word < term.end;
    if (isMatch) nameTermCount++;
    isExactName &&= isMatch && word === term.exactWord;
    if (tokenFlags[token] & lastWord) break;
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

  const { postings, tokenTowns, tokenFlags } = tables;
  const { populations, areas } = records;
  const endOffset = findFirstPosting(tables, terms[0].end);
  const exactEndOffset = findFirstPosting(tables, terms[0].exactWord + 1);
  const matches: Match[] = [];
  let minScore = 0;

  for (let offset = findFirstPosting(tables, terms[0].start); offset < endOffset; offset++) {
    const token = postings[offset];
    const townIndex = tokenTowns[token];
    // Some capitals have a recorded population of 0.
    const baseScore = (populations[townIndex] + 1) * (tokenFlags[token] & primaryName ? 1 : ALTERNATE_NAME_WEIGHT);
    const maxScore = offset < exactEndOffset ? baseScore * EXACT_NAME_WEIGHT : baseScore;
    if (maxScore <= minScore) continue;

    const score = baseScore * getMatchWeight(tables, token, areas[townIndex], terms);
    if (score <= minScore) continue;
    insertMatch(matches, { townIndex, score });
    minScore = matches[MAX_RESULT_COUNT - 1]?.score ?? 0;
  }
  return matches.map(({ townIndex }) => readTown(records, townIndex));
}

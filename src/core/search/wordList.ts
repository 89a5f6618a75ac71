/**
 * A word list is text with one line for each name, most prominent first: "id<tab> word word …<newline>". Searching it
 * with `indexOf` keeps the scan in native code, and its order allows the scan to stop at the result limit.
 */

/** Whether each of `prefixes`, which must be sorted longest first, starts a different word of `line`. */
function matchesEveryPrefix(line: string, prefixes: readonly string[]): boolean {
  let unmatchedText = line;
  for (let index = 0; index < prefixes.length; index++) {
    if (!unmatchedText.includes(prefixes[index])) return false;
    // Replacing the leading space stops this word from matching again.
    unmatchedText = unmatchedText.replace(prefixes[index], "_");
  }
  return true;
}

/** Returns up to `maxCount` objects that have a name in which each of `words` starts a word, in any order. */
export function findIdsByWords(wordList: string, words: readonly string[], maxCount: number): string[] {
  const prefixes = words.map((word) => ` ${word}`).sort((a, b) => b.length - a.length);
  const ids = new Set<string>();
  let matchOffset = wordList.indexOf(prefixes[0]);
  while (matchOffset >= 0 && ids.size < maxCount) {
    const lineEnd = wordList.indexOf("\n", matchOffset);
    const line = wordList.slice(wordList.lastIndexOf("\n", matchOffset) + 1, lineEnd);
    if (matchesEveryPrefix(line, prefixes)) ids.add(line.slice(0, line.indexOf("\t")));
    matchOffset = wordList.indexOf(prefixes[0], lineEnd);
  }
  return [...ids];
}

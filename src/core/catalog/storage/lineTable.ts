/**
 * A line table is text whose lines are "key<tab>value<newline>", sorted by key. It is searched by bisection in its
 * text form, so loading one costs no parsing.
 */

/** Returns the offset of the first line that does not sort before `prefix`, or `table.length` if there is none. */
function findLowerBound(table: string, prefix: string): number {
  const getNextLineOffset = (offset: number) => (offset === 0 ? 0 : table.indexOf("\n", offset - 1) + 1);
  let low = 0;
  let high = table.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const lineOffset = getNextLineOffset(middle);
    if (lineOffset < table.length && table.slice(lineOffset, lineOffset + prefix.length) < prefix) low = middle + 1;
    else high = middle;
  }
  return getNextLineOffset(low);
}

export function getValueAtOffset(table: string, lineOffset: number): string {
  return table.slice(table.indexOf("\t", lineOffset) + 1, table.indexOf("\n", lineOffset));
}

/** Returns the values of the first `maxCount` lines that start with `prefix`, in key order. */
export function findValuesByPrefix(table: string, prefix: string, maxCount: number): string[] {
  const values: string[] = [];
  let lineOffset = findLowerBound(table, prefix);
  while (values.length < maxCount && lineOffset < table.length && table.startsWith(prefix, lineOffset)) {
    values.push(getValueAtOffset(table, lineOffset));
    lineOffset = table.indexOf("\n", lineOffset) + 1;
  }
  return values;
}

export function findValue(table: string, key: string): string | undefined {
  return findValuesByPrefix(table, `${key}\t`, 1)[0];
}

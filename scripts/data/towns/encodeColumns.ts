import { COLUMN_ALIGNMENT, type ColumnType } from "@/core/locations/townTables";

/** The inverse of `decodeColumns`. Throws if a value does not fit the type of its column. */
export function encodeColumns<Name extends string>(
  layout: Record<Name, ColumnType>,
  columns: Record<NoInfer<Name>, number[]>,
): Uint8Array {
  const elementCounts: number[] = [];
  const chunks: Uint8Array[] = [];
  for (const name in layout) {
    const column = layout[name].from(columns[name]);
    const invalidValue = columns[name].find((value, index) => value !== column[index]);
    if (invalidValue !== undefined) throw new RangeError(`Value ${invalidValue} does not fit column "${name}".`);

    const chunk = new Uint8Array(Math.ceil(column.byteLength / COLUMN_ALIGNMENT) * COLUMN_ALIGNMENT);
    chunk.set(new Uint8Array(column.buffer));
    chunks.push(chunk);
    elementCounts.push(column.length);
  }
  return Buffer.concat([new Uint8Array(Uint32Array.from(elementCounts).buffer), ...chunks]);
}

/** Returns the start of each row in the concatenation of `rows`, followed by the total length. */
export function getRowOffsets(rows: readonly ArrayLike<unknown>[]): number[] {
  const offsets = [0];
  rows.forEach((row, index) => offsets.push(offsets[index] + row.length));
  return offsets;
}

export function getCodeUnits(strings: readonly string[]): number[] {
  return strings.flatMap((text) => text.split("").map((character) => character.charCodeAt(0)));
}

/** Returns a constant-time equivalent of `values.indexOf`. `values` must have no duplicates. */
export function createIndexLookup(values: readonly string[]): (value: string) => number {
  const indices = new Map(values.map((value, index) => [value, index]));
  return (value) => indices.get(value) ?? -1;
}

/**
 * The binary layout of assets/towns. A file is a Uint32 element count for each column, then the columns in layout
 * order, little-endian and aligned to `COLUMN_ALIGNMENT` bytes. Loading creates views and parses no rows.
 */

export const TOWN_RECORDS_PATH = "towns/records.bin";
export const TOWN_SEARCH_PATH = "towns/search.bin";
export const COLUMN_ALIGNMENT = 4;
export const COORDINATE_UNITS_PER_DEG = 1e5;

/** Towns are sorted by latitude. An area is a region together with its country. Names and zones index the strings. */
export const TOWN_RECORDS_LAYOUT = {
  latitudes: Int32Array,
  longitudes: Int32Array,
  populations: Uint32Array,
  elevationsM: Int16Array,
  names: Uint16Array,
  timeZones: Uint16Array,
  areas: Uint16Array,
  areaRegions: Uint16Array,
  areaCountries: Uint16Array,
  stringOffsets: Uint32Array,
  stringCodeUnits: Uint16Array,
};

/** An inverted index. A token is one word of one name, and the tokens of a name are consecutive. */
export const TOWN_SEARCH_LAYOUT = {
  /** Every folded word in UTF-8, sorted, each after a zero byte. The offset of that byte is the word's id. */
  wordBytes: Uint8Array,
  tokenWords: Uint32Array,
  tokenTowns: Uint16Array,
  tokenFlags: Uint8Array,
  /** The token indices, sorted by word id. */
  postings: Uint32Array,
  /** The words of area i run from areaWordOffsets[i] to areaWordOffsets[i + 1]. */
  areaWordOffsets: Uint32Array,
  areaWords: Uint32Array,
};

export const TOKEN_FLAGS = {
  firstWord: 1,
  lastWord: 2,
  /** The name is a spelling of the town's displayed name, not an alternate name. */
  primaryName: 4,
} as const;

type Column = Uint8Array | Uint16Array | Int16Array | Uint32Array | Int32Array;

export interface ColumnType {
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Column;
  from(values: readonly number[]): Column;
}

export type TownRecords = Record<keyof typeof TOWN_RECORDS_LAYOUT, Column>;
export type TownSearchTables = Record<keyof typeof TOWN_SEARCH_LAYOUT, Column>;

export function decodeColumns<Name extends string>(
  layout: Record<Name, ColumnType>,
  buffer: ArrayBuffer,
): Record<Name, Column> {
  const columnTypes = Object.entries<ColumnType>(layout);
  const elementCounts = new Uint32Array(buffer, 0, columnTypes.length);
  let byteOffset = elementCounts.byteLength;
  const columns: Record<string, Column> = {};
  columnTypes.forEach(([name, ColumnArray], columnIndex) => {
    columns[name] = new ColumnArray(buffer, byteOffset, elementCounts[columnIndex]);
    byteOffset += Math.ceil(columns[name].byteLength / COLUMN_ALIGNMENT) * COLUMN_ALIGNMENT;
  });
  return columns;
}

export function decodeString(offsets: Column, codeUnits: Column, index: number): string {
  return String.fromCharCode(...codeUnits.subarray(offsets[index], offsets[index + 1]));
}

/** The writers for the formats that src/core/catalog/storage reads. */
import { getGridPosition, getTileCount } from "@/core/catalog/skyGrid";
import type { Vector } from "@/core/math/vector";

type Section = Uint8Array | Uint16Array | Int16Array | Uint32Array | Float32Array;

export function encodeSectionFile(sections: readonly Section[]): Buffer {
  return Buffer.concat(
    sections.flatMap((section) => [
      Buffer.from(Uint32Array.of(section.length).buffer),
      Buffer.from(section.buffer),
      Buffer.alloc((4 - (section.byteLength % 4)) % 4),
    ]),
  );
}

/** Entries that share a key keep their order. */
export function encodeLineTable(entries: readonly (readonly [key: string, value: string])[]): string {
  return [...entries]
    .sort(([a], [b]) => Number(a > b) - Number(a < b))
    .map(([key, value]) => `${key}\t${value}\n`)
    .join("");
}

/**
 * Rounds numbers to 8 significant digits, and escapes non-ASCII characters so that the JavaScript engine holds the
 * text at one byte a character.
 */
export function encodeJson(value: unknown): string {
  return JSON.stringify(value, (_, field) =>
    typeof field === "number" ? Number(field.toPrecision(8)) : field,
  ).replace(/[^ -~]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`);
}

/** Sorts `items` by grid tile, keeping their order within a tile. `tileStarts` ends with the item count. */
export function sortIntoTiles<T extends { direction: Vector<"j2000"> }>(
  items: readonly T[],
  gridLevel: number,
): { tiles: T[][]; tileStarts: Uint32Array; rows: T[] } {
  const tiles: T[][] = Array.from({ length: getTileCount(gridLevel) }, () => []);
  for (const item of items) tiles[getGridPosition(item.direction, gridLevel).tileIndex].push(item);
  const tileStarts = new Uint32Array(tiles.length + 1);
  tiles.forEach((tile, tileIndex) => {
    tileStarts[tileIndex + 1] = tileStarts[tileIndex] + tile.length;
  });
  return { tiles, tileStarts, rows: tiles.flat() };
}

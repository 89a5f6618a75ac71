import { readFileSync } from "node:fs";

import { normalizeVector, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../../buildContext";

const FITS_BLOCK_BYTES = 2880;
const FITS_CARD_BYTES = 80;

function alignToBlock(offset: number): number {
  return Math.ceil(offset / FITS_BLOCK_BYTES) * FITS_BLOCK_BYTES;
}

/** Returns the data of the FITS binary table whose only column is `columnName`. */
function findFitsTable(file: Buffer, columnName: string): Buffer {
  let offset = 0;
  const header = new Map<string, string>();
  while (offset < file.length) {
    const card = file.toString("latin1", offset, offset + FITS_CARD_BYTES);
    offset += FITS_CARD_BYTES;
    header.set(card.slice(0, 8).trim(), card.slice(10).split("/")[0].replaceAll("'", "").trim());
    if (!header.has("END")) continue;
    const dataOffset = alignToBlock(offset);
    const dataEnd = dataOffset + Number(header.get("NAXIS1") ?? 0) * Number(header.get("NAXIS2") ?? 0);
    if (header.get("TTYPE1") === columnName) return file.subarray(dataOffset, dataEnd);
    offset = alignToBlock(dataEnd);
    header.clear();
  }
  throw new Error(`The FITS file has no table with the column "${columnName}".`);
}

/** Reads the stars of the Astrometry.net index of Tycho-2. Magnitudes are VT. */
export function readTycho2Index(context: BuildContext): { direction: Vector<"j2000">; magnitude: number }[] {
  const file = readFileSync(context.getSourcePath("tycho2", "index-tycho2-07.littleendian.fits"));
  const vectors = findFitsTable(file, "kdtree_data_stars");
  const magnitudes = findFitsTable(file, "MAG_VT");
  const readComponent = (offset: number) => (vectors.readUInt32LE(offset) / 0xffffffff) * 2 - 1;
  return Array.from({ length: magnitudes.length / 4 }, (_, row) => ({
    direction: normalizeVector<"j2000">([
      readComponent(row * 12),
      readComponent(row * 12 + 4),
      readComponent(row * 12 + 8),
    ]),
    magnitude: magnitudes.readFloatBE(row * 4),
  }));
}

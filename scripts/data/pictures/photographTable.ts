import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

/** A row of photographs.tsv. Objects that share a photograph repeat its columns. */
export interface PhotographRow {
  objectId: string;
  /** A file name in Stellarium's nebulae/default, or the prefix that the files of a mosaic share. */
  source: string;
  /** The limit of the sky patch's resolution. */
  maxSidePixels: number;
  /**
   * Selects how the sky patch is blended into the sky: one "object" that ends within the frame, "nebulosity" that runs
   * out of it, only "stars", a "group" of objects that reaches its corners, or a "cutout" with a mask of its own.
   */
  content: "object" | "nebulosity" | "stars" | "group" | "cutout";
  /** The centre and side of the object's own picture, as fractions of the sky patch from its top left corner. */
  cropX: number;
  cropY: number;
  cropSide: number;
  author: string;
  /** Null when the photograph has a credit but no licence of its own. */
  license: string | null;
}

export function readPhotographTable(licensedPicturesOnly: boolean): PhotographRow[] {
  const { data: rows } = Papa.parse<PhotographRow>(readFileSync(path.join(__dirname, "photographs.tsv"), "utf8"), {
    delimiter: "\t",
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return rows.filter((row) => row.license !== null || !licensedPicturesOnly);
}

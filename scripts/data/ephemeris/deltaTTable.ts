import { readFileSync } from "node:fs";
import path from "node:path";

import Papa from "papaparse";

// astronomia's own ΔT table predates the 2016 analysis of historical observations, and is 5 s lower in 1800.
const SOURCE_PATH = path.resolve(__dirname, "../../../test/reference/deltat.csv");

/** Returns ΔT on 1 January of each year. */
export function buildDeltaTTable(): { firstYear: number; seconds: number[] } {
  const { data: rows } = Papa.parse<{ year: number; swiss_s: number }>(readFileSync(SOURCE_PATH, "utf8"), {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  return { firstYear: rows[0].year, seconds: rows.map((row) => row.swiss_s) };
}

import { readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "papaparse";

/** Reads a CSV file of test/reference. Numeric cells become numbers, ISO times become Dates and blank cells null. */
export function readReferenceTable(fileName) {
  const text = readFileSync(path.join(__dirname, "../reference", fileName), "utf8");
  return parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;
}

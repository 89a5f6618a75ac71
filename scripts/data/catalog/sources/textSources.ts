import { readFileSync } from "node:fs";

import { parse } from "papaparse";

import type { BuildContext } from "../../buildContext";

/** Right ascension and declination in J2000 degrees. */
export type LonLat = [number, number];

export interface Feature<Id, Properties, Coordinates> {
  id: Id;
  properties: Properties;
  geometry: { coordinates: Coordinates };
}

/** Reads a JSON file of d3-celestial, with its typographic spaces and direction marks normalised. */
export function readD3Json<T>(context: BuildContext, fileName: string): T {
  const text = readFileSync(context.getSourcePath("d3Celestial", fileName), "utf8");
  return JSON.parse(text.replace(/[\u2005\u2009]/g, " ").replace(/\u200e/g, ""));
}

export function readD3Features<F>(context: BuildContext, fileName: string): F[] {
  return readD3Json<{ features: F[] }>(context, fileName).features;
}

export function readStellariumText(context: BuildContext, relativePath: string): string {
  return readFileSync(context.getSourcePath("stellarium", relativePath), "utf8");
}

/** Reads a Stellarium table whose first column is a HIP number. Returns the other columns of each star's rows. */
export function readHipTable(context: BuildContext, relativePath: string, delimiter = "\t"): Map<number, string[][]> {
  const text = readStellariumText(context, relativePath);
  const { data } = parse<string[]>(text, { delimiter, comments: "#", skipEmptyLines: true });
  const rowsByHip = new Map<number, string[][]>();
  for (const row of data) {
    const [hip, ...fields] = row.map((field) => field.trim());
    rowsByHip.set(Number(hip), [...(rowsByHip.get(Number(hip)) ?? []), fields]);
  }
  return rowsByHip;
}

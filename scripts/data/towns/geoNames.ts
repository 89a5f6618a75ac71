import { readFileSync } from "node:fs";

import Papa from "papaparse";

import type { Town } from "@/core/locations/town";

import type { BuildContext } from "../buildContext";

export interface SourceTown extends Omit<Town, "index"> {
  asciiName: string;
  alternateNames: string[];
  countryCode: string;
  regionCode: string;
}

const COLUMNS = {
  name: 1,
  asciiName: 2,
  alternateNames: 3,
  latitude: 4,
  longitude: 5,
  featureCode: 7,
  countryCode: 8,
  regionCode: 10,
  population: 14,
  elevation: 15,
  terrainHeight: 16,
  timeZone: 17,
};

const MIN_POPULATION = 15_000;
const CAPITAL_FEATURE_CODE = "PPLC";
/** Historical, abandoned and destroyed settlements. */
const EXCLUDED_FEATURE_CODES = ["PPLH", "PPLQ", "PPLW"];
const NO_TERRAIN_HEIGHT = -9999;

function isIncluded(row: string[]): boolean {
  const featureCode = row[COLUMNS.featureCode];
  if (EXCLUDED_FEATURE_CODES.includes(featureCode)) return false;
  return featureCode === CAPITAL_FEATURE_CODE || Number(row[COLUMNS.population]) >= MIN_POPULATION;
}

/** The terrain model has no value over the sea, so a town without one is at sea level. */
function getElevationM(row: string[]): number {
  const elevationM = Number(row[COLUMNS.elevation] || row[COLUMNS.terrainHeight]);
  return elevationM === NO_TERRAIN_HEIGHT ? 0 : elevationM;
}

/** Returns the capitals and the towns of at least `MIN_POPULATION`, sorted by latitude. */
export function readSourceTowns(context: BuildContext): SourceTown[] {
  const regions: { code: string; name: string }[] = JSON.parse(
    readFileSync(context.getSourcePath("regions", "admin1.json"), "utf8"),
  );
  const regionNames = new Map(regions.map(({ code, name }) => [code, name]));
  const countryNames = new Intl.DisplayNames("en-GB", { type: "region" });
  const tableText = readFileSync(context.getSourcePath("cities", "dist/cities500.txt"), "utf8");

  // fastMode treats quotation marks as data, as the GeoNames format does.
  return Papa.parse<string[]>(tableText, { delimiter: "\t", fastMode: true, skipEmptyLines: true })
    .data.filter(isIncluded)
    .map((row) => ({
      name: row[COLUMNS.name],
      asciiName: row[COLUMNS.asciiName],
      alternateNames: row[COLUMNS.alternateNames].split(","),
      countryCode: row[COLUMNS.countryCode],
      regionCode: row[COLUMNS.regionCode],
      country: countryNames.of(row[COLUMNS.countryCode]) ?? row[COLUMNS.countryCode],
      region: regionNames.get(`${row[COLUMNS.countryCode]}.${row[COLUMNS.regionCode]}`) ?? "",
      latDeg: Number(row[COLUMNS.latitude]),
      lonDeg: Number(row[COLUMNS.longitude]),
      elevationM: getElevationM(row),
      population: Number(row[COLUMNS.population]),
      timeZone: row[COLUMNS.timeZone],
    }))
    .sort((a, b) => a.latDeg - b.latDeg);
}

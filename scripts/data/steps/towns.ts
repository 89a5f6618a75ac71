import type { Credit } from "@/core/catalog/credit";
import { checkRange } from "@/core/input/parseDecimal";
import { SITE_RULES } from "@/core/locations/siteRules";
import {
  COORDINATE_UNITS_PER_DEG,
  TOWN_RECORDS_LAYOUT,
  TOWN_RECORDS_PATH,
  TOWN_SEARCH_PATH,
} from "@/core/locations/townTables";
import { isKnownTimeZone } from "@/core/time/timeZone";

import { writeAsset, type BuildContext } from "../buildContext";
import { createIndexLookup, encodeColumns, getCodeUnits, getRowOffsets } from "../towns/encodeColumns";
import { readSourceTowns, type SourceTown } from "../towns/geoNames";
import { encodeSearchTables, type Area } from "../towns/searchTables";

function assertValidTown({ name, timeZone, elevationM }: SourceTown): void {
  if (!isKnownTimeZone(timeZone)) throw new Error(`Town "${name}" has unknown timeZone "${timeZone}".`);
  if (!checkRange(elevationM, SITE_RULES.elevation).ok) {
    throw new RangeError(`Town "${name}" has out-of-range elevationM ${elevationM}.`);
  }
}

function getAreaKey({ countryCode, regionCode }: Area): string {
  return `${countryCode}.${regionCode}`;
}

function encodeRecords(towns: readonly SourceTown[], areas: readonly Area[]): Uint8Array {
  const strings = [...new Set(towns.flatMap((town) => [town.name, town.region, town.country, town.timeZone]))];
  const getStringIndex = createIndexLookup(strings);
  const getAreaIndex = createIndexLookup(areas.map(getAreaKey));

  return encodeColumns(TOWN_RECORDS_LAYOUT, {
    latitudes: towns.map((town) => Math.round(town.latDeg * COORDINATE_UNITS_PER_DEG)),
    longitudes: towns.map((town) => Math.round(town.lonDeg * COORDINATE_UNITS_PER_DEG)),
    populations: towns.map((town) => town.population),
    elevationsM: towns.map((town) => town.elevationM),
    names: towns.map((town) => getStringIndex(town.name)),
    timeZones: towns.map((town) => getStringIndex(town.timeZone)),
    areas: towns.map((town) => getAreaIndex(getAreaKey(town))),
    areaRegions: areas.map((area) => getStringIndex(area.region)),
    areaCountries: areas.map((area) => getStringIndex(area.country)),
    stringOffsets: getRowOffsets(strings),
    stringCodeUnits: getCodeUnits(strings),
  });
}

export async function buildAssets(context: BuildContext): Promise<Credit[]> {
  const towns = readSourceTowns(context);
  towns.forEach(assertValidTown);
  const areas: Area[] = [...new Map(towns.map((town) => [getAreaKey(town), town])).values()];

  writeAsset(TOWN_RECORDS_PATH, encodeRecords(towns, areas));
  writeAsset(TOWN_SEARCH_PATH, encodeSearchTables(towns, areas));
  return [
    { subject: "Towns", author: "GeoNames", license: "CC BY 4.0" },
    {
      subject: "Time zone boundaries",
      author: "© OpenStreetMap contributors, from timezone-boundary-builder by Evan Siroky",
      license: "ODbL",
    },
  ];
}

import type { Site } from "@/core/astro/types";

import { COORDINATE_UNITS_PER_DEG, decodeString, type TownRecords } from "./townTables";

export interface Town extends Site {
  /** The row in the bundled table. A data rebuild changes it, so it must not be stored. */
  index: number;
  name: string;
  /** The state or province, or "" if there is none. */
  region: string;
  country: string;
  population: number;
  timeZone: string;
}

export function readTown(records: TownRecords, index: number): Town {
  const readString = (stringIndex: number) => decodeString(records.stringOffsets, records.stringCodeUnits, stringIndex);
  const areaIndex = records.areas[index];
  return {
    index,
    name: readString(records.names[index]),
    region: readString(records.areaRegions[areaIndex]),
    country: readString(records.areaCountries[areaIndex]),
    latDeg: records.latitudes[index] / COORDINATE_UNITS_PER_DEG,
    lonDeg: records.longitudes[index] / COORDINATE_UNITS_PER_DEG,
    elevationM: records.elevationsM[index],
    population: records.populations[index],
    timeZone: readString(records.timeZones[index]),
  };
}

import { magneticField } from "magvar";

import type { Site } from "@/core/astro/types";

export interface GeomagneticField {
  /** The true azimuth of magnetic north. */
  declinationDeg: number;
  /** Positive when the field points below the horizontal. */
  dipDeg: number;
  strengthMicroTesla: number;
}

/** Evaluates the World Magnetic Model 2025. Outside 2025–2030 it extrapolates, and slowly loses accuracy. */
export function getGeomagneticField({ latDeg, lonDeg, elevationM }: Site, utcMs: number): GeomagneticField {
  const { declination, inclination, f } = magneticField(latDeg, lonDeg, elevationM / 1000, new Date(utcMs));
  return { declinationDeg: declination, dipDeg: inclination, strengthMicroTesla: f / 1000 };
}

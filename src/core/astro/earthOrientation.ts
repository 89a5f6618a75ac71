import { Rotation_EQJ_EQD, SiderealTime, type AstroTime } from "astronomy-engine";

import type { Rotation } from "@/core/math/rotation";
import { createDirection, getCrossProduct } from "@/core/math/vector";

import type { Site } from "./types";

export const DEG_PER_HOUR = 15;

/** Precession and nutation. */
export function getJ2000ToOfDate(time: AstroTime): Rotation<"j2000", "ofDate"> {
  const [x, y, z] = Rotation_EQJ_EQD(time).rot;
  // The library stores columns.
  return [
    [x[0], y[0], z[0]],
    [x[1], y[1], z[1]],
    [x[2], y[2], z[2]],
  ];
}

/** Returns Greenwich apparent sidereal time. */
export function getSiderealTimeDeg(time: AstroTime): number {
  return SiderealTime(time) * DEG_PER_HOUR;
}

/** Local sidereal time, hour angle and the spherical transform to altitude and azimuth, as one rotation. */
export function getOfDateToHorizon(site: Site, time: AstroTime): Rotation<"ofDate", "horizon"> {
  const localSiderealTimeDeg = getSiderealTimeDeg(time) + site.lonDeg;
  const zenith = createDirection<"ofDate">(localSiderealTimeDeg, site.latDeg);
  const east = createDirection<"ofDate">(localSiderealTimeDeg + 90, 0);
  return [east, getCrossProduct(zenith, east), zenith];
}

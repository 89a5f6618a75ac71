import type { Position } from "./position";

/** Returns "51.48° N, 0.00° W". */
export function formatCoordinates({ latDeg, lonDeg }: Position): string {
  const latitude = `${Math.abs(latDeg).toFixed(2)}° ${latDeg < 0 ? "S" : "N"}`;
  const longitude = `${Math.abs(lonDeg).toFixed(2)}° ${lonDeg < 0 ? "W" : "E"}`;
  return `${latitude}, ${longitude}`;
}

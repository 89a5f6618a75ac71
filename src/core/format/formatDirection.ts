import { wrapDegrees } from "@/core/math/scalar";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];
const COMPASS_WORDS = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];

function getOctantIndex(azDeg: number): number {
  return Math.round(wrapDegrees(azDeg) / 45) % 8;
}

/** Returns the nearest of the eight compass points, such as "SE". */
export function getCompassPoint(azDeg: number): string {
  return COMPASS_POINTS[getOctantIndex(azDeg)];
}

/** Returns the nearest of the eight compass points, such as "south-east". */
export function getCompassWord(azDeg: number): string {
  return COMPASS_WORDS[getOctantIndex(azDeg)];
}

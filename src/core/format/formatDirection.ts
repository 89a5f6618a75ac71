import { wrapDegrees } from "@/core/math/scalar";
import type { HorizontalAngles } from "@/core/math/vector";

import { formatNumber } from "./formatNumber";

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"];
const COMPASS_WORDS = ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"];
const SCREEN_DIRECTION_WORDS = [
  "up",
  "up and right",
  "right",
  "down and right",
  "down",
  "down and left",
  "left",
  "up and left",
];

/** Above this altitude a compass direction does not help to find an object. */
export const MIN_OVERHEAD_ALT_DEG = 85;

/** Returns the nearest multiple of 45° as an index from 0 to 7. */
export function getOctantIndex(angleDeg: number): number {
  return Math.round(wrapDegrees(angleDeg) / 45) % 8;
}

/** Returns the nearest of the eight compass points, such as "SE". */
export function getCompassPoint(azDeg: number): string {
  return COMPASS_POINTS[getOctantIndex(azDeg)];
}

/** Returns the nearest of the eight compass points, such as "south-east". */
export function getCompassWord(azDeg: number): string {
  return COMPASS_WORDS[getOctantIndex(azDeg)];
}

/** Returns "up and right" for a `screenAngleDeg` of 45, measured clockwise from the top. */
export function formatScreenDirection(screenAngleDeg: number): string {
  return SCREEN_DIRECTION_WORDS[getOctantIndex(screenAngleDeg)];
}

/** Returns "33° up in the south" or "overhead", for a position above the horizon. */
export function describeDirection({ azDeg, altDeg }: HorizontalAngles): string {
  if (altDeg >= MIN_OVERHEAD_ALT_DEG) return "overhead";
  return `${formatNumber(Math.max(0, altDeg))}° up in the ${getCompassWord(azDeg)}`;
}

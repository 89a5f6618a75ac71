import type { Site } from "@/core/astro/types";
import { createDirection, getSeparationDeg } from "@/core/math/vector";

export type Position = Pick<Site, "latDeg" | "lonDeg">;

/** Returns the angle between the two zeniths, which is how much the two skies differ. 1° is about 111 km. */
export function getPositionSeparationDeg(a: Position, b: Position): number {
  return getSeparationDeg(createDirection(a.lonDeg, a.latDeg), createDirection(b.lonDeg, b.latDeg));
}

import { Constellation } from "astronomy-engine";

import type { Vector } from "@/core/math/vector";

import { getEquatorialCoordinates } from "./observation";

/** Returns the IAU abbreviation, such as "Ori", of the constellation whose boundary encloses `direction`. */
export function findConstellationAbbreviation(direction: Vector<"j2000">): string {
  const { raHours, decDeg } = getEquatorialCoordinates(direction);
  return Constellation(raHours, decDeg).symbol;
}

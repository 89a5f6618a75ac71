import { KM_PER_AU } from "astronomy-engine";

import { applyRotation, type Rotation } from "@/core/math/rotation";
import {
  getCrossProduct,
  getDotProduct,
  getLength,
  scaleVector,
  subtractVectors,
  type Vector,
} from "@/core/math/vector";

import { BODY_CONSTANTS } from "./bodies";
import { getBodyOrientation } from "./bodyOrientation";
import type { JupiterMoonId, Sky } from "./types";

/** `inTransit` is in front of Jupiter's disk, `occulted` behind it, and `eclipsed` beside it but in its shadow. */
export type JupiterMoonVisibility = "visible" | "inTransit" | "occulted" | "eclipsed";

/** Scales a vector in astronomical units so that Jupiter's spheroid becomes the unit sphere. */
function scaleToUnitSphere(vectorAu: Vector<"j2000">, orientation: Rotation<"j2000", "body">): Vector<"body"> {
  const { equatorialRadiusKm, flattening } = BODY_CONSTANTS.jupiter;
  const [x, y, z] = applyRotation(orientation, scaleVector(vectorAu, KM_PER_AU / equatorialRadiusKm));
  return [x, y, z / (1 - flattening)];
}

function doesLineCrossUnitSphere(point: Vector<"body">, direction: Vector<"body">): boolean {
  return getLength(getCrossProduct(point, direction)) < getLength(direction);
}

/** Classifies the moon's centre, so the result changes midway through an ingress or egress. */
export function getJupiterMoonVisibility(moonId: JupiterMoonId, sky: Sky): JupiterMoonVisibility {
  const jupiter = sky.getBody("jupiter");
  const moon = sky.getBody(moonId);
  const orientation = getBodyOrientation("jupiter", sky);
  const offsetAu = subtractVectors(
    scaleVector(moon.direction, moon.distanceAu),
    scaleVector(jupiter.direction, jupiter.distanceAu),
  );
  const offset = scaleToUnitSphere(offsetAu, orientation);

  const lineOfSight = scaleToUnitSphere(jupiter.direction, orientation);
  if (doesLineCrossUnitSphere(offset, lineOfSight)) {
    return getDotProduct(offset, lineOfSight) > 0 ? "occulted" : "inTransit";
  }
  const sunDirection = scaleToUnitSphere(jupiter.sunDirection, orientation);
  const isInShadow = doesLineCrossUnitSphere(offset, sunDirection) && getDotProduct(offset, sunDirection) < 0;
  return isInShadow ? "eclipsed" : "visible";
}

import { applyRotation, invertRotation } from "@/core/math/rotation";
import {
  addVectors,
  createHorizonDirection,
  getHorizontalAngles,
  getSphericalAngles,
  normalizeVector,
  subtractVectors,
  type Vector,
} from "@/core/math/vector";

import { DEG_PER_HOUR } from "./earthOrientation";
import { getApparentAltDeg, getGeometricAltDeg } from "./refraction";
import type { EquatorialCoordinates, FixedTarget, Observation, Sky, Target } from "./types";

/** Returns the astrometric unit vector at an epoch. Annual parallax, under 0.8″ for every star, is ignored. */
export function applyProperMotion({ direction, properMotion }: FixedTarget, yearsSinceJ2000: number): Vector<"j2000"> {
  if (!properMotion) return direction;
  // Scalars, because this runs for every figure vertex of a frame.
  const x = direction[0] + properMotion[0] * yearsSinceJ2000;
  const y = direction[1] + properMotion[1] * yearsSinceJ2000;
  const z = direction[2] + properMotion[2] * yearsSinceJ2000;
  const length = Math.sqrt(x * x + y * y + z * z);
  return [x / length, y / length, z / length];
}

/** Returns the topocentric astrometric unit vector. */
export function getTargetDirection(target: Target, sky: Sky): Vector<"j2000"> {
  return target.kind === "body" ? sky.getBody(target.bodyId).direction : applyProperMotion(target, sky.yearsSinceJ2000);
}

/** Applies aberration, but not refraction, to an astrometric unit vector. */
export function convertJ2000ToGeometric(direction: Vector<"j2000">, sky: Sky): Vector<"horizon"> {
  return applyRotation(sky.j2000ToHorizon, normalizeVector(addVectors(direction, sky.aberration)));
}

function observeDirection(direction: Vector<"j2000">, sky: Sky): Observation {
  const { azDeg, altDeg: geometricAltDeg } = getHorizontalAngles(convertJ2000ToGeometric(direction, sky));
  const altDeg = getApparentAltDeg(geometricAltDeg);
  return { direction: createHorizonDirection(azDeg, altDeg), azDeg, altDeg };
}

export function observeTarget(target: Target, sky: Sky): Observation {
  return observeDirection(getTargetDirection(target, sky), sky);
}

/** Removes refraction and aberration. It inverts `observeTarget` for a fixed target, to 0.01″. */
export function convertApparentToJ2000(direction: Vector<"horizon">, sky: Sky): Vector<"j2000"> {
  const { azDeg, altDeg } = getHorizontalAngles(direction);
  const geometricDirection = createHorizonDirection(azDeg, getGeometricAltDeg(altDeg));
  const aberratedDirection = applyRotation(invertRotation(sky.j2000ToHorizon), geometricDirection);
  return normalizeVector(subtractVectors(aberratedDirection, sky.aberration));
}

export function getEquatorialCoordinates<F extends "j2000" | "ofDate">(direction: Vector<F>): EquatorialCoordinates {
  const { lonDeg, latDeg } = getSphericalAngles(direction);
  return { raHours: lonDeg / DEG_PER_HOUR, decDeg: latDeg };
}

/** Returns the astrometric coordinates, as a star atlas plots them. */
export function getJ2000Coordinates(target: Target, sky: Sky): EquatorialCoordinates {
  return getEquatorialCoordinates(getTargetDirection(target, sky));
}

/** Returns the apparent coordinates on the true equator and equinox of date, without refraction. */
export function getOfDateCoordinates(target: Target, sky: Sky): EquatorialCoordinates {
  const aberratedDirection = addVectors(getTargetDirection(target, sky), sky.aberration);
  return getEquatorialCoordinates(applyRotation(sky.j2000ToOfDate, aberratedDirection));
}

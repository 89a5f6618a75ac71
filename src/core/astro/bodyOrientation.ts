import { C_AUDAY, RotationAxis } from "astronomy-engine";

import { applyRotation, getTangentBasis, rotateAboutAxis, type Rotation } from "@/core/math/rotation";
import { wrapSignedDegrees } from "@/core/math/scalar";
import { getCrossProduct, getSphericalAngles, scaleVector, type Vector } from "@/core/math/vector";

import { BODY_CONSTANTS } from "./bodies";
import { createAstroTime } from "./timeScales";
import type { BodyId, Sky } from "./types";

/** Returns the body's orientation, by the IAU rotation model, at the time when the light now arriving left it. */
export function getBodyOrientation(bodyId: BodyId, sky: Sky): Rotation<"j2000", "body"> {
  const emissionTime = createAstroTime(sky.utcMs).AddDays(-sky.getBody(bodyId).distanceAu / C_AUDAY);
  const { north, spin } = RotationAxis(BODY_CONSTANTS[bodyId].rotationModel, emissionTime);
  const pole: Vector<"j2000"> = [north.x, north.y, north.z];
  // The spin angle is measured from the ascending node of the body's equator, which lies 90° east of its pole.
  const primeMeridian = rotateAboutAxis(getTangentBasis(pole).east, pole, spin);
  return [primeMeridian, getCrossProduct(pole, primeMeridian), pole];
}

/**
 * Returns the planetocentric coordinates, east positive, of the centre of the disk. For the Moon they are the
 * topocentric libration. For Saturn `latDeg` is the tilt of the rings, positive when their north face shows.
 */
export function getSubObserverPoint(bodyId: BodyId, sky: Sky): { lonDeg: number; latDeg: number } {
  const observerDirection = scaleVector(sky.getBody(bodyId).direction, -1);
  const { lonDeg, latDeg } = getSphericalAngles(applyRotation(getBodyOrientation(bodyId, sky), observerDirection));
  return { lonDeg: wrapSignedDegrees(lonDeg), latDeg };
}

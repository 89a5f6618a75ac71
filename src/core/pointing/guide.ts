import { observeTarget } from "@/core/astro/observation";
import type { Sky } from "@/core/astro/types";
import { hasFigure } from "@/core/catalog/hasFigure";
import type { SkyObject } from "@/core/catalog/types";
import { applyRotation } from "@/core/math/rotation";
import { clampNumber, DEG_PER_RAD, wrapDegrees, wrapSignedDegrees } from "@/core/math/scalar";
import { createHorizonDirection, getSeparationDeg } from "@/core/math/vector";
import { getHorizonToView, type Camera } from "@/core/scene/camera";

/** The way from the centre of the view to an object. */
export interface Guidance {
  separationDeg: number;
  /** The direction to move in on the screen, clockwise from its top. */
  screenAngleDeg: number;
  /** The change in azimuth, positive to the right. */
  rightDeg: number;
  /** The change in altitude. */
  upDeg: number;
}

/** A hand cannot hold a narrower field steady. */
export const MIN_HANDHELD_FOV_DEG = 40;

/** Beyond this the shortest arc can lead backwards over the user's head, so the guide turns them round instead. */
const MAX_DIRECT_SEPARATION_DEG = 75;
const MAX_WAYPOINT_TURN_DEG = 45;

export const TELESCOPE_ARRIVAL_RADIUS_DEG = 0.2;
const FIGURE_ARRIVAL_RADIUS_DEG = 6;
const MIN_ARRIVAL_RADIUS_DEG = 1;
const MAX_ARRIVAL_RADIUS_DEG = 2;
const ARRIVAL_FOV_FRACTION = 1 / 40;

export function getGuidance(object: SkyObject, sky: Sky, camera: Camera): Guidance {
  const { direction, azDeg, altDeg } = observeTarget(object.target, sky);
  const separationDeg = getSeparationDeg(direction, createHorizonDirection(camera.azDeg, camera.altDeg));
  const rightDeg = wrapSignedDegrees(azDeg - camera.azDeg);
  const waypointAzDeg = camera.azDeg + clampNumber(rightDeg, -MAX_WAYPOINT_TURN_DEG, MAX_WAYPOINT_TURN_DEG);
  const waypoint =
    separationDeg > MAX_DIRECT_SEPARATION_DEG ? createHorizonDirection(waypointAzDeg, altDeg) : direction;
  const [x, y] = applyRotation(getHorizonToView(camera), waypoint);
  return {
    separationDeg,
    screenAngleDeg: wrapDegrees(Math.atan2(x, y) * DEG_PER_RAD),
    rightDeg,
    upDeg: altDeg - camera.altDeg,
  };
}

/** Returns how close a hand-held phone must come to count as having found `object`. */
export function getArrivalRadiusDeg(object: SkyObject, fovDeg: number): number {
  if (hasFigure(object)) return FIGURE_ARRIVAL_RADIUS_DEG;
  return clampNumber(fovDeg * ARRIVAL_FOV_FRACTION, MIN_ARRIVAL_RADIUS_DEG, MAX_ARRIVAL_RADIUS_DEG);
}

import { DEG_PER_RAD, RAD_PER_DEG } from "@/core/math/scalar";
import { getDotProduct, type Cone } from "@/core/math/vector";

import type { SkyProjection } from "../skyProjection";
import type { ImagePatch } from "../types";
import { getPlaneDirection, type PatchPlane } from "./patchPlane";

/** The finite difference, in plane units (about 20″), that measures the local scale and rotation. */
const DERIVATIVE_STEP = 5e-5;

/** Returns the middle of the part of the patch that lies in `region`, in plane units. */
function getVisibleCenter(plane: PatchPlane, region: Cone<"j2000">): { x: number; y: number } {
  const offsetX = getDotProduct(region.center, plane.right);
  const offsetY = getDotProduct(region.center, plane.up);
  const sinDistance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
  if (sinDistance === 0) return { x: 0, y: 0 };

  const distanceDeg = Math.atan2(sinDistance, getDotProduct(region.center, plane.center)) * DEG_PER_RAD;
  const overlapStartDeg = Math.max(-plane.radiusDeg, distanceDeg - region.radiusDeg);
  const overlapEndDeg = Math.min(plane.radiusDeg, distanceDeg + region.radiusDeg);
  const factor = Math.tan(((overlapStartDeg + overlapEndDeg) * RAD_PER_DEG) / 4) / sinDistance;
  return { x: offsetX * factor, y: offsetY * factor };
}

/**
 * Returns the translation, rotation and uniform scale that put a patch on the sky, or undefined if it is off screen.
 *
 * The patch and the view are both stereographic, so they differ by a Möbius map. This is its tangent at the middle of
 * the patch's visible part: exact there, and everywhere on a patch that is centred in the view.
 */
export function placePatch(plane: PatchPlane, projection: SkyProjection, opacity: number): ImagePatch | undefined {
  const { x, y } = getVisibleCenter(plane, projection.region);
  const origin = projection.projectJ2000(getPlaneDirection(plane, x, y));
  const right = projection.projectJ2000(getPlaneDirection(plane, x + DERIVATIVE_STEP, y));
  const up = projection.projectJ2000(getPlaneDirection(plane, x, y + DERIVATIVE_STEP));

  // Refraction compresses the vertical near the horizon, so the two axes are averaged.
  const { isMirrored } = projection.camera;
  const xSign = isMirrored ? -1 : 1;
  const scaledCos = (xSign * (right.x - origin.x) - (up.y - origin.y)) / (2 * DERIVATIVE_STEP);
  const scaledSin = (xSign * (right.y - origin.y) + (up.x - origin.x)) / (2 * DERIVATIVE_STEP);

  const patch: ImagePatch = {
    imageId: plane.imageId,
    x: origin.x - xSign * x * scaledCos - y * scaledSin,
    y: origin.y - xSign * x * scaledSin + y * scaledCos,
    size: 2 * plane.halfSide * Math.sqrt(scaledCos * scaledCos + scaledSin * scaledSin),
    rotationDeg: Math.atan2(scaledSin, scaledCos) * DEG_PER_RAD,
    isMirrored,
    opacity,
  };
  const halfExtent = plane.halfSide * (Math.abs(scaledCos) + Math.abs(scaledSin));
  return projection.isOnScreen(patch, halfExtent) ? patch : undefined;
}

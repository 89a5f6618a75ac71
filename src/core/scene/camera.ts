import type { Rotation } from "@/core/math/rotation";
import { clampNumber, DEG_PER_RAD, RAD_PER_DEG, wrapDegrees } from "@/core/math/scalar";
import {
  addVectors,
  createHorizonDirection,
  getCrossProduct,
  getDotProduct,
  getHorizontalAngles,
  scaleVector,
  type Vector,
} from "@/core/math/vector";

export const MAX_FOV_DEG = 120;
export const MIN_FOV_DEG = 0.24;

export interface CameraOrientation {
  azDeg: number;
  /** Apparent altitude of the centre of the view. */
  altDeg: number;
  /** 0 with the zenith up, +90 with the top edge of the view turned to the user's right. */
  rollDeg: number;
}

export interface Camera extends CameraOrientation {
  /** Spans the long side of the viewport. */
  fovDeg: number;
  /** Swaps left and right, as a telescope with a star diagonal does. */
  isMirrored: boolean;
}

/** Size in layout points. */
export interface Viewport {
  width: number;
  height: number;
}

export function clampCamera(camera: Camera): Camera {
  return {
    ...camera,
    azDeg: wrapDegrees(camera.azDeg),
    altDeg: clampNumber(camera.altDeg, -90, 90),
    fovDeg: clampNumber(camera.fovDeg, MIN_FOV_DEG, MAX_FOV_DEG),
  };
}

/** Returns 1 at the widest field and 500 at the narrowest. */
export function getZoomFactor(fovDeg: number): number {
  return MAX_FOV_DEG / fovDeg;
}

export function getHorizonToView({ azDeg, altDeg, rollDeg }: CameraOrientation): Rotation<"horizon", "view"> {
  const forward = createHorizonDirection(azDeg, altDeg);
  const levelRight = createHorizonDirection(azDeg + 90, 0);
  const levelUp = getCrossProduct(levelRight, forward);
  const rollRad = rollDeg * RAD_PER_DEG;
  const up = addVectors(scaleVector(levelUp, Math.cos(rollRad)), scaleVector(levelRight, Math.sin(rollRad)));
  return [getCrossProduct(forward, up), up, scaleVector(forward, -1)];
}

/**
 * The inverse of `getHorizonToView`, for perpendicular unit vectors. At the zenith the azimuth is arbitrary and the
 * roll compensates for it, so the resulting view is still exact.
 */
export function getCameraOrientation(forward: Vector<"horizon">, up: Vector<"horizon">): CameraOrientation {
  const { azDeg, altDeg } = getHorizontalAngles(forward);
  const [levelRight, levelUp] = getHorizonToView({ azDeg, altDeg, rollDeg: 0 });
  const rollDeg = Math.atan2(getDotProduct(up, levelRight), getDotProduct(up, levelUp)) * DEG_PER_RAD;
  return { azDeg, altDeg, rollDeg };
}

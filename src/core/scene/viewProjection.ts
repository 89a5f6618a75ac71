import { applyRotation, invertRotation, type Rotation } from "@/core/math/rotation";
import { DEG_PER_RAD, RAD_PER_DEG } from "@/core/math/scalar";
import { scaleVector, type Cone, type Vector } from "@/core/math/vector";

import { getHorizonToView, type Camera, type Viewport } from "./camera";

/** Layout points from the top left of the viewport. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ProjectedPoint extends ScreenPoint {
  /** The local scale, equal in every direction because the projection is conformal. */
  pointsPerDeg: number;
}

/** The stereographic projection of apparent horizontal directions. */
export interface ViewProjection {
  camera: Camera;
  viewport: Viewport;
  horizonToView: Rotation<"horizon", "view">;
  /** A direction θ from the centre lands `focalLength · tan(θ/2)` points from it. */
  focalLength: number;
  /** The scale at the centre of the view. */
  pointsPerDeg: number;
  /** Encloses the viewport. */
  horizonRegion: Cone<"horizon">;
  /** The result is finite for every direction. */
  projectView(x: number, y: number, z: number): ProjectedPoint;
  projectHorizon(direction: Vector<"horizon">): ProjectedPoint;
  unprojectPoint(point: ScreenPoint): Vector<"horizon">;
  /** Whether `point` is within `margin` points of the viewport. */
  isOnScreen(point: ScreenPoint, margin?: number): boolean;
}

/** Keeps directions near the antipode of the view, where the projection diverges, finite and off screen. */
const MIN_DENOMINATOR = 1e-4;
const ANTIPODE_OFFSET = Math.sqrt(2 / MIN_DENOMINATOR);

export function getScreenDistance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function createViewProjection(camera: Camera, viewport: Viewport): ViewProjection {
  const { width, height } = viewport;
  const horizonToView = getHorizonToView(camera);
  const [[rightX, rightY, rightZ], [upX, upY, upZ], [backX, backY, backZ]] = horizonToView;
  const focalLength = Math.max(width, height) / 2 / Math.tan((camera.fovDeg * RAD_PER_DEG) / 4);
  const pointsPerDeg = (focalLength * RAD_PER_DEG) / 2;
  const xSign = camera.isMirrored ? -1 : 1;

  function projectView(x: number, y: number, z: number): ProjectedPoint {
    const denominator = 1 - z;
    if (denominator < MIN_DENOMINATOR) return { x: width / 2, y: focalLength * ANTIPODE_OFFSET, pointsPerDeg };
    const scale = focalLength / denominator;
    return { x: width / 2 + xSign * x * scale, y: height / 2 - y * scale, pointsPerDeg: scale * RAD_PER_DEG };
  }

  return {
    camera,
    viewport,
    horizonToView,
    focalLength,
    pointsPerDeg,
    horizonRegion: {
      center: scaleVector(horizonToView[2], -1),
      radiusDeg: 2 * Math.atan(Math.hypot(width, height) / 2 / focalLength) * DEG_PER_RAD,
    },
    projectView,
    projectHorizon(direction) {
      const east = direction[0];
      const north = direction[1];
      const up = direction[2];
      return projectView(
        rightX * east + rightY * north + rightZ * up,
        upX * east + upY * north + upZ * up,
        backX * east + backY * north + backZ * up,
      );
    },
    unprojectPoint(point) {
      const planeX = (xSign * (point.x - width / 2)) / focalLength;
      const planeY = (height / 2 - point.y) / focalLength;
      const factor = 2 / (1 + planeX * planeX + planeY * planeY);
      return applyRotation(invertRotation(horizonToView), [planeX * factor, planeY * factor, 1 - factor]);
    },
    isOnScreen({ x, y }, margin = 0) {
      return x >= -margin && x <= width + margin && y >= -margin && y <= height + margin;
    },
  };
}

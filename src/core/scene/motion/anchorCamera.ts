import { getRampFraction, RAD_PER_DEG } from "@/core/math/scalar";
import {
  getCrossProduct,
  getDotProduct,
  subtractVectors,
  createHorizonDirection,
  type Vector,
} from "@/core/math/vector";

import { clampCamera, getZoomFactor, type Camera, type Viewport } from "../camera";
import { createViewProjection, getScreenDistance, type ScreenPoint } from "../viewProjection";

const ITERATION_COUNT = 3;
const MAX_STEP_POINTS = 24;

/** At 1× zoom the solution is damped below this determinant, which is 1 on the horizon and 0 at the zenith. */
const WELL_CONDITIONED_DETERMINANT = 0.25;
const MAX_DAMPING = 0.12;

/**
 * Changes azimuth and altitude so that `direction` lands on `point`. The roll is fixed, so there is no exact solution
 * near the zenith; damped least squares then gives the nearest steady motion instead of a spin.
 */
function anchorDirection(camera: Camera, viewport: Viewport, direction: Vector<"horizon">, point: ScreenPoint): Camera {
  // The damped area keeps its size on screen as the zoom changes.
  const zoomFactor = getZoomFactor(camera.fovDeg);
  let result = camera;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const current = createViewProjection(result, viewport).unprojectPoint(point);
    const error = subtractVectors(direction, current);
    // How the direction under the point moves for one radian of azimuth and of altitude.
    const azMotion = getCrossProduct(current, [0, 0, 1]);
    const altMotion = getCrossProduct(createHorizonDirection(result.azDeg + 90, 0), current);

    const conditioning = Math.abs(getDotProduct(getCrossProduct(azMotion, altMotion), current));
    const damping =
      (MAX_DAMPING / zoomFactor ** 2) * getRampFraction(conditioning * zoomFactor, WELL_CONDITIONED_DETERMINANT, 0);
    const azWeight = getDotProduct(azMotion, azMotion) + damping;
    const altWeight = getDotProduct(altMotion, altMotion) + damping;
    const coupling = getDotProduct(azMotion, altMotion);
    const azError = getDotProduct(azMotion, error);
    const altError = getDotProduct(altMotion, error);

    const freeAltStep = (azWeight * altError - coupling * azError) / (azWeight * altWeight - coupling * coupling);
    const { altDeg } = clampCamera({ ...result, altDeg: result.altDeg + freeAltStep / RAD_PER_DEG });
    const azStep = (azError - coupling * (altDeg - result.altDeg) * RAD_PER_DEG) / azWeight;
    result = clampCamera({ ...result, altDeg, azDeg: result.azDeg + azStep / RAD_PER_DEG });
  }
  return result;
}

/** Returns the camera that shows at `to` what `camera` shows at `from`. */
export function dragCamera(camera: Camera, viewport: Viewport, from: ScreenPoint, to: ScreenPoint): Camera {
  const stepCount = Math.ceil(getScreenDistance(from, to) / MAX_STEP_POINTS);
  let result = camera;
  let stepStart = from;
  for (let step = 1; step <= stepCount; step++) {
    const stepEnd = {
      x: from.x + ((to.x - from.x) * step) / stepCount,
      y: from.y + ((to.y - from.y) * step) / stepCount,
    };
    result = anchorDirection(
      result,
      viewport,
      createViewProjection(result, viewport).unprojectPoint(stepStart),
      stepEnd,
    );
    stepStart = stepEnd;
  }
  return result;
}

/** Magnifies the view by `factor`, keeping what is at `focus` in place. */
export function zoomCamera(camera: Camera, viewport: Viewport, factor: number, focus: ScreenPoint): Camera {
  const fovDeg = (4 * Math.atan(Math.tan((camera.fovDeg * RAD_PER_DEG) / 4) / factor)) / RAD_PER_DEG;
  const zoomed = clampCamera({ ...camera, fovDeg });
  return anchorDirection(zoomed, viewport, createViewProjection(camera, viewport).unprojectPoint(focus), focus);
}

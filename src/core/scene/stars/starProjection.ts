import { getDotProduct, scaleVector, type Vector } from "@/core/math/vector";

import { PATH_UNITS_PER_POINT, toPathUnits } from "../pathData";
import type { SceneContext } from "../types";

/** One axis of the view, with the components along it of the zenith and of the aberration. */
interface StarAxis {
  x: number;
  y: number;
  z: number;
  zenith: number;
  aberration: number;
}

/**
 * `SkyProjection.projectJ2000` with its constants folded and its vectors unpacked. An apparent direction lands
 * right / (1 + forward) path units from `centerColumn`, and down / (1 + forward) from `centerRow`.
 */
export interface StarProjection {
  right: StarAxis;
  down: StarAxis;
  forward: StarAxis;
  /** Gives the sine of the altitude. */
  vertical: StarAxis;
  centerColumn: number;
  centerRow: number;
}

export function createStarProjection({ projection, sky }: SceneContext): StarProjection {
  const { j2000ToView, focalLength, viewport, camera } = projection;
  const zenith = sky.j2000ToHorizon[2];
  const scale = focalLength * PATH_UNITS_PER_POINT;
  const createAxis = (axis: Vector<"j2000">): StarAxis => ({
    x: axis[0],
    y: axis[1],
    z: axis[2],
    zenith: getDotProduct(axis, zenith),
    aberration: getDotProduct(axis, sky.aberration),
  });
  return {
    right: createAxis(scaleVector(j2000ToView[0], camera.isMirrored ? -scale : scale)),
    down: createAxis(scaleVector(j2000ToView[1], -scale)),
    forward: createAxis(scaleVector(j2000ToView[2], -1)),
    vertical: createAxis(zenith),
    centerColumn: toPathUnits(viewport.width / 2),
    centerRow: toPathUnits(viewport.height / 2),
  };
}

import { getBodyOrientation } from "@/core/astro/bodyOrientation";
import type { BodyState, Sky } from "@/core/astro/types";
import { applyRotation, composeRotations, getTangentBasis, type Rotation } from "@/core/math/rotation";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { addVectors, normalizeVector, scaleVector, type Vector } from "@/core/math/vector";

import type { SkyProjection } from "../skyProjection";
import type { AffineTransform } from "./discShapes";
import type { PlacedBody } from "./placeBodies";

/** How a body is turned toward the observer. Its `view` frame is that of the disc: north up, z toward the observer. */
export interface BodyView {
  j2000ToBody: Rotation<"j2000", "body">;
  bodyToView: Rotation<"body", "view">;
  j2000ToView: Rotation<"j2000", "view">;
  observerDirection: Vector<"body">;
}

/** Returns the axes of a view of a globe, north up, from far away in `observerDirection`. */
export function getBodyToView(observerDirection: Vector<"body">): Rotation<"body", "view"> {
  const { east, north } = getTangentBasis(observerDirection);
  return [east, north, observerDirection];
}

export function getBodyView({ bodyId, direction }: BodyState, sky: Sky): BodyView {
  const j2000ToBody = getBodyOrientation(bodyId, sky);
  const observerDirection = applyRotation(j2000ToBody, scaleVector(direction, -1));
  const bodyToView = getBodyToView(observerDirection);
  return { j2000ToBody, bodyToView, j2000ToView: composeRotations(j2000ToBody, bodyToView), observerDirection };
}

/**
 * Returns the transform from disc coordinates to the screen. Its axes are projected, so it includes the camera's roll
 * and mirroring and the flattening by refraction. `polarRatio` is the apparent polar radius over the equatorial one.
 */
export function getDiscTransform(
  { state, x, y, enlargement }: PlacedBody,
  [east, north]: Rotation<"j2000", "view">,
  projection: SkyProjection,
  polarRatio = 1,
): AffineTransform {
  const radiusRad = (state.diameterDeg / 2) * RAD_PER_DEG;
  const center = projection.projectJ2000(state.direction);
  const projectAxis = (axis: Vector<"j2000">, scale: number): [number, number] => {
    const limb = projection.projectJ2000(normalizeVector(addVectors(state.direction, scaleVector(axis, radiusRad))));
    return [(limb.x - center.x) * scale, (limb.y - center.y) * scale];
  };
  return [...projectAxis(east, enlargement), ...projectAxis(north, -enlargement * polarRatio), x, y];
}

import { convertApparentToJ2000, getTargetDirection } from "@/core/astro/observation";
import type { Sky, Target } from "@/core/astro/types";
import { applyRotation, composeRotations, type Rotation } from "@/core/math/rotation";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { doConesOverlap, type Cone, type Vector } from "@/core/math/vector";

import type { Camera, Viewport } from "./camera";
import { getRefractionOffset } from "./refractionTable";
import { createViewProjection, type ProjectedPoint, type ViewProjection } from "./viewProjection";

/** A view projection that also takes catalogue directions, applying aberration and refraction to them. */
export interface SkyProjection extends ViewProjection {
  j2000ToView: Rotation<"j2000", "view">;
  zenithInView: Vector<"view">;
  /** Encloses every astrometric direction that lands in the viewport. */
  region: Cone<"j2000">;
  /** `direction` is an astrometric unit vector. The result is finite for every direction. */
  projectJ2000(direction: Vector<"j2000">): ProjectedPoint;
  projectTarget(target: Target): ProjectedPoint;
  /** A conservative test: it can be true for a cone that lies just outside the viewport. */
  isConeVisible(cone: Cone<"j2000">): boolean;
}

/** Refraction compresses altitudes by up to 17% at the horizon, and displaces nothing by more than 0.65°. */
function getRefractionMarginDeg(radiusDeg: number): number {
  return Math.min(0.7, 0.25 * radiusDeg);
}

export function createSkyProjection(sky: Sky, camera: Camera, viewport: Viewport): SkyProjection {
  const view = createViewProjection(camera, viewport);
  const j2000ToView = composeRotations(sky.j2000ToHorizon, view.horizonToView);
  const zenithInView = applyRotation(view.horizonToView, [0, 0, 1]);
  const region: Cone<"j2000"> = {
    center: convertApparentToJ2000(view.horizonRegion.center, sky),
    radiusDeg: view.horizonRegion.radiusDeg + getRefractionMarginDeg(view.horizonRegion.radiusDeg),
  };

  // Scalars, because this runs for every vertex of a frame on an engine without a JIT compiler.
  const [[rightX, rightY, rightZ], [upX, upY, upZ], [backX, backY, backZ]] = j2000ToView;
  const [zenithX, zenithY, zenithZ] = zenithInView;
  const [aberrationX, aberrationY, aberrationZ] = sky.aberration;

  function projectJ2000(direction: Vector<"j2000">): ProjectedPoint {
    const x = direction[0] + aberrationX;
    const y = direction[1] + aberrationY;
    const z = direction[2] + aberrationZ;
    const viewX = rightX * x + rightY * y + rightZ * z;
    const viewY = upX * x + upY * y + upZ * z;
    const viewZ = backX * x + backY * y + backZ * z;
    const offset = getRefractionOffset(zenithX * viewX + zenithY * viewY + zenithZ * viewZ);
    return view.projectView(viewX + offset * zenithX, viewY + offset * zenithY, viewZ + offset * zenithZ);
  }

  return {
    ...view,
    j2000ToView,
    zenithInView,
    region,
    projectJ2000,
    projectTarget: (target) => projectJ2000(getTargetDirection(target, sky)),
    isConeVisible(cone) {
      if (!doConesOverlap(cone, region)) return false;
      const center = projectJ2000(cone.center);
      const radiusPoints = (2 * Math.tan((cone.radiusDeg * RAD_PER_DEG) / 2) * center.pointsPerDeg) / RAD_PER_DEG;
      return view.isOnScreen(center, 1.1 * radiusPoints);
    },
  };
}

import { RAD_PER_DEG } from "@/core/math/scalar";

import type { ScreenPoint, ViewProjection } from "./viewProjection";

/**
 * Returns the screen position that is `across` points toward increasing azimuth and `up` points toward the zenith from
 * the centre of the view, whatever the roll and mirroring.
 */
export function getLevelPoint({ camera, viewport }: ViewProjection, across: number, up: number): ScreenPoint {
  const cosRoll = Math.cos(camera.rollDeg * RAD_PER_DEG);
  const sinRoll = Math.sin(camera.rollDeg * RAD_PER_DEG);
  return {
    x: viewport.width / 2 + (camera.isMirrored ? -1 : 1) * (across * cosRoll - up * sinRoll),
    y: viewport.height / 2 - (across * sinRoll + up * cosRoll),
  };
}

/** Returns how many points above the centre of the view the altitude `altDeg` crosses the view's vertical. */
export function getAltitudeOffset({ camera, focalLength }: ViewProjection, altDeg: number): number {
  return focalLength * Math.tan(((altDeg - camera.altDeg) * RAD_PER_DEG) / 2);
}

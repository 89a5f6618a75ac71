import type { Site, Sky } from "@/core/astro/types";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { MS_PER_HOUR } from "@/core/time/units";

import type { Scene } from "./buildScene";

const VISIBLE_MOTION_POINTS = 0.3;
/** Under a tenth of a point on a phone. */
const INVISIBLE_FIELD_FRACTION = 1e-4;
const EARTH_ROTATION_DEG_PER_MS = 15.04 / MS_PER_HOUR;
/** The fastest motion against the stars. */
const MOON_MOTION_DEG_PER_MS = 0.7 / MS_PER_HOUR;

/** Returns how long the sky's own time may advance before something in `scene` has visibly moved. */
export function getRedrawDelayMs({ context }: Scene, isTracking: boolean): number {
  const { camera, viewport, pointsPerDeg, horizonRegion } = context.projection;
  const { altAzGrid, showMeridian } = context.settings;
  const showsHorizonFrame = altAzGrid || showMeridian || Math.abs(camera.altDeg) < horizonRegion.radiusDeg + 3;
  if (!isTracking || showsHorizonFrame) return VISIBLE_MOTION_POINTS / (EARTH_ROTATION_DEG_PER_MS * pointsPerDeg);

  // A tracking view moves with the stars, which leaves field rotation and the Moon's own motion.
  const rotationRadPerMs = (EARTH_ROTATION_DEG_PER_MS * RAD_PER_DEG) / Math.cos(camera.altDeg * RAD_PER_DEG);
  const cornerDistance = Math.hypot(viewport.width, viewport.height) / 2;
  return VISIBLE_MOTION_POINTS / (rotationRadPerMs * cornerDistance + MOON_MOTION_DEG_PER_MS * pointsPerDeg);
}

/** Whether `sky` cannot be told from the sky of `site` at `utcMs` in a field of `fovDeg`. */
export function isSkyCurrent(sky: Sky, site: Site, utcMs: number, fovDeg: number): boolean {
  const rotationDeg = Math.abs(utcMs - sky.utcMs) * EARTH_ROTATION_DEG_PER_MS;
  return sky.site === site && rotationDeg < INVISIBLE_FIELD_FRACTION * fovDeg;
}

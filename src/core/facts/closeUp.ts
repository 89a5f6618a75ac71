import type { Sky } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import { MIN_FOV_DEG } from "@/core/scene/camera";
import { getDeepSkyFovDeg, getFramingFovDeg } from "@/core/scene/framing";

/** A disc fills most of the short side of a phone when the long side spans this many diameters. */
const FIELD_DIAMETER_COUNT = 2.8;
const FIELD_SEPARATION_COUNT = 8;
const SINGLE_STAR_FOV_DEG = 8;

/** Returns the field that shows the most of `object`: a planet's disc, both stars of a double, a whole nebula. */
export function getCloseUpFovDeg(object: SkyObject, sky: Sky): number {
  if (object.target.kind === "body") {
    return Math.max(MIN_FOV_DEG, FIELD_DIAMETER_COUNT * sky.getBody(object.target.bodyId).diameterDeg);
  }
  if (object.type === "deepSky") return getDeepSkyFovDeg(object);
  const framingFovDeg = getFramingFovDeg(object, sky);
  if (object.type !== "star") return framingFovDeg;
  if (object.companions.length === 0) return Math.min(framingFovDeg, SINGLE_STAR_FOV_DEG);
  return Math.max(MIN_FOV_DEG, (FIELD_SEPARATION_COUNT * object.companions[0].separationArcsec) / 3600);
}

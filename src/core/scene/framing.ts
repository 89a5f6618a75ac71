import type { Sky } from "@/core/astro/types";
import { NAMED_POSITIONS } from "@/core/catalog/namedPositions";
import type { DeepSkyObject, SkyObject } from "@/core/catalog/types";
import { clampNumber } from "@/core/math/scalar";

import { MAX_FOV_DEG, MIN_FOV_DEG } from "./camera";
import { hasPhotograph } from "./layers/photographs";

/** The long side of a phone over its short side: an object must fit the short one. */
const PHONE_ASPECT_RATIO = 2.2;

/** A field that shows an object among the stars that lead the eye to it. */
const NAKED_EYE_FOV_DEG = 50;
/** An object with no photograph is only a symbol, and a narrower field would hold hardly any stars to find it by. */
const MIN_SYMBOL_FOV_DEG = 3;

/** Returns the field at which a point of `magnitude` is two magnitudes inside the default limit. */
function getPointFovDeg(magnitude: number): number {
  return clampNumber(MAX_FOV_DEG / 2 ** (magnitude - 4), 1, NAKED_EYE_FOV_DEG);
}

/** Returns the field that the whole of `object` fills. */
export function getDeepSkyFovDeg({ majorAxisArcmin }: DeepSkyObject): number {
  return clampNumber(((majorAxisArcmin ?? 10) / 60) * PHONE_ASPECT_RATIO * 1.5, 0.5, NAKED_EYE_FOV_DEG);
}

/** Returns the field of view that suits `object`. */
export function getFramingFovDeg(object: SkyObject, sky: Sky): number {
  switch (object.type) {
    case "constellation":
    case "asterism":
      return clampNumber(2 * object.figure.bounds.radiusDeg * PHONE_ASPECT_RATIO, 20, MAX_FOV_DEG);
    case "deepSky":
      return Math.max(getDeepSkyFovDeg(object), hasPhotograph(object.id) ? 0 : MIN_SYMBOL_FOV_DEG);
    case "star":
      return getPointFovDeg(object.magnitude ?? 0);
    case "planet":
      return getPointFovDeg(sky.getBody(object.target.bodyId).magnitude);
    case "sun":
      return NAKED_EYE_FOV_DEG;
    case "moon":
      return object.target.bodyId === "moon" ? 2 : 2 * MIN_FOV_DEG;
    case "point":
      return NAMED_POSITIONS.has(object.id) ? NAKED_EYE_FOV_DEG : 10;
  }
}

import { BODY_PORTRAIT_IMAGES } from "@assets/bodies/portraits/images";

import type { BodyId } from "@/core/astro/types";
import type { DeepSkyPicture } from "@/features/pictures/deepSkyPicture";

import { BODY_CREDITS } from "./bodyCredits";

/** Returns a rendering of the whole globe on black. Every body has one. */
export function getBodyPicture(bodyId: BodyId): DeepSkyPicture {
  return {
    source: BODY_PORTRAIT_IMAGES[bodyId](),
    nightSource: BODY_PORTRAIT_IMAGES[`${bodyId}_night`](),
    credit: BODY_CREDITS[bodyId],
  };
}

import { PHOTOGRAPH_CREDITS } from "@assets/photographs/credits";
import { OBJECT_IMAGES } from "@assets/photographs/objects/images";

import type { Credit } from "@/core/catalog/credit";

export interface DeepSkyPicture {
  /** An opaque square image. */
  source: number;
  /** A smaller grey copy, for a red overlay to multiply in night mode. */
  nightSource: number;
  credit: Credit;
}

/** Returns undefined for an object that has no bundled photograph. */
export function getDeepSkyPicture(objectId: string): DeepSkyPicture | undefined {
  const record = PHOTOGRAPH_CREDITS.find(({ objectIds }) => objectIds.includes(objectId));
  if (!record) return undefined;
  return {
    source: OBJECT_IMAGES[objectId](),
    nightSource: OBJECT_IMAGES[`${objectId}_night`](),
    credit: { subject: "Photograph", author: record.author, license: record.license },
  };
}

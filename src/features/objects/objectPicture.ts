import type { SkyObject } from "@/core/catalog/types";
import { getBodyPicture } from "@/features/bodies/getBodyPicture";
import { getDeepSkyPicture, type DeepSkyPicture } from "@/features/pictures/deepSkyPicture";

export interface ObjectPicture extends DeepSkyPicture {
  /** False when the subject fills the picture, so that cropping would cut it. */
  canCrop: boolean;
}

/** Returns undefined for an object that has no bundled picture. */
export function getObjectPicture(object: SkyObject): ObjectPicture | undefined {
  if (object.target.kind === "body") return { ...getBodyPicture(object.target.bodyId), canCrop: false };
  const picture = object.type === "deepSky" ? getDeepSkyPicture(object.id) : undefined;
  return picture && { ...picture, canCrop: true };
}

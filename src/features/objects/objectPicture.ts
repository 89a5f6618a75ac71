import type { SkyObject } from "@/core/catalog/types";
import { getBodyPicture } from "@/features/bodies/getBodyPicture";
import { getDeepSkyPicture, type DeepSkyPicture } from "@/features/pictures/deepSkyPicture";

export interface ObjectPicture extends DeepSkyPicture {
  /** True for the Sun, a moon or a planet, which fills its picture and must not be cropped. */
  isGlobe: boolean;
}

/** Returns undefined for an object that has no bundled picture. */
export function getObjectPicture(object: SkyObject): ObjectPicture | undefined {
  if (object.target.kind === "body") return { ...getBodyPicture(object.target.bodyId), isGlobe: true };
  const picture = object.type === "deepSky" ? getDeepSkyPicture(object.id) : undefined;
  return picture && { ...picture, isGlobe: false };
}

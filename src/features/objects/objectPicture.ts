import type { SkyObject } from "@/core/catalog/types";
import { getDeepSkyPicture, type DeepSkyPicture } from "@/features/pictures/deepSkyPicture";

export type ObjectPicture = DeepSkyPicture;

/** Returns undefined for an object that has no bundled picture. */
export function getObjectPicture(object: SkyObject): ObjectPicture | undefined {
  return object.type === "deepSky" ? getDeepSkyPicture(object.id) : undefined;
}

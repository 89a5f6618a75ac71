import { ARTWORK_IMAGES } from "@assets/artwork/images";
import { MILKY_WAY_IMAGES } from "@assets/milky_way/images";
import { PHOTOGRAPH_IMAGES } from "@assets/photographs/sky/images";

const IMAGE_TABLES = [MILKY_WAY_IMAGES, ARTWORK_IMAGES, PHOTOGRAPH_IMAGES];

/** Returns the asset module of an `ImagePatch`. */
export function getPatchImage(imageId: string): number {
  const table = IMAGE_TABLES.find((candidate) => imageId in candidate);
  if (!table) throw new Error(`No bundled image has the imageId "${imageId}".`);
  return table[imageId]();
}

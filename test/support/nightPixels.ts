import sharp from "sharp";

/** The number of pixels of `image`, a file path or a buffer, that have any green or blue when shown on black. */
export async function countNonRedPixels(image) {
  const rgb = await sharp(image).flatten().raw().toBuffer();
  let pixelCount = 0;
  for (let index = 0; index < rgb.length; index += 3) {
    if (rgb[index + 1] > 0 || rgb[index + 2] > 0) pixelCount += 1;
  }
  return pixelCount;
}

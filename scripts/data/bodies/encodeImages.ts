import sharp from "sharp";

import { clampNumber } from "@/core/math/scalar";

import { convertToSharp, createRaster, getPixel, readRaster, type Raster } from "../pictures/raster";

/** Fewer levels make a lossless image much smaller, and red on black shows no more. */
const NIGHT_LEVEL_COUNT = 26;

export function resizeRaster(raster: Raster, sidePixels: number): Promise<Raster> {
  return readRaster(convertToSharp(raster).resize(sidePixels));
}

/** Returns a copy with no green or blue, in which white becomes `peakLevel`. It must be encoded losslessly to stay so. */
export function convertToRed(raster: Raster, peakLevel: number): Raster {
  return createRaster(raster.width, raster.height, (column, row) => {
    const [red, green] = getPixel(raster, column, row);
    return [(peakLevel * Math.round(((red + green) / 2) * NIGHT_LEVEL_COUNT)) / NIGHT_LEVEL_COUNT, 0, 0];
  });
}

/** Encodes the inscribed circle losslessly, with transparent corners. */
export function encodeDisc(raster: Raster): Promise<Buffer> {
  const { width, height } = raster;
  const radius = width / 2;
  const pixels = new Uint8ClampedArray(4 * width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const coverage = clampNumber(radius + 0.5 - Math.hypot(column + 0.5 - radius, row + 0.5 - radius), 0, 1);
      const channels = [...getPixel(raster, column, row), coverage].map((value) => 255 * value);
      pixels.set(channels, 4 * (row * width + column));
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 4 } })
    .webp({ lossless: true })
    .toBuffer();
}

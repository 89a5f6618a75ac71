import sharp, { type Sharp } from "sharp";

/** Gamma-encoded red, green and blue, nominally from 0 to 1. */
export type Color = readonly [number, number, number];

type ColorSum = [number, number, number];

/** An opaque image. Pixel (column, row) covers the unit square whose top left corner has those coordinates. */
export interface Raster {
  width: number;
  height: number;
  channels: Float32Array;
}

export const BLACK: Color = [0, 0, 0];

export function mapColor(color: Color, mapChannel: (value: number, channelIndex: number) => number): Color {
  return [mapChannel(color[0], 0), mapChannel(color[1], 1), mapChannel(color[2], 2)];
}

/** Returns the brightest channel. */
export function getBrightness(color: Color): number {
  return Math.max(color[0], color[1], color[2]);
}

export function createRaster(width: number, height: number, getColor: (column: number, row: number) => Color): Raster {
  const channels = new Float32Array(width * height * 3);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const color = getColor(column, row);
      for (let index = 0; index < 3; index++) channels[(row * width + column) * 3 + index] = color[index];
    }
  }
  return { width, height, channels };
}

/** Decodes `image`, flattened on black. */
export async function readRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image.flatten().toColorspace("srgb").raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, channels: new Float32Array(data).map((value) => value / 255) };
}

export function convertToSharp({ width, height, channels }: Raster): Sharp {
  return sharp(new Uint8ClampedArray(channels.map((value) => value * 255)), { raw: { width, height, channels: 3 } });
}

/** A position outside the raster stands for the nearest edge pixel. */
function getPixelOffset({ width, height }: Raster, column: number, row: number): number {
  return (Math.max(0, Math.min(height - 1, row)) * width + Math.max(0, Math.min(width - 1, column))) * 3;
}

export function getPixel(raster: Raster, column: number, row: number): Color {
  const offset = getPixelOffset(raster, column, row);
  return [raster.channels[offset], raster.channels[offset + 1], raster.channels[offset + 2]];
}

function addWeightedPixel(sum: ColorSum, raster: Raster, column: number, row: number, weight: number): void {
  const offset = getPixelOffset(raster, column, row);
  for (let index = 0; index < 3; index++) sum[index] += weight * raster.channels[offset + index];
}

function getCatmullRomWeight(distance: number): number {
  return distance < 1
    ? (1.5 * distance - 2.5) * distance * distance + 1
    : ((2.5 - 0.5 * distance) * distance - 4) * distance + 2;
}

/** Bicubic interpolation. The result can overshoot the range of the pixels. */
export function sampleRaster(raster: Raster, x: number, y: number): Color {
  const firstColumn = Math.floor(x - 1.5);
  const firstRow = Math.floor(y - 1.5);
  const sum: ColorSum = [0, 0, 0];
  for (let row = firstRow; row < firstRow + 4; row++) {
    const rowWeight = getCatmullRomWeight(Math.abs(row + 0.5 - y));
    for (let column = firstColumn; column < firstColumn + 4; column++) {
      addWeightedPixel(sum, raster, column, row, rowWeight * getCatmullRomWeight(Math.abs(column + 0.5 - x)));
    }
  }
  return sum;
}

function createGaussianKernel(sigmaPixels: number): number[] {
  const radius = Math.ceil(2.5 * sigmaPixels);
  const weights = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / sigmaPixels) ** 2),
  );
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  return weights.map((weight) => weight / weightSum);
}

function blurAlongAxis(raster: Raster, axis: "x" | "y", getSigmaPixels: (row: number) => number): Raster {
  const [columnStep, rowStep] = axis === "x" ? [1, 0] : [0, 1];
  const kernels = Array.from({ length: raster.height }, (_, row) => createGaussianKernel(getSigmaPixels(row)));
  return createRaster(raster.width, raster.height, (column, row) => {
    const kernel = kernels[row];
    const sum: ColorSum = [0, 0, 0];
    for (let index = 0; index < kernel.length; index++) {
      const offset = index - (kernel.length - 1) / 2;
      addWeightedPixel(sum, raster, column + offset * columnStep, row + offset * rowStep, kernel[index]);
    }
    return sum;
  });
}

/**
 * A Gaussian blur in floating point, which keeps the levels between those of an 8-bit source. `getRowStretch` scales
 * the horizontal sigma of each row.
 */
export function blurRaster(raster: Raster, sigmaPixels: number, getRowStretch?: (row: number) => number): Raster {
  const horizontal = blurAlongAxis(raster, "x", (row) => sigmaPixels * (getRowStretch?.(row) ?? 1));
  return blurAlongAxis(horizontal, "y", () => sigmaPixels);
}

/** `fraction` is from 0 (the minimum) to 1 (the maximum). */
export function getPercentile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.round(fraction * (values.length - 1))];
}

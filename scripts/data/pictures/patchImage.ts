import sharp, { type Sharp } from "sharp";

import { getTangentBasis } from "@/core/math/rotation";
import { DEG_PER_RAD, getRampFraction } from "@/core/math/scalar";
import { getDotProduct, getSphericalAngles, type Vector } from "@/core/math/vector";
import { createPatchPlane, getPlaneDirection, type PatchRecord } from "@/core/scene/patches/patchPlane";

import { createRaster, getBrightness, getPixel, type Color, type Raster } from "./raster";

/** Light on a black sky. */
export type SkyImage = (direction: Vector<"j2000">) => Color;

export interface PatchImageOptions {
  record: PatchRecord;
  sidePixels: number;
  getColor: SkyImage;
  /** This patch's share of the image at `direction`. The shares of overlapping patches must add up to 1. */
  getWeight(direction: Vector<"j2000">): number;
}

/** The hue of a nearly black pixel is noise. Biasing it toward white changes little and compresses far better. */
const WHITE_BIAS = 0.01;
/** Keeps a saturated pixel responsive to its weight. */
const MIN_TRANSPARENCY = 0.002;

/** Like `getRampFraction`, with a zero slope at both ends. */
export function getSmoothStep(value: number, start: number, end: number): number {
  const fraction = getRampFraction(value, start, end);
  return fraction * fraction * (3 - 2 * fraction);
}

function roundDegrees(angleDeg: number): number {
  return Number(angleDeg.toFixed(4));
}

/** Returns the smallest square about `center`, with its top toward `upHint`, that contains every direction of `outline`. */
export function fitPatchRecord(
  imageId: string,
  center: Vector<"j2000">,
  upHint: Vector<"j2000">,
  outline: readonly Vector<"j2000">[],
): PatchRecord {
  const { lonDeg, latDeg } = getSphericalAngles(center);
  const { east, north } = getTangentBasis(center);
  const positionAngleDeg = Math.atan2(getDotProduct(upHint, east), getDotProduct(upHint, north)) * DEG_PER_RAD;
  const { right, up } = createPatchPlane([imageId, lonDeg, latDeg, 0, positionAngleDeg]);
  const halfSide = outline.reduce((largest, direction) => {
    const offset = Math.max(Math.abs(getDotProduct(direction, right)), Math.abs(getDotProduct(direction, up)));
    return Math.max(largest, offset / (1 + getDotProduct(direction, center)));
  }, 0);
  const sideDeg = 4 * Math.atan(halfSide) * DEG_PER_RAD;
  return [imageId, roundDegrees(lonDeg), roundDegrees(latDeg), roundDegrees(sideDeg), roundDegrees(positionAngleDeg)];
}

/** Returns a function that gives the direction of each pixel of a patch. */
export function createPixelLocator(
  record: PatchRecord,
  sidePixels: number,
): (column: number, row: number) => Vector<"j2000"> {
  const plane = createPatchPlane(record);
  const toPlaneUnits = (pixelIndex: number) => ((2 * pixelIndex + 1) / sidePixels - 1) * plane.halfSide;
  return (column, row) => getPlaneDirection(plane, toPlaneUnits(column), -toPlaneUnits(row));
}

/**
 * Makes alpha the brightest channel. The result reproduces `raster` over black, and a tinted copy of it keeps blue light
 * as well as red. The colour of each pixel comes from `hueRaster`.
 */
export function convertBlackToAlpha(
  raster: Raster,
  hueRaster: Raster,
  getWeight?: (column: number, row: number) => number,
): Sharp {
  const { width, height } = raster;
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const brightness = getBrightness(getPixel(raster, column, row));
      const hue = getPixel(hueRaster, column, row);
      const hueBrightness = Math.max(0, getBrightness(hue));
      const offset = (row * width + column) * 4;
      for (let index = 0; index < 3; index++) {
        pixels[offset + index] = (255 * (hue[index] + WHITE_BIAS)) / (hueBrightness + WHITE_BIAS);
      }
      // Transparencies multiply when composited, so weights that add up to 1 restore the whole alpha.
      const transparency = Math.max(MIN_TRANSPARENCY, 1 - brightness) ** (getWeight?.(column, row) ?? 1);
      pixels[offset + 3] = 255 * (1 - transparency);
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

/** Resamples a sky image into a patch whose black is transparent. */
export function renderPatchImage({ record, sidePixels, getColor, getWeight }: PatchImageOptions): Sharp {
  const getDirection = createPixelLocator(record, sidePixels);
  const raster = createRaster(sidePixels, sidePixels, (column, row) => getColor(getDirection(column, row)));
  return convertBlackToAlpha(raster, raster, (column, row) => getWeight(getDirection(column, row)));
}

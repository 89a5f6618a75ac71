import sharp from "sharp";

import { interpolateNumber, wrapDegrees } from "@/core/math/scalar";
import { getSphericalAngles } from "@/core/math/vector";

import { getSmoothStep, type SkyImage } from "./patchImage";
import { blurRaster, convertToSharp, mapColor, readRaster, sampleRaster, type Color, type Raster } from "./raster";

/** Columns repeated beyond each side of the panorama, so that the blurs are continuous across its join. */
const MARGIN_PIXELS = 64;
const BACKGROUND_REDUCTION = 8;
const MAX_ROW_STRETCH = 16;

const BLACK_LEVEL = 0.012;
const EXPOSURE = 1.55;
/** Labels and faint stars must stay legible over the brightest star clouds. */
const PEAK_LUMINANCE = 0.64;
/** Lowers the exposure of bright regions, so that the faint winter Milky Way shows without the core burning out. */
const REGIONAL_COMPRESSION = 2.3;
/** Raises the contrast of structure smaller than about 10°, such as dust lanes and star clouds. */
const LOCAL_CONTRAST = 1.15;
const MAX_CONTRAST_GAIN = 1.6;
const WARM_SATURATION = 0.85;
const BLUE_SATURATION = 0.42;
/** Channel gains that take the source's cyan cast toward the colour of starlight. */
const WHITE_BALANCE: Color = [1.1, 0.99, 1.02];

function getLuminance([red, green, blue]: Color): number {
  return Math.max(0, 0.35 * red + 0.5 * green + 0.15 * blue);
}

/** Returns `color` at unit luminance, without the green cast that starlight never has. */
function getChromaticity(color: Color): Color {
  const [red, green, blue] = mapColor(color, (value, index) => (Math.max(0, value) + 0.004) * WHITE_BALANCE[index]);
  const balanced: Color = [red, Math.min(green, 0.58 * red + 0.42 * blue), blue];
  const luminance = getLuminance(balanced);
  const saturation = interpolateNumber(WARM_SATURATION, BLUE_SATURATION, getSmoothStep(blue / luminance, 0.8, 2));
  return mapColor(balanced, (value) => interpolateNumber(1, value / luminance, saturation));
}

/** Blurs equally in every direction on the sky. A blur that is round in pixels leaves streaks toward the poles. */
function blurPanorama(panorama: Raster, sigmaPixels: number): Raster {
  return blurRaster(panorama, sigmaPixels, (row) =>
    Math.min(MAX_ROW_STRETCH, 1 / Math.sin((Math.PI * (row + 0.5)) / panorama.height)),
  );
}

/** Takes one point of the panorama at three scales, and applies noise reduction, a tone curve and a colour balance. */
function gradeColor(fine: Color, smooth: Color, background: Color): Color {
  // In the shadows, the source's finest detail and its colour are compression noise.
  const detailWeight = getSmoothStep(getLuminance(smooth), 0.01, 0.16);
  const sharpened = interpolateNumber(getLuminance(smooth), getLuminance(fine), 0.3 + 1.1 * detailWeight);
  const contrastGain = ((getLuminance(smooth) + 0.04) / (getLuminance(background) + 0.04)) ** LOCAL_CONTRAST;
  const exposure = EXPOSURE / (1 + REGIONAL_COMPRESSION * getLuminance(background));
  const exposed = exposure * Math.min(contrastGain, MAX_CONTRAST_GAIN) * Math.max(0, sharpened - BLACK_LEVEL);
  const luminance = PEAK_LUMINANCE * Math.tanh(exposed / PEAK_LUMINANCE);

  const hue = mapColor(background, (value, index) => interpolateNumber(value, smooth[index], 0.3 + 0.5 * detailWeight));
  return mapColor(getChromaticity(hue), (value) => value * luminance);
}

/** The source is equirectangular, with right ascension 6h at its left edge and decreasing to the right. */
export async function readMilkyWayPanorama(filePath: string): Promise<SkyImage> {
  const source = await readRaster(
    sharp(filePath).extend({ left: MARGIN_PIXELS, right: MARGIN_PIXELS, extendWith: "repeat" }),
  );
  const reduced = await readRaster(convertToSharp(source).resize(source.width / BACKGROUND_REDUCTION));
  const scales = [blurPanorama(source, 0.45), blurPanorama(source, 1.3), blurPanorama(reduced, 2.6)];

  return (direction) => {
    const { lonDeg, latDeg } = getSphericalAngles(direction);
    const column = MARGIN_PIXELS + (wrapDegrees(90 - lonDeg) / 360) * (source.width - 2 * MARGIN_PIXELS);
    const [fine, smooth, background] = scales.map((raster) =>
      sampleRaster(raster, (column / source.width) * raster.width, ((90 - latDeg) / 180) * raster.height),
    );
    return gradeColor(fine, smooth, background);
  };
}

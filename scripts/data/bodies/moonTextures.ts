import sharp from "sharp";

import { getRampFraction, wrapSignedDegrees } from "@/core/math/scalar";
import { getSphericalAngles, type Vector } from "@/core/math/vector";
import { MOON_TEXTURES, unprojectFromMoonTexture } from "@/core/scene/bodies/moonTexture";

import type { BuildContext } from "../buildContext";
import { convertToSharp, readRaster, type Raster } from "../pictures/raster";
import { convertToRed, resizeRaster } from "./encodeImages";
import { renderSquare } from "./globe";
import { sampleMap, type Surface } from "./surfaceMaps";

const LARGE_SIDE_PIXELS = 1792;
const NIGHT_SIDE_PIXELS = 1400;
const SMALL_SIDE_PIXELS = 480;

/** The change in brightness for a unit of slope, under a low Sun. */
const RELIEF_CONTRAST = 2.1;
const MAX_BRIGHTENING = 0.24;
const MAX_DARKENING = 0.9;

/** The large night texture is dimmer, so that the red labels on it can be read. */
const LARGE_NIGHT_PEAK_LEVEL = 0.55;
const SMALL_NIGHT_PEAK_LEVEL = 0.75;

function renderTexture(surface: Surface): Raster {
  return renderSquare(LARGE_SIDE_PIXELS, (x, y) => surface(unprojectFromMoonTexture({ x, y: -y })));
}

/** Returns the factor by which slopes brighten or darken the ground. It is 1 under a high Sun and in earthshine. */
function getReliefFactor(normalMap: Raster, direction: Vector<"body">, sunLonDeg: number): number {
  const eastwardSlope = 2 * sampleMap(normalMap, direction)[0] - 1;
  const sunOffsetDeg = sunLonDeg - wrapSignedDegrees(getSphericalAngles(direction).lonDeg);
  const strength = getRampFraction(Math.abs(sunOffsetDeg), 10, 85) * getRampFraction(Math.abs(sunOffsetDeg), 138, 123);
  const change = RELIEF_CONTRAST * strength * Math.sign(sunOffsetDeg) * eastwardSlope;
  const limit = change > 0 ? MAX_BRIGHTENING : MAX_DARKENING;
  return 1 + limit * Math.tanh(change / limit);
}

/** Returns the encoded textures by image id. Without `hasRelief` they show only the Moon's markings. */
export async function buildMoonTextures(
  surface: Surface,
  hasRelief: boolean,
  context: BuildContext,
): Promise<Map<string, Buffer>> {
  const normalMap = await readRaster(
    sharp(context.getSourcePath("stellarium", "textures/moon_normals.png")).resize(2048).sharpen({ sigma: 1.4 }),
  );
  const markings = await readRaster(convertToSharp(renderTexture(surface)).sharpen({ sigma: 0.9, m1: 0.7, m2: 1 }));
  const images = new Map<string, Buffer>();

  for (const { name, sunLonDeg } of MOON_TEXTURES) {
    const relief = renderTexture((direction) => {
      const factor = hasRelief && sunLonDeg !== 0 ? getReliefFactor(normalMap, direction, sunLonDeg) : 1;
      return [factor, factor, factor];
    });
    const texture = { ...markings, channels: markings.channels.map((value, index) => value * relief.channels[index]) };
    images.set(`${name}_large`, await convertToSharp(texture).webp({ quality: 58, effort: 6 }).toBuffer());
    images.set(
      `${name}_small`,
      await convertToSharp(texture).resize(SMALL_SIDE_PIXELS).webp({ quality: 70 }).toBuffer(),
    );
  }

  for (const [size, sidePixels, peakLevel] of [
    ["large", NIGHT_SIDE_PIXELS, LARGE_NIGHT_PEAK_LEVEL],
    ["small", SMALL_SIDE_PIXELS, SMALL_NIGHT_PEAK_LEVEL],
  ] as const) {
    const texture = convertToRed(await resizeRaster(markings, sidePixels), peakLevel);
    images.set(`moon_${size}_night`, await convertToSharp(texture).webp({ lossless: true, effort: 6 }).toBuffer());
  }
  return images;
}

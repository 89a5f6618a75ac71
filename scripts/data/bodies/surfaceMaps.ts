import sharp from "sharp";

import type { BodyId } from "@/core/astro/types";
import { wrapDegrees } from "@/core/math/scalar";
import { getSphericalAngles, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../buildContext";
import { readRaster, sampleRaster, type Color, type Raster } from "../pictures/raster";

/** The colour of a body's surface in the direction of a unit vector from its centre. */
export type Surface = (direction: Vector<"body">) => Color;

export type MappedBodyId = Exclude<BodyId, "sun">;

/** Most of the maps have exaggerated or dull colours. These bring each nearer to the view in a telescope. */
const COLOR_CORRECTIONS: Record<MappedBodyId, { saturation: number; gain: Color; offset?: number }> = {
  moon: { saturation: 0.85, gain: [1.18, 1.17, 1.17] },
  mercury: { saturation: 0.8, gain: [1.6, 1.56, 1.5] },
  venus: { saturation: 0.42, gain: [1, 0.99, 0.94], offset: 38 },
  mars: { saturation: 0.74, gain: [1.36, 1.36, 1.2], offset: 12 },
  jupiter: { saturation: 0.9, gain: [1.27, 1.15, 1.01] },
  saturn: { saturation: 1, gain: [1.04, 1.04, 0.98] },
  uranus: { saturation: 0.8, gain: [1.3, 1.35, 1.3] },
  neptune: { saturation: 0.65, gain: [1.15, 1.5, 1.45], offset: 16 },
  pluto: { saturation: 0.8, gain: [1.2, 1.22, 1.22], offset: 12 },
  io: { saturation: 0.85, gain: [1.15, 1.05, 0.9], offset: 52 },
  europa: { saturation: 0.9, gain: [1.62, 1.54, 1.6], offset: -60 },
  ganymede: { saturation: 0.8, gain: [1.35, 1.27, 1.22], offset: 16 },
  callisto: { saturation: 0.7, gain: [1.6, 1.5, 1.42], offset: -36 },
};

/** Samples an equirectangular map that has north up and longitude 0 at its centre. */
export function sampleMap(map: Raster, direction: Vector<"body">): Color {
  const { lonDeg, latDeg } = getSphericalAngles(direction);
  return sampleRaster(map, (wrapDegrees(lonDeg + 180) / 360) * map.width, ((90 - latDeg) / 180) * map.height);
}

export async function readSurface(bodyId: MappedBodyId, context: BuildContext): Promise<Surface> {
  const { saturation, gain, offset = 0 } = COLOR_CORRECTIONS[bodyId];
  const fileName = bodyId === "moon" ? "moon_4k.jpg" : `${bodyId}.png`;
  const image = sharp(context.getSourcePath("stellarium", `textures/${fileName}`));
  const source = await readRaster(image.modulate({ saturation }));
  const channels = source.channels.map((value, index) => value * gain[index % 3] + offset / 255);
  const map = { ...source, channels };
  return (direction) => sampleMap(map, direction);
}

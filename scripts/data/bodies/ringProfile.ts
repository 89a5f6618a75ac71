import sharp from "sharp";

import { BODY_CONSTANTS } from "@/core/astro/bodies";

import type { BuildContext } from "../buildContext";
import { BLACK, mapColor, type Color } from "../pictures/raster";

/** Saturn's rings at a distance from its centre, in equatorial radii. */
export type RingProfile = (radius: number) => { color: Color; opacity: number };

/** The radii of the left and right edges of the source image. */
const INNER_RADIUS_KM = 74_510;
const OUTER_RADIUS_KM = 140_390;

/** Makes the B ring about as bright as the globe. */
const GAIN: Color = [1.8, 1.78, 1.66];

export async function readRingProfile(context: BuildContext): Promise<RingProfile> {
  const image = sharp(context.getSourcePath("stellarium", "textures/saturn_rings_radial.png"));
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return (radius) => {
    const radiusKm = radius * BODY_CONSTANTS.saturn.equatorialRadiusKm;
    if (radiusKm < INNER_RADIUS_KM || radiusKm >= OUTER_RADIUS_KM) return { color: BLACK, opacity: 0 };
    const offset = 4 * Math.floor((info.width * (radiusKm - INNER_RADIUS_KM)) / (OUTER_RADIUS_KM - INNER_RADIUS_KM));
    return {
      color: mapColor(GAIN, (gain, index) => (gain * data[offset + index]) / 255),
      opacity: data[offset + 3] / 255,
    };
  };
}

import type { BodyId } from "@/core/astro/types";
import type { Credit } from "@/core/catalog/credit";
import { SOLAR_SYSTEM_OBJECTS } from "@/core/catalog/solarSystem";
import { FACE_IMAGES } from "@/core/scene/bodies/faceImages";
import { BODY_CREDITS } from "@/features/bodies/bodyCredits";

import { convertToRed, encodeDisc, resizeRaster } from "../bodies/encodeImages";
import { renderFace } from "../bodies/globe";
import { readMoonFeatures } from "../bodies/moonFeatures";
import { buildMoonTextures } from "../bodies/moonTextures";
import { renderPortrait, renderSunPortrait } from "../bodies/portraits";
import { readRingProfile } from "../bodies/ringProfile";
import { readSurface, type Surface } from "../bodies/surfaceMaps";
import type { BuildContext } from "../buildContext";
import { removeAssetDirectory, writeImageTable, writeRecordTable } from "../pictures/generatedFiles";
import { convertToSharp, type Raster } from "../pictures/raster";

type ImageEntry = [imageId: string, content: Buffer];

const PORTRAIT_SIDE_PIXELS = 720;
const NIGHT_PORTRAIT_SIDE_PIXELS = 360;
const PORTRAIT_RENDER_SIDE_PIXELS = 2 * PORTRAIT_SIDE_PIXELS;
const FACE_RENDER_SIDE_PIXELS = 512;

const RELIEF_CREDIT: Credit = {
  subject: "Relief of the Moon",
  author: "The Stellarium team",
  license: "GPL-2.0-or-later, as part of Stellarium",
};

async function encodePortraits(bodyId: BodyId, portrait: Raster): Promise<ImageEntry[]> {
  const image = convertToSharp(portrait).resize(PORTRAIT_SIDE_PIXELS).webp({ quality: 82, smartSubsample: true });
  const nightImage = convertToSharp(portrait).resize(NIGHT_PORTRAIT_SIDE_PIXELS).grayscale().webp({ quality: 65 });
  return [
    [bodyId, await image.toBuffer()],
    [`${bodyId}_night`, await nightImage.toBuffer()],
  ];
}

async function buildFaceImages(bodyId: BodyId, surface: Surface): Promise<ImageEntry[]> {
  const options = { sidePixels: FACE_RENDER_SIDE_PIXELS, limbDarkening: bodyId === "moon" ? 0 : 0.45 };
  // At the narrowest field Mars and Saturn's globe are half as wide as Jupiter.
  const sidePixels = bodyId === "mars" || bodyId === "saturn" ? 56 : 112;
  const entries: ImageEntry[] = [];
  for (const { imageId, observerDirection } of FACE_IMAGES[bodyId] ?? []) {
    const face = await resizeRaster(renderFace(surface, observerDirection, options), sidePixels);
    entries.push([imageId, await encodeDisc(face)], [`${imageId}_night`, await encodeDisc(convertToRed(face, 1))]);
  }
  return entries;
}

export async function buildAssets(context: BuildContext): Promise<Credit[]> {
  // The Moon's normal map has no licence of its own.
  const hasRelief = !context.licensedPicturesOnly;
  const portraits = await encodePortraits("sun", renderSunPortrait(PORTRAIT_RENDER_SIDE_PIXELS));
  const skyImages: ImageEntry[] = [];

  for (const { bodyId } of SOLAR_SYSTEM_OBJECTS.map((object) => object.target)) {
    if (bodyId === "sun") continue;
    const surface = await readSurface(bodyId, context);
    const rings = bodyId === "saturn" ? await readRingProfile(context) : undefined;
    const portrait = renderPortrait(bodyId, surface, PORTRAIT_RENDER_SIDE_PIXELS, rings);
    portraits.push(...(await encodePortraits(bodyId, portrait)));
    skyImages.push(...(await buildFaceImages(bodyId, surface)));
    if (bodyId === "moon") skyImages.push(...(await buildMoonTextures(surface, hasRelief, context)));
  }

  const moonFeatures = readMoonFeatures(context);
  removeAssetDirectory("bodies");
  writeImageTable("bodies/portraits/images.ts", "BODY_PORTRAIT_IMAGES", new Map(portraits));
  writeImageTable("bodies/sky/images.ts", "BODY_SKY_IMAGES", new Map(skyImages));
  writeRecordTable(
    "bodies/moon_features.ts",
    "MOON_FEATURES",
    { name: "MoonFeatureRecord", modulePath: "@/core/scene/bodies/moonFeatureRecord" },
    moonFeatures,
  );
  const mapCredits = Object.values(BODY_CREDITS).filter((credit) => credit !== BODY_CREDITS.sun);
  return hasRelief ? [...mapCredits, RELIEF_CREDIT] : mapCredits;
}

import type { Sharp } from "sharp";

import type { Credit } from "@/core/catalog/credit";
import { clampNumber } from "@/core/math/scalar";
import type { PatchRecord } from "@/core/scene/patches/patchPlane";
import type { PhotographCreditRecord } from "@/core/scene/patches/photographRecord";

import type { BuildContext } from "../buildContext";
import { removeAssetDirectory, writeImageTable, writeRecordTable } from "../pictures/generatedFiles";
import { convertBlackToAlpha } from "../pictures/patchImage";
import { isolateObject } from "../pictures/photographProcessing";
import { createPhotographReader } from "../pictures/photographSources";
import { readPhotographTable, type PhotographRow } from "../pictures/photographTable";
import {
  blurRaster,
  convertToSharp,
  createRaster,
  getBrightness,
  getPixel,
  readRaster,
  type Raster,
} from "../pictures/raster";

const PICTURE_SIDE_PIXELS = 720;
const NIGHT_PICTURE_SIDE_PIXELS = 256;
const MIN_BITS_PER_PIXEL = 0.35;
const HUE_BLUR_PIXELS = 1.6;
const DEFAULT_LICENSE = "GPL-2.0-or-later, as part of Stellarium";

function groupRows(rows: readonly PhotographRow[], getKey: (row: PhotographRow) => string): PhotographRow[][] {
  return [...new Set(rows.map(getKey))].map((key) => rows.filter((row) => getKey(row) === key));
}

function limitSide(image: Sharp, sidePixels: number): Sharp {
  return image.resize({ width: sidePixels, withoutEnlargement: true });
}

async function encodeSkyPatch(raster: Raster, { maxSidePixels, content }: PhotographRow): Promise<Buffer> {
  const isolated = await isolateObject(await readRaster(limitSide(convertToSharp(raster), maxSidePixels)), content);
  // Alpha carries the detail, so a blurred hue looks the same and takes a fraction of the bytes.
  const hueRaster = blurRaster(isolated, HUE_BLUR_PIXELS);
  return convertBlackToAlpha(isolated, hueRaster).webp({ quality: 60, alphaQuality: 75 }).toBuffer();
}

function cropToObject(raster: Raster, { cropX, cropY, cropSide }: PhotographRow): Promise<Raster> {
  const side = Math.round(cropSide * raster.width);
  const [left, top] = [cropX, cropY].map((center) =>
    clampNumber(Math.round(center * raster.width - side / 2), 0, raster.width - side),
  );
  return readRaster(
    limitSide(convertToSharp(raster).extract({ left, top, width: side, height: side }), PICTURE_SIDE_PIXELS),
  );
}

/** The encoder smears the faint detail of a smooth picture, which shows as few bits a pixel. Those get a higher quality. */
async function encodePicture(picture: Raster): Promise<Buffer> {
  const encodeAtQuality = (quality: number) =>
    convertToSharp(picture).webp({ quality, smartSubsample: true }).toBuffer();
  const encoded = await encodeAtQuality(74);
  const bitsPerPixel = (8 * encoded.length) / (picture.width * picture.height);
  return bitsPerPixel < MIN_BITS_PER_PIXEL ? encodeAtQuality(90) : encoded;
}

/** The grey level is the brightest channel, because luminance would leave red and blue nebulae dim. */
function encodeNightPicture(picture: Raster): Promise<Buffer> {
  const gray = createRaster(picture.width, picture.height, (column, row) => {
    const level = getBrightness(getPixel(picture, column, row));
    return [level, level, level];
  });
  return limitSide(convertToSharp(gray), NIGHT_PICTURE_SIDE_PIXELS).webp({ quality: 55 }).toBuffer();
}

/** Turns `m42` into "M42" and `ngc253` into "NGC 253". */
function formatDesignation(objectId: string): string {
  return objectId.toUpperCase().replace(/^(NGC|IC)/, "$1 ");
}

export async function buildAssets(context: BuildContext): Promise<Credit[]> {
  const rows = readPhotographTable(context.licensedPicturesOnly);
  const readPhotograph = createPhotographReader(context);
  const records: PatchRecord[] = [];
  const patchImages = new Map<string, Buffer>();
  const objectImages = new Map<string, Buffer>();

  for (const objectRows of groupRows(rows, (row) => row.source)) {
    const [mainRow] = objectRows;
    const imageId = `photograph_${mainRow.objectId}`;
    const { record, raster } = await readPhotograph(mainRow.source, imageId);
    records.push(record);
    patchImages.set(imageId, await encodeSkyPatch(raster, mainRow));
    for (const row of objectRows) {
      const picture = await cropToObject(raster, row);
      objectImages.set(row.objectId, await encodePicture(picture));
      objectImages.set(`${row.objectId}_night`, await encodeNightPicture(picture));
    }
  }
  // Widest first: the layer draws in this order, and stops at the first photograph that is too small to show.
  records.sort(([, , , aSideDeg], [, , , bSideDeg]) => bSideDeg - aSideDeg);

  const credits = groupRows(rows, (row) => `${row.author} ${row.license}`).map((group): PhotographCreditRecord => ({
    author: group[0].author,
    license: group[0].license ?? DEFAULT_LICENSE,
    objectIds: group.map((row) => row.objectId),
  }));

  removeAssetDirectory("photographs");
  writeImageTable("photographs/sky/images.ts", "PHOTOGRAPH_IMAGES", patchImages);
  writeImageTable("photographs/objects/images.ts", "OBJECT_IMAGES", objectImages);
  writeRecordTable(
    "photographs/patches.ts",
    "PHOTOGRAPH_PATCHES",
    { name: "PatchRecord", modulePath: "@/core/scene/patches/patchPlane" },
    records,
  );
  writeRecordTable(
    "photographs/credits.ts",
    "PHOTOGRAPH_CREDITS",
    { name: "PhotographCreditRecord", modulePath: "@/core/scene/patches/photographRecord" },
    credits,
  );
  return credits.map(({ objectIds, ...credit }) => ({
    subject: objectIds.map(formatDesignation).join(", "),
    ...credit,
  }));
}

import sharp from "sharp";

import { interpolateDirection } from "@/core/math/rotation";
import { getDotProduct, getSeparationDeg, type Vector } from "@/core/math/vector";

import type { ArtworkSource } from "./artworkSources";
import { getImageDirection, getImagePoint, solveImageProjection, type ImageProjection } from "./imageProjection";
import { fitPatchRecord, getSmoothStep, type PatchImageOptions, type SkyImage } from "./patchImage";
import {
  BLACK,
  getBrightness,
  getPercentile,
  getPixel,
  mapColor,
  readRaster,
  sampleRaster,
  type Color,
  type Raster,
} from "./raster";

const NORTH_POLE: Vector<"j2000"> = [0, 0, 1];
const INK_THRESHOLD = 0.03;
const MAX_SIDE_PIXELS = 520;
/** The placement error grows with the square of a patch's size, so a figure longer than this (Hydra) is split. */
const MAX_UNSPLIT_LENGTH_DEG = 75;
const SPLIT_PART_COUNT = 3;
const SPLIT_HALF_OVERLAP_DEG = 3;
/** The grey modern drawings take the tone of the manuscript, beside which they are shown. */
const PARCHMENT: Color = [0.95, 0.85, 0.68];

function getInkDirections(raster: Raster, projection: ImageProjection): Vector<"j2000">[] {
  const directions: Vector<"j2000">[] = [];
  for (let row = 0; row < raster.height; row++) {
    for (let column = 0; column < raster.width; column++) {
      if (getBrightness(getPixel(raster, column, row)) > INK_THRESHOLD) {
        directions.push(getImageDirection(projection, column + 0.5, row + 0.5));
      }
    }
  }
  return directions;
}

function findFarthestDirection(directions: readonly Vector<"j2000">[], from: Vector<"j2000">): Vector<"j2000"> {
  return directions.reduce((a, b) => (getDotProduct(a, from) <= getDotProduct(b, from) ? a : b));
}

/** Returns two directions that are approximately the farthest apart. */
function findLongAxis(directions: readonly Vector<"j2000">[]): [Vector<"j2000">, Vector<"j2000">] {
  const start = findFarthestDirection(directions, directions[0]);
  return [start, findFarthestDirection(directions, start)];
}

/** Returns a weight function for each part of a figure. The parts follow each other along its long axis. */
function createPartWeights(ink: readonly Vector<"j2000">[]): ((direction: Vector<"j2000">) => number)[] {
  const [start, end] = findLongAxis(ink);
  const lengthDeg = getSeparationDeg(start, end);
  const partCount = lengthDeg > MAX_UNSPLIT_LENGTH_DEG ? SPLIT_PART_COUNT : 1;

  function getWeightBeyond(boundaryIndex: number, direction: Vector<"j2000">): number {
    if (boundaryIndex === 0) return 1;
    if (boundaryIndex === partCount) return 0;
    const offsetDeg = getSeparationDeg(start, direction) - (lengthDeg * boundaryIndex) / partCount;
    return getSmoothStep(offsetDeg, -SPLIT_HALF_OVERLAP_DEG, SPLIT_HALF_OVERLAP_DEG);
  }

  return Array.from(
    { length: partCount },
    (_, partIndex) => (direction) => getWeightBeyond(partIndex, direction) - getWeightBeyond(partIndex + 1, direction),
  );
}

/** Al-Sufi's licence allows no derivatives, so its colours stay as they are. */
function getChannelGains({ origin }: ArtworkSource, raster: Raster): Color {
  if (origin === "sufi") return [1, 1, 1];
  const highlight = getPercentile(
    raster.channels.filter((value) => value > INK_THRESHOLD),
    0.98,
  );
  return mapColor(PARCHMENT, (value) => value / highlight);
}

/** Returns the north-up patches that hold the ink of one figure. */
export async function createArtworkPatches(source: ArtworkSource): Promise<PatchImageOptions[]> {
  const raster = await readRaster(sharp(source.filePath));
  const projection = solveImageProjection(source.anchors);
  const gains = getChannelGains(source, raster);
  const getColor: SkyImage = (direction) => {
    const { x, y } = getImagePoint(projection, direction);
    if (x < 0 || y < 0 || x > raster.width || y > raster.height) return BLACK;
    return mapColor(sampleRaster(raster, x, y), (value, channelIndex) => value * gains[channelIndex]);
  };
  const diagonalDeg = getSeparationDeg(projection.origin, getImageDirection(projection, raster.width, raster.height));
  const pixelsPerDeg = Math.hypot(raster.width, raster.height) / diagonalDeg;

  const ink = getInkDirections(raster, projection);
  return createPartWeights(ink).map((getWeight, partIndex) => {
    const partInk = ink.filter((direction) => getWeight(direction) > 0);
    const imageId = `${source.origin}_${source.constellations[0].toLowerCase()}_${partIndex}`;
    const record = fitPatchRecord(imageId, interpolateDirection(...findLongAxis(partInk), 0.5), NORTH_POLE, partInk);
    const [, , , sideDeg] = record;
    const sidePixels = Math.min(MAX_SIDE_PIXELS, Math.round(sideDeg * pixelsPerDeg));
    return { record, sidePixels, getColor, getWeight };
  });
}

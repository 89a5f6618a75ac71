import { interpolateNumber } from "@/core/math/scalar";

import { getSmoothStep } from "./patchImage";
import type { PhotographRow } from "./photographTable";
import {
  blurRaster,
  convertToSharp,
  createRaster,
  getBrightness,
  getPercentile,
  getPixel,
  mapColor,
  readRaster,
  sampleRaster,
  BLACK,
  type Color,
  type Raster,
} from "./raster";

/** A range of columns or rows, as fractions of the raster's side. */
interface Extent {
  start: number;
  end: number;
}

/** The part of a square source that holds the exposure. The rest is black padding. */
interface ExposedFrame {
  columns: Extent;
  rows: Extent;
}

interface Blending {
  /** The percentile of the diffuse light that counts as sky background. */
  backgroundPercentile: number;
  /** `depth` runs from 0 at the frame's edge to 1 at its centre. `level` is the brightness of the diffuse light. */
  getEdgeGain(depth: number, level: number): number;
}

const PADDING_THRESHOLD = 0.03;
const MAX_PADDING_FRACTION = 0.25;
const DIFFUSE_SIDE_PIXELS = 128;
/** Anything brighter is the object itself, filling the frame. */
const MAX_BACKGROUND_LEVEL = 0.12;
/** Light below about this level is compressed toward black, which removes the noise that the subtraction leaves. */
const NOISE_LEVEL = 0.05;

/** Dim light fades sooner than bright light, so the outline follows the object instead of the frame. */
const BLENDING_BY_CONTENT: Record<PhotographRow["content"], Blending> = {
  object: {
    backgroundPercentile: 0.3,
    getEdgeGain: (depth, level) =>
      getSmoothStep(depth, 0.02, interpolateNumber(0.7, 0.25, getSmoothStep(level, 0, 0.3))),
  },
  nebulosity: {
    backgroundPercentile: 0.15,
    getEdgeGain: (depth, level) =>
      getSmoothStep(depth, 0.03, 0.7) ** interpolateNumber(2.5, 1, getSmoothStep(level, 0, 0.5)),
  },
  stars: { backgroundPercentile: 0.92, getEdgeGain: (depth) => getSmoothStep(depth, 0.02, 0.7) },
  group: { backgroundPercentile: 0.6, getEdgeGain: (depth) => getSmoothStep(depth, 0.02, 0.2) },
  cutout: { backgroundPercentile: 0.9, getEdgeGain: (depth) => getSmoothStep(depth, 0.35, 1) ** 2 },
};

function findExposedFrame(raster: Raster): ExposedFrame {
  const [columns, rows] = [0, 1].map(() => ({ start: MAX_PADDING_FRACTION, end: 1 - MAX_PADDING_FRACTION }));
  for (let row = 0; row < raster.height; row++) {
    for (let column = 0; column < raster.width; column++) {
      if (getBrightness(getPixel(raster, column, row)) < PADDING_THRESHOLD) continue;
      columns.start = Math.min(columns.start, column / raster.width);
      columns.end = Math.max(columns.end, column / raster.width);
      rows.start = Math.min(rows.start, row / raster.height);
      rows.end = Math.max(rows.end, row / raster.height);
    }
  }
  return { columns, rows };
}

/** Returns 0 at the middle of `extent`, and 1 at its ends and beyond. */
function getEdgeProximity({ start, end }: Extent, fraction: number): number {
  return Math.min(1, Math.abs((2 * (fraction - start)) / (end - start) - 1));
}

/** Returns a small copy without the stars. */
async function extractDiffuseLight(raster: Raster): Promise<Raster> {
  const reduced = await readRaster(convertToSharp(raster).resize(DIFFUSE_SIDE_PIXELS));
  return blurRaster(await readRaster(convertToSharp(reduced).median(7)), 1.5);
}

/** Returns the sky's glow and colour cast. */
function measureBackground(diffuse: Raster, { columns, rows }: ExposedFrame, percentile: number): Color {
  const samples: Color[] = [];
  for (let row = 0; row < diffuse.height; row++) {
    for (let column = 0; column < diffuse.width; column++) {
      const x = getEdgeProximity(columns, column / diffuse.width);
      const y = getEdgeProximity(rows, row / diffuse.height);
      // Most sources are already darkened toward their edges.
      if (Math.hypot(x, y) < 0.95) samples.push(getPixel(diffuse, column, row));
    }
  }
  return mapColor(BLACK, (_, index) => {
    const levels = samples.map((sample) => sample[index]);
    return Math.min(MAX_BACKGROUND_LEVEL, getPercentile(levels, percentile));
  });
}

/** Subtracts the sky background and fades the edges to black, so that no outline of the frame remains. */
export async function isolateObject(raster: Raster, content: PhotographRow["content"]): Promise<Raster> {
  const { backgroundPercentile, getEdgeGain } = BLENDING_BY_CONTENT[content];
  const frame = findExposedFrame(raster);
  const diffuse = await extractDiffuseLight(raster);
  const diffuseScale = diffuse.width / raster.width;
  const background = measureBackground(diffuse, frame, backgroundPercentile);

  return createRaster(raster.width, raster.height, (column, row) => {
    const color = mapColor(
      getPixel(raster, column, row),
      (value, index) => Math.max(0, value - background[index]) / (1 - background[index]),
    );
    const x = getEdgeProximity(frame.columns, column / raster.width);
    const y = getEdgeProximity(frame.rows, row / raster.height);
    const diffuseLevel = getBrightness(sampleRaster(diffuse, column * diffuseScale, row * diffuseScale));
    const edgeGain = getEdgeGain((1 - x * x) * (1 - y * y), diffuseLevel);
    const noiseGain = getSmoothStep(getBrightness(color), 0, NOISE_LEVEL);
    return mapColor(color, (value) => value * edgeGain * noiseGain);
  });
}

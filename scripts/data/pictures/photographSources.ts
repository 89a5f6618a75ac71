import { readFileSync } from "node:fs";

import JSON5 from "json5";
import sharp from "sharp";

import {
  addVectors,
  createDirection,
  getSeparationDeg,
  normalizeVector,
  scaleVector,
  type Vector,
} from "@/core/math/vector";
import type { PatchRecord } from "@/core/scene/patches/patchPlane";

import type { BuildContext } from "../buildContext";
import { fitImageCorners, getImagePoint, type ImageProjection } from "./imageProjection";
import { createPixelLocator, fitPatchRecord } from "./patchImage";
import { BLACK, createRaster, readRaster, sampleRaster, type Color, type Raster } from "./raster";

/** A photograph, resampled at its own resolution into the plane of `record`. */
export interface Photograph {
  record: PatchRecord;
  raster: Raster;
}

/** An entry of Stellarium's textures.json. */
interface Texture {
  imageUrl: string;
  /** The J2000 `[raDeg, decDeg]` of the bottom left, bottom right, top right and top left corners. */
  worldCoords: [[number, number][]];
}

interface MosaicTile {
  raster: Raster;
  corners: Vector<"j2000">[];
  projection: ImageProjection;
}

const TEXTURE_DIRECTORY = "nebulae/default";
/** How far a tile's edge pixels extend, as a fraction of its side, to close the gaps that rounded corners leave. */
const TILE_MARGIN = 0.004;

function sampleMosaic(tiles: readonly MosaicTile[], direction: Vector<"j2000">): Color {
  for (const { raster, projection } of tiles) {
    const { x, y } = getImagePoint(projection, direction);
    if (Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) <= 0.5 + TILE_MARGIN) {
      return sampleRaster(raster, x * raster.width, y * raster.height);
    }
  }
  return BLACK;
}

/** Returns a function that reads the `source` of a `PhotographRow`. */
export function createPhotographReader(
  context: BuildContext,
): (source: string, imageId: string) => Promise<Photograph> {
  const getPath = (fileName: string) => context.getSourcePath("stellarium", `${TEXTURE_DIRECTORY}/${fileName}`);
  // The file has numbers such as -.9794, which JSON does not allow.
  const { subTiles } = JSON5.parse<{ subTiles: Texture[] }>(readFileSync(getPath("textures.json"), "utf8"));

  async function readTile({ imageUrl, worldCoords }: Texture): Promise<MosaicTile> {
    const corners = worldCoords[0].map((coordinates) => createDirection<"j2000">(...coordinates));
    return { raster: await readRaster(sharp(getPath(imageUrl))), corners, projection: fitImageCorners(corners) };
  }

  return async (source, imageId) => {
    const tiles = await Promise.all(subTiles.filter((texture) => texture.imageUrl.startsWith(source)).map(readTile));
    if (tiles.length === 0) throw new Error(`textures.json has no imageUrl that starts with "${source}".`);

    const corners = tiles.flatMap((tile) => tile.corners);
    const center = normalizeVector(corners.reduce(addVectors));
    // Keeping the photograph's own orientation wastes no pixels on empty corners.
    const record = fitPatchRecord(imageId, center, scaleVector(tiles[0].projection.yAxis, -1), corners);
    const [, , , sideDeg] = record;
    const sidePixels = Math.round((sideDeg * tiles[0].raster.width) / getSeparationDeg(corners[0], corners[1]));
    const getDirection = createPixelLocator(record, sidePixels);
    const raster = createRaster(sidePixels, sidePixels, (column, row) =>
      sampleMosaic(tiles, getDirection(column, row)),
    );
    return { record, raster };
  };
}

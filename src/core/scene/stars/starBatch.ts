import { PATH_UNITS_PER_POINT, toPathUnits } from "../pathData";
import type { Glow, PathShape, SceneContext } from "../types";
import { DOT_LEVELS, WHITE_DOT_OPACITIES } from "./dotLevels";
import { getColorClass, getGlowRadius, GLOW_LEVEL, WHITE_COLOR_CLASS } from "./starScale";
import type { StarVisitor } from "./visibleStars";

/** Collects stars into as few shapes as their colours allow. */
interface StarBatch {
  addStar: StarVisitor;
  finishBatch(): { paths: PathShape[]; glows: Glow[] };
}

const SPIKE_LIMIT_MAG = 2;

/**
 * A rasteriser walks a whole path for each screen tile that its bounds touch. Stars arrive one sky tile at a time, so
 * closing a path at this size keeps its bounds small.
 */
const MAX_DOTS_PER_PATH = 250;

// The text of each coordinate is formatted only once.
const PREALLOCATED_COORDINATE_COUNT = 16_384;
const columnTexts = new Array<string | undefined>(PREALLOCATED_COORDINATE_COUNT);
const rowTexts = new Array<string | undefined>(PREALLOCATED_COORDINATE_COUNT);

/** A four-pointed star. */
function formatSpikes(column: number, row: number, radius: number): string {
  const waist = toPathUnits(0.45 + radius / 70);
  const ray = toPathUnits(radius);
  const edges = [ray, -waist, waist, -ray, waist, ray, ray, waist, -ray, waist, -waist, ray, -waist, -ray];
  return `M${column - ray - waist} ${row}l${edges.join(" ")}Z`;
}

export function createStarBatch({ starScale, settings, palette }: SceneContext): StarBatch {
  const { starColors, spikes } = settings;
  const { levelLimitsMag } = starScale;
  const createBucket = (fill: string, opacity: number) => ({
    fill,
    opacity,
    pathData: "",
    dotCount: 0,
    closedPathData: [] as string[],
  });
  const whiteBuckets = WHITE_DOT_OPACITIES.map((opacity) => createBucket(palette.starWhite, opacity));
  const colorBuckets = [...palette.starColors, palette.starWhite].map((color) => createBucket(color, 1));
  const glows: Glow[] = [];
  let spikePathData = "";
  let level = 0;

  const getShownColorClass = (colorIndexBV: number): number =>
    starColors ? getColorClass(colorIndexBV) : WHITE_COLOR_CLASS;

  return {
    addStar(starColumn, starRow, magnitude, tile, starIndex) {
      // Each tile's stars arrive brightest first, so the level is nearly always that of the previous star.
      while (magnitude > levelLimitsMag[level]) level--;
      while (level < GLOW_LEVEL && magnitude <= levelLimitsMag[level + 1]) level++;

      if (magnitude < SPIKE_LIMIT_MAG && spikes) {
        spikePathData += formatSpikes(
          starColumn,
          starRow,
          0.9 * getGlowRadius(magnitude, starScale) * Math.min(1, level / GLOW_LEVEL),
        );
      }
      if (level === GLOW_LEVEL) {
        glows.push({
          // Two Tycho-2 stars at one position share an id.
          key: `${tile.getObjectId(starIndex)}-${starIndex}`,
          x: starColumn / PATH_UNITS_PER_POINT,
          y: starRow / PATH_UNITS_PER_POINT,
          radius: getGlowRadius(magnitude, starScale),
          color: colorBuckets[getShownColorClass(tile.colorIndexes[starIndex])].fill,
        });
        return;
      }

      const { offsetX, offsetY, outline, opacityIndex } = DOT_LEVELS[level];
      const column = starColumn + offsetX;
      const row = starRow + offsetY;
      if (column < 0 || row < 0) return;
      const bucket =
        opacityIndex === undefined
          ? colorBuckets[getShownColorClass(tile.colorIndexes[starIndex])]
          : whiteBuckets[opacityIndex];
      bucket.pathData =
        bucket.pathData + (columnTexts[column] ??= `M${column} `) + (rowTexts[row] ??= `${row}`) + outline;
      if (++bucket.dotCount % MAX_DOTS_PER_PATH !== 0) return;
      bucket.closedPathData.push(bucket.pathData);
      bucket.pathData = "";
    },

    finishBatch() {
      const dotPaths = [...whiteBuckets, ...colorBuckets].flatMap(
        ({ fill, opacity, pathData, closedPathData }, bucketIndex) =>
          [...closedPathData, pathData].map((data, pathIndex) => ({
            key: `stars-${bucketIndex}-${pathIndex}`,
            pathData: data,
            fill,
            opacity,
          })),
      );
      const spikePath = { key: "stars-spikes", pathData: spikePathData, fill: palette.starWhite, opacity: 0.6 };
      return { paths: [...dotPaths, spikePath], glows };
    },
  };
}

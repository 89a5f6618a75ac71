import { PATH_UNITS_PER_POINT, toPathUnits } from "../pathData";
import type { Glow, PathShape, SceneContext } from "../types";
import { DOT_LEVELS, WHITE_DOT_OPACITIES } from "./dotLevels";
import { getColorClass, getGlowRadius, getStarLevel, GLOW_LEVEL, WHITE_COLOR_CLASS } from "./starScale";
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
function formatSpikes(x: number, y: number, radius: number): string {
  const waist = toPathUnits(0.45 + radius / 70);
  const ray = toPathUnits(radius);
  const edges = [ray, -waist, waist, -ray, waist, ray, ray, waist, -ray, waist, -waist, ray, -waist, -ray];
  return `M${toPathUnits(x) - ray - waist} ${toPathUnits(y)}l${edges.join(" ")}Z`;
}

export function createStarBatch({ starScale, settings, palette }: SceneContext): StarBatch {
  const { starColors, spikes } = settings;
  // Local copies, because with inline requires every use of an import is a function call.
  const [unitsPerPoint, dotLevels, getLevel] = [PATH_UNITS_PER_POINT, DOT_LEVELS, getStarLevel];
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

  const getShownColorClass = (colorIndexBV: number): number =>
    starColors ? getColorClass(colorIndexBV) : WHITE_COLOR_CLASS;

  return {
    addStar(x, y, magnitude, tile, starIndex) {
      const level = getLevel(magnitude, starScale);
      if (magnitude < SPIKE_LIMIT_MAG && spikes) {
        spikePathData += formatSpikes(
          x,
          y,
          0.9 * getGlowRadius(magnitude, starScale) * Math.min(1, level / GLOW_LEVEL),
        );
      }
      if (level >= dotLevels.length) {
        glows.push({
          x,
          y,
          radius: getGlowRadius(magnitude, starScale),
          colorClass: getShownColorClass(tile.colorIndexes[starIndex]),
        });
        return;
      }

      const { offsetX, offsetY, outline, opacityIndex } = dotLevels[level];
      const column = ((x * unitsPerPoint) | 0) + offsetX;
      const row = ((y * unitsPerPoint) | 0) + offsetY;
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

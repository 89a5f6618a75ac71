import { formatPolygon, PATH_UNITS_PER_POINT } from "../pathData";
import type { Glow, PathShape, SceneContext } from "../types";
import { DOT_LEVELS, getColorClass, getGlowRadius, getStarLevel, GLOW_LEVEL, WHITE_COLOR_CLASS } from "./starScale";

const SPIKE_LIMIT_MAG = 2;

/**
 * A rasteriser strokes a whole path for each screen tile that its bounds touch. Stars arrive one sky tile at a time,
 * so closing a path at this size keeps its bounds small.
 */
const MAX_DOTS_PER_PATH = 120;

const COLOR_CLASS_COUNT = WHITE_COLOR_CLASS + 1;
const FIRST_COLORED_LEVEL = DOT_LEVELS.findIndex((level) => level.isColored);

// A dot is the caps of a stroke one path unit long: "M12 34h1". The text of each coordinate is formatted only once.
const PREALLOCATED_COORDINATE_COUNT = 16_384;
const dotPrefixes = new Array<string | undefined>(PREALLOCATED_COORDINATE_COUNT);
const dotSuffixes = new Array<string | undefined>(PREALLOCATED_COORDINATE_COUNT);

/** Collects points of light into as few shapes as their sizes and colours allow. */
export interface PointSourceBatch {
  /** `colorIndexBV` is NaN when unknown. */
  addPoint(x: number, y: number, magnitude: number, colorIndexBV: number): void;
  finishBatch(): { paths: PathShape[]; glows: Glow[] };
}

function formatSpikes(x: number, y: number, length: number): string {
  const waist = 0.45 + length / 70;
  return formatPolygon([
    { x: x - length, y },
    { x: x - waist, y: y - waist },
    { x, y: y - length },
    { x: x + waist, y: y - waist },
    { x: x + length, y },
    { x: x + waist, y: y + waist },
    { x, y: y + length },
    { x: x - waist, y: y + waist },
  ]);
}

export function createPointSourceBatch(
  keyPrefix: string,
  { starScale, settings, palette }: SceneContext,
): PointSourceBatch {
  const { starColors, spikes } = settings;
  const unitsPerPoint = PATH_UNITS_PER_POINT;
  // A bucket is a level and a colour class.
  const bucketCount = GLOW_LEVEL * COLOR_CLASS_COUNT;
  const openPathData = new Array<string>(bucketCount).fill("");
  const dotCounts = new Array<number>(bucketCount).fill(0);
  const paths: PathShape[] = [];
  const glows: Glow[] = [];
  let spikePathData = "";

  function closePath(bucket: number): void {
    const { diameter, opacity, isColored } = DOT_LEVELS[Math.floor(bucket / COLOR_CLASS_COUNT)];
    paths.push({
      key: `${keyPrefix}-${bucket}-${Math.ceil(dotCounts[bucket] / MAX_DOTS_PER_PATH)}`,
      pathData: openPathData[bucket],
      stroke: palette.starColors[bucket % COLOR_CLASS_COUNT] ?? palette.starWhite,
      strokeWidth: diameter,
      lineCap: isColored ? "round" : "square",
      opacity,
    });
    openPathData[bucket] = "";
  }

  return {
    addPoint(x, y, magnitude, colorIndexBV) {
      const level = getStarLevel(magnitude, starScale);
      const colorClass = level >= FIRST_COLORED_LEVEL && starColors ? getColorClass(colorIndexBV) : WHITE_COLOR_CLASS;
      if (magnitude < SPIKE_LIMIT_MAG && spikes) {
        spikePathData += formatSpikes(
          x,
          y,
          0.95 * getGlowRadius(magnitude, starScale) * Math.min(1, level / GLOW_LEVEL),
        );
      }
      if (level >= GLOW_LEVEL) {
        glows.push({ x, y, radius: getGlowRadius(magnitude, starScale), colorClass });
        return;
      }
      const bucket = level * COLOR_CLASS_COUNT + colorClass;
      const column = (x * unitsPerPoint) | 0;
      const row = (y * unitsPerPoint) | 0;
      if (column < 0 || row < 0) return;
      openPathData[bucket] += (dotPrefixes[column] ??= `M${column} `) + (dotSuffixes[row] ??= `${row}h1`);
      if (++dotCounts[bucket] % MAX_DOTS_PER_PATH === 0) closePath(bucket);
    },

    finishBatch() {
      for (let bucket = 0; bucket < bucketCount; bucket++) if (openPathData[bucket] !== "") closePath(bucket);
      // A stable order spares React from moving nodes between frames.
      paths.sort((a, b) => (a.key < b.key ? -1 : 1));
      paths.push({ key: `${keyPrefix}-spikes`, pathData: spikePathData, fill: palette.starWhite, opacity: 0.6 });
      return { paths, glows };
    },
  };
}

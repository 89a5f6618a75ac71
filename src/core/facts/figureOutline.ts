import type { Figure } from "@/core/catalog/types";
import { getTangentBasis } from "@/core/math/rotation";
import { DEG_PER_RAD } from "@/core/math/scalar";
import { addVectors, getDotProduct, normalizeVector, scaleVector, type Vector } from "@/core/math/vector";
import type { ScreenPoint } from "@/core/scene/viewProjection";

/** The smallest north-up rectangle that holds a figure and its artwork. */
interface FigureFrame {
  center: Vector<"j2000">;
  widthDeg: number;
  heightDeg: number;
}

interface Extent {
  middle: number;
  length: number;
}

function getExtent(values: readonly number[]): Extent {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, length: max - min };
}

/** Stereographic, with x to the east and y to the north. A vertex θ from the centre lies at the radius tan(θ/2). */
function projectVertices(
  { vertices, bounds: { center } }: Figure,
  extraDirections: readonly Vector<"j2000">[] = [],
): {
  points: ScreenPoint[];
  xExtent: Extent;
  yExtent: Extent;
} {
  const { east, north } = getTangentBasis(center);
  const directions = [...vertices.map(({ direction }) => direction), ...extraDirections];
  const points = directions.map((direction) => {
    const divisor = 1 + getDotProduct(direction, center);
    return { x: getDotProduct(direction, east) / divisor, y: getDotProduct(direction, north) / divisor };
  });
  return { points, xExtent: getExtent(points.map(({ x }) => x)), yExtent: getExtent(points.map(({ y }) => y)) };
}

/** Returns the vertices north up and east left, fitted to a square of side `size` round the origin. */
export function projectFigure(figure: Figure, size: number): ScreenPoint[] {
  const { points, xExtent, yExtent } = projectVertices(figure);
  const scale = size / Math.max(xExtent.length, yExtent.length);
  return points.map(({ x, y }) => ({ x: (xExtent.middle - x) * scale, y: (yExtent.middle - y) * scale }));
}

export function getFigureFrame(figure: Figure, artworkEdges: readonly Vector<"j2000">[]): FigureFrame {
  const { xExtent, yExtent } = projectVertices(figure, artworkEdges);
  const { east, north } = getTangentBasis(figure.bounds.center);
  const offset = addVectors(scaleVector(east, xExtent.middle), scaleVector(north, yExtent.middle));
  const getSpanDeg = (length: number) => 4 * Math.atan(length / 2) * DEG_PER_RAD;
  return {
    // The inverse of the projection.
    center: normalizeVector(
      addVectors(offset, scaleVector(figure.bounds.center, (1 - getDotProduct(offset, offset)) / 2)),
    ),
    widthDeg: getSpanDeg(xExtent.length),
    heightDeg: getSpanDeg(yExtent.length),
  };
}

import type { Figure } from "@/core/catalog/types";
import { getTangentBasis } from "@/core/math/rotation";
import { getDotProduct } from "@/core/math/vector";
import type { ScreenPoint } from "@/core/scene/viewProjection";

function getExtent(values: readonly number[]): { middle: number; length: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, length: max - min };
}

/** Projects the vertices stereographically, north up and east left, to fit a square of side `size` round the origin. */
export function projectFigure({ vertices, bounds }: Figure, size: number): ScreenPoint[] {
  const { east, north } = getTangentBasis(bounds.center);
  const points = vertices.map(({ direction }) => {
    const divisor = 1 + getDotProduct(direction, bounds.center);
    return { x: -getDotProduct(direction, east) / divisor, y: -getDotProduct(direction, north) / divisor };
  });
  const xExtent = getExtent(points.map(({ x }) => x));
  const yExtent = getExtent(points.map(({ y }) => y));
  const scale = size / Math.max(xExtent.length, yExtent.length);
  return points.map(({ x, y }) => ({ x: (x - xExtent.middle) * scale, y: (y - yExtent.middle) * scale }));
}

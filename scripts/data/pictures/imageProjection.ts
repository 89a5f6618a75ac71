import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector,
} from "@/core/math/vector";

/** A gnomonic image: the point (x, y), from its top left corner, shows the direction of origin + x·xAxis + y·yAxis. */
export interface ImageProjection {
  origin: Vector<"j2000">;
  xAxis: Vector<"j2000">;
  yAxis: Vector<"j2000">;
}

export interface ImageAnchor {
  x: number;
  y: number;
  direction: Vector<"j2000">;
}

/** Returns the projection that takes each of three anchors to its direction. */
export function solveImageProjection([first, second, third]: readonly ImageAnchor[]): ImageProjection {
  const [a, b] = [second, third].map(({ x, y, direction }) => ({
    x: x - first.x,
    y: y - first.y,
    chord: subtractVectors(direction, first.direction),
  }));
  const determinant = a.x * b.y - a.y * b.x;
  const xAxis = subtractVectors(scaleVector(a.chord, b.y / determinant), scaleVector(b.chord, a.y / determinant));
  const yAxis = subtractVectors(scaleVector(b.chord, a.x / determinant), scaleVector(a.chord, b.x / determinant));
  const origin = subtractVectors(first.direction, addVectors(scaleVector(xAxis, first.x), scaleVector(yAxis, first.y)));
  return { origin, xAxis, yAxis };
}

export function getImageDirection({ origin, xAxis, yAxis }: ImageProjection, x: number, y: number): Vector<"j2000"> {
  return normalizeVector(addVectors(origin, addVectors(scaleVector(xAxis, x), scaleVector(yAxis, y))));
}

/** The inverse of `getImageDirection`, for a direction within 90° of the image. */
export function getImagePoint(
  { origin, xAxis, yAxis }: ImageProjection,
  direction: Vector<"j2000">,
): { x: number; y: number } {
  const depth = getDotProduct(direction, getCrossProduct(xAxis, yAxis));
  return {
    x: getDotProduct(direction, getCrossProduct(yAxis, origin)) / depth,
    y: getDotProduct(direction, getCrossProduct(origin, xAxis)) / depth,
  };
}

/** Returns the least-squares projection of the unit square onto four corner directions. */
export function fitImageCorners(corners: readonly Vector<"j2000">[]): ImageProjection {
  const [bottomLeft, bottomRight, topRight, topLeft] = corners;
  const xAxis = scaleVector(subtractVectors(addVectors(topRight, bottomRight), addVectors(topLeft, bottomLeft)), 0.5);
  const yAxis = scaleVector(subtractVectors(addVectors(bottomLeft, bottomRight), addVectors(topLeft, topRight)), 0.5);
  const center = scaleVector(corners.reduce(addVectors), 0.25);
  return { origin: subtractVectors(center, scaleVector(addVectors(xAxis, yAxis), 0.5)), xAxis, yAxis };
}

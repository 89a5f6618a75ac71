import { applyRotation, invertRotation } from "@/core/math/rotation";
import { addVectors, getDotProduct, scaleVector, type Vector } from "@/core/math/vector";
import { getBodyToView } from "@/core/scene/bodies/bodyView";

import { createRaster, mapColor, type Color, type Raster } from "../pictures/raster";
import type { Surface } from "./surfaceMaps";

/** `getColor` takes the pixel's centre, from −1 to 1, with y upward. */
export function renderSquare(sidePixels: number, getColor: (x: number, y: number) => Color): Raster {
  return createRaster(sidePixels, sidePixels, (column, row) =>
    getColor((2 * column + 1) / sidePixels - 1, 1 - (2 * row + 1) / sidePixels),
  );
}

/**
 * Intersects a line with a spheroid of equatorial radius 1. Returns the intersection that is farthest along
 * `direction`: its signed distance from `origin`, and its position on the spheroid stretched to the unit sphere.
 */
export function intersectSpheroid(
  origin: Vector<"body">,
  direction: Vector<"body">,
  flattening: number,
): { distance: number; normal: Vector<"body"> } | undefined {
  const stretchVector = ([x, y, z]: Vector<"body">): Vector<"body"> => [x, y, z / (1 - flattening)];
  const start = stretchVector(origin);
  const step = stretchVector(direction);
  const stepSquared = getDotProduct(step, step);
  const projection = getDotProduct(start, step);
  const discriminant = projection ** 2 - stepSquared * (getDotProduct(start, start) - 1);
  if (discriminant < 0) return undefined;
  const distance = (Math.sqrt(discriminant) - projection) / stepSquared;
  return { distance, normal: addVectors(start, scaleVector(step, distance)) };
}

/** Renders a fully lit sphere that touches the sides. The corners repeat the colour of the limb. */
export function renderFace(
  surface: Surface,
  observerDirection: Vector<"body">,
  { sidePixels, limbDarkening }: { sidePixels: number; limbDarkening: number },
): Raster {
  const viewToBody = invertRotation(getBodyToView(observerDirection));
  return renderSquare(sidePixels, (x, y) => {
    const z = Math.sqrt(Math.max(0, 1 - x * x - y * y));
    return mapColor(surface(applyRotation(viewToBody, [x, y, z])), (value) => value * (1 - limbDarkening * (1 - z)));
  });
}

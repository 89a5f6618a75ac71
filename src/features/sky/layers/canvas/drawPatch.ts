import { RAD_PER_DEG } from "@/core/math/scalar";
import type { ImagePatch } from "@/core/scene/types";

import { copyBitmap } from "./copyBitmap";

type Matrix = Pick<DOMMatrix, "a" | "b" | "c" | "d" | "e" | "f">;

/** Each bitmap's patterns by their side in pixels. */
const patternsByBitmap = new WeakMap<ImageBitmap, Map<number, CanvasPattern>>();

function getPattern(context: CanvasRenderingContext2D, bitmap: ImageBitmap, side: number): CanvasPattern {
  const patterns = patternsByBitmap.get(bitmap) ?? new Map<number, CanvasPattern>();
  const cachedPattern = patterns.get(side);
  if (cachedPattern) return cachedPattern;
  const pattern = context.createPattern(side === bitmap.width ? bitmap : copyBitmap(bitmap, side).canvas, "no-repeat");
  if (!pattern) throw new Error(`Could not create a pattern with a side of ${side} pixels.`);
  patternsByBitmap.set(bitmap, patterns.set(side, pattern));
  return pattern;
}

/** Maps the pixels of an image `side` wide to those of a canvas with `resolution` pixels for each layout point. */
function getPatchMatrix(patch: ImagePatch, side: number, resolution: number): Matrix {
  const scale = (patch.size * resolution) / side;
  const scaledCos = scale * Math.cos(patch.rotationDeg * RAD_PER_DEG);
  const scaledSin = scale * Math.sin(patch.rotationDeg * RAD_PER_DEG);
  const xSign = patch.isMirrored ? -1 : 1;
  const [a, b, c, d] = [xSign * scaledCos, xSign * scaledSin, -scaledSin, scaledCos];
  return { a, b, c, d, e: patch.x * resolution - ((a + c) * side) / 2, f: patch.y * resolution - ((b + d) * side) / 2 };
}

export function drawPatch(
  context: CanvasRenderingContext2D,
  patch: ImagePatch,
  bitmap: ImageBitmap,
  resolution: number,
): void {
  context.setTransform(getPatchMatrix(patch, bitmap.width, resolution));
  context.globalAlpha = patch.opacity;
  context.imageSmoothingEnabled = true;
  context.drawImage(bitmap, 0, 0);
}

/**
 * Fills the patch's bounding box with a rotated pattern of about the drawn size. For a small patch and no GPU, that
 * takes a third of the time of `drawImage`, which anti-aliases edges that are transparent anyway.
 */
export function drawReducedPatch(
  context: CanvasRenderingContext2D,
  patch: ImagePatch,
  bitmap: ImageBitmap,
  resolution: number,
): void {
  const drawnSide = patch.size * resolution;
  const side = Math.min(bitmap.width, 2 ** Math.ceil(Math.log2(drawnSide)));
  const matrix = getPatchMatrix(patch, side, resolution);
  const pattern = getPattern(context, bitmap, side);
  pattern.setTransform(matrix);

  context.fillStyle = pattern;
  context.globalAlpha = patch.opacity;
  // Filtering doubles the cost, and only a magnified image needs it.
  context.imageSmoothingEnabled = drawnSide > side;
  const boxSide = Math.ceil((Math.abs(matrix.a) + Math.abs(matrix.b)) * side);
  context.fillRect(
    Math.round(patch.x * resolution - boxSide / 2),
    Math.round(patch.y * resolution - boxSide / 2),
    boxSide,
    boxSide,
  );
}

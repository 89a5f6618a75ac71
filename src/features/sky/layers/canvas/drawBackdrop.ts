import { RAD_PER_DEG } from "@/core/math/scalar";
import { addAlphaChannel } from "@/core/scene/color";
import { PATH_UNITS_PER_POINT, toPathUnits } from "@/core/scene/pathData";
import type { GradientShape, ImagePatch } from "@/core/scene/types";

import type { BackdropProps } from "../Backdrop";
import { copyBitmap } from "./copyBitmap";
import { getPatchBitmap } from "./patchBitmaps";

/** Canvas pixels for each layout point while frames run late. */
const REDUCED_RESOLUTION = 0.4;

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

/**
 * Fills the patch's bounding box with a rotated pattern of about the drawn size. Without a GPU that takes a third of
 * the time of a rotated `drawImage`, which anti-aliases edges that are transparent anyway.
 */
function drawPatch(
  context: CanvasRenderingContext2D,
  patch: ImagePatch,
  bitmap: ImageBitmap,
  resolution: number,
): void {
  const [x, y, drawnSide] = [patch.x * resolution, patch.y * resolution, patch.size * resolution];
  const patternSide = Math.min(bitmap.width, 2 ** Math.ceil(Math.log2(drawnSide)));
  const scale = drawnSide / patternSide;
  const cos = Math.cos(patch.rotationDeg * RAD_PER_DEG);
  const sin = Math.sin(patch.rotationDeg * RAD_PER_DEG);
  const xScale = patch.isMirrored ? -scale : scale;
  const [a, b, c, d] = [xScale * cos, xScale * sin, -scale * sin, scale * cos];
  const pattern = getPattern(context, bitmap, patternSide);
  pattern.setTransform({ a, b, c, d, e: x - ((a + c) * patternSide) / 2, f: y - ((b + d) * patternSide) / 2 });

  context.fillStyle = pattern;
  context.globalAlpha = patch.opacity;
  // Filtering doubles the cost, and at the reduced resolution only a magnified image needs it.
  context.imageSmoothingEnabled = resolution !== REDUCED_RESOLUTION || scale > 1;
  const halfExtent = Math.ceil(((Math.abs(cos) + Math.abs(sin)) * drawnSide) / 2);
  context.fillRect(Math.round(x) - halfExtent, Math.round(y) - halfExtent, 2 * halfExtent, 2 * halfExtent);
}

function drawGradient(context: CanvasRenderingContext2D, gradient: GradientShape): void {
  const [centerX, centerY, radius] = [gradient.center.x, gradient.center.y, gradient.radius].map(toPathUnits);
  const fill = context.createRadialGradient(centerX, centerY, 0, centerX, centerY, radius);
  for (const { offset, opacity } of gradient.stops) fill.addColorStop(offset, addAlphaChannel(gradient.color, opacity));
  context.fillStyle = fill;
  context.fill(new Path2D(gradient.pathData), "evenodd");
}

/** Returns the canvas pixels for each layout point that show all the detail of the loaded patches. */
function getFullResolution({ patches, tintColor }: BackdropProps): number {
  const patchResolutions = patches.map(({ imageId, size }) => (getPatchBitmap(imageId, tintColor)?.width ?? 0) / size);
  return Math.min(window.devicePixelRatio, Math.max(REDUCED_RESOLUTION, ...patchResolutions.map(Math.ceil)));
}

export function drawBackdrop(canvas: HTMLCanvasElement, props: BackdropProps): void {
  const { color, patches, gradients, viewport, tintColor, isRunningLate } = props;
  const resolution = isRunningLate ? REDUCED_RESOLUTION : getFullResolution(props);
  const width = Math.ceil(viewport.width * resolution);
  const height = Math.ceil(viewport.height * resolution);
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, { width, height });
    Object.assign(canvas.style, { width: `${width / resolution}px`, height: `${height / resolution}px` });
  }
  const context = canvas.getContext("2d", { alpha: false });
  if (!context) throw new Error("The backdrop canvas has no 2d context.");

  context.resetTransform();
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  for (const patch of patches) {
    const bitmap = getPatchBitmap(patch.imageId, tintColor);
    if (bitmap) drawPatch(context, patch, bitmap, resolution);
  }

  context.globalAlpha = 1;
  context.scale(resolution / PATH_UNITS_PER_POINT, resolution / PATH_UNITS_PER_POINT);
  for (const gradient of gradients) drawGradient(context, gradient);
}

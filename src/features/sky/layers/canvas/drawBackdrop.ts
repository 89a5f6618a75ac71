import { addAlphaChannel } from "@/core/scene/color";
import { PATH_UNITS_PER_POINT, toPathUnits } from "@/core/scene/pathData";
import type { GradientShape } from "@/core/scene/types";

import type { BackdropProps } from "../Backdrop";
import { drawPatch, drawReducedPatch } from "./drawPatch";
import { getPatchBitmap } from "./patchBitmaps";

/** Canvas pixels for each layout point while frames run late. */
const REDUCED_RESOLUTION = 0.4;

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
  const drawOnePatch = isRunningLate ? drawReducedPatch : drawPatch;
  for (const patch of patches) {
    const bitmap = getPatchBitmap(patch.imageId, tintColor);
    if (bitmap) drawOnePatch(context, patch, bitmap, resolution);
  }

  context.globalAlpha = 1;
  context.setTransform(resolution / PATH_UNITS_PER_POINT, 0, 0, resolution / PATH_UNITS_PER_POINT, 0, 0);
  for (const gradient of gradients) drawGradient(context, gradient);
}

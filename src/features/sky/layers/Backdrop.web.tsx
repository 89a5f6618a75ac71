import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from "react";

import { RAD_PER_DEG } from "@/core/math/scalar";
import { addAlphaChannel } from "@/core/scene/color";
import { LATE_INTERVAL_MS, REST_DELAY_MS } from "@/core/scene/motionLimit";
import { PATH_UNITS_PER_POINT, toPathUnits } from "@/core/scene/pathData";

import type { BackdropProps } from "./Backdrop";
import { getPatchBitmap, patchBitmapCount } from "./patchBitmaps.web";

/** Canvas pixels for each layout point in motion, once frames have run late. */
const REDUCED_RESOLUTION = 0.4;
const LATE_FRAME_LIMIT = 3;

/** Returns the canvas pixels for each layout point that show all the detail of the loaded patches. */
function getFullResolution({ patches, tintColor }: BackdropProps): number {
  const patchResolutions = patches.map(({ imageId, size }) => (getPatchBitmap(imageId, tintColor)?.width ?? 0) / size);
  return Math.min(window.devicePixelRatio, Math.max(REDUCED_RESOLUTION, ...patchResolutions.map(Math.ceil)));
}

function drawBackdrop(canvas: HTMLCanvasElement, props: BackdropProps, resolution: number): void {
  const { color, patches, gradients, viewport, tintColor } = props;
  const width = Math.ceil(viewport.width * resolution);
  const height = Math.ceil(viewport.height * resolution);
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const context = canvas.getContext("2d", { alpha: false });
  if (!context) throw new Error("The backdrop canvas has no 2d context.");

  context.resetTransform();
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  const [scaleX, scaleY] = [width / viewport.width, height / viewport.height];

  for (const { imageId, x, y, size, rotationDeg, isMirrored, opacity } of patches) {
    const bitmap = getPatchBitmap(imageId, tintColor);
    if (!bitmap) continue;
    context.setTransform(scaleX, 0, 0, scaleY, x * scaleX, y * scaleY);
    context.rotate(rotationDeg * RAD_PER_DEG);
    if (isMirrored) context.scale(-1, 1);
    context.globalAlpha = opacity;
    // Filtering doubles the cost, and at the reduced resolution only a magnified image needs it.
    context.imageSmoothingEnabled = resolution !== REDUCED_RESOLUTION || size * resolution > bitmap.width;
    context.drawImage(bitmap, -size / 2, -size / 2, size, size);
  }

  context.globalAlpha = 1;
  context.setTransform(scaleX / PATH_UNITS_PER_POINT, 0, 0, scaleY / PATH_UNITS_PER_POINT, 0, 0);
  for (const gradient of gradients) {
    const [centerX, centerY, radius] = [gradient.center.x, gradient.center.y, gradient.radius].map(toPathUnits);
    const fill = context.createRadialGradient(centerX, centerY, 0, centerX, centerY, radius);
    for (const { offset, opacity } of gradient.stops)
      fill.addColorStop(offset, addAlphaChannel(gradient.color, opacity));
    context.fillStyle = fill;
    context.fill(new Path2D(gradient.pathData), "evenodd");
  }
}

/** One canvas, because a browser without a GPU takes over 50 ms to composite the patches as separate layers. */
export function Backdrop(props: BackdropProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const pacing = useRef({ previousFrameMs: -Infinity, lateFrameCount: 0 });

  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    const intervalMs = performance.now() - pacing.current.previousFrameMs;
    const isMoving = intervalMs < REST_DELAY_MS;
    const isSlowDevice = pacing.current.lateFrameCount >= LATE_FRAME_LIMIT;
    pacing.current.previousFrameMs = performance.now();
    if (isMoving && !isSlowDevice)
      pacing.current.lateFrameCount = intervalMs > LATE_INTERVAL_MS ? pacing.current.lateFrameCount + 1 : 0;

    let timer: ReturnType<typeof setTimeout> | undefined;
    const drawAtRest = (): void => {
      timer = undefined;
      drawBackdrop(canvas, props, getFullResolution(props));
    };
    const scheduleDrawAtRest = (): void => void (timer ??= setTimeout(drawAtRest, REST_DELAY_MS));

    if (isMoving && isSlowDevice) {
      drawBackdrop(canvas, props, REDUCED_RESOLUTION);
      scheduleDrawAtRest();
    } else {
      drawAtRest();
    }
    const unsubscribe = patchBitmapCount.subscribe(scheduleDrawAtRest);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [props]);

  return <canvas ref={canvasRef} style={canvasStyle} />;
}

const canvasStyle: CSSProperties = { position: "absolute", width: "100%", height: "100%" };

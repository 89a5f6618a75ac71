import { Asset } from "expo-asset";
import { useEffect, useRef, type CSSProperties } from "react";

import type { PatchProps } from "./Patch";
import { getPatchImage } from "./patchImages";

const LAYOUT_SIZE = 512;

async function loadBitmap(moduleId: number, tintColor: string | undefined): Promise<ImageBitmap> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  // A blob is decoded off the main thread.
  const bitmap = await createImageBitmap(await response.blob());
  if (tintColor === undefined) return bitmap;

  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context.");
  context.drawImage(bitmap, 0, 0);
  context.globalCompositeOperation = "source-in";
  context.fillStyle = tintColor;
  context.fillRect(0, 0, bitmap.width, bitmap.height);
  bitmap.close();
  return context.canvas.transferToImageBitmap();
}

/**
 * A bitmap canvas is one compositor texture of the image's own size at any zoom. A browser would rasterise an `img` at
 * its size on screen, and run the SVG filter that tints it over all of those pixels.
 */
export function Patch({ patch, tintColor }: PatchProps) {
  const { imageId, x, y, rotationDeg, opacity } = patch;
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const context = canvasRef.current?.getContext("bitmaprenderer");
    loadBitmap(getPatchImage(imageId), tintColor).then(
      (bitmap) => context?.transferFromImageBitmap(bitmap),
      (error: unknown) => console.warn(`Could not load the patch image "${imageId}".`, error),
    );
    // Frees the pixels without waiting for garbage collection.
    return () => context?.transferFromImageBitmap(null);
  }, [imageId, tintColor]);

  const scale = patch.size / LAYOUT_SIZE;
  const transform = `translate(${x}px,${y}px) rotate(${rotationDeg}deg) scale(${patch.isMirrored ? -scale : scale},${scale})`;
  // Each load has its own canvas, so neither old pixels nor a late load can show colour in night mode.
  return <canvas key={`${imageId} ${tintColor}`} ref={canvasRef} style={{ ...canvasStyle, opacity, transform }} />;
}

const canvasStyle: CSSProperties = {
  position: "absolute",
  left: -LAYOUT_SIZE / 2,
  top: -LAYOUT_SIZE / 2,
  width: LAYOUT_SIZE,
  height: LAYOUT_SIZE,
  willChange: "transform, opacity",
};

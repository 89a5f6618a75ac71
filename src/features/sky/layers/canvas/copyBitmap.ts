/** Returns the context of a new square canvas, `side` pixels wide, that `bitmap` fills. */
export function copyBitmap(bitmap: ImageBitmap, side: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(side, side).getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context.");
  context.imageSmoothingQuality = "medium";
  context.drawImage(bitmap, 0, 0, side, side);
  return context;
}

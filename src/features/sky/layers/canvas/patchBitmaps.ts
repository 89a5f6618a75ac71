import { Asset } from "expo-asset";

import { createStore, type ReadableStore } from "@/state/store";

import { getPatchImage } from "../patchImages";
import { copyBitmap } from "./copyBitmap";

/** The whole Milky Way, several figures and a few photographs. */
const MAX_CACHED_BYTES = 40e6;
const BYTES_PER_PIXEL = 4;

/** Least recently used first. Null while the image loads, and after it has failed to. */
const bitmapsByKey = new Map<string, ImageBitmap | null>();
let cachedBytes = 0;
/** Three images load at a time, so that two dozen requests do not compete with the first frame. */
const loadQueues = [Promise.resolve(), Promise.resolve(), Promise.resolve()];
const loadCount = createStore(0);

/** Increases whenever a bitmap has loaded. */
export const patchBitmapCount: ReadableStore<number> = loadCount;

async function loadBitmap(imageId: string, tintColor: string | undefined): Promise<ImageBitmap> {
  const response = await fetch(Asset.fromModule(getPatchImage(imageId)).uri);
  // A blob is decoded off the main thread.
  const bitmap = await createImageBitmap(await response.blob());
  if (tintColor === undefined) return bitmap;

  const context = copyBitmap(bitmap, bitmap.width);
  context.globalCompositeOperation = "source-in";
  context.fillStyle = tintColor;
  context.fillRect(0, 0, bitmap.width, bitmap.height);
  bitmap.close();
  return context.canvas.transferToImageBitmap();
}

function cacheBitmap(key: string, bitmap: ImageBitmap): void {
  bitmapsByKey.set(key, bitmap);
  cachedBytes += BYTES_PER_PIXEL * bitmap.width * bitmap.height;
  for (const [oldKey, oldBitmap] of bitmapsByKey) {
    if (cachedBytes <= MAX_CACHED_BYTES) break;
    if (!oldBitmap) continue;
    cachedBytes -= BYTES_PER_PIXEL * oldBitmap.width * oldBitmap.height;
    bitmapsByKey.delete(oldKey);
    oldBitmap.close();
  }
  loadCount.setValue(loadCount.getValue() + 1);
}

/** Returns the decoded image if it is in memory. Otherwise the first call starts loading it. */
export function getPatchBitmap(imageId: string, tintColor: string | undefined): ImageBitmap | null {
  const key = `${imageId} ${tintColor}`;
  const bitmap = bitmapsByKey.get(key);
  bitmapsByKey.delete(key);
  bitmapsByKey.set(key, bitmap ?? null);
  if (bitmap === undefined) {
    const queueIndex = bitmapsByKey.size % loadQueues.length;
    loadQueues[queueIndex] = loadQueues[queueIndex]
      .then(() => loadBitmap(imageId, tintColor))
      .then(
        (loadedBitmap) => cacheBitmap(key, loadedBitmap),
        (error: unknown) => console.warn(`Could not load the patch image "${imageId}".`, error),
      );
  }
  return bitmap ?? null;
}

import path from "node:path";

import sharp from "sharp";

import { MIN_FOV_DEG } from "@/core/scene/camera";
import type { LoadedWalk } from "@/core/walks/loadWalk";

import { goToNextStop, openWalk, type RenderContext } from "./openWalk";

const VIEWPORT_SIZE = 200;
/** Three pixels for each point of a row's picture. */
const THUMBNAIL_SIZE = 264;

/** Labels cannot be read at this size. */
const NO_LABELS_STYLE = '[data-testid="sky"] * { color: transparent !important; text-shadow: none !important; }';

/** Writes the picture for the row of `walk` in the app's list. */
export async function renderWalkThumbnail(
  context: RenderContext,
  walk: LoadedWalk,
  outputDirectory: string,
): Promise<void> {
  // The camera's minimum field spans the long side, so a narrower field is cropped from a wide viewport.
  const aspectRatio = Math.ceil(MIN_FOV_DEG / walk.stops[walk.coverStopIndex].fieldDeg);
  const { page, captureStill } = await openWalk(context, walk, {
    width: VIEWPORT_SIZE * aspectRatio,
    height: VIEWPORT_SIZE,
  });
  await page.addStyleTag({ content: NO_LABELS_STYLE });
  for (let stopIndex = 0; stopIndex < walk.coverStopIndex; stopIndex++) await goToNextStop(page);
  await sharp(await captureStill())
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE)
    .toFile(path.join(outputDirectory, `${walk.id}.webp`));
  await page.close();
}

import { stat, writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { MS_PER_SECOND } from "@/core/time/units";
import type { Caption } from "@/core/tours/captions";
import type { Tour } from "@/core/tours/tour";
import type { LoadedWalk } from "@/core/walks/loadWalk";
import { getStopDurationMs } from "@/core/walks/stopView";

import { countFrames, encodeVideo, FRAME_RATE, type HeldImage } from "./encodeVideo";
import { goToNextStop, openWalk, type RenderContext } from "./openWalk";

/** In layout points, at two pixels each. A larger viewport would make the labels too small to read on a phone. */
const VIDEO_VIEWPORT = { width: 512, height: 288 };

function formatCueTime(timeSec: number): string {
  return new Date(timeSec * MS_PER_SECOND).toISOString().slice(11, 23);
}

function formatCaptions(captions: readonly Caption[]): string {
  const cues = captions.map(
    ({ startSec, endSec, text }) => `${formatCueTime(startSec)} --> ${formatCueTime(endSec)}\n${text}\n`,
  );
  return ["WEBVTT\n", ...cues].join("\n");
}

/** Writes the video, captions and thumbnail of `walk` to `outputDirectory`, and returns its manifest entry. */
export async function renderTour(
  context: RenderContext,
  walk: LoadedWalk,
  outputDirectory: string,
): Promise<Omit<Tour, "downloaded">> {
  const fileNames = { videoUrl: `${walk.id}.mp4`, thumbUrl: `${walk.id}.jpg`, captionsUrl: `${walk.id}.vtt` };
  const { page, captureFlight, captureStill } = await openWalk(context, walk, VIDEO_VIEWPORT);
  const images: HeldImage[] = [];
  const captions: Caption[] = [];

  for (const [stopIndex, stop] of walk.stops.entries()) {
    console.log(`  Stop ${stopIndex + 1} of ${walk.stops.length}: ${stop.title}`);
    const startSec = countFrames(images) / FRAME_RATE;
    if (stopIndex > 0) {
      await goToNextStop(page);
      images.push(...(await captureFlight()).map((image) => ({ image, frameCount: 1 })));
    }
    const image = await captureStill();
    const endSec = Math.ceil(startSec + getStopDurationMs(stop) / MS_PER_SECOND);
    images.push({ image, frameCount: endSec * FRAME_RATE - countFrames(images) });
    captions.push({ startSec, endSec, text: stop.text });
    if (stopIndex === walk.coverStopIndex)
      await sharp(image).resize(640).toFile(path.join(outputDirectory, fileNames.thumbUrl));
  }
  await page.close();

  console.log("  Encoding");
  const videoPath = path.join(outputDirectory, fileNames.videoUrl);
  await encodeVideo(images, videoPath);
  await writeFile(path.join(outputDirectory, fileNames.captionsUrl), formatCaptions(captions));
  return {
    id: walk.id,
    title: walk.title,
    objectId: walk.stops[walk.coverStopIndex].object.id,
    durationSec: countFrames(images) / FRAME_RATE,
    ...fileNames,
    sizeBytes: (await stat(videoPath)).size,
  };
}

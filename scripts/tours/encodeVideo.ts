import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export const FRAME_RATE = 24;

/** A PNG image that is shown for `frameCount` frames. */
export interface HeldImage {
  image: Buffer;
  frameCount: number;
}

/** H.264 in the pixel format that every phone decodes, with the index first so that playback starts while loading. */
const OUTPUT_ARGUMENTS = [
  ["-vf", `fps=${FRAME_RATE},scale=out_color_matrix=bt709,format=yuv420p`],
  ["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"],
  ["-c:v", "libx264", "-crf", "29"],
  ["-movflags", "+faststart"],
].flat();

async function runFfmpeg(ffmpegArguments: string[]): Promise<void> {
  await promisify(execFile)("ffmpeg", ["-v", "error", "-y", ...ffmpegArguments]);
}

export async function assertFfmpegIsInstalled(): Promise<void> {
  await runFfmpeg(["-version"]).catch(() => {
    throw new Error("ffmpeg is not on PATH. Install a build that includes libx264.");
  });
}

export function countFrames(images: readonly HeldImage[]): number {
  return images.reduce((total, { frameCount }) => total + frameCount, 0);
}

export async function encodeVideo(images: readonly HeldImage[], outputPath: string): Promise<void> {
  const frameDirectory = await mkdtemp(path.join(tmpdir(), "alidade-frames-"));
  try {
    await Promise.all(images.map(({ image }, index) => writeFile(path.join(frameDirectory, `${index}.png`), image)));
    const entries = images.map(
      ({ frameCount }, index) =>
        `file ${index}.png\noption framerate ${FRAME_RATE}\nduration ${frameCount / FRAME_RATE}\n`,
    );
    const listPath = path.join(frameDirectory, "frames.txt");
    // The concat demuxer ignores the duration of its last entry, so that entry is repeated.
    await writeFile(listPath, [...entries, entries[entries.length - 1]].join(""));
    const inputArguments = ["-f", "concat", "-safe", "0", "-i", listPath];
    await runFfmpeg([...inputArguments, ...OUTPUT_ARGUMENTS, "-frames:v", String(countFrames(images)), outputPath]);
  } finally {
    await rm(frameDirectory, { recursive: true });
  }
}

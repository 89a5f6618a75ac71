import { readdirSync } from "node:fs";

import sharp from "sharp";

const IMAGE_DIRECTORY = "assets/bodies/sky";

async function readPeakGreenOrBlue(fileName) {
  const { channels } = await sharp(`${IMAGE_DIRECTORY}/${fileName}`).stats();
  return Math.max(channels[1].max, channels[2].max);
}

test("the night pictures have no green or blue", async () => {
  const fileNames = readdirSync(IMAGE_DIRECTORY).filter((fileName) => fileName.endsWith("_night.webp"));
  expect(Math.max(...(await Promise.all(fileNames.map(readPeakGreenOrBlue))))).toBe(0);
}, 30_000);

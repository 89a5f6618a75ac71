import { setTimeout as sleep } from "node:timers/promises";

import type { Page, Request } from "@playwright/test";

export interface FrameCapture {
  /** Steps through the flight in progress, and returns its frames as PNG images. The last one shows the stop. */
  captureFlight(): Promise<Buffer[]>;
  /** Skips the flight in progress, and returns a PNG image of the stop. */
  captureStill(): Promise<Buffer>;
}

/** The app's time for each video frame. It is less than a frame lasts, so flights are gentler than in the app. */
const FRAME_STEP_MS = 32;
/** Every flight lasts longer than this. Before it, identical frames only mean that the flight has not begun. */
const MIN_FLIGHT_FRAME_COUNT = 20;
const MAX_FRAME_COUNT = 150;
const STILL_STEP_MS = 2000;
/** A skipped flight takes this many steps to start, end and be drawn. */
const MIN_STILL_FRAME_COUNT = 4;
const POLL_INTERVAL_MS = 20;

/** Must be called before `page` loads, because a frame waits only for the requests that this has seen start. */
export function createFrameCapture(page: Page): FrameCapture {
  const pendingRequests = new Set<Request>();
  page.on("request", (request) => pendingRequests.add(request));
  page.on("requestfinished", (request) => pendingRequests.delete(request));
  page.on("requestfailed", (request) => pendingRequests.delete(request));

  async function captureUntilStable(minFrameCount: number, advanceClock: () => Promise<void>): Promise<Buffer[]> {
    const frames: Buffer[] = [];
    while (frames.length < MAX_FRAME_COUNT) {
      await advanceClock();
      // Star tiles and pictures load in real time.
      do await sleep(POLL_INTERVAL_MS);
      while (pendingRequests.size > 0);
      const frame = await page.screenshot();
      if (frames.length >= minFrameCount && frame.equals(frames[frames.length - 1])) return frames;
      frames.push(frame);
    }
    throw new Error(`The sky was still changing after ${MAX_FRAME_COUNT} frames.`);
  }

  return {
    captureFlight: () => captureUntilStable(MIN_FLIGHT_FRAME_COUNT, () => page.clock.runFor(FRAME_STEP_MS)),
    async captureStill() {
      const frames = await captureUntilStable(MIN_STILL_FRAME_COUNT, () => page.clock.fastForward(STILL_STEP_MS));
      return frames[frames.length - 1];
    },
  };
}

import { buildScene, type Scene, type SceneInput } from "@/core/scene/buildScene";
import { adaptMotionDetail, applyMotionDetail, type MotionDetail } from "@/core/scene/motionDetail";
import type { Store } from "@/state/store";

interface FrameLoopOptions {
  /** The loop keeps it up to date. It describes the device, so it outlives any one loop. */
  motionDetail: Store<MotionDetail>;
  getInput(): SceneInput;
  /** Returns the device time after which `scene` is visibly out of date; Infinity while time is paused. */
  getRedrawDelayMs(scene: Scene): number;
  onScene(scene: Scene): void;
  onError(error: unknown): void;
}

export interface FrameLoop {
  /** Draws one frame at the next display refresh. Further requests before then add nothing. */
  requestFrame(): void;
  stopLoop(): void;
}

const DISPLAY_FRAME_MS = 1000 / 60;

/** Frames closer together than this are in motion. This long after the last of them, full detail is drawn. */
const REST_DELAY_MS = 150;

/** Draws frames only on request, and when the passage of time has visibly moved the sky. */
export function createFrameLoop(options: FrameLoopOptions): FrameLoop {
  const { motionDetail, getInput, getRedrawDelayMs, onScene, onError } = options;
  let frameRequest: number | null = null;
  let isFrameNeeded = false;
  let redrawDelayMs = Infinity;
  let redrawTimer: ReturnType<typeof setTimeout> | undefined;
  let previousStartMs = -Infinity;
  let wasMoving = false;

  function drawFrame(): void {
    const startMs = performance.now();
    const intervalMs = startMs - previousStartMs;
    const isMoving = intervalMs < REST_DELAY_MS;
    const fullInput = getInput();
    const input = isMoving ? applyMotionDetail(fullInput, motionDetail.getValue()) : fullInput;
    const scene = buildScene(input);
    const timing = { buildMs: performance.now() - startMs, intervalMs: isMoving && wasMoving ? intervalMs : 0 };
    motionDetail.setValue(adaptMotionDetail(motionDetail.getValue(), fullInput.settings.limitingMag, timing));
    previousStartMs = startMs;
    wasMoving = isMoving;
    onScene(scene);

    redrawDelayMs = Math.min(getRedrawDelayMs(scene), input === fullInput ? Infinity : REST_DELAY_MS);
    if (redrawDelayMs <= DISPLAY_FRAME_MS) requestFrame();
  }

  function handleDisplayRefresh(): void {
    frameRequest = null;
    if (!isFrameNeeded) {
      if (redrawDelayMs < Infinity)
        redrawTimer = setTimeout(requestFrame, previousStartMs + redrawDelayMs - performance.now());
      return;
    }
    isFrameNeeded = false;
    // An animation's request arrives during the next refresh. Without a callback waiting there it would skip a frame.
    frameRequest = requestAnimationFrame(handleDisplayRefresh);
    try {
      drawFrame();
    } catch (error) {
      onError(error);
    }
  }

  function requestFrame(): void {
    isFrameNeeded = true;
    if (frameRequest !== null) return;
    clearTimeout(redrawTimer);
    frameRequest = requestAnimationFrame(handleDisplayRefresh);
  }

  return {
    requestFrame,
    stopLoop() {
      clearTimeout(redrawTimer);
      if (frameRequest !== null) cancelAnimationFrame(frameRequest);
    },
  };
}

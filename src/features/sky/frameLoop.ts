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
  /** Like `requestFrame`, for a frame that is part of a movement even if it is the first. */
  requestMovingFrame(): void;
  stopLoop(): void;
}

const DISPLAY_FRAME_MS = 1000 / 60;

/** The sky is at rest, and is drawn in full detail, once the loop has been idle for this long. */
const REST_DELAY_MS = 150;

/** Draws frames only on request, and when the passage of time has visibly moved the sky. */
export function createFrameLoop(options: FrameLoopOptions): FrameLoop {
  const { motionDetail, getInput, getRedrawDelayMs, onScene, onError } = options;
  let frameRequest: number | null = null;
  let isFrameNeeded = false;
  let redrawDelayMs = Infinity;
  let redrawTimer: ReturnType<typeof setTimeout> | undefined;
  /** Undefined unless the previous display refresh drew a moving frame. */
  let previousStartMs: number | undefined;
  /** Infinity while frames follow each other, however long each takes. */
  let idleStartMs = -Infinity;

  function drawFrame(): void {
    const startMs = performance.now();
    const isMoving = startMs - idleStartMs < REST_DELAY_MS;
    const fullInput = getInput();
    const input = isMoving ? applyMotionDetail(fullInput, motionDetail.getValue()) : fullInput;
    const scene = buildScene(input);
    const timing = { buildMs: performance.now() - startMs, intervalMs: startMs - (previousStartMs ?? startMs) };
    motionDetail.setValue(adaptMotionDetail(motionDetail.getValue(), fullInput.settings.limitingMag, timing));
    previousStartMs = isMoving ? startMs : undefined;
    idleStartMs = Infinity;
    onScene(scene);

    // The delay starts at the next display refresh, if that has nothing to draw.
    redrawDelayMs = Math.min(
      getRedrawDelayMs(scene) - DISPLAY_FRAME_MS,
      input === fullInput ? Infinity : REST_DELAY_MS,
    );
    if (redrawDelayMs <= 0) requestFrame();
  }

  function handleDisplayRefresh(): void {
    frameRequest = null;
    if (!isFrameNeeded) {
      previousStartMs = undefined;
      idleStartMs = performance.now();
      if (redrawDelayMs < Infinity) redrawTimer = setTimeout(requestFrame, redrawDelayMs);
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
    requestMovingFrame() {
      idleStartMs = Infinity;
      requestFrame();
    },
    stopLoop() {
      clearTimeout(redrawTimer);
      if (frameRequest !== null) cancelAnimationFrame(frameRequest);
    },
  };
}

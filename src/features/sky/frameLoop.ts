import { buildScene, type Scene, type SceneInput } from "@/core/scene/buildScene";
import { adaptMotionLimitMag, REST_DELAY_MS } from "@/core/scene/motionLimit";

interface FrameLoopOptions {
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

/** Draws frames only on request, and when the passage of time has visibly moved the sky. */
export function createFrameLoop({ getInput, getRedrawDelayMs, onScene, onError }: FrameLoopOptions): FrameLoop {
  let frameRequest: number | null = null;
  let isFrameNeeded = false;
  let redrawTimer: ReturnType<typeof setTimeout> | undefined;
  let previousStartMs = -Infinity;
  let wasMoving = false;
  let motionLimitMag = Infinity;

  function drawFrame(): void {
    const startMs = performance.now();
    const intervalMs = startMs - previousStartMs;
    const isMoving = intervalMs < REST_DELAY_MS;
    const input = getInput();
    const { settings } = input;
    const isReduced = isMoving && motionLimitMag < settings.limitingMag;
    const scene = buildScene(isReduced ? { ...input, settings: { ...settings, limitingMag: motionLimitMag } } : input);
    const timing = { buildMs: performance.now() - startMs, intervalMs: isMoving && wasMoving ? intervalMs : 0 };
    motionLimitMag = adaptMotionLimitMag(motionLimitMag, settings.limitingMag, timing);
    previousStartMs = startMs;
    wasMoving = isMoving;
    onScene(scene);

    const delayMs = Math.min(getRedrawDelayMs(scene), isReduced ? REST_DELAY_MS : Infinity);
    if (delayMs <= DISPLAY_FRAME_MS) requestFrame();
    else if (delayMs < Infinity) redrawTimer = setTimeout(requestFrame, delayMs);
  }

  function handleDisplayRefresh(): void {
    frameRequest = null;
    if (!isFrameNeeded) return;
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
    clearTimeout(redrawTimer);
    isFrameNeeded = true;
    frameRequest ??= requestAnimationFrame(handleDisplayRefresh);
  }

  return {
    requestFrame,
    stopLoop() {
      clearTimeout(redrawTimer);
      if (frameRequest !== null) cancelAnimationFrame(frameRequest);
    },
  };
}

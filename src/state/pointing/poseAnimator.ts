import type { Attitude } from "@/core/pointing/attitude";
import type { PhonePose } from "@/core/pointing/heading";
import { isAttitudeSettled, smoothAttitude } from "@/core/pointing/smoothing";

export interface PoseAnimator {
  setTarget(pose: PhonePose): void;
  stopAnimation(): void;
}

const DISPLAY_FRAME_MS = 1000 / 60;

/**
 * Advances the low-pass filter once for each display frame, so that 30 Hz readings give 60 Hz motion. It always
 * publishes the pose of the coming frame, and a new target revises that pose at once, so that no reading waits a frame.
 */
export function createPoseAnimator(
  initialPose: PhonePose,
  getFovDeg: () => number,
  onPose: (pose: PhonePose) => void,
): PoseAnimator {
  let target = initialPose;
  let drawnAttitude: Attitude = initialPose.attitude;
  let pendingPose = initialPose;
  let frameRequest: number | null = null;
  let previousFrameMs: number | null = null;
  let frameIntervalMs = DISPLAY_FRAME_MS;

  function isSettled(): boolean {
    return (
      pendingPose.screenRotationDeg === target.screenRotationDeg &&
      isAttitudeSettled(pendingPose.attitude, target.attitude, getFovDeg())
    );
  }

  function publishPendingPose(): void {
    const conditions = { fovDeg: getFovDeg(), hasGyroscope: target.hasGyroscope };
    pendingPose = { ...target, attitude: smoothAttitude(drawnAttitude, target.attitude, frameIntervalMs, conditions) };
    // The sky requests its frame from within `onPose`, so it draws this pose before `handleFrame` replaces it.
    onPose(pendingPose);
    frameRequest ??= requestAnimationFrame(handleFrame);
  }

  function handleFrame(frameMs: number): void {
    frameRequest = null;
    drawnAttitude = pendingPose.attitude;
    const isMoving = !isSettled();
    frameIntervalMs = isMoving && previousFrameMs !== null ? frameMs - previousFrameMs : DISPLAY_FRAME_MS;
    previousFrameMs = isMoving ? frameMs : null;
    if (isMoving) publishPendingPose();
  }

  onPose(initialPose);
  return {
    setTarget(pose) {
      target = pose;
      if (!isSettled()) publishPendingPose();
    },
    stopAnimation() {
      if (frameRequest !== null) cancelAnimationFrame(frameRequest);
    },
  };
}

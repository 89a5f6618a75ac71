import { createCalibrationMonitor, isFieldDisturbed } from "@/core/pointing/calibration";
import type { PhonePose } from "@/core/pointing/heading";
import type { GeomagneticField } from "@/core/pointing/magneticModel";
import type { MotionReading, MotionSource } from "@/services/motion";

import { createPoseAnimator, type PoseAnimator } from "./poseAnimator";

interface MotionTrackingOptions {
  getFovDeg(): number;
  /** Returns null when the phone's position is unknown. */
  getExpectedField(): GeomagneticField | null;
  onPose(pose: PhonePose): void;
  onCalibrationState(needsCalibration: boolean): void;
  /** The sensors are missing, or gave no reading for `READING_TIMEOUT_MS`. */
  onUnavailable(): void;
}

const READING_TIMEOUT_MS = 3000;

/** Turns the readings of `source` into smoothed poses, until the returned function is called. */
export function startMotionTracking(source: MotionSource, options: MotionTrackingOptions): () => void {
  const { getFovDeg, getExpectedField, onPose, onCalibrationState, onUnavailable } = options;
  const monitorCalibration = createCalibrationMonitor();
  let animator: PoseAnimator | undefined;
  let watchdog = setTimeout(onUnavailable, READING_TIMEOUT_MS);

  function handleReading({ attitude, fieldMicroTesla, screenRotationDeg, hasGyroscope }: MotionReading): void {
    clearTimeout(watchdog);
    if (source.isContinuous) watchdog = setTimeout(onUnavailable, READING_TIMEOUT_MS);

    const isDisturbed = fieldMicroTesla !== null && isFieldDisturbed(fieldMicroTesla, attitude, getExpectedField());
    onCalibrationState(monitorCalibration(isDisturbed, performance.now()));

    if (!attitude) return;
    const pose = { attitude, screenRotationDeg, hasGyroscope };
    animator ??= createPoseAnimator(pose, getFovDeg, onPose);
    animator.setTarget(pose);
  }

  const unsubscribe = source.subscribe({ onReading: handleReading, onUnavailable });
  return () => {
    unsubscribe();
    clearTimeout(watchdog);
    animator?.stopAnimation();
  };
}

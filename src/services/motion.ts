import type { Vector } from "@/core/math/vector";
import type { Attitude } from "@/core/pointing/attitude";

export interface MotionReading {
  /** Null when the sensors are working but this sample gives no heading. */
  attitude: Attitude | null;
  /** Null when the platform does not report the field, or has not done so recently. */
  fieldMicroTesla: Vector<"device"> | null;
  /** See `PhonePose`. */
  screenRotationDeg: number;
  hasGyroscope: boolean;
}

export interface MotionListener {
  onReading(reading: MotionReading): void;
  /** The device lacks a sensor that pointing needs. */
  onUnavailable(): void;
}

export interface MotionSource {
  /** False when readings come only on change, so that silence after the first one is not a fault. */
  isContinuous: boolean;
  /** Runs the sensors at about 30 Hz and keeps the screen awake, until the returned function is called. */
  subscribe(listener: MotionListener): () => void;
}

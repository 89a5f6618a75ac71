import {
  Accelerometer,
  DeviceMotion,
  Magnetometer,
  type AccelerometerMeasurement,
  type DeviceMotionMeasurement,
} from "expo-sensors";
import { Platform } from "react-native";

import { scaleVector, type Vector } from "@/core/math/vector";
import {
  areEulerAnglesUsable,
  computeCompassAttitude,
  convertEulerAngles,
  type Attitude,
} from "@/core/pointing/attitude";
import { createNorthCorrector } from "@/core/pointing/northCheck";

import type { MotionListener } from "../motion";
import { watchScreenRotation } from "./motionScreenRotation";

interface ExpiringValue<T> {
  getValue(): T | null;
  setValue(value: T | null): void;
}

/** Android emits on the first display frame after more than the interval has passed, so 33 would often give 20 Hz. */
const UPDATE_INTERVAL_MS = 30;
/** The last attitude is held for this long at gimbal lock, before gravity and the magnetometer take over. */
const MAX_ATTITUDE_AGE_MS = 500;
const MAX_FIELD_AGE_MS = 1000;

const IS_IOS = Platform.OS === "ios";
/** At zero yaw the right edge of an iPhone faces north, and the top edge of an Android phone. */
const ALPHA_OFFSET_RAD = IS_IOS ? Math.PI / 2 : 0;
/** At rest the accelerometer points down on iOS and up on Android. */
const ACCELEROMETER_UP_SIGN = IS_IOS ? -1 : 1;

const correctNorth = createNorthCorrector();

function createExpiringValue<T>(maxAgeMs: number): ExpiringValue<T> {
  let entry: { value: T | null; timeMs: number } = { value: null, timeMs: 0 };
  return {
    getValue: () => (performance.now() - entry.timeMs <= maxAgeMs ? entry.value : null),
    setValue(value) {
      entry = { value, timeMs: performance.now() };
    },
  };
}

/** Returns null unless every component is finite. */
function readVector({ x, y, z }: { x: number; y: number; z: number }, sign = 1): Vector<"device"> | null {
  return [x, y, z].every(Number.isFinite) ? scaleVector<"device">([x, y, z], sign) : null;
}

/** Converts the events of expo-sensors to readings, until the returned function is called. */
export function startSensors(hasGyroscope: boolean, onReading: MotionListener["onReading"]): () => void {
  const recentField = createExpiringValue<Vector<"device">>(MAX_FIELD_AGE_MS);
  const recentAttitude = createExpiringValue<Attitude>(MAX_ATTITUDE_AGE_MS);
  let screenRotationDeg = 0;
  // Android's first event can hold the rotation of an earlier subscription, so it only sets the baseline.
  let lastTimestamp = Infinity;

  function emitReading(up: Vector<"device"> | null): void {
    const fieldMicroTesla = recentField.getValue();
    const fusedAttitude = recentAttitude.getValue();
    const reading = { fieldMicroTesla, screenRotationDeg, hasGyroscope };
    if (fusedAttitude) onReading({ ...reading, attitude: fusedAttitude });
    else if (up && fieldMicroTesla) onReading({ ...reading, attitude: computeCompassAttitude(up, fieldMicroTesla) });
  }

  // Despite their types, Android omits the fields of sensors that have not reported yet, and repeats old values.
  function handleDeviceMotion({ rotation, accelerationIncludingGravity }: Partial<DeviceMotionMeasurement>): void {
    if (!rotation) return;
    const hasAdvanced = rotation.timestamp > lastTimestamp;
    lastTimestamp = rotation.timestamp;
    if (!hasAdvanced) return;

    const angles = { alphaRad: rotation.alpha + ALPHA_OFFSET_RAD, betaRad: rotation.beta, gammaRad: rotation.gamma };
    if (areEulerAnglesUsable(angles)) {
      const attitude = convertEulerAngles(angles);
      recentAttitude.setValue(IS_IOS ? correctNorth(attitude, recentField.getValue(), performance.now()) : attitude);
    }
    emitReading(accelerationIncludingGravity ? readVector(accelerationIncludingGravity, -1) : null);
  }

  function handleAcceleration(measurement: AccelerometerMeasurement): void {
    emitReading(readVector(measurement, ACCELEROMETER_UP_SIGN));
  }

  for (const sensor of [DeviceMotion, Magnetometer, Accelerometer]) sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscriptions = [
    watchScreenRotation((rotationDeg) => (screenRotationDeg = rotationDeg)),
    Magnetometer.addListener((measurement) => recentField.setValue(readVector(measurement))),
    hasGyroscope ? DeviceMotion.addListener(handleDeviceMotion) : Accelerometer.addListener(handleAcceleration),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

import { DeviceMotion, Magnetometer, MagnetometerUncalibrated } from "expo-sensors";
import { AppState, Platform, type NativeEventSubscription } from "react-native";

import type { MotionSource } from "../motion";
import { keepScreenAwake } from "./keepAwake";
import { startSensors } from "./motionSensors";

let foregroundSubscription: NativeEventSubscription | undefined;

/**
 * After its first use, Android's DeviceMotion restarts five sensors on every return to the foreground, with or without
 * listeners. Removing the last listener stops them again.
 */
function stopIdleSensorsOnForeground(): void {
  foregroundSubscription ??= AppState.addEventListener("change", (state) => {
    if (state === "active" && !DeviceMotion.hasListeners()) DeviceMotion.addListener(() => {}).remove();
  });
}

/** On iOS, `Magnetometer.isAvailableAsync` tests for device motion and says nothing of a compass. */
function checkMagnetometer(): Promise<boolean> {
  return (Platform.OS === "ios" ? MagnetometerUncalibrated : Magnetometer).isAvailableAsync();
}

/** Readings need no permission. The library's permission functions concern step counting, and show a fitness prompt. */
export const motion: MotionSource = {
  isContinuous: true,
  subscribe({ onReading, onUnavailable }) {
    let isSubscribed = true;
    let stopSensors: (() => void) | undefined;
    const releaseScreen = keepScreenAwake();

    Promise.all([checkMagnetometer(), DeviceMotion.isAvailableAsync()]).then(
      ([hasMagnetometer, hasGyroscope]) => {
        if (!isSubscribed) return;
        if (!hasMagnetometer) return onUnavailable();
        stopSensors = startSensors(hasGyroscope, onReading);
        if (Platform.OS === "android") stopIdleSensorsOnForeground();
      },
      () => isSubscribed && onUnavailable(),
    );

    return () => {
      isSubscribed = false;
      stopSensors?.();
      releaseScreen();
    };
  },
};

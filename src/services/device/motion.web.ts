import { RAD_PER_DEG } from "@/core/math/scalar";
import { convertEulerAngles, type Attitude } from "@/core/pointing/attitude";

import type { MotionSource } from "../motion";
import { keepScreenAwake } from "./keepAwake";

/** Safari has only `deviceorientation`, whose north is arbitrary. */
function hasAbsoluteOrientation(): boolean {
  return "ondeviceorientationabsolute" in window;
}

/** Uses the DOM events, because expo-sensors reports no orientation in a browser. */
export const motion: MotionSource = {
  isContinuous: false,
  subscribe({ onReading, onUnavailable }) {
    if (!hasAbsoluteOrientation()) {
      onUnavailable();
      return () => {};
    }
    let attitude: Attitude | null = null;

    function emitReading(): void {
      if (!attitude) return;
      const screenRotationDeg = window.screen.orientation.angle;
      onReading({ attitude, fieldMicroTesla: null, screenRotationDeg, hasGyroscope: true });
    }

    function handleOrientation({ alpha, beta, gamma }: DeviceOrientationEvent): void {
      // A device without the sensors sends one event with null angles.
      if (alpha === null || beta === null || gamma === null) return onUnavailable();
      if (![alpha, beta, gamma].every(Number.isFinite)) return;
      attitude = convertEulerAngles({
        alphaRad: alpha * RAD_PER_DEG,
        betaRad: beta * RAD_PER_DEG,
        gammaRad: gamma * RAD_PER_DEG,
      });
      emitReading();
    }

    const releaseScreen = keepScreenAwake();
    window.addEventListener("deviceorientationabsolute", handleOrientation);
    window.screen.orientation.addEventListener("change", emitReading);
    return () => {
      window.removeEventListener("deviceorientationabsolute", handleOrientation);
      window.screen.orientation.removeEventListener("change", emitReading);
      releaseScreen();
    };
  },
};

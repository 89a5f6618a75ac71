import { useEffect, useEffectEvent } from "react";

import { useCameraController } from "@/state/camera/CameraProvider";

/** A view that has been still for this long is no longer being dragged. */
const GESTURE_END_DELAY_MS = 600;

/** While `isEnabled`, calls `listener` after the user drags or pinches the sky. Flights and sensors do not count. */
export function useOnViewGestureEnd(isEnabled: boolean, listener: () => void): void {
  const camera = useCameraController();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    if (!isEnabled) return;
    let previousBase = camera.getValue().base;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = camera.subscribe(() => {
      const { base, flight, trackedTarget, sensorOrientation } = camera.getValue();
      const isGesture = base !== previousBase && !flight && !trackedTarget && !sensorOrientation;
      previousBase = base;
      if (!isGesture) return;
      clearTimeout(timer);
      timer = setTimeout(() => notifyListener(), GESTURE_END_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [camera, isEnabled]);
}

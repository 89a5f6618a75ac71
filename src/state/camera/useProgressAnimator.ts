import { useCallback, useState } from "react";
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createStore } from "../store";
import type { ProgressAnimator } from "./cameraController";

/** Drives a progress value with Reanimated and reports it on the JS thread. Under Reduce Motion it jumps to 1. */
export function useProgressAnimator(): ProgressAnimator {
  // Animation n runs from 2n to 2n + 1, so a value still in transit from an earlier animation can be recognised.
  const position = useSharedValue(0);
  const [animation] = useState(() => createStore<{ start: number; onProgress?(progress: number): void }>({ start: 0 }));

  const reportPosition = useCallback(
    (value: number) => {
      const { start, onProgress } = animation.getValue();
      if (value >= start) onProgress?.(value - start);
    },
    [animation],
  );

  useAnimatedReaction(
    () => position.get(),
    (value) => scheduleOnRN(reportPosition, value),
  );

  return useCallback(
    (durationMs, onProgress) => {
      const start = animation.getValue().start + 2;
      animation.setValue({ start, onProgress });
      position.set(start);
      position.set(withTiming(start + 1, { duration: durationMs, easing: Easing.linear }));
    },
    [animation, position],
  );
}

import { useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";

import { clampNumber } from "@/core/math/scalar";
import { getSupportedRange } from "@/core/time/supportedRange";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useServices } from "@/state/services";

import { RAIL_MS_PER_POINT, RAIL_TICK_INTERVAL_MS } from "./TimeRailScale";

const ACTIVATION_DISTANCE = 4;

function getTickIndex(utcMs: number): number {
  return Math.floor(utcMs / RAIL_TICK_INTERVAL_MS);
}

/** Moves the sky's time with a horizontal drag, and saves it when the drag ends. `onOutOfRange` must be stable. */
export function useScrubGesture(onOutOfRange: () => void): PanGesture {
  const clock = useSkyClock();
  const { haptics } = useServices();
  const { timeZone } = useTimeFormat();

  return useMemo(() => {
    const { minUtcMs, maxUtcMs } = getSupportedRange(timeZone);
    return Gesture.Pan()
      .withTestId("time-rail-pan")
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onChange(({ changeX }) => {
        const previousUtcMs = clock.getUtcMs();
        const requestedUtcMs = previousUtcMs - Math.round(changeX * RAIL_MS_PER_POINT);
        const utcMs = clampNumber(requestedUtcMs, minUtcMs, maxUtcMs);
        clock.pauseAt(utcMs, { isSaved: false });
        if (utcMs !== requestedUtcMs) onOutOfRange();
        if (getTickIndex(utcMs) !== getTickIndex(previousUtcMs)) haptics.playEffect("selection");
      })
      .onEnd(() => clock.saveState());
  }, [clock, haptics, timeZone, onOutOfRange]);
}

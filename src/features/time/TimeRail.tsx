import { useLayoutEffect, type ReactElement } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { Easing, ReduceMotion, useSharedValue, withTiming } from "react-native-reanimated";

import { getKeyProps } from "@/components/keyProps";
import { formatTimeOfDay } from "@/core/time/formatTime";
import { MS_PER_DAY, MS_PER_MINUTE } from "@/core/time/units";
import { getWallClock, roundToWallInterval } from "@/core/time/wallClock";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useSkyTime, useTimeFormat } from "@/state/clock/useSkyTime";
import { useStoreSelector } from "@/state/store";
import { createThemedStyles } from "@/theme/theme";

import { RAIL_BAND_HEIGHT, RAIL_RECENTER_INTERVAL_MS, RAIL_TICK_INTERVAL_MS, TimeRailScale } from "./TimeRailScale";
import { useScrubGesture } from "./useScrubGesture";

interface TimeRailProps {
  /** Must be stable. */
  onOutOfRange(): void;
}

/** Outlasts the one second between two updates of `useSkyTime` at 60×. It shows the time, so it is never skipped. */
const PLAY_ANIMATION = { duration: 2000, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** A scale of hours that is dragged under a fixed needle. */
export function TimeRail({ onOutOfRange }: TimeRailProps): ReactElement {
  const styles = useStyles();
  const clock = useSkyClock();
  const speed = useStoreSelector(clock, clock.getSpeed);
  const utcMs = useSkyTime(MS_PER_MINUTE);
  const format = useTimeFormat();
  const gesture = useScrubGesture(onOutOfRange);
  const needleUtcMs = useSharedValue(utcMs);
  const { hour, minute } = getWallClock(utcMs, format.timeZone);
  const centerUtcMs = roundToWallInterval(utcMs, RAIL_RECENTER_INTERVAL_MS, format.timeZone);

  useLayoutEffect(() => {
    needleUtcMs.set(utcMs);
    if (speed > 1) needleUtcMs.set(withTiming(utcMs + speed * PLAY_ANIMATION.duration, PLAY_ANIMATION));
  }, [needleUtcMs, utcMs, speed]);

  function moveByTicks(tickCount: number): void {
    if (!clock.pauseAt(clock.getUtcMs() + tickCount * RAIL_TICK_INTERVAL_MS)) onOutOfRange();
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label="Time of day"
        aria-valuemin={0}
        aria-valuemax={MS_PER_DAY / MS_PER_MINUTE}
        aria-valuenow={hour * 60 + minute}
        aria-valuetext={formatTimeOfDay(utcMs, format)}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => moveByTicks(nativeEvent.actionName === "increment" ? 1 : -1)}
        {...getKeyProps({ ArrowLeft: () => moveByTicks(-1), ArrowRight: () => moveByTicks(1) })}
        style={styles.rail}
      >
        {/* The key mounts a recentred scale together with its new offset, so that the two change in the same frame. */}
        <TimeRailScale key={centerUtcMs} centerUtcMs={centerUtcMs} needleUtcMs={needleUtcMs} />
        <View style={styles.needle} />
        <View style={styles.needleHead} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rail: { height: 50, alignItems: "center", overflow: "hidden", borderTopWidth: 1, borderTopColor: colors.border },
  needle: { position: "absolute", width: 2, height: RAIL_BAND_HEIGHT + 2, backgroundColor: colors.accentLight },
  needleHead: {
    position: "absolute",
    top: -5,
    width: 10,
    height: 10,
    transform: [{ rotate: "45deg" }],
    backgroundColor: colors.accentLight,
  },
}));

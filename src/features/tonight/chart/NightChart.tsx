import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { isInInterval } from "@/core/astro/timeInterval";
import type { Night } from "@/core/planning/night/night";
import type { NightTimeline } from "@/core/planning/night/nightTimeline";
import { describeNightTimeline } from "@/core/planning/night/nightWording";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useLayoutWidth } from "@/hooks/useLayoutWidth";
import { useSkyTime, useTimeFormat } from "@/state/clock/useSkyTime";

import { useShowMoment } from "../useShowMoment";
import { BodyLanes } from "./BodyLanes";
import { createChartScale } from "./chartScale";
import { HourScale } from "./HourScale";
import { SkyPanorama } from "./SkyPanorama";
import { TimeCursor } from "./TimeCursor";

interface NightChartProps {
  night: Night;
  timeline: NightTimeline;
}

const TOUCH_STEP_MS = 5 * MS_PER_MINUTE;
const DRAG_THRESHOLD = 8;

/** The picture of the night. A tap, or the end of a sideways drag, opens the sky at that moment. */
export function NightChart({ night, timeline }: NightChartProps): ReactElement {
  const timeFormat = useTimeFormat();
  const skyUtcMs = useSkyTime(MS_PER_MINUTE);
  const showMoment = useShowMoment();
  const [width, handleLayout] = useLayoutWidth();
  const [touchedUtcMs, setTouchedUtcMs] = useState<number | null>(null);
  const scale = useMemo(() => createChartScale(timeline.axis, width), [timeline, width]);
  const description = useMemo(() => describeNightTimeline(night, timeline, timeFormat), [night, timeline, timeFormat]);
  const cursorUtcMs = touchedUtcMs ?? skyUtcMs;

  const gesture = useMemo(() => {
    const getTouchedUtcMs = ({ x }: { x: number }) => Math.round(scale.getUtcMs(x) / TOUCH_STEP_MS) * TOUCH_STEP_MS;
    const moveCursor = (event: { x: number }) => setTouchedUtcMs(getTouchedUtcMs(event));
    function showTouchedMoment(event: { x: number }, isCompleted: boolean): void {
      if (isCompleted) showMoment(getTouchedUtcMs(event));
    }
    const pan = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onBegin(moveCursor)
      .onUpdate(moveCursor)
      .onEnd(showTouchedMoment)
      .onFinalize(() => setTouchedUtcMs(null));
    const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(showTouchedMoment);
    return Gesture.Race(pan, tap);
  }, [scale, showMoment]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={description}
        collapsable={false}
        onLayout={handleLayout}
        style={width === 0 && styles.unmeasured}
        testID="night-chart"
      >
        {width > 0 && (
          <>
            <SkyPanorama night={night} timeline={timeline} scale={scale} />
            <HourScale night={night} scale={scale} />
            <BodyLanes night={night} timeline={timeline} scale={scale} />
          </>
        )}
        {width > 0 && (touchedUtcMs !== null || isInInterval(skyUtcMs, timeline.axis)) && (
          <TimeCursor utcMs={cursorUtcMs} isTouched={touchedUtcMs !== null} scale={scale} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Its height at the default text size, so that the page does not move once the chart is drawn.
  unmeasured: { height: 364 },
});

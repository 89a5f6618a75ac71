import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { findTwilightBands } from "@/core/astro/twilight";
import { formatTimeOfDay, type TimeFormat } from "@/core/time/formatTime";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/core/time/units";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { DAYLIGHT_PHASE_COLORS } from "@/theme/daylightPhaseColors";
import { createThemedStyles, useTheme } from "@/theme/theme";

interface TimeRailScaleProps {
  /** A whole hour on the wall clock, within half of `RAIL_RECENTER_INTERVAL_MS` of `needleUtcMs`. */
  centerUtcMs: number;
  needleUtcMs: SharedValue<number>;
}

export const RAIL_MS_PER_POINT = MS_PER_MINUTE;
export const RAIL_TICK_INTERVAL_MS = 15 * MS_PER_MINUTE;
export const RAIL_RECENTER_INTERVAL_MS = 6 * MS_PER_HOUR;
export const RAIL_BAND_HEIGHT = 26;

/** Covers the widest sheet when the needle is furthest from the centre. */
const HALF_SPAN_MS = 8 * MS_PER_HOUR;
const HOUR_WIDTH = MS_PER_HOUR / RAIL_MS_PER_POINT;

/** Returns "21:00" or "9 pm". With their minutes, 12-hour labels would touch. */
function formatHourLabel(utcMs: number, format: TimeFormat): string {
  const label = formatTimeOfDay(utcMs, format);
  return format.uses24HourClock ? label : label.replace(":00", "");
}

/** Hours over bands of daylight and twilight. It slides on the UI thread and renders only when it is recentred. */
export const TimeRailScale = memo(function TimeRailScale({
  centerUtcMs,
  needleUtcMs,
}: TimeRailScaleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { site } = useActiveLocation();
  const format = useTimeFormat();
  const span = { startUtcMs: centerUtcMs - HALF_SPAN_MS, endUtcMs: centerUtcMs + HALF_SPAN_MS };

  const getX = (utcMs: number): number => (utcMs - span.startUtcMs) / RAIL_MS_PER_POINT;
  const listTimes = (intervalMs: number): number[] =>
    Array.from({ length: (2 * HALF_SPAN_MS) / intervalMs }, (_, index) => span.startUtcMs + index * intervalMs);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (centerUtcMs - needleUtcMs.get()) / RAIL_MS_PER_POINT }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.scale, slideStyle]}>
      {findTwilightBands(site, span).map(({ phase, startUtcMs }) => (
        <View
          key={startUtcMs}
          style={[styles.band, { left: getX(startUtcMs), backgroundColor: colors[DAYLIGHT_PHASE_COLORS[phase]] }]}
        />
      ))}
      {listTimes(RAIL_TICK_INTERVAL_MS).map((utcMs) => (
        <View
          key={utcMs}
          style={[styles.tick, getX(utcMs) % HOUR_WIDTH === 0 && styles.hourTick, { left: getX(utcMs) }]}
        />
      ))}
      {listTimes(MS_PER_HOUR).map((utcMs) => (
        <AppText
          key={utcMs}
          variant="tag"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={[styles.hourLabel, { left: getX(utcMs) - HOUR_WIDTH / 2 }]}
        >
          {formatHourLabel(utcMs, format)}
        </AppText>
      ))}
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  scale: { flex: 1, width: (2 * HALF_SPAN_MS) / RAIL_MS_PER_POINT, pointerEvents: "none" },
  // Each band runs to the end of the scale and is overdrawn by the next, which leaves no seams.
  band: { position: "absolute", right: 0, height: RAIL_BAND_HEIGHT },
  tick: {
    position: "absolute",
    top: RAIL_BAND_HEIGHT - 6,
    width: 1,
    height: 6,
    opacity: 0.55,
    backgroundColor: colors.accent,
  },
  hourTick: { top: RAIL_BAND_HEIGHT - 13, height: 13, opacity: 1 },
  hourLabel: { position: "absolute", top: RAIL_BAND_HEIGHT + 3, width: HOUR_WIDTH, textAlign: "center" },
}));

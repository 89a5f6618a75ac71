import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import type { Night } from "@/core/planning/night/night";
import { formatTimeOfDay } from "@/core/time/formatTime";
import { getLabelStepHours, listHourTicks } from "@/core/time/hourTicks";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { createThemedStyles } from "@/theme/theme";

import type { ChartScale } from "./chartScale";

interface HourScaleProps {
  night: Night;
  scale: ChartScale;
}

const LABEL_WIDTH = 44;

/** The horizon, graduated in hours, with the moonless darkness marked in gold. */
export const HourScale = memo(function HourScale({ night, scale }: HourScaleProps): ReactElement {
  const styles = useStyles();
  const timeFormat = useTimeFormat();
  const labelStepHours = getLabelStepHours(scale.axis, scale.width, LABEL_WIDTH);

  function formatTickLabel(utcMs: number): string {
    const time = formatTimeOfDay(utcMs, timeFormat);
    return timeFormat.uses24HourClock ? time : time.replace(":00", "");
  }

  return (
    <View style={styles.scale}>
      {night.moonlessIntervals.map((interval) => (
        <View key={interval.startUtcMs} style={[styles.moonless, scale.getSpan(interval)]} />
      ))}
      {listHourTicks(scale.axis, timeFormat.timeZone).map(({ utcMs, hour }) => {
        const left = scale.getX(utcMs) - LABEL_WIDTH / 2;
        const hasLabel = hour % labelStepHours === 0 && left >= 0 && left + LABEL_WIDTH <= scale.width;
        return (
          <View key={utcMs} style={[styles.hour, { left }]}>
            <View style={[styles.tick, hasLabel && styles.majorTick]} />
            {hasLabel && (
              <AppText variant="tag" color="textBody" maxFontSizeMultiplier={1.2} numberOfLines={1}>
                {formatTickLabel(utcMs)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  scale: {
    height: 30,
    overflow: "hidden",
    borderTopWidth: 1,
    borderTopColor: colors.accent,
    backgroundColor: colors.surface,
  },
  moonless: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderTopWidth: 3,
    borderTopColor: colors.accent,
    backgroundColor: colors.accentFill,
  },
  hour: { position: "absolute", width: LABEL_WIDTH, alignItems: "center", gap: 2 },
  tick: { width: 1, height: 5, backgroundColor: colors.accent, opacity: 0.7 },
  majorTick: { height: 8, opacity: 1 },
}));

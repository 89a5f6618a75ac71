import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { getTotalDurationMs } from "@/core/astro/timeInterval";
import { getPhaseBoundaries, type Night } from "@/core/planning/night/night";
import { formatDuration, formatRoundedTimeOfDay, roundToMinute } from "@/core/time/formatTime";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";

import { useShowMoment } from "./useShowMoment";

interface NightSummaryProps {
  night: Night;
}

/** Sunset, the moonless darkness and sunrise. Each opens the sky then, for those who cannot touch the chart. */
export function NightSummary({ night }: NightSummaryProps): ReactElement {
  const timeFormat = useTimeFormat();
  const showMoment = useShowMoment();
  const { duskUtcMs, dawnUtcMs } = getPhaseBoundaries(night, "day");
  const readouts = [
    { label: "Sunset", utcMs: duskUtcMs },
    {
      label: "Moonless dark",
      utcMs: night.moonlessIntervals.at(0)?.startUtcMs ?? null,
      value: formatDuration(getTotalDurationMs(night.moonlessIntervals)),
    },
    { label: "Sunrise", utcMs: dawnUtcMs },
  ];

  return (
    <View style={styles.row}>
      {readouts.map(({ label, utcMs, value }) =>
        utcMs === null ? (
          <View key={label} accessible style={styles.readout}>
            <AppText variant="caption">{label}</AppText>
            <AppText variant="readout" color="textSecondary" style={styles.value}>
              None
            </AppText>
          </View>
        ) : (
          <Touchable
            key={label}
            accessibilityHint="Shows the sky at that time"
            onPress={() => showMoment(roundToMinute(utcMs, timeFormat.timeZone))}
            style={styles.readout}
          >
            <AppText variant="caption">{label}</AppText>
            <AppText variant="readout" color={value ? "accent" : "textPrimary"} style={styles.value}>
              {value ?? formatRoundedTimeOfDay(utcMs, timeFormat)}
            </AppText>
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
  },
  readout: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, alignItems: "center" },
  value: { fontSize: 17 },
});

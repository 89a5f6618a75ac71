import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { DataRow } from "@/components/DataRow";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { getPhaseBoundaries, type Night } from "@/core/planning/night/night";
import { formatRoundedTimeOfDay, formatTimeRange, type TimeFormat } from "@/core/time/formatTime";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface TwilightTimesProps {
  night: Night;
}

const TWILIGHTS = [
  { phase: "civil", name: "Civil" },
  { phase: "nautical", name: "Nautical" },
  { phase: "astronomical", name: "Astronomical" },
] as const;

function listRows(night: Night, timeFormat: TimeFormat): { label: string; value: string; utcMs: number }[] {
  const createRow = (label: string, utcMs: number | null) =>
    utcMs === null ? [] : [{ label, utcMs, value: formatRoundedTimeOfDay(utcMs, timeFormat) }];
  const twilightRows = TWILIGHTS.flatMap(({ phase, name }) => {
    const { duskUtcMs, dawnUtcMs } = getPhaseBoundaries(night, phase);
    return [...createRow(`${name} twilight ends`, duskUtcMs), ...createRow(`${name} twilight begins`, dawnUtcMs)];
  });
  const moonlessRows = night.moonlessIntervals.map((interval) => ({
    label: "Moonless dark",
    utcMs: interval.startUtcMs,
    value: formatTimeRange(interval, timeFormat),
  }));
  return [...twilightRows, ...moonlessRows].sort((a, b) => a.utcMs - b.utcMs);
}

/** The foot of the night's card: how to use the chart, and a disclosure of the twilight times. */
export function TwilightTimes({ night }: TwilightTimesProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = listRows(night, useTimeFormat());
  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        <AppText variant="caption" style={styles.hint}>
          Touch a moment to see its sky
        </AppText>
        {rows.length > 0 && (
          <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.row}>
            <AppText variant="label" color="accent">
              Twilight
            </AppText>
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={15} />
          </Touchable>
        )}
      </View>
      {isExpanded && rows.length > 0 && (
        <View style={styles.details}>
          {rows.map(({ label, value }) => (
            <DataRow key={label + value} label={label} value={value} />
          ))}
          <AppText variant="caption">
            The first stars show as civil twilight ends, the constellations as nautical twilight ends, and the faintest
            objects after astronomical twilight.
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  hint: { flex: 1 },
  details: { paddingBottom: SPACING.md },
}));

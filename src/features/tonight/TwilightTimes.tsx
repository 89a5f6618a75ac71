import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { DataRow } from "@/components/DataRow";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { Night } from "@/core/planning/night/night";
import { buildNightTimetable } from "@/core/planning/night/nightTimetable";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface TwilightTimesProps {
  night: Night;
}

/** The foot of the night's card: how to use the chart, and a disclosure of the Sun's times. */
export function TwilightTimes({ night }: TwilightTimesProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const timeFormat = useTimeFormat();
  const hasTimes = night.bands.length > 1 || night.moonlessIntervals.length > 0;
  const days = useMemo(
    () => (isExpanded ? buildNightTimetable(night, timeFormat) : []),
    [isExpanded, night, timeFormat],
  );
  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        <AppText variant="caption" style={styles.hint}>
          Touch a moment to see its sky
        </AppText>
        {hasTimes && (
          <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.row}>
            <AppText variant="label" color="accent">
              Sun times
            </AppText>
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={15} />
          </Touchable>
        )}
      </View>
      {isExpanded && hasTimes && (
        <View style={styles.details}>
          {days.map(({ date, rows }) => (
            <View key={date}>
              <AppText variant="sectionLabel">{date}</AppText>
              {rows.map(({ label, value }) => (
                <DataRow key={label + value} label={label} value={value} />
              ))}
            </View>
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
  hint: { flex: 1, paddingVertical: SPACING.sm },
  details: { gap: SPACING.sm, paddingBottom: SPACING.md },
}));

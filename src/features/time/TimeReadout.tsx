import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { formatTimeOfDay, formatDate } from "@/core/time/formatTime";
import { getZoneAbbreviation } from "@/core/time/timeZone";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSkyTime, useTimeFormat } from "@/state/clock/useSkyTime";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";

interface TimeReadoutProps {
  onPress(): void;
}

export function TimeReadout({ onPress }: TimeReadoutProps): ReactElement {
  const utcMs = useSkyTime(MS_PER_MINUTE);
  const format = useTimeFormat();
  const [digits, meridiem] = formatTimeOfDay(utcMs, format).split(/\s/);
  const date = formatDate(utcMs, format.timeZone);
  const zone = getZoneAbbreviation(utcMs, format.timeZone);
  return (
    <Touchable
      aria-label={`Set date and time. ${formatTimeOfDay(utcMs, format)} ${zone}, ${date}`}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="pageTitle" color="accent" maxFontSizeMultiplier={1.2} style={styles.time}>
        {digits}
        {meridiem !== undefined && (
          <AppText variant="label" color="accent" maxFontSizeMultiplier={1.2} style={styles.meridiem}>
            {`\u00A0${meridiem}`}
          </AppText>
        )}
      </AppText>
      <View style={styles.details}>
        <AppText variant="rowTitle" maxFontSizeMultiplier={1.2}>
          {date}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={1.2}>
          {zone} ·{" "}
          <AppText variant="caption" color="accent" maxFontSizeMultiplier={1.2}>
            Change <Icon name="chevron-down" size={11} />
          </AppText>
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.betweenCards },
  time: { fontVariant: ["tabular-nums"] },
  meridiem: { letterSpacing: 0 },
  details: { flex: 1 },
});

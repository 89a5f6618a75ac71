import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import { formatTimeOfDay, formatDate } from "@/core/time/formatTime";
import { getZoneAbbreviation } from "@/core/time/timeZone";
import { MS_PER_MINUTE } from "@/core/time/units";
import { usePanelLayout } from "@/hooks/usePanelLayout";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useSkyTime, useTimeFormat } from "@/state/clock/useSkyTime";
import { useStoreValue } from "@/state/store";

/** In a narrower bar, or with larger text, the date takes a line of its own. */
const SINGLE_LINE_MIN_WIDTH = 360;

export function ClockReadout(): ReactElement {
  const { timeMode, rate } = useStoreValue(useSkyClock());
  const utcMs = useSkyTime(MS_PER_MINUTE);
  const format = useTimeFormat();
  const { width } = usePanelLayout();
  const { fontScale } = useWindowDimensions();
  const separator = width / fontScale < SINGLE_LINE_MIN_WIDTH ? "\n" : " · ";
  const time = `${formatTimeOfDay(utcMs, format)} ${getZoneAbbreviation(utcMs, format.timeZone)}`;
  return (
    <AppText variant="caption" color="textBody" maxFontSizeMultiplier={1.3} style={styles.readout} testID="clock">
      {`${formatDate(utcMs, format.timeZone)}${separator}${time} · `}
      <AppText variant="caption" color={timeMode === "live" ? "success" : "warning"} style={styles.status}>
        {{ live: "Live", fixed: "Paused", running: `${rate}×` }[timeMode]}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  readout: { textAlign: "center", fontVariant: ["tabular-nums"] },
  status: { fontWeight: "700" },
});

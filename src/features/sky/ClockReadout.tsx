import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { formatClockTime, formatDate } from "@/core/time/formatTime";
import { getZoneAbbreviation } from "@/core/time/timeZone";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useSkyTime, useTimeFormat } from "@/state/clock/useSkyTime";
import { useStoreValue } from "@/state/store";

export function ClockReadout(): ReactElement {
  const { timeMode, rate } = useStoreValue(useSkyClock());
  const utcMs = useSkyTime(MS_PER_MINUTE);
  const format = useTimeFormat();
  const status = { live: "Live", fixed: "Paused", running: `${rate}×` }[timeMode];
  return (
    <View style={styles.row} testID="clock">
      <AppText variant="caption" color="textBody" maxFontSizeMultiplier={1.3} style={styles.time}>
        {formatDate(utcMs, format.timeZone)} · {formatClockTime(utcMs, format)}{" "}
        {getZoneAbbreviation(utcMs, format.timeZone)} ·{" "}
        <AppText variant="caption" color={timeMode === "live" ? "success" : "warning"} style={styles.status}>
          {status}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: "100%" },
  time: { textAlign: "center", fontVariant: ["tabular-nums"] },
  status: { fontWeight: "700" },
});

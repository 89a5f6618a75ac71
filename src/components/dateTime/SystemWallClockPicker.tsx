import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { getWallClock, resolveWallClock } from "@/core/time/wallClock";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

import { AppText } from "../AppText";
import { RoundButton } from "../RoundButton";
import type { WallClockPickerProps } from "./WallClockPicker";

/** Android's dialog can crash outside these years. */
const MIN_SAFE_YEAR = 1901;
const MAX_SAFE_YEAR = 2099;

/** The picker edits the wall clock as if it were in this zone, because the system's zone rules may differ from ours. */
const PICKER_TIME_ZONE = "GMT";

/** The phone's own picker. It is absent in a browser, in night mode, whose palette it ignores, and in unsafe years. */
export function SystemWallClockPicker({ wallClock, onChange }: WallClockPickerProps): ReactElement | null {
  const { isNight, colors } = useTheme();
  const { uses24HourClock } = useTimeFormat();
  const isSafeYear = wallClock.year >= MIN_SAFE_YEAR && wallClock.year <= MAX_SAFE_YEAR;
  if (Platform.OS === "web" || isNight || !isSafeYear) return null;

  const pickerProps = {
    value: new Date(resolveWallClock(wallClock, PICKER_TIME_ZONE).utcMs),
    timeZoneName: PICKER_TIME_ZONE,
    minimumDate: new Date(Date.UTC(MIN_SAFE_YEAR, 0)),
    maximumDate: new Date(Date.UTC(MAX_SAFE_YEAR + 1, 0) - 1),
    onValueChange: (_event: unknown, date: Date) =>
      onChange({ ...getWallClock(date.getTime(), PICKER_TIME_ZONE), second: 0 }),
  };

  function openDialog(mode: "date" | "time"): void {
    DateTimePickerAndroid.open({ ...pickerProps, mode, is24Hour: uses24HourClock });
  }

  return (
    <View style={styles.row}>
      <AppText variant="caption" style={styles.label}>
        Or use your phone’s picker
      </AppText>
      {Platform.OS === "ios" ? (
        <DateTimePicker
          {...pickerProps}
          mode="datetime"
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
          testID="system-picker"
        />
      ) : (
        <>
          <RoundButton label="Open the calendar" icon="calendar-outline" onPress={() => openDialog("date")} />
          <RoundButton label="Open the clock" icon="time-outline" onPress={() => openDialog("time")} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});

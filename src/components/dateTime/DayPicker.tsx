import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { listCalendarCells, WEEKDAY_LABELS } from "@/core/time/calendarMonth";
import type { WallClock } from "@/core/time/wallClock";
import { MIN_TARGET_SIZE } from "@/theme/metrics";

import { AppText } from "../AppText";
import { NumberGrid } from "./NumberGrid";

interface DayPickerProps {
  wallClock: WallClock;
  onChange(day: number): void;
}

export function DayPicker({ wallClock: { year, month, day }, onChange }: DayPickerProps): ReactElement {
  return (
    <View style={styles.calendar}>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_LABELS.map((name) => (
          <AppText key={name} variant="tag" color="accent" maxFontSizeMultiplier={1.3} style={styles.weekday}>
            {name}
          </AppText>
        ))}
      </View>
      <NumberGrid
        label="Day"
        columnCount={WEEKDAY_LABELS.length}
        options={listCalendarCells(year, month)}
        value={day}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the calendar extends into the gutters, to keep full-size targets.
  calendar: { alignSelf: "center", width: "100%", minWidth: WEEKDAY_LABELS.length * MIN_TARGET_SIZE },
  weekdays: { flexDirection: "row", paddingBottom: 2 },
  weekday: { flex: 1, textAlign: "center" },
});

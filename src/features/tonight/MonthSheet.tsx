import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RoundButton } from "@/components/RoundButton";
import { Sheet } from "@/components/Sheet";
import { MAX_EPOCH_DAY, MIN_EPOCH_DAY } from "@/core/planning/night/nightDate";
import { computeMonthNights, getMonthStartEpochDay, listMonthWeeks } from "@/core/planning/night/nightMonth";
import { WEEKDAY_LABELS } from "@/core/time/calendarMonth";
import { formatMonth } from "@/core/time/formatTime";
import { MS_PER_DAY } from "@/core/time/units";
import { useTimeSlicedTask } from "@/hooks/useTimeSlicedTask";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

import { MonthDay } from "./MonthDay";

interface MonthSheetProps {
  epochDay: number;
  onSelect(epochDay: number): void;
  onClose(): void;
}

export function MonthSheet({ epochDay, onSelect, onClose }: MonthSheetProps): ReactElement {
  const { site, timeZone } = useActiveLocation();
  const [startEpochDay, setStartEpochDay] = useState(getMonthStartEpochDay(epochDay));
  const { progress, result } = useTimeSlicedTask(
    useCallback(() => computeMonthNights(site, timeZone, startEpochDay), [site, timeZone, startEpochDay]),
  );
  const nights = result ?? progress ?? [];
  const previousStartEpochDay = getMonthStartEpochDay(startEpochDay, -1);
  const nextStartEpochDay = getMonthStartEpochDay(startEpochDay, 1);

  const selectNight = useCallback(
    (selectedEpochDay: number) => {
      onSelect(selectedEpochDay);
      onClose();
    },
    [onSelect, onClose],
  );

  return (
    <Sheet title="Choose a night" caption="Moon phases and moonless dark hours" onClose={onClose}>
      <View style={styles.calendar}>
        <View style={styles.row}>
          <RoundButton
            label="Previous month"
            icon="chevron-back"
            variant="plain"
            disabled={previousStartEpochDay < MIN_EPOCH_DAY}
            onPress={() => setStartEpochDay(previousStartEpochDay)}
          />
          <AppText variant="rowTitle" aria-live="polite" style={styles.centered}>
            {formatMonth(startEpochDay * MS_PER_DAY, "UTC")}
          </AppText>
          <RoundButton
            label="Next month"
            icon="chevron-forward"
            variant="plain"
            disabled={nextStartEpochDay > MAX_EPOCH_DAY}
            onPress={() => setStartEpochDay(nextStartEpochDay)}
          />
        </View>
        <View aria-hidden style={styles.row}>
          {WEEKDAY_LABELS.map((label) => (
            <AppText key={label} variant="tag" maxFontSizeMultiplier={1.3} style={styles.centered}>
              {label}
            </AppText>
          ))}
        </View>
        {listMonthWeeks(startEpochDay).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((day, dayIndex) => (
              <View key={dayIndex} style={styles.cell}>
                {day !== null && (
                  <MonthDay
                    epochDay={day}
                    night={nights.at(day - startEpochDay)}
                    isSelected={day === epochDay}
                    onSelect={selectNight}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Wider than the sheet's content, so that seven 44-point targets fit a 320-point screen. As high as six weeks, so
  // that the arrows stay in place from month to month.
  calendar: { minHeight: 475, gap: 2, marginHorizontal: -13 },
  row: { flexDirection: "row", alignItems: "center" },
  centered: { flex: 1, textAlign: "center" },
  cell: { flex: 1 },
});

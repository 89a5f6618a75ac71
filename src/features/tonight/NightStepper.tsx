import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RoundButton } from "@/components/RoundButton";
import { Touchable } from "@/components/Touchable";
import { MAX_EPOCH_DAY, MIN_EPOCH_DAY } from "@/core/planning/night/nightDate";
import { formatEpochDay } from "@/core/planning/night/nightWording";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";

import { MonthSheet } from "./MonthSheet";

interface NightStepperProps {
  epochDay: number;
  onSelect(epochDay: number): void;
}

export function NightStepper({ epochDay, onSelect }: NightStepperProps): ReactElement {
  const [isMonthOpen, setIsMonthOpen] = useState(false);
  const date = formatEpochDay(epochDay);
  return (
    <View style={styles.row}>
      <RoundButton
        label="Previous night"
        icon="chevron-back"
        variant="plain"
        disabled={epochDay <= MIN_EPOCH_DAY}
        onPress={() => onSelect(epochDay - 1)}
      />
      <Touchable aria-label={`${date}, choose a night`} onPress={() => setIsMonthOpen(true)} style={styles.dateButton}>
        <AppText variant="rowTitle" color="accentLight" maxFontSizeMultiplier={1.4} style={styles.date}>
          {date}
        </AppText>
        <Icon name="chevron-down" size={15} />
      </Touchable>
      <RoundButton
        label="Next night"
        icon="chevron-forward"
        variant="plain"
        disabled={epochDay >= MAX_EPOCH_DAY}
        onPress={() => onSelect(epochDay + 1)}
      />
      {isMonthOpen && <MonthSheet epochDay={epochDay} onSelect={onSelect} onClose={() => setIsMonthOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.xs, paddingVertical: 2 },
  dateButton: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  date: { flexShrink: 1, textAlign: "center" },
});

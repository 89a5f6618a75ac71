import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { stepTime, type TimeStepUnit } from "@/core/time/stepTime";
import { usePanelLayout } from "@/hooks/usePanelLayout";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { MIN_TARGET_SIZE, RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface TimeSteppersProps {
  onOutOfRange(): void;
}

const UNITS: readonly { unit: TimeStepUnit; label: string }[] = [
  { unit: "minute", label: "Min" },
  { unit: "hour", label: "Hour" },
  { unit: "day", label: "Day" },
  { unit: "year", label: "Year" },
];

const SINGLE_ROW_WIDTH = UNITS.length * 2 * MIN_TARGET_SIZE;

/** Each stepper is two buttons that meet over its label, so that eight full-size targets fit across a phone. */
export function TimeSteppers({ onOutOfRange }: TimeSteppersProps): ReactElement {
  const styles = useStyles();
  const clock = useSkyClock();
  const { timeZone } = useTimeFormat();
  const isSingleRow = usePanelLayout().width >= SINGLE_ROW_WIDTH;

  function applyStep(unit: TimeStepUnit, count: number): void {
    if (!clock.pauseAt(stepTime(clock.getUtcMs(), unit, count, timeZone))) onOutOfRange();
  }

  return (
    <View style={[styles.row, isSingleRow && styles.singleRow]}>
      {UNITS.map(({ unit, label }) => (
        <View key={unit} style={[styles.stepper, { width: isSingleRow ? "25%" : "50%" }]}>
          <View aria-hidden style={styles.face}>
            <AppText variant="label" color="textBody" maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </View>
          <Touchable aria-label={`−1 ${unit}`} onPress={() => applyStep(unit, -1)} style={styles.button}>
            <Icon name="remove" size={17} />
          </Touchable>
          <Touchable
            aria-label={`+1 ${unit}`}
            onPress={() => applyStep(unit, 1)}
            style={[styles.button, styles.plusButton]}
          >
            <Icon name="add" size={17} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignSelf: "center", width: "100%", flexDirection: "row", flexWrap: "wrap" },
  // On a narrow phone the row extends into the gutters.
  singleRow: { minWidth: SINGLE_ROW_WIDTH, flexWrap: "nowrap" },
  stepper: { flexDirection: "row" },
  face: {
    ...StyleSheet.absoluteFill,
    margin: 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  button: { flex: 1, height: MIN_TARGET_SIZE, justifyContent: "center", paddingHorizontal: 8 },
  plusButton: { alignItems: "flex-end" },
}));

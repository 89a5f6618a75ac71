import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";
import { SliderTrack, type SliderTrackProps } from "./SliderTrack";

interface SliderFieldProps extends Omit<SliderTrackProps, "valueText"> {
  formatValue?(value: number): string;
  /** Hides the label and value above the track. Screen readers still read both. */
  isLabelHidden?: boolean;
}

export function SliderField({ formatValue = String, isLabelHidden, ...trackProps }: SliderFieldProps): ReactElement {
  const valueText = formatValue(trackProps.value);
  return (
    <View>
      {!isLabelHidden && (
        <View aria-hidden style={styles.header}>
          <AppText variant="rowTitle" style={styles.label}>
            {trackProps.label}
          </AppText>
          <AppText variant="rowTitle" color="accent" style={styles.value}>
            {valueText}
          </AppText>
        </View>
      )}
      <SliderTrack {...trackProps} valueText={valueText} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: SPACING.sm },
  label: { flex: 1 },
  value: { fontVariant: ["tabular-nums"] },
});

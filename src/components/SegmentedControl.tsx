import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { Chip } from "./Chip";

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** "tab" when the choice switches what the page shows. */
  itemRole?: "radio" | "tab";
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  itemRole = "radio",
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role={itemRole === "tab" ? "tablist" : "radiogroup"} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role={itemRole}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  segment: { flexGrow: 1 },
});

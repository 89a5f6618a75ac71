import { memo, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { useScrollProps } from "@/components/useScrollProps";
import type { SearchFilter } from "@/core/search/types";
import { SPACING } from "@/theme/metrics";

interface FilterChipsProps {
  filter: SearchFilter;
  onChange(filter: SearchFilter): void;
}

const CHIPS: { value: SearchFilter; label: string }[] = [
  { value: "star", label: "Star" },
  { value: "constellation", label: "Constellation" },
  { value: "planet", label: "Planet" },
  { value: "deepSky", label: "Deep sky" },
  { value: "messier", label: "Messier" },
];

/** Pressing the selected chip clears the filter. */
export const FilterChips = memo(function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  return (
    <ScrollView horizontal {...useScrollProps()} style={styles.strip} contentContainerStyle={styles.chips}>
      {CHIPS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter}
          onPress={() => onChange(value === filter ? "all" : value)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  chips: { flexGrow: 1, gap: 5, paddingHorizontal: SPACING.gutter },
  chip: { flexGrow: 1, paddingHorizontal: 7 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "../AppText";
import { Touchable } from "../Touchable";

interface NumberGridProps {
  /** The accessible name of the group. */
  label: string;
  columnCount: number;
  /** A null leaves its cell empty. */
  options: readonly (number | null)[];
  value: number;
  onChange(value: number): void;
  formatOption?(value: number): string;
  /** Separates the grid from one above it. */
  hasDivider?: boolean;
  maxFontScale?: number;
}

/** Returns `count` numbers from `first`, `step` apart. */
export function listNumbers(first: number, count: number, step = 1): number[] {
  return Array.from({ length: count }, (_, index) => first + index * step);
}

export function NumberGrid(props: NumberGridProps): ReactElement {
  const { label, columnCount, options, value, onChange, formatOption = String, hasDivider, maxFontScale = 1.3 } = props;
  const styles = useStyles();

  function renderCell(index: number): ReactElement {
    const option = options[index] ?? null;
    if (option === null) return <View key={index} style={styles.cell} />;
    const isSelected = option === value;
    return (
      <Touchable
        key={index}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(option)}
        style={styles.cell}
      >
        {isSelected && <View style={styles.highlight} />}
        <AppText
          variant="rowTitle"
          color={isSelected ? "accentLight" : "textBody"}
          maxFontSizeMultiplier={maxFontScale}
          style={!isSelected && styles.unselectedLabel}
        >
          {formatOption(option)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={hasDivider && styles.divided}>
      {listNumbers(0, Math.ceil(options.length / columnCount), columnCount).map((startIndex) => (
        <View key={startIndex} style={styles.row}>
          {listNumbers(startIndex, columnCount).map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divided: { marginTop: SPACING.sm, paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: "row" },
  cell: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
  highlight: {
    ...StyleSheet.absoluteFill,
    margin: 2,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.selectedFill,
  },
  unselectedLabel: { fontWeight: "400" },
}));

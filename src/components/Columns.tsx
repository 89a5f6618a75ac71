import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { MAX_PAGE_WIDTH, SPACING } from "@/theme/metrics";

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Gives each column the width of the narrowest phone's page, at the default text size. */
const MIN_TWO_COLUMN_WINDOW_WIDTH = 640;

/** Two parts of a page: side by side in a wide window, and stacked otherwise. */
export function Columns({ first, second }: ColumnsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isWide = Math.min(width, MAX_PAGE_WIDTH) / fontScale >= MIN_TWO_COLUMN_WINDOW_WIDTH;
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.betweenCards },
  row: { flexDirection: "row", gap: SPACING.gutter },
  column: { flex: 1 },
});

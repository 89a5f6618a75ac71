import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

interface SplitLayoutProps {
  first: ReactNode;
  second: ReactNode;
  isSideBySide: boolean;
  columnGap?: number;
}

/** Two parts, stacked or in equal columns. They stay mounted when the arrangement changes. */
export function SplitLayout({
  first,
  second,
  isSideBySide,
  columnGap = SPACING.betweenCards,
}: SplitLayoutProps): ReactElement {
  const partStyle = [styles.stack, isSideBySide && styles.column];
  return (
    <View style={isSideBySide ? [styles.row, { columnGap }] : styles.stack}>
      <View style={partStyle}>{first}</View>
      {second && <View style={partStyle}>{second}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.betweenCards },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});

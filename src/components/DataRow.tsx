import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";

interface DataRowProps {
  label: string;
  value: string;
  /** Identifies the value alone. */
  testID?: string;
}

export function DataRow({ label, value, testID }: DataRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText color="textPrimary" style={styles.value} testID={testID}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, paddingVertical: 10 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: "right", fontWeight: "700", fontVariant: ["tabular-nums"] },
});

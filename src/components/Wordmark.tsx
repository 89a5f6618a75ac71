import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import { AppMark } from "./AppMark";
import { AppText } from "./AppText";

export function Wordmark(): ReactElement {
  return (
    <View style={styles.row}>
      <AppMark size={32} />
      <AppText variant="wordmark" allowFontScaling={false} style={styles.name}>
        Alidade
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  name: { fontSize: 14 },
});

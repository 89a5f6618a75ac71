import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/theme";

import { AppText } from "./AppText";

interface SpinnerProps {
  /** Says what is loading. It is the accessible name, and is also shown unless `isLabelHidden`. */
  label: string;
  /** Leaves only the indicator, without padding, for use inside a row or over a picture. */
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Spinner({ label, isLabelHidden, style }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={[!isLabelHidden && styles.labelled, style]}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      {!isLabelHidden && (
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labelled: { alignItems: "center", gap: SPACING.sm, padding: SPACING.lg },
  label: { textAlign: "center" },
});

import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useHasElapsed } from "@/hooks/useHasElapsed";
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

/** A shorter wait would only flash the indicator. */
const SHOW_DELAY_MS = 200;

export function Spinner({ label, isLabelHidden, style }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  const isShown = useHasElapsed(SHOW_DELAY_MS);
  return (
    <View accessible role="progressbar" aria-label={label} style={[!isLabelHidden && styles.labelled, style]}>
      {isShown && <ActivityIndicator aria-hidden color={colors.accent} />}
      {isShown && !isLabelHidden && (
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

import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles, useTheme } from "@/theme/theme";

interface PaneProps extends ViewProps {
  /** Gives a solid gold border to the one pane that leads a screen. */
  isLeading?: boolean;
}

/** A smoked-glass panel. */
export function Pane({ isLeading, style, children, ...viewProps }: PaneProps): ReactElement {
  const styles = useStyles();
  // The system blur adds a grey tint, which night mode must not show.
  const isBlurred = !useTheme().isNight && Platform.OS === "ios";
  return (
    <View {...viewProps} style={[styles.pane, !isBlurred && styles.tinted, isLeading && styles.leading, style]}>
      {isBlurred && (
        <BlurView tint="dark" intensity={40} style={styles.blur}>
          <View style={styles.blurTint} />
        </BlurView>
      )}
      <View style={styles.highlight} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: {
    padding: SPACING.md,
    borderRadius: RADII.glass,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  tinted: { backgroundColor: colors.glass },
  leading: { borderColor: colors.accent },
  blur: { ...StyleSheet.absoluteFill, borderRadius: RADII.glass - 1, overflow: "hidden" },
  blurTint: { flex: 1, backgroundColor: colors.glassThin },
  highlight: {
    position: "absolute",
    top: 0,
    left: RADII.glass,
    right: RADII.glass,
    height: 1,
    backgroundColor: colors.divider,
  },
}));

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles, useTheme } from "@/theme/theme";

interface NightFilterProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A black frame for pictures and video. In night mode it keeps only the red channel of its children. */
export function NightFilter({ style, children }: NightFilterProps): ReactElement {
  const styles = useStyles();
  const { isNight } = useTheme();
  return (
    // Android blends in the parent view, so it must not be flattened.
    <View collapsable={false} style={[styles.frame, style]}>
      {children}
      {isNight && <View style={styles.overlay} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { isolation: "isolate", overflow: "hidden", backgroundColor: colors.mediaBackground },
  overlay: {
    ...StyleSheet.absoluteFill,
    // Covers the partly filled pixels at a fractional edge.
    margin: -1,
    backgroundColor: colors.accent,
    mixBlendMode: "multiply",
    pointerEvents: "none",
  },
}));

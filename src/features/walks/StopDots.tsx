import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface StopDotsProps {
  stopIndex: number;
  stopCount: number;
}

export function StopDots({ stopIndex, stopCount }: StopDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Stop ${stopIndex + 1} of ${stopCount}`} style={styles.row}>
      {Array.from({ length: stopCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stopIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: "row", justifyContent: "center", gap: SPACING.xs },
  dot: { width: 5, height: 5, borderRadius: RADII.pill, backgroundColor: colors.textDisabled },
  currentDot: { width: 14, backgroundColor: colors.accent },
}));

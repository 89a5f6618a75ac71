import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { clampNumber } from "@/core/math/scalar";
import { formatTimeOfDay } from "@/core/time/formatTime";
import { useTimeFormat } from "@/state/clock/useSkyTime";
import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { PANORAMA_HEIGHT, type ChartScale } from "./chartScale";

interface TimeCursorProps {
  utcMs: number;
  /** Moves the label to the top, clear of the finger. */
  isTouched: boolean;
  scale: ChartScale;
}

const LABEL_WIDTH = 66;

export function TimeCursor({ utcMs, isTouched, scale }: TimeCursorProps): ReactElement {
  const styles = useStyles();
  const x = scale.getX(utcMs);
  const labelLeft = clampNumber(x - LABEL_WIDTH / 2, 0, scale.width - LABEL_WIDTH);
  return (
    <View style={[styles.cursor, !isTouched && styles.resting]}>
      <View style={[styles.labelFrame, { left: labelLeft }]}>
        <View style={styles.label}>
          <AppText variant="tag" color="accentLight" allowFontScaling={false} numberOfLines={1}>
            {formatTimeOfDay(utcMs, useTimeFormat())}
          </AppText>
        </View>
      </View>
      <View style={[styles.line, { left: x - 0.5 }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cursor: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  resting: { top: PANORAMA_HEIGHT - 26, height: 34 },
  labelFrame: { width: LABEL_WIDTH, alignItems: "center" },
  label: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.glassDense,
  },
  line: { flex: 1, width: 1, backgroundColor: colors.accent },
}));

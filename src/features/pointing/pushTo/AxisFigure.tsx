import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { formatNumber } from "@/core/format/formatNumber";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

type PushDirection = "Left" | "Right" | "Up" | "Down";

interface AxisFigureProps {
  direction: PushDirection;
  angleDeg: number;
  isArrived: boolean;
}

const DIRECTION_ICONS: Record<PushDirection, IconName> = {
  Left: "arrow-back",
  Right: "arrow-forward",
  Up: "arrow-up",
  Down: "arrow-down",
};

/** How far to push the tube about one axis, large enough to read from the eyepiece. */
export function AxisFigure({ direction, angleDeg, isArrived }: AxisFigureProps): ReactElement {
  const styles = useStyles();
  const angleText = `${formatNumber(angleDeg, angleDeg < 9.95 ? 1 : 0)}°`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${direction} ${angleText}`}
      style={[styles.tile, isArrived && styles.arrived]}
    >
      <View style={styles.direction}>
        <Icon name={isArrived ? "checkmark" : DIRECTION_ICONS[direction]} size={26} />
        <AppText variant="tag" color="accentLight" maxFontSizeMultiplier={1.2}>
          {isArrived ? "Stop" : direction}
        </AppText>
      </View>
      <AppText variant="readout" maxFontSizeMultiplier={1} style={styles.angle}>
        {angleText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  arrived: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
  direction: { minWidth: 36, alignItems: "center" },
  angle: { fontSize: 38, lineHeight: 46 },
}));

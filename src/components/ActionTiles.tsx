import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ActionTilesProps {
  actions: readonly { label: string; icon: IconName; onPress(): void }[];
  columnCount: number;
  /** Makes each tile low and muted, with its icon beside its label. */
  isCompact?: boolean;
}

/** At the default text size. Larger text puts each compact tile on a row of its own. */
const MIN_COMPACT_TILE_WIDTH = 130;

/** A grid of buttons, each with an icon and a label. */
export function ActionTiles({ actions, columnCount, isCompact }: ActionTilesProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const variantStyle = isCompact ? [styles.compact, { minWidth: MIN_COMPACT_TILE_WIDTH * fontScale }] : styles.regular;
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, onPress }) => (
        // With the gaps, one more tile of this width would overflow the row.
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, variantStyle, { flexBasis: `${100 / (columnCount + 1)}%` }]}
        >
          <Icon name={icon} size={isCompact ? 18 : 24} />
          <AppText
            variant="label"
            maxFontSizeMultiplier={isCompact ? undefined : 1.5}
            style={isCompact ? styles.compactLabel : styles.regularLabel}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: { flexGrow: 1, alignItems: "center", paddingHorizontal: SPACING.xs, borderRadius: RADII.row, borderWidth: 1 },
  regular: {
    gap: SPACING.xs,
    paddingVertical: 12,
    borderColor: colors.borderStrong,
    backgroundColor: colors.accentFill,
  },
  compact: {
    minHeight: 48,
    flexDirection: "row",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  regularLabel: { textAlign: "center" },
  compactLabel: { flex: 1 },
}));

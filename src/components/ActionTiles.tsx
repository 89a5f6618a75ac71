import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ActionTilesProps {
  actions: readonly { label: string; icon: IconName; onPress(): void }[];
  columnCount: number;
}

/** A grid of buttons, each an icon over a label. */
export function ActionTiles({ actions, columnCount }: ActionTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {actions.map(({ label, icon, onPress }) => (
        // With the gaps, one more tile of this width would overflow the row.
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, { flexBasis: `${100 / (columnCount + 1)}%` }]}
        >
          <Icon name={icon} size={24} />
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 12,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.accentFill,
  },
  label: { textAlign: "center" },
}));

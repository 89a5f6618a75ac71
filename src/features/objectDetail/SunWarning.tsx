import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { useIsRowNarrow } from "@/hooks/useIsRowNarrow";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

export function SunWarning(): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsRowNarrow();
  return (
    <View accessible role="note" style={styles.card}>
      {!isNarrow && <Icon name="warning-outline" size={22} color="danger" />}
      <View style={styles.text}>
        <AppText variant="rowTitle" color="danger">
          Never look directly at the Sun
        </AppText>
        <AppText>
          It can blind you for life, and through binoculars or a telescope in an instant. Sunglasses are no protection:
          use only a certified solar filter.
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    gap: 10,
    padding: SPACING.md,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
    backgroundColor: colors.dangerFill,
  },
  text: { flex: 1, gap: 2 },
}));

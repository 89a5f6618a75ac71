import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

const LINKS = [
  { routeName: "Locations", label: "Locations", icon: "location-outline" },
  { routeName: "Equipment", label: "Equipment", icon: "telescope-outline" },
  { routeName: "Log", label: "Observing log", icon: "book-outline" },
  { routeName: "Backup", label: "Backup", icon: "archive-outline" },
] as const;

/** At the default text size. Larger text puts each link on a row of its own. */
const MIN_LINK_WIDTH = 130;

/** Links to the pages that hold the user's own records. */
export function SettingsLinks(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const minWidth = MIN_LINK_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {LINKS.map(({ routeName, label, icon }) => (
        <Touchable key={routeName} onPress={() => navigation.navigate(routeName)} style={[styles.link, { minWidth }]}>
          <Icon name={icon} size={18} />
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
  link: {
    flexBasis: "40%",
    flexGrow: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  label: { flex: 1 },
}));

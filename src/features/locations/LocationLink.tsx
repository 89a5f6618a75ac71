import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { MIN_TARGET_SIZE, SPACING } from "@/theme/metrics";

interface LocationLinkProps {
  /** Follows the name of the location. */
  detail: string;
}

/** The line under a page's title that names the active location and opens Locations. */
export function LocationLink({ detail }: LocationLinkProps): ReactElement {
  const navigation = useNavigation();
  const { name } = useActiveLocation();
  return (
    <Touchable accessibilityHint="Opens Locations" onPress={() => navigation.navigate("Locations")} style={styles.link}>
      <Icon name="location-outline" size={16} />
      <AppText variant="caption" style={styles.text}>
        <AppText variant="label">{name}</AppText> · {detail}
      </AppText>
      <AppText variant="label" color="accent">
        Change
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: -SPACING.lg,
    marginBottom: -SPACING.sm,
  },
  text: { flex: 1, minWidth: 0 },
});

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { RoundButton } from "@/components/RoundButton";
import { Touchable } from "@/components/Touchable";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { ClockReadout } from "./ClockReadout";

export function TopBar(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const location = useActiveLocation();
  const { openSheet } = useSkyViewStores();
  const areLayersShown = useStoreValue(openSheet) === "layers";
  return (
    <View style={styles.bar}>
      <RoundButton label="Tonight" icon="sparkles-outline" onPress={() => navigation.navigate("Tonight")} />
      <Touchable
        accessibilityHint="Opens Locations"
        onPress={() => navigation.navigate("Locations")}
        style={styles.readout}
      >
        <View style={styles.locationRow}>
          <Icon name={location.source === "auto" ? "navigate-outline" : "location-outline"} size={14} />
          <AppText
            variant="rowTitle"
            color="accent"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.locationName}
            testID="place"
          >
            {location.name}
          </AppText>
        </View>
        <ClockReadout />
      </Touchable>
      <RoundButton
        label="Layers"
        icon="layers-outline"
        isOn={areLayersShown}
        onPress={() => openSheet.setValue(areLayersShown ? null : "layers")}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: "row", alignItems: "center", gap: 6, pointerEvents: "box-none" },
  readout: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: 5,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.glass,
  },
  locationRow: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 5, paddingHorizontal: SPACING.sm },
  locationName: { flexShrink: 1 },
}));

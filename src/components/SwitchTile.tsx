import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { getSwitchProps, type SwitchProps } from "./switchProps";
import { Touchable } from "./Touchable";

/** A switch for a grid. The tick shows its state in night mode, where colour cannot. */
export function SwitchTile(props: SwitchProps): ReactElement {
  const { label, icon, value } = props;
  const styles = useStyles();
  return (
    <Touchable {...getSwitchProps(props)} style={styles.tile}>
      <View style={[styles.disc, value && styles.discOn]}>
        {icon && <Icon name={icon} size={21} color={value ? "accentLight" : "textDisabled"} />}
        {value && (
          <View style={styles.tick}>
            <Icon name="checkmark" size={11} color="onAccent" />
          </View>
        )}
      </View>
      <AppText variant="tag" color={value ? "accentLight" : "textSecondary"} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.xs, borderRadius: RADII.button },
  disc: {
    width: 54,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.track,
  },
  discOn: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
  tick: {
    position: "absolute",
    top: -3,
    right: -3,
    width: 15,
    height: 15,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  label: { paddingHorizontal: 2, textAlign: "center" },
}));

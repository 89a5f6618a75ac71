import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsRowNarrow } from "@/hooks/useIsRowNarrow";
import { RADII } from "@/theme/metrics";
import { createThemedStyles, useTheme } from "@/theme/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { getSwitchProps, type SwitchProps } from "./switchProps";
import { Touchable } from "./Touchable";

/** The switch is drawn here because the system one keeps grey or white parts in night mode. */
export function SwitchRow(props: SwitchProps): ReactElement {
  const { label, caption, icon, value } = props;
  const styles = useStyles();
  const isNarrow = useIsRowNarrow();
  // A column of solid red tracks would be the brightest thing on the screen.
  const isFilled = !useTheme().isNight && value;
  return (
    <Touchable {...getSwitchProps(props)} style={styles.row}>
      {icon && !isNarrow && <Icon name={icon} color={value ? "accent" : "textSecondary"} />}
      <View style={styles.text}>
        <AppText variant="rowTitle">{label}</AppText>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
      </View>
      <View style={[styles.track, value && styles.trackOn, isFilled && styles.trackFilled]}>
        <View style={[styles.thumb, value && styles.thumbOn, isFilled && styles.thumbOnFill]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  text: { flex: 1 },
  track: {
    width: 44,
    height: 26,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.inputFill,
  },
  trackOn: { alignItems: "flex-end", borderColor: colors.accent, backgroundColor: colors.selectedFill },
  trackFilled: { backgroundColor: colors.accent },
  thumb: { width: 18, height: 18, borderRadius: RADII.pill, backgroundColor: colors.textDisabled },
  thumbOn: { backgroundColor: colors.accent },
  thumbOnFill: { backgroundColor: colors.onAccent },
}));

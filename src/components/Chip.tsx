import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "./AppText";
import { getToggleProps } from "./toggleProps";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: "button" | "radio" | "tab";
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, isSelected, onPress, role = "button", style }: ChipProps): ReactElement {
  const styles = useStyles();
  const stateProps = {
    button: getToggleProps(isSelected),
    radio: { "aria-checked": isSelected },
    tab: { "aria-selected": isSelected },
  }[role];
  return (
    <Touchable
      role={role}
      {...stateProps}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      <AppText variant="label" color={isSelected ? "accentLight" : "textSecondary"} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: "100%",
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selectedFill },
  label: { textAlign: "center" },
}));

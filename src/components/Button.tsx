import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { createThemedStyles, useTheme } from "@/theme/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "outline" | "destructive" | "text";

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "onAccent",
  secondary: "accentLight",
  outline: "accent",
  destructive: "danger",
  text: "accent",
};

export function Button({
  label,
  variant = "secondary",
  icon,
  accessibleName,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  // A solid red button would be the brightest thing on the screen.
  const shownVariant = useTheme().isNight && variant === "primary" ? "outline" : variant;
  const color = CONTENT_COLORS[shownVariant];
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibleName ?? label}
      style={[styles.button, styles[shownVariant], style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="rowTitle" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: "center" },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: { backgroundColor: colors.accentFill, borderColor: colors.borderStrong },
  outline: { borderColor: colors.accent },
  destructive: { backgroundColor: colors.dangerFill, borderColor: colors.dangerBorder },
  text: { borderColor: "transparent" },
}));

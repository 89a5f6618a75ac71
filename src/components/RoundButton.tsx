import type { ReactElement } from "react";

import { MIN_TARGET_SIZE, RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { Icon, type IconName } from "./Icon";
import { getToggleProps } from "./toggleProps";
import { Touchable } from "./Touchable";

interface RoundButtonProps {
  /** The accessible name. */
  label: string;
  icon: IconName;
  onPress(): void;
  /** Makes it a toggle button. */
  isOn?: boolean;
  /** "plain" has no disc, for use inside a row or card. */
  variant?: "glass" | "plain";
  disabled?: boolean;
}

export function RoundButton({
  label,
  icon,
  isOn,
  variant = "glass",
  ...touchableProps
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      {...getToggleProps(isOn)}
      aria-label={label}
      style={[styles.button, variant === "glass" && styles.glass, isOn && styles.on]}
    >
      <Icon name={icon} size={21} color={isOn ? "accentLight" : "accent"} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  glass: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.borderStrong },
  on: { backgroundColor: colors.glassSelected, borderColor: colors.accent },
}));

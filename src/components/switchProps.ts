import type { AccessibilityProps } from "react-native";

import type { IconName } from "./Icon";

export interface SwitchProps {
  label: string;
  caption?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
}

/** The props that make a `Touchable` a switch. */
export function getSwitchProps({
  label,
  caption,
  value,
  onChange,
}: SwitchProps): AccessibilityProps & { onPress(): void } {
  return {
    role: "switch",
    "aria-label": label,
    "aria-checked": value,
    accessibilityHint: caption,
    onPress: () => onChange(!value),
  };
}

import Ionicons from "@expo/vector-icons/Ionicons";
import { memo, type ReactElement } from "react";

import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = "accent" }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
});

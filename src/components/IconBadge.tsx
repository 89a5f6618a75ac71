import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { Icon, type IconName } from "./Icon";

interface IconBadgeProps {
  name: IconName;
  size?: number;
}

/** An icon in a thin gold ring. */
export function IconBadge({ name, size = 36 }: IconBadgeProps): ReactElement {
  return (
    <View style={[useStyles().ring, { width: size, height: size }]}>
      <Icon name={name} size={size / 2} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.accentFill,
  },
}));

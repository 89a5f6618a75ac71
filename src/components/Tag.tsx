import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface TagProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Tag({ label, icon, color = "textSecondary" }: TagProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="tag" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  label: { flexShrink: 1 },
}));

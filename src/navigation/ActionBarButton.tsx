import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { getToggleProps } from "@/components/toggleProps";
import { Touchable } from "@/components/Touchable";
import { MIN_TARGET_SIZE, RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface ActionBarButtonProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onPress(): void;
}

export function ActionBarButton({ label, icon, isOn, onPress }: ActionBarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    // Six labels cannot grow with the text size. On iOS a long press shows the label enlarged, as in a system tab bar.
    <Touchable
      aria-label={label}
      {...getToggleProps(isOn)}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.indicator, isOn && styles.indicatorOn]}>
        <Icon name={icon} size={22} color={isOn ? "accent" : "textSecondary"} />
      </View>
      <AppText variant="tag" color={isOn ? "accentLight" : "textSecondary"} allowFontScaling={false} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexGrow: 1, minWidth: MIN_TARGET_SIZE, alignItems: "center", justifyContent: "center", gap: 2 },
  indicator: {
    width: MIN_TARGET_SIZE,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: "transparent",
  },
  indicatorOn: { borderColor: colors.borderStrong, backgroundColor: colors.selectedFill },
}));

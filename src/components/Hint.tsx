import { useContext, type ReactElement } from "react";
import { View } from "react-native";

import { MAX_OVERLAY_FONT_SCALE, MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { MaxFontScaleContext } from "./MaxFontScaleContext";
import { Touchable } from "./Touchable";

interface HintProps {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  testID?: string;
}

/** A glass capsule that floats over the sky or a page. */
export function Hint({ message, icon, action, testID }: HintProps): ReactElement {
  const styles = useStyles();
  const maxFontScale = useContext(MaxFontScaleContext) ?? MAX_OVERLAY_FONT_SCALE;
  return (
    <View style={[styles.capsule, action ? styles.interactive : styles.passive]} testID={testID}>
      {icon && <Icon name={icon} size={17} />}
      <AppText variant="label" color="accentLight" maxFontSizeMultiplier={maxFontScale} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color="accent" maxFontSizeMultiplier={maxFontScale}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  capsule: {
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: 16,
    borderRadius: RADII.glass,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.glassDense,
  },
  passive: { paddingRight: 16, pointerEvents: "none" },
  interactive: { pointerEvents: "auto" },
  message: { flexShrink: 1, paddingVertical: 9, fontWeight: "600" },
  action: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    marginLeft: SPACING.xs,
    paddingLeft: 12,
    paddingRight: 16,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));

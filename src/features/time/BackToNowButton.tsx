import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { MIN_TARGET_SIZE, RADII } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface BackToNowButtonProps {
  onPress(): void;
}

/** A small capsule inside a full-size touch target. */
export function BackToNowButton({ onPress }: BackToNowButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label="Back to now" onPress={onPress} style={styles.target}>
      <View style={styles.capsule}>
        <Icon name="arrow-undo-outline" size={13} />
        <AppText variant="tag" color="accent" maxFontSizeMultiplier={1.4}>
          Back to now
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignSelf: "center", minHeight: MIN_TARGET_SIZE },
  capsule: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.glassThin,
  },
}));

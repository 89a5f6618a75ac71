import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { useDebouncedAnnouncement } from "@/hooks/useDebouncedAnnouncement";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { useReticleSubject } from "./useReticleSubject";

export function ReticleLabel(): ReactElement | null {
  const styles = useStyles();
  const { selectedObject } = useSkyViewStores();
  const subject = useReticleSubject();
  const description = subject ? `${subject.object.name}, ${subject.caption}` : null;
  useDebouncedAnnouncement(description);
  if (!subject) return null;

  return (
    <View role="status" style={styles.container}>
      <Touchable
        aria-label={`Pointing at ${description}`}
        accessibilityHint="Selects it"
        onPress={() => selectedObject.setValue(subject.object)}
        style={styles.label}
      >
        <AppText variant="rowTitle" color="accentLight" numberOfLines={1} testID="reticle">
          {subject.object.name}
        </AppText>
        <AppText variant="tag" color="textBody" numberOfLines={1}>
          {subject.caption}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { maxWidth: "100%" },
  label: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
}));

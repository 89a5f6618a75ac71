import { useCallback, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { getReticleContent } from "@/core/pointing/reticle";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useCatalog } from "@/state/catalog";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

import { useSceneSample } from "../sky/useSceneSample";
import { useSelectObjectById } from "../sky/useSelectObjectById";
import { useDebouncedAnnouncement } from "./useDebouncedAnnouncement";

const UPDATE_INTERVAL_MS = 200;

export function ReticleLabel(): ReactElement | null {
  const styles = useStyles();
  const catalog = useCatalog();
  const selectObjectById = useSelectObjectById();
  const { objectId, constellation } = useSceneSample(getReticleContent, UPDATE_INTERVAL_MS) ?? {};
  const object = useAsyncValue(
    useCallback(async () => (objectId === undefined ? undefined : catalog.loadObject(objectId)), [catalog, objectId]),
  ).value;

  const subject = object ?? constellation;
  const caption = object && constellation ? `${object.typeLabel} in ${constellation.name}` : subject?.typeLabel;
  const description = subject ? `${subject.name}, ${caption}` : null;
  useDebouncedAnnouncement(description);
  if (!subject) return null;

  return (
    <View role="status" style={styles.container}>
      <Touchable
        aria-label={`Pointing at ${description}`}
        accessibilityHint="Selects it"
        onPress={() => selectObjectById(subject.id)}
        style={styles.label}
      >
        <AppText variant="rowTitle" color="accentLight" numberOfLines={1} maxFontSizeMultiplier={1.5} testID="reticle">
          {subject.name}
        </AppText>
        <AppText variant="tag" color="textBody" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {caption}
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

import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { usePointingStores } from "@/state/pointing/PointingProvider";
import { useStoreValue } from "@/state/store";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface AlignButtonProps {
  onPress(): void;
}

/** The compact form of `CompassHint`, which shares a row with the guide. */
export function AlignButton({ onPress }: AlignButtonProps): ReactElement {
  const styles = useStyles();
  const isAligned = useStoreValue(usePointingStores().compassAlignment) !== null;
  return (
    <Touchable onPress={onPress} style={[styles.button, isAligned && styles.aligned]}>
      <AppText variant="label" color="accent">
        {isAligned ? "Aligned" : "Align"}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.glass,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.glassDense,
  },
  aligned: { borderColor: colors.accent },
}));

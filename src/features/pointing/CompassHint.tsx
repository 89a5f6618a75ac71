import type { ReactElement } from "react";

import { Hint } from "@/components/Hint";
import { usePointingStores } from "@/state/pointing/PointingProvider";
import { useStoreValue } from "@/state/store";

interface CompassHintProps {
  onAlign(): void;
}

/** Offers Align, or shows the alignment in force and offers to clear it. */
export function CompassHint({ onAlign }: CompassHintProps): ReactElement {
  const { compassAlignment } = usePointingStores();
  const alignment = useStoreValue(compassAlignment);
  return alignment ? (
    <Hint
      icon="compass"
      message={`Aligned on ${alignment.objectName}`}
      action={{ label: "Clear", onPress: () => compassAlignment.setValue(null) }}
    />
  ) : (
    <Hint icon="compass-outline" message="Sky not lined up?" action={{ label: "Align", onPress: onAlign }} />
  );
}

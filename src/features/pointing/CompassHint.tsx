import type { ReactElement } from "react";

import { Hint } from "@/components/Hint";
import { usePointingStores } from "@/state/pointing/PointingProvider";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";

/** Offers Align, or shows the alignment in force and offers to clear it. */
export function CompassHint(): ReactElement {
  const { activePanel } = useSkyViewStores();
  const { compassAlignment } = usePointingStores();
  const alignment = useStoreValue(compassAlignment);
  return alignment ? (
    <Hint
      icon="compass"
      message={`Aligned on ${alignment.objectName}`}
      action={{ label: "Clear", onPress: () => compassAlignment.setValue(null) }}
    />
  ) : (
    <Hint
      icon="compass-outline"
      message="Sky not lined up?"
      action={{ label: "Align", onPress: () => activePanel.setValue({ name: "align" }) }}
    />
  );
}

import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useHasPose, usePointingStores } from "@/state/pointing/PointingProvider";
import { useSelectedObject, useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreValue } from "@/state/store";

import { AlignButton } from "./AlignButton";
import { AlignForm } from "./AlignForm";
import { CompassHint } from "./CompassHint";
import { GuideHint } from "./GuideHint";
import { SensorPanel } from "./SensorPanel";
import { SpokenHint } from "./SpokenHint";
import { SunWarningHint } from "./SunWarningHint";

export function PointingHints(): ReactElement | null {
  const { activePanel, openSheet } = useSkyViewStores();
  const panel = useStoreValue(activePanel);
  const isSheetOpen = useStoreValue(openSheet) !== null;
  const selectedObject = useSelectedObject();
  const needsCalibration = useStoreValue(usePointingStores().needsCalibration);
  const hasPose = useHasPose();
  const isAligning = panel?.name === "align";
  const canAlign = panel === null && !isSheetOpen;
  const openPanel = (): void => activePanel.setValue({ name: "align" });
  const closePanel = (): void => activePanel.setValue(null);

  // Turning Point-to-sky off also ends an alignment in progress.
  useEffect(
    () => () => {
      if (activePanel.getValue()?.name === "align") activePanel.setValue(null);
    },
    [activePanel],
  );

  if (!hasPose) return null;
  return (
    <>
      <SunWarningHint />
      {needsCalibration && (
        <SpokenHint icon="infinite-outline" message="Wave the phone in a figure eight to calibrate" />
      )}
      {selectedObject && !isAligning && (
        <View style={styles.guideRow}>
          <View style={styles.guide}>
            <GuideHint key={selectedObject.id} object={selectedObject} />
          </View>
          {canAlign && <AlignButton onPress={openPanel} />}
        </View>
      )}
      {!selectedObject && canAlign && <CompassHint onAlign={openPanel} />}
      {isAligning && (
        <SensorPanel title="Align the compass" onClose={closePanel}>
          <AlignForm onDone={closePanel} />
        </SensorPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  guideRow: { flexDirection: "row", alignItems: "center", gap: 6, pointerEvents: "box-none" },
  guide: { flex: 1, flexDirection: "row", pointerEvents: "none" },
});

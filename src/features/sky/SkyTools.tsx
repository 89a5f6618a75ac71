import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RoundButton } from "@/components/RoundButton";
import { sessionRecord } from "@/core/records/session";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreSelector } from "@/state/store";
import { SPACING } from "@/theme/metrics";

/** From a narrower field, pinching back out takes several gestures. */
const ZOOM_RESET_MAX_FOV_DEG = 30;

/** The round buttons at the foot of the sky. */
export function SkyTools(): ReactElement {
  const camera = useCameraController();
  const { openSheet } = useSkyViewStores();
  const isZoomedIn = useStoreSelector(camera, (state) => state.base.fovDeg < ZOOM_RESET_MAX_FOV_DEG);
  return (
    <View style={styles.row}>
      {isZoomedIn && (
        <RoundButton
          label="Zoom out"
          icon="contract-outline"
          onPress={() => camera.flyTo({ fovDeg: sessionRecord.defaultValue.fovDeg })}
        />
      )}
      <RoundButton label="Telescope tools" icon="telescope-outline" onPress={() => openSheet.setValue("telescope")} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "flex-end", gap: SPACING.sm, pointerEvents: "box-none" },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { hasFinePointer } from "@/components/hasFinePointer";
import { RoundButton } from "@/components/RoundButton";
import { sessionRecord } from "@/core/records/session";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSkyViewStores } from "@/state/SkyViewProvider";
import { useStoreSelector } from "@/state/store";
import { SPACING } from "@/theme/metrics";

interface SkyToolsProps {
  isPointing: boolean;
}

/** From a narrower field, pinching back out takes several gestures. */
const ZOOM_RESET_MAX_FOV_DEG = 30;
const ZOOM_STEP_FACTOR = 2;

/** The round buttons at the foot of the sky. While pointing, they show only in a narrow field. */
export function SkyTools({ isPointing }: SkyToolsProps): ReactElement | null {
  const camera = useCameraController();
  const { openSheet } = useSkyViewStores();
  const isZoomedIn = useStoreSelector(camera, (state) => state.base.fovDeg < ZOOM_RESET_MAX_FOV_DEG);
  if (isPointing && !isZoomedIn) return null;

  const zoomView = (factor: number): void => void camera.flyTo({ fovDeg: camera.getValue().base.fovDeg / factor });
  return (
    <View style={styles.row}>
      {isZoomedIn && (
        <RoundButton
          label="Wide view"
          icon="contract-outline"
          onPress={() => camera.flyTo({ fovDeg: sessionRecord.defaultValue.fovDeg })}
        />
      )}
      {hasFinePointer() && (
        <>
          <RoundButton label="Zoom out" icon="remove" onPress={() => zoomView(1 / ZOOM_STEP_FACTOR)} />
          <RoundButton label="Zoom in" icon="add" onPress={() => zoomView(ZOOM_STEP_FACTOR)} />
        </>
      )}
      <RoundButton label="Telescope tools" icon="telescope-outline" onPress={() => openSheet.setValue("telescope")} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm, pointerEvents: "box-none" },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { SkyObject } from "@/core/catalog/types";
import { sessionRecord } from "@/core/records/session";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useRecordPatch } from "@/state/records/useRecord";
import { useStoreSelector } from "@/state/store";
import { MIN_TARGET_SIZE } from "@/theme/metrics";

interface CloseUpButtonProps {
  object: SkyObject;
  closeUpFovDeg: number;
}

/** A smaller zoom is not worth offering. */
const MIN_ZOOM_RATIO = 1.3;

/** Zooms in on the object or, once the view is that close, centres it. Renders nothing when both are done. */
export function CloseUpButton({ object, closeUpFovDeg }: CloseUpButtonProps): ReactElement | null {
  const camera = useCameraController();
  const patchSession = useRecordPatch(sessionRecord);
  const canZoomIn = useStoreSelector(camera, (state) => state.base.fovDeg > MIN_ZOOM_RATIO * closeUpFovDeg);
  const isCentered = useStoreSelector(camera, (state) => state.trackedTarget === object.target);
  if (isCentered && !canZoomIn) return null;

  function flyToObject(): void {
    // The camera cannot track a target while the motion sensors drive it.
    patchSession({ pointMode: false });
    camera.setSensorOrientation(null);
    camera.flyTo({ target: object.target, fovDeg: canZoomIn ? closeUpFovDeg : undefined });
  }

  const label = canZoomIn ? "Zoom in" : "Centre";
  return (
    <Touchable aria-label={`${label} on ${object.name}`} onPress={flyToObject} style={styles.button}>
      <Icon name={canZoomIn ? "expand-outline" : "locate-outline"} size={19} />
      <AppText variant="tag" color="accent" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "stretch", minHeight: MIN_TARGET_SIZE, alignItems: "center" },
});

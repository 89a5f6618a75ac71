import { useEffect, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { createEyepieceLayer } from "@/core/telescope/fieldLayers";
import { FIELD_SETTINGS_BY_SHAPE, getEyepieceFovDeg } from "@/core/telescope/fieldView";
import type { OpticalField } from "@/core/telescope/opticalSetup";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSettingsOverride, useSkyOverlay, useSkyViewStores } from "@/state/SkyViewProvider";

import { useImageOrientation } from "../useImageOrientation";

/** Shows the selected object, or else the centre of the view, as `field` does. Closing restores the view. */
export function useEyepieceView(field: OpticalField, extraRollDeg: number): void {
  const camera = useCameraController();
  const { activePanel, selectedObject } = useSkyViewStores();
  const fovDeg = getEyepieceFovDeg(field, useWindowDimensions());

  useSettingsOverride(FIELD_SETTINGS_BY_SHAPE[field.shape]);
  useSkyOverlay(useMemo(() => createEyepieceLayer(field), [field]));
  useImageOrientation(field.imageType, extraRollDeg);

  useEffect(() => {
    const restoreCamera = camera.beginTemporaryChanges();
    camera.flyTo({ target: selectedObject.getValue()?.target });

    // Unmounting comes a render after the panel closes, when restoring would cancel a flight started in between.
    const unsubscribe = activePanel.subscribe(() => {
      if (activePanel.getValue()?.name !== "eyepiece") restoreCamera();
    });
    return () => {
      unsubscribe();
      restoreCamera();
    };
  }, [camera, activePanel, selectedObject]);

  useEffect(() => {
    camera.flyTo({ fovDeg });
  }, [camera, fovDeg]);
}

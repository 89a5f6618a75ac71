import { useEffect, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { createEyepieceLayer } from "@/core/telescope/fieldLayers";
import { getEyepieceFovDeg, INSTRUMENT_VIEW_SETTINGS } from "@/core/telescope/fieldView";
import type { OpticalField } from "@/core/telescope/opticalSetup";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSettingsOverride, useSkyOverlay, useSkyViewStores } from "@/state/SkyViewProvider";

import { useImageOrientation } from "../useImageOrientation";

/** Shows the selected object, or else the centre of the view, as `field` does. Closing restores the view. */
export function useEyepieceView(field: OpticalField, extraRollDeg: number): void {
  const camera = useCameraController();
  const { activePanel, selectedObject } = useSkyViewStores();
  const fovDeg = getEyepieceFovDeg(field, useWindowDimensions());

  useSettingsOverride(INSTRUMENT_VIEW_SETTINGS);
  useSkyOverlay(useMemo(() => createEyepieceLayer(field), [field]));
  useImageOrientation(field.imageType, extraRollDeg);

  useEffect(() => {
    const restoreCamera = camera.beginTemporaryChanges();
    camera.flyTo({ target: selectedObject.getValue()?.target });

    // Unmounting comes a render after the panel closes, when restoring would cancel a flight started in between.
    let isRestored = false;
    function restoreOnce(): void {
      if (!isRestored) restoreCamera();
      isRestored = true;
    }
    const unsubscribe = activePanel.subscribe(() => {
      if (activePanel.getValue()?.name !== "eyepiece") restoreOnce();
    });
    return () => {
      unsubscribe();
      restoreOnce();
    };
  }, [camera, activePanel, selectedObject]);

  useEffect(() => {
    camera.flyTo({ fovDeg });
  }, [camera, fovDeg]);
}

import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { createEyepieceLayer } from "@/core/telescope/fieldLayers";
import { getEyepieceFovDeg, INSTRUMENT_VIEW_SETTINGS } from "@/core/telescope/fieldView";
import type { OpticalField } from "@/core/telescope/opticalSetup";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSettingsOverride, useSkyOverlay, useSkyViewStores } from "@/state/SkyViewProvider";

import { useImageOrientation } from "../useImageOrientation";

/** Shows the selected object, or else the centre of the view, as `field` does. Unmounting restores the view. */
export function useEyepieceView(field: OpticalField, extraRollDeg: number): void {
  const camera = useCameraController();
  const { selectedObject } = useSkyViewStores();
  const isFocused = useIsFocused();
  const fovDeg = getEyepieceFovDeg(field, useWindowDimensions());

  useSettingsOverride(INSTRUMENT_VIEW_SETTINGS);
  useSkyOverlay(useMemo(() => createEyepieceLayer(field), [field]));
  useImageOrientation(field.imageType, extraRollDeg);

  useEffect(() => {
    const restoreCamera = camera.beginTemporaryChanges();
    camera.flyTo({ target: selectedObject.getValue()?.target });
    return restoreCamera;
  }, [camera, selectedObject]);

  // Also runs on a return from Search, which has framed its result at another field.
  useEffect(() => {
    if (isFocused) camera.flyTo({ fovDeg });
  }, [camera, fovDeg, isFocused]);
}

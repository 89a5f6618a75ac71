import { useEffect, useMemo } from "react";
import { Dimensions } from "react-native";

import type { ViewingTime } from "@/core/planning/viewingTimes";
import { MIN_HANDHELD_FOV_DEG } from "@/core/pointing/guide";
import type { LoadedStop } from "@/core/walks/loadWalk";
import { createGuideLayer, getStopFovDeg, getStopLayers } from "@/core/walks/stopView";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useSettingsOverride, useSkyOverlay, useSkyViewStores } from "@/state/SkyViewProvider";

/** Shows `stop` in the sky. Nothing is saved, and unmounting restores the user's time, view, layers and selection. */
export function useStopView(stop: LoadedStop, time: ViewingTime | undefined, isPointing: boolean): void {
  const camera = useCameraController();
  const clock = useSkyClock();
  const { selectedObject } = useSkyViewStores();
  const pausedUtcMs = time?.period === "now" ? undefined : time?.utcMs;

  useSettingsOverride(useMemo(() => getStopLayers(stop), [stop]));
  useSkyOverlay(useMemo(() => createGuideLayer(stop), [stop]));

  useEffect(() => {
    const previousSelection = selectedObject.getValue();
    const restoreCamera = camera.beginTemporaryChanges();
    return () => {
      restoreCamera();
      selectedObject.setValue(previousSelection);
    };
  }, [camera, selectedObject]);

  useEffect(() => {
    const restoreClock = clock.beginTemporaryChanges();
    if (isPointing) clock.returnToNow();
    else if (pausedUtcMs !== undefined) clock.pauseAt(pausedUtcMs);
    return restoreClock;
  }, [clock, isPointing, pausedUtcMs]);

  useEffect(() => {
    const fovDeg = getStopFovDeg(stop, Dimensions.get("window"));
    selectedObject.setValue(stop.object);
    camera.flyTo({ target: stop.object.target, fovDeg: isPointing ? Math.max(fovDeg, MIN_HANDHELD_FOV_DEG) : fovDeg });
  }, [camera, selectedObject, stop, isPointing]);
}

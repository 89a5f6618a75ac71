import { useEffect, useRef } from "react";

import { MIN_HANDHELD_FOV_DEG } from "@/core/pointing/guide";
import { useCameraController } from "@/state/camera/CameraProvider";

/** If Point-to-sky starts from a close-up of an object, widens the field at the first pose. The user may zoom in again. */
export function useWidenCloseUp(hasPose: boolean): void {
  const camera = useCameraController();
  const wasTrackingRef = useRef(camera.getValue().trackedTarget !== null);
  useEffect(() => {
    if (!hasPose || !wasTrackingRef.current) return;
    wasTrackingRef.current = false;
    if (camera.getValue().base.fovDeg < MIN_HANDHELD_FOV_DEG) camera.flyTo({ fovDeg: MIN_HANDHELD_FOV_DEG });
  }, [camera, hasPose]);
}

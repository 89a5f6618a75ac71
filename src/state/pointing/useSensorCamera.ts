import { useEffect } from "react";

import type { PhonePose } from "@/core/pointing/heading";
import type { CameraOrientation } from "@/core/scene/camera";

import { useCameraController } from "../camera/CameraProvider";
import { usePointingStores } from "./PointingProvider";

/** Drives the view from the tracked pose while the caller is mounted. `getOrientation` must be memoised. */
export function useSensorCamera(getOrientation: (pose: PhonePose) => CameraOrientation): void {
  const camera = useCameraController();
  const { pose } = usePointingStores();

  useEffect(() => {
    function updateCamera(): void {
      const currentPose = pose.getValue();
      camera.setSensorOrientation(currentPose && getOrientation(currentPose));
    }
    updateCamera();
    const unsubscribe = pose.subscribe(updateCamera);
    return () => {
      unsubscribe();
      camera.setSensorOrientation(null);
    };
  }, [camera, pose, getOrientation]);
}

import { useCallback } from "react";

import type { SkyObject } from "@/core/catalog/types";
import { getGuidance, type Guidance } from "@/core/pointing/guide";
import type { Scene } from "@/core/scene/buildScene";
import { useCameraController } from "@/state/camera/CameraProvider";
import { useSceneSample } from "@/state/useSceneSample";

const UPDATE_INTERVAL_MS = 150;

/** Returns the way to `object`, or undefined until the sensors drive the view. */
export function useGuidance(object: SkyObject): Guidance | undefined {
  const camera = useCameraController();
  const selectGuidance = useCallback(
    // The camera is read from the controller, because the frame on screen can predate the first reading.
    ({ context: { sky } }: Scene) =>
      camera.getValue().sensorOrientation ? getGuidance(object, sky, camera.getCamera(sky)) : undefined,
    [camera, object],
  );
  return useSceneSample(selectGuidance, UPDATE_INTERVAL_MS);
}

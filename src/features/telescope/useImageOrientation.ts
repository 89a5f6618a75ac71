import { useEffect } from "react";

import type { ImageType } from "@/core/records/equipment";
import { IMAGE_ORIENTATIONS } from "@/core/telescope/fieldView";
import { useCameraController } from "@/state/camera/CameraProvider";

/** Shows the sky as an instrument of `imageType` does, rotated by a further `extraRollDeg`, while the caller is mounted. */
export function useImageOrientation(imageType: ImageType, extraRollDeg = 0): void {
  const camera = useCameraController();
  useEffect(() => {
    const { rollDeg, isMirrored } = IMAGE_ORIENTATIONS[imageType];
    camera.setImageOrientation({ rollDeg: rollDeg + extraRollDeg, isMirrored });
    return () => camera.setImageOrientation(IMAGE_ORIENTATIONS.upright);
  }, [camera, imageType, extraRollDeg]);
}

import { useEffect, useEffectEvent } from "react";

import { useCameraController } from "../camera/CameraProvider";
import { useNotices } from "../NoticeProvider";
import { useServices } from "../services";
import { startMotionTracking } from "./motionTracking";
import { usePointingStores } from "./PointingProvider";
import { useGeomagneticField } from "./useGeomagneticField";

/** Keeps the `pose` and `needsCalibration` stores current while enabled. A failure shows a notice and calls `onUnavailable`. */
export function useMotionTracking(isEnabled: boolean, onUnavailable: () => void): void {
  const { motion } = useServices();
  const camera = useCameraController();
  const { pose, needsCalibration } = usePointingStores();
  const { showNotice } = useNotices();
  const field = useGeomagneticField();

  const getExpectedField = useEffectEvent(() => (field.isAtFix ? field : null));
  const handleUnavailable = useEffectEvent(() => {
    showNotice("Motion sensors unavailable");
    onUnavailable();
  });

  useEffect(() => {
    if (!isEnabled) return;
    const stopTracking = startMotionTracking(motion, {
      getFovDeg: () => camera.getValue().base.fovDeg,
      getExpectedField: () => getExpectedField(),
      onPose: pose.setValue,
      onCalibrationState: needsCalibration.setValue,
      onUnavailable: () => handleUnavailable(),
    });
    return () => {
      stopTracking();
      pose.setValue(null);
      needsCalibration.setValue(false);
    };
  }, [isEnabled, motion, camera, pose, needsCalibration]);
}

import { applyRotation, invertRotation, rotateAboutAxis } from "@/core/math/rotation";
import { wrapSignedDegrees } from "@/core/math/scalar";
import type { Vector } from "@/core/math/vector";
import { getCameraOrientation, type CameraOrientation } from "@/core/scene/camera";

import { ZENITH, type Attitude } from "./attitude";

export interface PhonePose {
  attitude: Attitude;
  /** How far the interface is rotated: +90 when it is upright with the top edge of the device to the user's left. */
  screenRotationDeg: number;
  hasGyroscope: boolean;
}

const DEVICE_BACK: Vector<"device"> = [0, 0, -1];
const DEVICE_TOP: Vector<"device"> = [0, 1, 0];

/** `headingOffsetDeg` is the true azimuth minus the sensors' azimuth: the declination plus any compass error. */
export function convertDeviceToHorizon(
  direction: Vector<"device">,
  attitude: Attitude,
  headingOffsetDeg: number,
): Vector<"horizon"> {
  const magneticDirection = applyRotation(invertRotation(attitude), direction);
  const [east, north, up] = rotateAboutAxis(magneticDirection, ZENITH, -headingOffsetDeg);
  return [east, north, up];
}

/** The inverse of `convertDeviceToHorizon`. */
export function convertHorizonToDevice(
  [east, north, up]: Vector<"horizon">,
  attitude: Attitude,
  headingOffsetDeg: number,
): Vector<"device"> {
  return applyRotation(attitude, rotateAboutAxis<"magnetic">([east, north, up], ZENITH, headingOffsetDeg));
}

/** Returns the view out of the back of the phone. */
export function getViewOrientation(pose: PhonePose, headingOffsetDeg: number): CameraOrientation {
  const orientation = getCameraOrientation(
    convertDeviceToHorizon(DEVICE_BACK, pose.attitude, headingOffsetDeg),
    convertDeviceToHorizon(DEVICE_TOP, pose.attitude, headingOffsetDeg),
  );
  return { ...orientation, rollDeg: wrapSignedDegrees(orientation.rollDeg + pose.screenRotationDeg) };
}

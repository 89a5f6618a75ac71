import { addOrientationChangeListener, getOrientationAsync, Orientation } from "expo-screen-orientation";
import { DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";

const IOS_ROTATIONS_DEG: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
};

/** Reports the rotation of the interface relative to the sensors' axes. Tablets rotate despite the portrait lock. */
export function watchScreenRotation(onRotation: (rotationDeg: number) => void): { remove(): void } {
  // expo-screen-orientation hides whether an Android tablet's axes are landscape. DeviceMotion sends the display's
  // rotation itself, even without a gyroscope. On iOS the same field is the pose of the device instead.
  if (Platform.OS === "android") return DeviceMotion.addListener(({ orientation }) => onRotation(orientation));

  const reportOrientation = (orientation: Orientation): void => onRotation(IOS_ROTATIONS_DEG[orientation]);
  getOrientationAsync().then(reportOrientation, () => reportOrientation(Orientation.UNKNOWN));
  return addOrientationChangeListener(({ orientationInfo }) => reportOrientation(orientationInfo.orientation));
}

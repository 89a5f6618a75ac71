import { getHorizontalAngles, getLength, type Vector } from "@/core/math/vector";

import type { Attitude } from "./attitude";
import { convertDeviceToHorizon } from "./heading";
import type { GeomagneticField } from "./magneticModel";

/** Takes whether each reading is disturbed, and returns whether the compass needs calibration. */
type CalibrationMonitor = (isDisturbed: boolean, timeMs: number) => boolean;

const MIN_EARTH_FIELD_MICROTESLA = 20;
const MAX_EARTH_FIELD_MICROTESLA = 70;
const MAX_STRENGTH_ERROR_FRACTION = 0.25;
const MAX_DIP_ERROR_DEG = 15;
const DEBOUNCE_MS = 2000;

/** Whether the field has a strength that occurs somewhere on Earth. */
export function hasEarthStrength(fieldMicroTesla: Vector<"device">): boolean {
  const strengthMicroTesla = getLength(fieldMicroTesla);
  return strengthMicroTesla >= MIN_EARTH_FIELD_MICROTESLA && strengthMicroTesla <= MAX_EARTH_FIELD_MICROTESLA;
}

/** `expected` is null when the phone's position is unknown. A purely sideways error passes this test. */
export function isFieldDisturbed(
  fieldMicroTesla: Vector<"device">,
  attitude: Attitude | null,
  expected: GeomagneticField | null,
): boolean {
  if (!expected || !attitude) return !hasEarthStrength(fieldMicroTesla);
  const strengthErrorFraction = Math.abs(getLength(fieldMicroTesla) / expected.strengthMicroTesla - 1);
  const dipDeg = -getHorizontalAngles(convertDeviceToHorizon(fieldMicroTesla, attitude, 0)).altDeg;
  return strengthErrorFraction > MAX_STRENGTH_ERROR_FRACTION || Math.abs(dipDeg - expected.dipDeg) > MAX_DIP_ERROR_DEG;
}

/** The result changes only after the readings have contradicted it for `DEBOUNCE_MS`. */
export function createCalibrationMonitor(): CalibrationMonitor {
  let needsCalibration = false;
  let lastAgreementMs: number | null = null;
  return (isDisturbed, timeMs) => {
    lastAgreementMs ??= timeMs;
    if (timeMs - lastAgreementMs >= DEBOUNCE_MS) needsCalibration = isDisturbed;
    if (isDisturbed === needsCalibration) lastAgreementMs = timeMs;
    return needsCalibration;
  };
}

import { wrapDegrees, wrapSignedDegrees } from "@/core/math/scalar";
import { getHorizontalAngles, type Vector } from "@/core/math/vector";

import { getRotationBetween, rotateAttitude, ZENITH, type Attitude } from "./attitude";
import { hasEarthStrength } from "./calibration";
import { convertDeviceToHorizon } from "./heading";

/** Returns `attitude` with its heading corrected by a multiple of 90°. */
type NorthCorrector = (attitude: Attitude, fieldMicroTesla: Vector<"device"> | null, timeMs: number) => Attitude;

const MAX_DEVIATION_DEG = 20;
const MAX_DIP_DEG = 82;
const MIN_DURATION_MS = 2000;
/** Over twice `MAX_DEVIATION_DEG`, so that the field of a magnet that turns with the phone cannot qualify. */
const MIN_HEADING_CHANGE_DEG = 45;

/** Returns the multiple of 90° at which `attitude` puts the field's azimuth, or null if there is none. */
function measureNorthErrorDeg(attitude: Attitude, fieldMicroTesla: Vector<"device">): number | null {
  const { azDeg, altDeg } = getHorizontalAngles(convertDeviceToHorizon(fieldMicroTesla, attitude, 0));
  if (!hasEarthStrength(fieldMicroTesla) || Math.abs(altDeg) > MAX_DIP_DEG) return null;
  const errorDeg = wrapDegrees(90 * Math.round(azDeg / 90));
  return Math.abs(wrapSignedDegrees(azDeg - errorDeg)) <= MAX_DEVIATION_DEG ? errorDeg : null;
}

function getHeadingChangeDeg(from: Attitude, to: Attitude): number {
  const { axis, angleDeg } = getRotationBetween(from, to);
  return Math.abs(axis[2] * angleDeg);
}

/**
 * Sources disagree on which edge of an iPhone faces north at zero yaw, and a mistake turns the sky by 90°. This measures
 * it: the magnetic field must have azimuth 0. Once the documented convention is confirmed, it is never questioned again.
 */
export function createNorthCorrector(): NorthCorrector {
  let correctionDeg: number | null = null;
  let candidate: { errorDeg: number | null; startMs: number; startAttitude: Attitude } | null = null;

  return (attitude, fieldMicroTesla, timeMs) => {
    if (correctionDeg === 0) return attitude;
    const errorDeg = fieldMicroTesla && measureNorthErrorDeg(attitude, fieldMicroTesla);
    if (candidate?.errorDeg !== errorDeg) candidate = { errorDeg, startMs: timeMs, startAttitude: attitude };
    const isConfirmed =
      errorDeg !== null &&
      timeMs - candidate.startMs >= MIN_DURATION_MS &&
      getHeadingChangeDeg(candidate.startAttitude, attitude) >= MIN_HEADING_CHANGE_DEG;
    if (isConfirmed) correctionDeg = errorDeg;
    return rotateAttitude(attitude, ZENITH, correctionDeg ?? 0);
  };
}

import { clampNumber, interpolateNumber, wrapSignedDegrees } from "@/core/math/scalar";
import { createHorizonDirection, getSeparationDeg } from "@/core/math/vector";

import { clampCamera, type Camera } from "../camera";

const easeInOut = (fraction: number): number => fraction * fraction * (3 - 2 * fraction);

/** Returns the widest field of the flight, which shows both ends when they are far apart. */
function getPeakFovDeg(from: Camera, to: Camera): number {
  const distanceDeg = getSeparationDeg(
    createHorizonDirection(from.azDeg, from.altDeg),
    createHorizonDirection(to.azDeg, to.altDeg),
  );
  return Math.max(from.fovDeg, to.fovDeg, Math.min(distanceDeg, 80));
}

/** Returns the durations of zooming out, turning and zooming in, in units of the turn. */
function getPhaseWeights(from: Camera, to: Camera): { zoomOut: number; zoomIn: number } {
  const peakFovDeg = getPeakFovDeg(from, to);
  return { zoomOut: Math.log2(peakFovDeg / from.fovDeg) / 9, zoomIn: Math.log2(peakFovDeg / to.fovDeg) / 9 };
}

export function getFlightDurationMs(from: Camera, to: Camera): number {
  const { zoomOut, zoomIn } = getPhaseWeights(from, to);
  return 750 * (1 + zoomOut + zoomIn);
}

/** Returns the camera at `progress` (0 to 1) of a flight that zooms out, turns and zooms in, in overlapping phases. */
export function interpolateFlight(from: Camera, to: Camera, progress: number): Camera {
  if (progress >= 1) return to;
  const { zoomOut, zoomIn } = getPhaseWeights(from, to);
  const time = progress * (1 + zoomOut + zoomIn);
  const getPhaseFraction = (start: number, duration: number): number =>
    easeInOut(clampNumber((time - start) / duration, 0, 1));
  const turnFraction = getPhaseFraction(zoomOut, 1);
  const peakFovDeg = getPeakFovDeg(from, to);
  return clampCamera({
    ...to,
    azDeg: from.azDeg + wrapSignedDegrees(to.azDeg - from.azDeg) * turnFraction,
    altDeg: interpolateNumber(from.altDeg, to.altDeg, turnFraction),
    fovDeg:
      from.fovDeg *
      (peakFovDeg / from.fovDeg) ** getPhaseFraction(0, zoomOut + 0.6) *
      (to.fovDeg / peakFovDeg) ** getPhaseFraction(zoomOut + 0.4, zoomIn + 0.6),
  });
}

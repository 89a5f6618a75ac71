import { clampNumber, RAD_PER_DEG, wrapDegrees } from "@/core/math/scalar";

import type { LabelCandidate, LayerContent } from "../types";
import { formatMeridian, formatParallel, getLonReachDeg, type GridWindow } from "./gridLines";

export interface GridStyle {
  kind: "horizontalGrid" | "equatorialGrid";
  color: string;
  /** The spacings of the meridians in arcminutes, coarsest first. */
  lonStepsArcmin: readonly number[];
  /** Returns undefined to leave that meridian unlabelled. */
  formatLongitude(lonArcmin: number): string | undefined;
  formatLatitude(latArcmin: number): string;
}

// Spacings are whole arcminutes, so that multiples of them are exact.
const LAT_STEPS_ARCMIN = [600, 300, 120, 60, 30, 10, 5, 2];
const MIN_LINES_PER_RADIUS = 1.6;
const MAX_CELL_ASPECT_RATIO = 1.5;
const RIGHT_ANGLE_ARCMIN = 5400;

/** Returns the coarsest step that does not exceed `maxArcmin`, or else the finest. */
function chooseStepArcmin(stepsArcmin: readonly number[], maxArcmin: number): number {
  return stepsArcmin.find((step) => step <= maxArcmin) ?? stepsArcmin[stepsArcmin.length - 1];
}

/** Returns the multiples of `stepArcmin` in [centre − reach, centre + reach). */
function listMultiples(stepArcmin: number, centerDeg: number, reachDeg: number): number[] {
  const firstIndex = Math.ceil(((centerDeg - reachDeg) * 60) / stepArcmin);
  const count = Math.ceil((2 * reachDeg * 60) / stepArcmin);
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * stepArcmin);
}

/** Builds the lines of a grid, numbered along the parallel and the meridian nearest the centre of the view. */
export function buildGrid(window: GridWindow, style: GridStyle): LayerContent {
  const { centerLonDeg, centerLatDeg, radiusDeg } = window;
  const latStepArcmin = chooseStepArcmin(LAT_STEPS_ARCMIN, (60 * radiusDeg) / MIN_LINES_PER_RADIUS);
  const lonStepArcmin = chooseStepArcmin(
    style.lonStepsArcmin,
    (MAX_CELL_ASPECT_RATIO * latStepArcmin) / Math.cos(centerLatDeg * RAD_PER_DEG),
  );
  const latStepDeg = latStepArcmin / 60;
  const lonStepDeg = lonStepArcmin / 60;
  const labelLonDeg = (Math.floor(centerLonDeg / lonStepDeg) + 0.5) * lonStepDeg;
  const maxLabelLatDeg = 90 - 2.5 * latStepDeg;
  const labelLatDeg = clampNumber(
    (Math.floor(centerLatDeg / latStepDeg) - 0.5) * latStepDeg,
    -maxLabelLatDeg,
    maxLabelLatDeg,
  );
  const labels: LabelCandidate[] = [];
  let pathData = "";

  function addLabel(axis: string, text: string | undefined, lonDeg: number, latDeg: number): void {
    if (text === undefined) return;
    const { x, y } = window.projectCoordinates(lonDeg, latDeg);
    labels.push({ key: `${style.kind}-${axis}-${text}`, text, kind: style.kind, x, y, clearance: 0, rank: 1.5 });
  }

  for (const latArcmin of listMultiples(latStepArcmin, centerLatDeg, radiusDeg)) {
    if (Math.abs(latArcmin) >= RIGHT_ANGLE_ARCMIN) continue;
    pathData += formatParallel(window, latArcmin / 60);
    addLabel("lat", style.formatLatitude(latArcmin), labelLonDeg, latArcmin / 60);
  }
  for (const lonArcmin of listMultiples(lonStepArcmin, centerLonDeg, getLonReachDeg(window))) {
    // Only four meridians run on to the poles, where the rest would merge into a blot.
    pathData += formatMeridian(window, lonArcmin / 60, lonArcmin % RIGHT_ANGLE_ARCMIN === 0 ? 90 : 90 - latStepDeg);
    addLabel("lon", style.formatLongitude(Math.round(wrapDegrees(lonArcmin / 60) * 60)), lonArcmin / 60, labelLatDeg);
  }

  return { paths: [{ key: style.kind, pathData, stroke: style.color, strokeWidth: 0, opacity: 0.42 }], labels };
}

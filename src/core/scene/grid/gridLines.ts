import type { Frame } from "@/core/math/frames";
import { DEG_PER_RAD, RAD_PER_DEG } from "@/core/math/scalar";
import { createDirection, getSphericalAngles, type Cone, type Vector } from "@/core/math/vector";

import { formatCurve } from "../pathData";
import type { ScreenPoint, ViewProjection } from "../viewProjection";

/** The part of a spherical coordinate system that is in view. Longitudes are not wrapped. */
export interface GridWindow {
  centerLonDeg: number;
  centerLatDeg: number;
  radiusDeg: number;
  projectCoordinates(lonDeg: number, latDeg: number): ScreenPoint;
  isOnScreen: ViewProjection["isOnScreen"];
}

/** A quadratic curve follows a circle to 0.02% of its radius over this arc. */
const MAX_CURVE_ARC_DEG = 30;

export function createGridWindow<F extends Frame>(
  region: Cone<F>,
  projectDirection: (direction: Vector<F>) => ScreenPoint,
  projection: ViewProjection,
): GridWindow {
  const { lonDeg, latDeg } = getSphericalAngles(region.center);
  return {
    centerLonDeg: lonDeg,
    centerLatDeg: latDeg,
    radiusDeg: region.radiusDeg,
    projectCoordinates: (pointLonDeg, pointLatDeg) => projectDirection(createDirection(pointLonDeg, pointLatDeg)),
    isOnScreen: projection.isOnScreen,
  };
}

/** Returns how far the window extends in longitude on each side of its centre; 180 when it holds a pole. */
export function getLonReachDeg({ centerLatDeg, radiusDeg }: GridWindow): number {
  if (Math.abs(centerLatDeg) + radiusDeg >= 90) return 180;
  return Math.asin(Math.sin(radiusDeg * RAD_PER_DEG) / Math.cos(centerLatDeg * RAD_PER_DEG)) * DEG_PER_RAD;
}

function formatArc(
  window: GridWindow,
  startDeg: number,
  endDeg: number,
  getPoint: (angleDeg: number) => ScreenPoint,
): string {
  const curveCount = Math.max(3, Math.ceil((endDeg - startDeg) / MAX_CURVE_ARC_DEG));
  const stepDeg = (endDeg - startDeg) / curveCount;
  let pathData = "";
  let from = getPoint(startDeg);
  let isContinued = false;
  for (let index = 1; index <= curveCount; index++) {
    const to = getPoint(startDeg + index * stepDeg);
    const margin = 0.6 * Math.hypot(to.x - from.x, to.y - from.y);
    const isVisible = window.isOnScreen(from, margin) || window.isOnScreen(to, margin);
    if (isVisible) pathData += formatCurve(from, getPoint(startDeg + (index - 0.5) * stepDeg), to, isContinued);
    isContinued = isVisible;
    from = to;
  }
  return pathData;
}

/** Returns the visible part of the circle of constant latitude `latDeg`. */
export function formatParallel(window: GridWindow, latDeg: number): string {
  const { centerLonDeg, centerLatDeg, radiusDeg } = window;
  const cosReach =
    (Math.cos(radiusDeg * RAD_PER_DEG) - Math.sin(latDeg * RAD_PER_DEG) * Math.sin(centerLatDeg * RAD_PER_DEG)) /
    (Math.cos(latDeg * RAD_PER_DEG) * Math.cos(centerLatDeg * RAD_PER_DEG));
  if (!(cosReach < 1)) return "";
  const reachDeg = Math.acos(Math.max(-1, cosReach)) * DEG_PER_RAD;
  return formatArc(window, centerLonDeg - reachDeg, centerLonDeg + reachDeg, (lonDeg) =>
    window.projectCoordinates(lonDeg, latDeg),
  );
}

/** Returns the visible part of the line of constant longitude `lonDeg`, between latitudes ±`maxLatDeg`. */
export function formatMeridian(window: GridWindow, lonDeg: number, maxLatDeg: number): string {
  const startDeg = Math.max(-maxLatDeg, window.centerLatDeg - window.radiusDeg);
  const endDeg = Math.min(maxLatDeg, window.centerLatDeg + window.radiusDeg);
  if (startDeg >= endDeg) return "";
  // Beyond a pole only the half of the meridian next to that pole can be in view; the rest nears the view's antipode.
  const isBeyondPole = Math.cos((lonDeg - window.centerLonDeg) * RAD_PER_DEG) < 0;
  const nearStartDeg = isBeyondPole && window.centerLatDeg > 0 ? Math.max(0, startDeg) : startDeg;
  const nearEndDeg = isBeyondPole && window.centerLatDeg <= 0 ? Math.min(0, endDeg) : endDeg;
  if (isBeyondPole && getLonReachDeg(window) < 180) return "";
  return formatArc(window, nearStartDeg, nearEndDeg, (latDeg) => window.projectCoordinates(lonDeg, latDeg));
}

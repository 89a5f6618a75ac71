import { formatPolyline, formatSegment } from "./pathData";
import { getScreenDistance, type ScreenPoint, type ViewProjection } from "./viewProjection";

const ARROWHEAD_LENGTH = 7;
const ARROWHEAD_HALF_ANGLE_RAD = 0.5;

export function getViewCenter({ viewport }: ViewProjection): ScreenPoint {
  return { x: viewport.width / 2, y: viewport.height / 2 };
}

/** `angleRad` runs clockwise from the x axis. */
export function offsetPoint({ x, y }: ScreenPoint, angleRad: number, distance: number): ScreenPoint {
  return { x: x + distance * Math.cos(angleRad), y: y + distance * Math.sin(angleRad) };
}

/** An open arrow that stops `clearance` points short of both ends. It is empty when there is no room for it. */
export function formatArrow(from: ScreenPoint, to: ScreenPoint, clearance = 0): string {
  if (getScreenDistance(from, to) < 2 * clearance + ARROWHEAD_LENGTH) return "";
  const angleRad = Math.atan2(to.y - from.y, to.x - from.x);
  const tip = offsetPoint(to, angleRad, -clearance);
  const [leftBarb, rightBarb] = [-1, 1].map((side) =>
    offsetPoint(tip, angleRad + side * ARROWHEAD_HALF_ANGLE_RAD, -ARROWHEAD_LENGTH),
  );
  return formatSegment(offsetPoint(from, angleRad, clearance), tip) + formatPolyline([leftBarb, tip, rightBarb]);
}

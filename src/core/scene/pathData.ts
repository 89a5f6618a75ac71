import type { Viewport } from "./camera";
import type { ScreenPoint } from "./viewProjection";

/**
 * Path data is written as integers in a viewBox this many times the size of the viewport, because formatting and
 * parsing fractions costs more than the projection does.
 */
export const PATH_UNITS_PER_POINT = 8;

export function toPathUnits(points: number): number {
  return Math.round(points * PATH_UNITS_PER_POINT);
}

export function formatViewBox({ width, height }: Viewport): string {
  return `0 0 ${width * PATH_UNITS_PER_POINT} ${height * PATH_UNITS_PER_POINT}`;
}

function formatPoint(x: number, y: number): string {
  return Math.round(x * PATH_UNITS_PER_POINT) + " " + Math.round(y * PATH_UNITS_PER_POINT);
}

export function formatSegment(from: ScreenPoint, to: ScreenPoint): string {
  return "M" + formatPoint(from.x, from.y) + "L" + formatPoint(to.x, to.y);
}

/** A quadratic curve that passes through `middle` halfway. `isContinued` joins it to the curve before it. */
export function formatCurve(from: ScreenPoint, middle: ScreenPoint, to: ScreenPoint, isContinued: boolean): string {
  const control = formatPoint(2 * middle.x - (from.x + to.x) / 2, 2 * middle.y - (from.y + to.y) / 2);
  return (isContinued ? "" : "M" + formatPoint(from.x, from.y)) + "Q" + control + " " + formatPoint(to.x, to.y);
}

export function formatPolyline(points: readonly ScreenPoint[]): string {
  let pathData = "";
  for (let index = 0; index < points.length; index++) {
    pathData += (index === 0 ? "M" : "L") + formatPoint(points[index].x, points[index].y);
  }
  return pathData;
}

export function formatPolygon(points: readonly ScreenPoint[]): string {
  return points.length === 0 ? "" : formatPolyline(points) + "Z";
}

/** `rotationRad` turns the major axis clockwise from the x axis. */
export function formatEllipse(
  center: ScreenPoint,
  majorRadius: number,
  minorRadius: number,
  rotationRad: number,
): string {
  const offsetX = majorRadius * Math.cos(rotationRad);
  const offsetY = majorRadius * Math.sin(rotationRad);
  const start = formatPoint(center.x - offsetX, center.y - offsetY);
  const end = formatPoint(center.x + offsetX, center.y + offsetY);
  // SVG scales radii that are too small up to span the end points, which keeps the centre exact despite rounding.
  const radii = `${Math.max(1, toPathUnits(majorRadius) - 1)} ${Math.max(1, toPathUnits(minorRadius) - 1)}`;
  const arc = `A${radii} ${Math.round((rotationRad * 180) / Math.PI)} 0 1 `;
  return `M${start}${arc}${end}${arc}${start}Z`;
}

export function formatCircle(center: ScreenPoint, radius: number): string {
  return formatEllipse(center, radius, radius, 0);
}

/** Four ticks that point away from `center`, from `innerRadius` to `outerRadius`. */
export function formatCrosshair({ x, y }: ScreenPoint, innerRadius: number, outerRadius: number): string {
  const length = toPathUnits(outerRadius - innerRadius);
  return (
    `M${formatPoint(x + innerRadius, y)}h${length}M${formatPoint(x - outerRadius, y)}h${length}` +
    `M${formatPoint(x, y + innerRadius)}v${length}M${formatPoint(x, y - outerRadius)}v${length}`
  );
}

import { formatCircle, formatCurve, PATH_UNITS_PER_POINT } from "../pathData";
import type { ScreenPoint } from "../viewProjection";

// A body is drawn in disc coordinates: the origin is its centre, its limb is the unit circle, its north pole is toward
// −y, and its own east is toward +x. One transform then gives it size, roll, mirroring, flattening and refraction.

/** The radius of the limb in the path data of a shape, in layout points. It keeps rounding errors out of sight. */
const PATH_RADIUS = 512;

/** The same radius in path units. */
export const DISC_RADIUS_UNITS = PATH_RADIUS * PATH_UNITS_PER_POINT;

const DISC_CENTER: ScreenPoint = { x: 0, y: 0 };
const DISC_PATH_DATA = formatCircle(DISC_CENTER, PATH_RADIUS);

/** In the order of an SVG matrix: x′ = a·x + c·y + e and y′ = b·x + d·y + f. */
export type AffineTransform = [a: number, b: number, c: number, d: number, e: number, f: number];

export interface FillShape {
  kind: "fill";
  key: string;
  pathData: string;
  color: string;
  opacity: number;
}

/** The unlit part of a globe: translucent layers of one colour, drawn for a Sun toward +x and then rotated. */
export interface ShadeShape {
  kind: "shade";
  key: string;
  layers: readonly { pathData: string; opacity: number }[];
  color: string;
  /** Clockwise. */
  rotationRad: number;
}

/** A radial gradient that fills the circle of `extent` about the origin. */
export interface RadialShape {
  kind: "radial";
  key: string;
  extent: number;
  center: ScreenPoint;
  /** In ascending order of `radius`, which is measured from `center`. */
  stops: { radius: number; color: string; opacity: number }[];
}

/** A picture of the disc, with transparent corners. */
export interface FaceShape {
  kind: "face";
  key: string;
  imageId: string;
}

export interface MeshPiece {
  clipPathData: string;
  /** From the texture, drawn over the square that encloses the disc, to the disc. Both are in path units. */
  transform: AffineTransform;
}

/** A texture, warped onto the disc in affine pieces. */
export interface MeshShape {
  kind: "mesh";
  key: string;
  imageId: string;
  pieces: readonly MeshPiece[];
}

/** Each `key` is unique among the shapes of a body and stable between frames. */
export type DiscShape = FillShape | ShadeShape | RadialShape | FaceShape | MeshShape;

/** The drawing of one body, or of the light around it. */
export interface BodyDisc {
  /** Unique in the scene and stable between frames. */
  key: string;
  /** From disc coordinates to layout points. */
  transform: AffineTransform;
  /** In painting order. */
  shapes: DiscShape[];
}

export function applyTransform([a, b, c, d, e, f]: AffineTransform, { x, y }: ScreenPoint): ScreenPoint {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

export function createDiscFill(key: string, color: string, opacity = 1): FillShape {
  return { kind: "fill", key, pathData: DISC_PATH_DATA, color, opacity };
}

/** Returns a gradient about the origin that ends at its last stop. */
export function createCenteredGradient(key: string, stops: RadialShape["stops"]): RadialShape {
  return { kind: "radial", key, extent: stops[stops.length - 1].radius, center: DISC_CENTER, stops };
}

/** A curve in disc coordinates, from the angle `startRad` to `endRad`. */
export interface Arc {
  getPoint(angleRad: number): ScreenPoint;
  startRad: number;
  endRad: number;
}

/** Over this angle a quadratic curve stays within 0.0005 radii of an ellipse. */
const MAX_CURVE_RAD = Math.PI / 5;

/**
 * Returns the outline that joins `arcs` with straight lines. It uses quadratic curves, because an SVG arc command is
 * ill-conditioned for a nearly flat ellipse, such as the terminator at quarter phase.
 */
export function formatOutline(arcs: readonly Arc[]): string {
  let pathData = "";
  for (const { getPoint, startRad, endRad } of arcs) {
    const curveCount = Math.max(1, Math.ceil(Math.abs(endRad - startRad) / MAX_CURVE_RAD));
    const points = Array.from({ length: 2 * curveCount + 1 }, (_, index) => {
      const { x, y } = getPoint(startRad + ((endRad - startRad) * index) / (2 * curveCount));
      return { x: x * PATH_RADIUS, y: y * PATH_RADIUS };
    });
    let arcData = "";
    for (let index = 0; index < 2 * curveCount; index += 2) {
      arcData += formatCurve(points[index], points[index + 1], points[index + 2], index > 0);
    }
    pathData += pathData === "" ? arcData : arcData.replace("M", "L");
  }
  return `${pathData}Z`;
}

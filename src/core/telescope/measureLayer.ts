import { getTargetDirection } from "@/core/astro/observation";
import type { Sky, Target } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import { interpolateDirection } from "@/core/math/rotation";
import { doConesOverlap, getSeparationDeg, type Vector } from "@/core/math/vector";
import type { Viewport } from "@/core/scene/camera";
import { formatCircle, formatSegment } from "@/core/scene/pathData";
import type { SkyProjection } from "@/core/scene/skyProjection";
import type { SceneLayer } from "@/core/scene/types";

import { getPanelFovDeg } from "./fieldView";
import { createWaypointLabel, WAYPOINT_RADIUS } from "./waypoints";

/** A piece of the arc shorter than this share of the view's field is drawn straight. */
const MAX_SEGMENT_FIELDS = 0.05;

/** Bisects the great-circle arc and keeps only the pieces in view, so the cost is the same at every zoom. */
function formatArc(from: Vector<"j2000">, to: Vector<"j2000">, projection: SkyProjection): string {
  const lengthDeg = getSeparationDeg(from, to);
  const center = interpolateDirection(from, to, 0.5);
  if (!doConesOverlap({ center, radiusDeg: lengthDeg / 2 }, projection.region)) return "";
  if (lengthDeg < MAX_SEGMENT_FIELDS * projection.camera.fovDeg) {
    return formatSegment(projection.projectJ2000(from), projection.projectJ2000(to));
  }
  return formatArc(from, center, projection) + formatArc(center, to, projection);
}

/** Rings and names `ends`, and joins them when there are two. */
export function createMeasureLayer(ends: readonly SkyObject[]): SceneLayer {
  return (context) => {
    const { projection, palette, sky } = context;
    const directions = ends.map(({ target }) => getTargetDirection(target, sky));
    const points = directions.map(projection.projectJ2000);
    const rings = points.map((point) => formatCircle(point, WAYPOINT_RADIUS)).join("");
    const arc = directions.length === 2 ? formatArc(directions[0], directions[1], projection) : "";
    return {
      paths: [{ key: "measureLine", pathData: rings + arc, stroke: palette.labels.body, strokeWidth: 1.25 }],
      labels: ends.map((object, index) => createWaypointLabel(object, points, index, context)),
    };
  };
}

/** Frames both of `ends`, with room for their names. */
export function getMeasureView(
  ends: readonly [SkyObject, SkyObject],
  sky: Sky,
  viewport: Viewport,
): { target: Target; fovDeg: number } {
  const [from, to] = ends.map(({ target }) => getTargetDirection(target, sky));
  return {
    target: { kind: "fixed", direction: interpolateDirection(from, to, 0.5) },
    fovDeg: getPanelFovDeg(1.3 * getSeparationDeg(from, to), viewport),
  };
}

import { getTargetDirection } from "@/core/astro/observation";
import type { Sky, Target } from "@/core/astro/types";
import { interpolateDirection } from "@/core/math/rotation";
import { getSeparationDeg } from "@/core/math/vector";
import { isPointInRect } from "@/core/scene/labels/placeLabels";
import { formatArrow } from "@/core/scene/overlayShapes";
import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings } from "@/core/records/displaySettings";
import type { Viewport } from "@/core/scene/camera";
import { formatCircle } from "@/core/scene/pathData";
import type { SceneLayer } from "@/core/scene/types";
import { getPanelFovDeg, INSTRUMENT_VIEW_SETTINGS } from "@/core/telescope/fieldView";
import { createWaypointLabel, WAYPOINT_RADIUS } from "@/core/telescope/waypoints";

import type { HopRoute } from "./planStarHop";

/** Wide enough to recognise the constellation of the start. */
const OVERVIEW_SPAN_DEG = 22;
const ARROW_CLEARANCE = WAYPOINT_RADIUS + 4;

export const OVERVIEW_SETTINGS: Partial<DisplaySettings> = {
  showLines: true,
  showArtwork: false,
  limitingMag: DEFAULT_DISPLAY_SETTINGS.limitingMag,
};

/** At the zoom of a hop this limit rises to about 9, which is what a finder shows. */
export const FINDER_VIEW_SETTINGS: Partial<DisplaySettings> = {
  ...INSTRUMENT_VIEW_SETTINGS,
  limitingMag: 6,
  realisticSky: false,
};

/** Frames the whole route around its start at step 0, and one hop with the finder's field at any other. */
export function getHopView(
  route: HopRoute,
  stepIndex: number,
  { sky, fieldDeg, viewport }: { sky: Sky; fieldDeg: number; viewport: Viewport },
): { target: Target; fovDeg: number } {
  const directions = route.map(({ target }) => getTargetDirection(target, sky));
  if (stepIndex === 0) {
    const reachDeg = Math.max(...directions.map((direction) => getSeparationDeg(directions[0], direction)));
    return {
      target: route[0].target,
      fovDeg: getPanelFovDeg(Math.max(OVERVIEW_SPAN_DEG, 2 * reachDeg + fieldDeg), viewport),
    };
  }
  const [from, to] = directions.slice(stepIndex - 1);
  // The view is centred a quarter of the hop short of `to`, which balances the field's circle against `from`.
  const hopDeg = getSeparationDeg(from, to);
  return {
    target: { kind: "fixed", direction: interpolateDirection(from, to, 0.75) },
    fovDeg: getPanelFovDeg(1.05 * fieldDeg + hopDeg / 2, viewport),
  };
}

/** Draws `route`, with the hop to `route[stepIndex]` emphasised and the finder's field around that object. */
export function createHopLayer(route: HopRoute, stepIndex: number, fieldDeg: number): SceneLayer {
  return (context) => {
    const { projection, palette } = context;
    const points = route.map(({ target }) => projection.projectTarget(target));
    const fieldRadius = (fieldDeg / 2) * points[stepIndex].pointsPerDeg;
    // Near the antipode of the view the projection diverges, and a short hop could cross the screen.
    if (!points.some((point) => projection.isOnScreen(point, fieldDeg * projection.pointsPerDeg))) return {};

    const arrows = points.slice(1).map((point, index) => formatArrow(points[index], point, ARROW_CLEARANCE));
    const rings = points.map((point) => formatCircle(point, WAYPOINT_RADIUS));
    const labelledIndexes = [...new Set([stepIndex, Math.max(0, stepIndex - 1), route.length - 1])];
    const stroke = palette.annotation;
    return {
      paths: [
        {
          key: "hopField",
          pathData: formatCircle(points[stepIndex], fieldRadius),
          stroke,
          strokeWidth: 1,
          opacity: 0.5,
        },
        { key: "hopRoute", pathData: [...arrows, ...rings].join(""), stroke, strokeWidth: 1, opacity: 0.6 },
        {
          key: "hopStep",
          pathData: rings[stepIndex] + (arrows[stepIndex - 1] ?? ""),
          stroke,
          strokeWidth: 2,
          lineCap: "round",
        },
      ],
      labels: labelledIndexes.map((index) => createWaypointLabel(route[index], points, index, context)),
      coversRect: (rect) => points.some((point) => isPointInRect(point, rect, WAYPOINT_RADIUS)),
    };
  };
}

import type { SkyObject } from "@/core/catalog/types";
import { clampNumber } from "@/core/math/scalar";
import { estimateLabelSize } from "@/core/scene/labels/labelStyles";
import type { LabelCandidate, SceneContext } from "@/core/scene/types";
import type { ScreenPoint } from "@/core/scene/viewProjection";

/** The radius of the ring around an object on a route or at the end of a measurement, in layout points. */
export const WAYPOINT_RADIUS = 9;

const VIEWPORT_MARGIN = 8;

/** Names the object at `points[index]`, on a side that the line through `points` leaves free. */
export function createWaypointLabel(
  { id, name }: SkyObject,
  points: readonly ScreenPoint[],
  index: number,
  { projection, settings }: SceneContext,
): LabelCandidate {
  const { x, y } = points[index];
  const label: LabelCandidate = {
    key: id,
    objectId: id,
    text: name,
    kind: "annotation",
    x,
    y,
    clearance: WAYPOINT_RADIUS + 1,
    rank: -50,
  };
  const previous = points[index - 1] ?? label;
  const next = points[index + 1] ?? label;
  const isLineSteep = Math.abs(next.y - previous.y) >= Math.abs(next.x - previous.x);
  if (isLineSteep || !projection.isOnScreen(label)) return label;

  const { width, height } = estimateLabelSize(name, label.kind, settings.labelSize);
  const minX = width / 2 + VIEWPORT_MARGIN;
  const verticalSign = previous.y + next.y > 2 * y ? -1 : 1;
  return {
    ...label,
    x: clampNumber(x, minX, projection.viewport.width - minX),
    y: y + verticalSign * (label.clearance + height / 2 + 3),
    clearance: 0,
  };
}

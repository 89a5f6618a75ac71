import type { DisplaySettings } from "@/core/records/displaySettings";

import type { Viewport } from "../camera";
import type { LabelCandidate, LayerContent } from "../types";
import type { ScreenPoint } from "../viewProjection";
import { estimateLabelSize, type LabelKind, type LabelSize } from "./labelStyles";

export interface ScreenRect {
  left: number;
  top: number;
  width: number;
  height: number;
}

type LabelSide = "center" | "right" | "left" | "below" | "above";

export interface PlacedLabel extends ScreenRect {
  key: string;
  text: string;
  kind: LabelKind;
  size: LabelSize;
  side: LabelSide;
  objectId: string | undefined;
}

export interface LabelConstraints {
  viewport: Viewport;
  coveredRects: readonly ScreenRect[];
  overlays: readonly LayerContent[];
  /** Bright objects that a label must not cover. */
  obstacles: readonly ScreenPoint[];
  previousLabels: readonly PlacedLabel[];
  settings: Pick<DisplaySettings, "labelDensity" | "labelSize">;
}

const POINT_SIDES: readonly LabelSide[] = ["right", "left", "below", "above"];
const AREA_SIDES: readonly LabelSide[] = ["center", "below", "above", "right", "left"];

/** The screen area, in square points, that each label needs at each density. */
const AREA_PER_LABEL: Record<DisplaySettings["labelDensity"], number> = { low: 13_000, medium: 8000, high: 4500 };

// Hysteresis against flicker: a label that is already showing outranks similar ones and needs less room than a new one.
const SHOWN_RANK_BONUS = 2;
const SHOWN_PADDING = 1;
const NEW_PADDING = 6;

/** Whether the rectangles come within `padding` of each other. */
export function doRectsOverlap(a: ScreenRect, b: ScreenRect, padding = 0): boolean {
  return (
    a.top < b.top + b.height + padding &&
    b.top < a.top + a.height + padding &&
    a.left < b.left + b.width + padding &&
    b.left < a.left + a.width + padding
  );
}

export function isPointInRect({ x, y }: ScreenPoint, rect: ScreenRect, padding: number): boolean {
  return (
    y > rect.top - padding &&
    y < rect.top + rect.height + padding &&
    x > rect.left - padding &&
    x < rect.left + rect.width + padding
  );
}

function isRectInside(inner: ScreenRect, outer: ScreenRect, padding: number): boolean {
  return (
    inner.left >= outer.left + padding &&
    inner.top >= outer.top + padding &&
    inner.left + inner.width <= outer.left + outer.width - padding &&
    inner.top + inner.height <= outer.top + outer.height - padding
  );
}

function getLabelRect({ x, y, clearance }: LabelCandidate, side: LabelSide, width: number, height: number): ScreenRect {
  const gap = clearance + 3;
  let left = x - width / 2;
  let top = y - height / 2;
  if (side === "right") left = x + gap;
  if (side === "left") left = x - gap - width;
  if (side === "below") top = y + gap;
  if (side === "above") top = y - gap - height;
  return { left, top, width, height };
}

/** Places labels in order of rank. A label with no free position is dropped, never overlapped. */
export function placeLabels(candidates: readonly LabelCandidate[], constraints: LabelConstraints): PlacedLabel[] {
  const { viewport, coveredRects, overlays, obstacles, previousLabels, settings } = constraints;
  const bounds = { left: 0, top: 0, width: viewport.width, height: viewport.height };
  const size = settings.labelSize;
  const maxLabelCount = (bounds.width * bounds.height) / AREA_PER_LABEL[settings.labelDensity];
  const previousByKey = new Map(previousLabels.map((label) => [label.key, label]));
  const placedLabels: PlacedLabel[] = [];

  function isRectFree(rect: ScreenRect, padding: number): boolean {
    if (!isRectInside(rect, bounds, padding)) return false;
    if (coveredRects.some((coveredRect) => doRectsOverlap(rect, coveredRect, padding))) return false;
    for (let index = 0; index < placedLabels.length; index++)
      if (doRectsOverlap(rect, placedLabels[index], padding)) return false;
    for (let index = 0; index < obstacles.length; index++)
      if (isPointInRect(obstacles[index], rect, padding)) return false;
    return !overlays.some((overlay) => overlay.coversRect?.(rect));
  }

  function placeLabel(candidate: LabelCandidate, previous: PlacedLabel | undefined): void {
    const { key, text, kind, objectId } = candidate;
    const { width, height } =
      previous?.text === text && previous.size === size ? previous : estimateLabelSize(text, kind, size);
    const sides = candidate.clearance === 0 ? AREA_SIDES : POINT_SIDES;
    for (const side of previous && sides.includes(previous.side) ? [previous.side, ...sides] : sides) {
      const rect = getLabelRect(candidate, side, width, height);
      if (!isRectFree(rect, side === previous?.side ? SHOWN_PADDING : NEW_PADDING)) continue;
      placedLabels.push({ key, text, kind, size, side, objectId, left: rect.left, top: rect.top, width, height });
      return;
    }
  }

  const queue = candidates.map((candidate) => {
    const sameKeyLabel = previousByKey.get(candidate.key);
    const previous = sameKeyLabel?.kind === candidate.kind ? sameKeyLabel : undefined;
    return { candidate, previous, rank: candidate.rank - (previous ? SHOWN_RANK_BONUS : 0) };
  });
  for (const { candidate, previous } of queue.sort((a, b) => a.rank - b.rank)) {
    if (placedLabels.length >= maxLabelCount) break;
    placeLabel(candidate, previous);
  }
  // A stable order spares React from moving nodes between frames.
  return placedLabels.sort((a, b) => (a.key < b.key ? -1 : 1));
}

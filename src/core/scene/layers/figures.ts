import { hasFigure } from "@/core/catalog/hasFigure";
import type { Asterism, Constellation, Figure } from "@/core/catalog/types";
import { getRampFraction, interpolateNumber } from "@/core/math/scalar";

import { getZoomFactor } from "../camera";
import { DENSITY_OFFSETS_MAG } from "../labels/labelStyles";
import { formatSegment } from "../pathData";
import type { LabelCandidate, LayerContent, SceneContext } from "../types";

/** Lines stop this many points short of their stars. */
const LINE_GAP = 4.5;
/** That of the fastest star in any figure. */
const MAX_PROPER_MOTION_DEG_PER_YEAR = 4.1 / 3600;

function formatFigure({ vertices, segments }: Figure, { projection, sky }: SceneContext): string {
  const { width, height } = projection.viewport;
  const showsProperMotion =
    Math.abs(sky.yearsSinceJ2000) * MAX_PROPER_MOTION_DEG_PER_YEAR * projection.pointsPerDeg > 1;
  const points = vertices.map((vertex) =>
    showsProperMotion ? projection.projectTarget(vertex) : projection.projectJ2000(vertex.direction),
  );
  let pathData = "";
  for (let index = 0; index < segments.length; index++) {
    const from = points[segments[index][0]];
    const to = points[segments[index][1]];
    const isOffScreen =
      (from.x < 0 && to.x < 0) ||
      (from.x > width && to.x > width) ||
      (from.y < 0 && to.y < 0) ||
      (from.y > height && to.y > height);
    if (isOffScreen) continue;
    const deltaX = to.x - from.x;
    const deltaY = to.y - from.y;
    const gapFraction = LINE_GAP / Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    if (gapFraction >= 0.5) continue;
    const gapX = deltaX * gapFraction;
    const gapY = deltaY * gapFraction;
    pathData += formatSegment({ x: from.x + gapX, y: from.y + gapY }, { x: to.x - gapX, y: to.y - gapY });
  }
  return pathData;
}

function getFigureLabels(
  object: Constellation | Asterism,
  { projection, settings, selectedObject }: SceneContext,
): LabelCandidate[] {
  const maxRank =
    2.2 + DENSITY_OFFSETS_MAG[settings.labelDensity] + 1.3 * Math.log2(getZoomFactor(projection.camera.fovDeg));
  const isSelected = object.id === selectedObject?.id;
  if (object.rank > maxRank && !isSelected) return [];
  return object.figure.labels.map(({ text, direction }, index) => {
    const { x, y } = projection.projectJ2000(direction);
    return {
      key: `${object.id}-${index}`,
      objectId: object.id,
      text,
      kind: object.type,
      x,
      y,
      clearance: 0,
      rank: isSelected ? -10 : 0.8 + object.rank,
    };
  });
}

function buildFigures(
  key: string,
  objects: readonly (Constellation | Asterism)[],
  lineColor: string | null,
  context: SceneContext,
): LayerContent {
  const { projection } = context;
  const visibleObjects = objects.filter((object) => projection.isConeVisible(object.figure.bounds));
  const labels = visibleObjects.flatMap((object) => getFigureLabels(object, context));
  if (lineColor === null) return { labels };
  const pathData = visibleObjects.map((object) => formatFigure(object.figure, context)).join("");
  // In a telescopic field a line no longer outlines anything, so it recedes.
  const opacity = interpolateNumber(0.3, 0.8, getRampFraction(projection.camera.fovDeg, 5, 25));
  return { labels, paths: [{ key, pathData, stroke: lineColor, strokeWidth: 0.5, opacity }] };
}

export function buildConstellations(context: SceneContext): LayerContent {
  const { catalog, settings, palette } = context;
  return buildFigures(
    "constellations",
    catalog.constellations,
    settings.showLines ? palette.figureLine : null,
    context,
  );
}

export function buildAsterisms(context: SceneContext): LayerContent {
  if (!context.settings.showAsterisms) return {};
  return buildFigures("asterisms", context.catalog.getAsterisms(), context.palette.asterismLine, context);
}

export function buildSelectedFigure(context: SceneContext): LayerContent {
  const { selectedObject, palette } = context;
  if (!selectedObject || !hasFigure(selectedObject)) return {};
  const pathData = formatFigure(selectedObject.figure, context);
  return {
    paths: [{ key: "selectedFigure", pathData, stroke: palette.annotation, strokeWidth: 1.4, lineCap: "round" }],
  };
}

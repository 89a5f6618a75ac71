import { memoizeByNumber } from "@/core/astro/interpolation";
import { getDotProduct } from "@/core/math/vector";
import { offsetPoint } from "@/core/scene/overlayShapes";
import { formatSegment } from "@/core/scene/pathData";
import type { LayerContent, SceneContext } from "@/core/scene/types";
import type { ScreenPoint } from "@/core/scene/viewProjection";
import { MS_PER_HOUR } from "@/core/time/units";

import { getShowersNearPeak } from "./meteorRadiants";

/** A radiant drifts by at most 0.06° in this time. */
const UPDATE_STEP_MS = MS_PER_HOUR;

const RAY_COUNT = 8;
const RAY_RADII = { inner: 5, shortOuter: 11, longOuter: 16 };

const getShowersAtStep = memoizeByNumber((stepIndex) => getShowersNearPeak(stepIndex * UPDATE_STEP_MS));

function formatRays(center: ScreenPoint): string {
  let pathData = "";
  for (let index = 0; index < RAY_COUNT; index++) {
    const angleRad = (2 * Math.PI * index) / RAY_COUNT;
    const outerRadius = index % 2 === 0 ? RAY_RADII.shortOuter : RAY_RADII.longOuter;
    pathData += formatSegment(
      offsetPoint(center, angleRad, RAY_RADII.inner),
      offsetPoint(center, angleRad, outerRadius),
    );
  }
  return pathData;
}

/** Marks and names the radiant of each meteor shower that is near its peak. */
export function buildMeteorRadiants({ sky, projection, palette, groundOpacity }: SceneContext): LayerContent {
  const zenith = sky.j2000ToHorizon[2];
  const markers = getShowersAtStep(Math.round(sky.utcMs / UPDATE_STEP_MS))
    .filter(({ radiant }) => groundOpacity < 1 || getDotProduct(zenith, radiant.direction) > 0)
    .map(({ shower, radiant }) => ({ shower, point: projection.projectTarget(radiant) }))
    .filter(({ point }) => projection.isOnScreen(point, RAY_RADII.longOuter));
  if (markers.length === 0) return {};

  const pathData = markers.map(({ point }) => formatRays(point)).join("");
  return {
    paths: [{ key: "meteorRadiants", pathData, stroke: palette.annotation, strokeWidth: 1.25, lineCap: "round" }],
    labels: markers.map(({ shower, point }) => ({
      key: `radiant-${shower.id}`,
      text: `${shower.name} meteor shower`,
      kind: "annotation",
      x: point.x,
      y: point.y,
      clearance: RAY_RADII.longOuter,
      rank: -2,
    })),
  };
}

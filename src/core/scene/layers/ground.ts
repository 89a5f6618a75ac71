import { getCompassPoint } from "@/core/format/formatDirection";
import { getRampFraction, interpolateNumber, RAD_PER_DEG } from "@/core/math/scalar";
import { createHorizonDirection } from "@/core/math/vector";

import type { Camera } from "../camera";
import { interpolateColor } from "../color";
import { formatParallel } from "../grid/gridLines";
import { getLevelPoint } from "../horizonGeometry";
import { formatPolygon } from "../pathData";
import type { AtmosphereColors } from "../scenePalette";
import type { SkyProjection } from "../skyProjection";
import type { LabelCandidate, LayerContent, SceneContext } from "../types";
import type { ScreenPoint } from "../viewProjection";
import { createHorizonWindow } from "./guides";

const TRANSLUCENT_OPACITY = 0.5;
const MAX_RIDGE_ALT_DEG = 2.6;
const COMPASS_AZIMUTHS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

/** Returns a decorative ridge: one altitude for each degree of azimuth. It is the same at every site. */
function createRidge(maxAltDeg: number, phase: number): Float64Array {
  return Float64Array.from({ length: 360 }, (_, azDeg) => {
    const azRad = azDeg * RAD_PER_DEG;
    const ranges = 0.6 + 0.25 * Math.sin(3 * azRad + phase) + 0.15 * Math.sin(7 * azRad + 2 * phase);
    const peaks =
      1 -
      0.5 * Math.abs(Math.sin(8 * azRad + 3 * phase)) -
      0.22 * Math.abs(Math.sin(19 * azRad + phase)) -
      0.1 * Math.abs(Math.sin(47 * azRad));
    return maxAltDeg * ranges * peaks;
  });
}

const HORIZON_DIRECTIONS = Array.from({ length: 360 }, (_, azDeg) => createHorizonDirection(azDeg, 0));
const FAR_RIDGE = createRidge(MAX_RIDGE_ALT_DEG, 0.9);
const NEAR_RIDGE = createRidge(1.4, 3.7);

/** The ground turns translucent when the centre of the view or the selected object is under it. */
export function getGroundOpacity({ altDeg, fovDeg }: Camera, selectionAltDeg: number | undefined): number {
  if (selectionAltDeg !== undefined && selectionAltDeg < MAX_RIDGE_ALT_DEG * getRidgeScale(fovDeg))
    return TRANSLUCENT_OPACITY;
  return interpolateNumber(1, TRANSLUCENT_OPACITY, getRampFraction(altDeg, 0, -fovDeg / 10));
}

/** The ridges flatten as the view narrows, so that a close-up shows objects rise and set on the true horizon. */
function getRidgeScale(fovDeg: number): number {
  return getRampFraction(fovDeg, 8, 80);
}

function projectRidge(ridge: Float64Array, projection: SkyProjection): ScreenPoint[] {
  const { camera, horizonRegion } = projection;
  const reachDeg = Math.min(88, 1.1 * horizonRegion.radiusDeg);
  const heightScale = getRidgeScale(camera.fovDeg) * RAD_PER_DEG;
  const points: ScreenPoint[] = [];
  const lastAzDeg = Math.ceil(camera.azDeg + reachDeg);
  for (let azDeg = Math.floor(camera.azDeg - reachDeg); ;) {
    const azIndex = (azDeg + 360) % 360;
    const foot = HORIZON_DIRECTIONS[azIndex];
    const point = projection.projectHorizon([foot[0], foot[1], ridge[azIndex] * heightScale]);
    points.push(point);
    if (azDeg >= lastAzDeg) return points;
    // The outline needs no detail where it is far off screen.
    azDeg += projection.isOnScreen(point, 9 * point.pointsPerDeg) ? 1 : 8;
  }
}

/** Returns the polygon from a ridge's outline down past the edge of the viewport. */
function formatGround(outline: readonly ScreenPoint[], projection: SkyProjection): string {
  const { width, height } = projection.viewport;
  const far = 4 * Math.max(width, height, projection.pointsPerDeg);
  const topEdge =
    outline.length > 0 ? outline : [getLevelPoint(projection, -far, far), getLevelPoint(projection, far, far)];
  return formatPolygon([getLevelPoint(projection, -far, -far), ...topEdge, getLevelPoint(projection, far, -far)]);
}

function getCompassLabels(projection: SkyProjection): LabelCandidate[] {
  return COMPASS_AZIMUTHS_DEG.map((azDeg) => {
    const { x, y } = projection.projectHorizon(createHorizonDirection(azDeg, -15 / projection.pointsPerDeg));
    const kind = azDeg % 90 === 0 ? "compass" : "annotation";
    return { key: `compass-${azDeg}`, text: getCompassPoint(azDeg), kind, x, y, clearance: 0, rank: -40 };
  });
}

export function buildGround(
  { settings, projection, palette, groundOpacity }: SceneContext,
  colors: AtmosphereColors,
): LayerContent {
  const { camera, horizonRegion } = projection;
  const isAboveHorizon = camera.altDeg - horizonRegion.radiusDeg > MAX_RIDGE_ALT_DEG * getRidgeScale(camera.fovDeg);
  if (isAboveHorizon || !(settings.showGround || settings.altAzGrid)) return {};
  const labels = getCompassLabels(projection);
  if (!settings.showGround) return { labels };

  const isBelowHorizon = camera.altDeg + horizonRegion.radiusDeg < 0;
  const nearOutline = isBelowHorizon ? [] : projectRidge(NEAR_RIDGE, projection);
  const farOutline = isBelowHorizon ? [] : projectRidge(FAR_RIDGE, projection);
  const farColor = interpolateColor(colors.ground, colors.horizon, 0.3);
  return {
    labels,
    paths: [
      {
        key: "farRidge",
        pathData: formatPolygon([...nearOutline, ...farOutline.reverse()]),
        fill: farColor,
        opacity: groundOpacity,
      },
      { key: "ground", pathData: formatGround(nearOutline, projection), fill: colors.ground, opacity: groundOpacity },
      {
        key: "horizon",
        pathData: formatParallel(createHorizonWindow(projection), 0),
        stroke: palette.annotation,
        strokeWidth: 0.5,
        opacity: 0.7,
      },
    ],
  };
}

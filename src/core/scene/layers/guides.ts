import { ECLIPTIC_TO_J2000 } from "@/core/astro/ephemeris";
import type { Frame } from "@/core/math/frames";
import { applyRotation, invertRotation, type Rotation } from "@/core/math/rotation";
import { wrapDegrees } from "@/core/math/scalar";

import { buildGrid } from "../grid/buildGrid";
import { createGridWindow, formatMeridian, formatParallel, type GridWindow } from "../grid/gridLines";
import type { SkyProjection } from "../skyProjection";
import type { LayerContent, SceneContext } from "../types";

const CARDINAL_LETTERS = ["N", "E", "S", "W"];
/** In the horizon frame, longitude runs from east toward north. */
const NORTH_LON_DEG = 90;
const SOUTH_LON_DEG = 270;

function formatDegrees(arcmin: number): string {
  const size = Math.abs(arcmin);
  return `${arcmin < 0 ? "−" : ""}${Math.floor(size / 60)}°${size % 60 === 0 ? "" : `${size % 60}′`}`;
}

function formatAzimuth(lonArcmin: number): string {
  const azArcmin = Math.round(wrapDegrees(NORTH_LON_DEG - lonArcmin / 60) * 60);
  return CARDINAL_LETTERS[azArcmin / (90 * 60)] ?? formatDegrees(azArcmin);
}

function formatRightAscension(lonArcmin: number): string {
  const totalSeconds = lonArcmin * 4;
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  return `${Math.floor(totalSeconds / 3600)}h${minutes + seconds === 0 ? "" : ` ${minutes}m`}${seconds === 0 ? "" : ` ${seconds}s`}`;
}

export function createHorizonWindow(projection: SkyProjection): GridWindow {
  return createGridWindow(projection.horizonRegion, projection.projectHorizon, projection);
}

function createCelestialWindow<F extends Frame>(
  fromJ2000: Rotation<"j2000", F>,
  projection: SkyProjection,
): GridWindow {
  const toJ2000 = invertRotation(fromJ2000);
  const region = { center: applyRotation(fromJ2000, projection.region.center), radiusDeg: projection.region.radiusDeg };
  return createGridWindow<F>(
    region,
    (direction) => projection.projectJ2000(applyRotation(toJ2000, direction)),
    projection,
  );
}

export function buildHorizontalGrid({ settings, projection, palette }: SceneContext): LayerContent {
  if (!settings.altAzGrid) return {};
  return buildGrid(createHorizonWindow(projection), {
    kind: "horizontalGrid",
    color: palette.horizontalGrid,
    lonStepsArcmin: [900, 300, 120, 60, 30, 10, 5, 2],
    formatLongitude: formatAzimuth,
    formatLatitude: formatDegrees,
  });
}

/** The grid is of date, so that the sky turns about its pole. */
export function buildEquatorialGrid({ settings, sky, projection, palette }: SceneContext): LayerContent {
  if (!settings.eqGrid) return {};
  return buildGrid(createCelestialWindow(sky.j2000ToOfDate, projection), {
    kind: "equatorialGrid",
    color: palette.equatorialGrid,
    lonStepsArcmin: [900, 450, 150, 75, 30, 15, 5],
    formatLongitude: formatRightAscension,
    formatLatitude: (arcmin) => (arcmin > 0 ? "+" : "") + formatDegrees(arcmin),
  });
}

export function buildEcliptic({ settings, projection, palette }: SceneContext): LayerContent {
  if (!settings.showEcliptic) return {};
  const window = createCelestialWindow(invertRotation(ECLIPTIC_TO_J2000), projection);
  const { x, y } = window.projectCoordinates(window.centerLonDeg + window.radiusDeg / 5, 0);
  return {
    paths: [
      {
        key: "ecliptic",
        pathData: formatParallel(window, 0),
        stroke: palette.ecliptic,
        strokeWidth: 0.5,
        dashLength: 6,
      },
    ],
    labels: [{ key: "ecliptic", text: "Ecliptic", kind: "annotation", x, y, clearance: 4, rank: 2 }],
  };
}

export function buildMeridian({ settings, projection, palette }: SceneContext): LayerContent {
  if (!settings.showMeridian) return {};
  const window = createHorizonWindow(projection);
  const pathData = formatMeridian(window, NORTH_LON_DEG, 90) + formatMeridian(window, SOUTH_LON_DEG, 90);
  const nearLonDeg = window.centerLonDeg < 180 ? NORTH_LON_DEG : SOUTH_LON_DEG;
  const { x, y } = window.projectCoordinates(nearLonDeg, window.centerLatDeg + window.radiusDeg / 3);
  return {
    paths: [{ key: "meridian", pathData, stroke: palette.horizontalGrid, strokeWidth: 0.5, dashLength: 6 }],
    labels: [{ key: "meridian", text: "Meridian", kind: "horizontalGrid", x, y, clearance: 4, rank: 2 }],
  };
}

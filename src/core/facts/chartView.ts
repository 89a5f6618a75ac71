import { ARTWORK_FIGURES } from "@assets/artwork/figures";

import { getTargetDirection } from "@/core/astro/observation";
import type { Sky } from "@/core/astro/types";
import { hasFigure } from "@/core/catalog/hasFigure";
import type { Asterism, Constellation, SkyObject } from "@/core/catalog/types";
import { clampNumber } from "@/core/math/scalar";
import type { Vector } from "@/core/math/vector";
import { MAX_FOV_DEG } from "@/core/scene/camera";
import { getFramingFovDeg } from "@/core/scene/framing";
import type { ArtworkStyle } from "@/core/scene/patches/artworkRecord";
import { createPatchPlane, getPlaneDirection } from "@/core/scene/patches/patchPlane";

import { getFigureFrame } from "./figureOutline";

interface ChartView {
  center: Vector<"j2000">;
  /** The angle that the width of the chart spans. */
  fovDeg: number;
}

/** Width over height. */
export const CHART_ASPECT_RATIO = 5 / 4;

/** Leaves room round the lines of a figure for its labels. */
const LINES_MARGIN_FACTOR = 1.35;
const ARTWORK_MARGIN_FACTOR = 1.15;
/** Artwork fades in a narrower field. */
const MIN_CONSTELLATION_FOV_DEG = 30;
const MAX_POINT_FOV_DEG = 30;
/** About the field of a finderscope. */
const FINDER_FOV_DEG = 6;

/** Returns the midpoints of the artwork's edges, or nothing if it is shared or too large for one image. */
function listArtworkEdges({ abbreviation }: Constellation, artworkStyle: ArtworkStyle): Vector<"j2000">[] {
  const artwork = ARTWORK_FIGURES.find(
    ({ constellations, styles }) => constellations.includes(abbreviation) && styles.includes(artworkStyle),
  );
  if (artwork?.constellations.length !== 1 || artwork.patches.length !== 1) return [];
  const plane = createPatchPlane(artwork.patches[0]);
  return [-plane.halfSide, plane.halfSide].flatMap((offset) => [
    getPlaneDirection(plane, offset, 0),
    getPlaneDirection(plane, 0, offset),
  ]);
}

function getFigureView(object: Constellation | Asterism, artworkStyle: ArtworkStyle): ChartView {
  const artworkEdges = object.type === "constellation" ? listArtworkEdges(object, artworkStyle) : [];
  const { center, widthDeg, heightDeg } = getFigureFrame(object.figure, artworkEdges);
  const marginFactor = artworkEdges.length > 0 ? ARTWORK_MARGIN_FACTOR : LINES_MARGIN_FACTOR;
  const fovDeg = marginFactor * Math.max(widthDeg, heightDeg * CHART_ASPECT_RATIO);
  const minFovDeg = object.type === "constellation" ? MIN_CONSTELLATION_FOV_DEG : FINDER_FOV_DEG;
  return { center, fovDeg: clampNumber(fovDeg, minFovDeg, MAX_FOV_DEG) };
}

/** Returns the part of the sky that the finder chart of `object` shows. */
export function getChartView(object: SkyObject, sky: Sky, artworkStyle: ArtworkStyle): ChartView {
  if (hasFigure(object)) return getFigureView(object, artworkStyle);
  const minFovDeg = object.type === "deepSky" ? FINDER_FOV_DEG : 0;
  return {
    center: getTargetDirection(object.target, sky),
    fovDeg: clampNumber(getFramingFovDeg(object, sky), minFovDeg, MAX_POINT_FOV_DEG),
  };
}

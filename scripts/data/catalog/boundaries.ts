import { getJ2000ToOfDate } from "@/core/astro/earthOrientation";
import { createAstroTime } from "@/core/astro/timeScales";
import type { Boundary } from "@/core/catalog/types";
import { applyRotation, invertRotation } from "@/core/math/rotation";
import { interpolateNumber, wrapSignedDegrees } from "@/core/math/scalar";
import { createDirection, getSphericalAngles } from "@/core/math/vector";

import type { BuildContext } from "../buildContext";
import { getEnclosingCone } from "./geometry";
import { readD3Features, type Feature, type LonLat } from "./sources/textSources";

type B1875Position = ReturnType<typeof getSphericalAngles>;

const MAX_STEP_DEG = 2.5;
const ALIGNMENT_TOLERANCE_DEG = 0.05;
const J2000_TO_B1875 = getJ2000ToOfDate(createAstroTime(Date.UTC(1875, 0, 1)));

/** The IAU's edges follow the meridians and parallels of B1875. */
function isEdgeAligned(a: B1875Position, b: B1875Position): boolean {
  const lonSpanDeg = Math.abs(wrapSignedDegrees(a.lonDeg - b.lonDeg));
  return Math.min(lonSpanDeg, Math.abs(a.latDeg - b.latDeg)) < ALIGNMENT_TOLERANCE_DEG;
}

/** Omits the points with which the source approximates the border of Cepheus and Ursa Minor near the pole. */
function getTrueCorners(polyline: LonLat[]): B1875Position[] {
  return polyline
    .map((position) => getSphericalAngles(applyRotation(J2000_TO_B1875, createDirection(...position))))
    .filter((corner, index, corners) =>
      [corners[index - 1], corners[index + 1]].some((neighbor) => !neighbor || isEdgeAligned(corner, neighbor)),
    );
}

/** Returns the positions after `from` up to `to`. */
function subdivideEdge(from: B1875Position, to: B1875Position): B1875Position[] {
  const lonSpanDeg = wrapSignedDegrees(to.lonDeg - from.lonDeg);
  const stepCount = Math.ceil(Math.hypot(lonSpanDeg, to.latDeg - from.latDeg) / MAX_STEP_DEG);
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const fraction = (stepIndex + 1) / stepCount;
    return { lonDeg: from.lonDeg + lonSpanDeg * fraction, latDeg: interpolateNumber(from.latDeg, to.latDeg, fraction) };
  });
}

export function readBoundaries(context: BuildContext): Boundary[] {
  return readD3Features<Feature<undefined, object, LonLat[][]>>(context, "constellations.borders.json")
    .flatMap(({ geometry }) => geometry.coordinates)
    .map((polyline) => {
      const points = getTrueCorners(polyline)
        .flatMap((corner, index, corners) => (index === 0 ? [corner] : subdivideEdge(corners[index - 1], corner)))
        .map(({ lonDeg, latDeg }) => applyRotation(invertRotation(J2000_TO_B1875), createDirection(lonDeg, latDeg)));
      return { bounds: getEnclosingCone(points), points };
    });
}

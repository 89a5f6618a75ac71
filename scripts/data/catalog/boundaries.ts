import { getJ2000ToOfDate } from "@/core/astro/earthOrientation";
import { createAstroTime } from "@/core/astro/timeScales";
import type { Boundary } from "@/core/catalog/types";
import { applyRotation, invertRotation } from "@/core/math/rotation";
import { interpolateNumber, wrapSignedDegrees } from "@/core/math/scalar";
import { createDirection, getSphericalAngles, type Vector } from "@/core/math/vector";

import type { BuildContext } from "../buildContext";
import { getEnclosingCone } from "./geometry";
import { readD3Features, type Feature, type LonLat } from "./sources/textSources";

const MAX_STEP_DEG = 2.5;
const J2000_TO_B1875 = getJ2000ToOfDate(createAstroTime(Date.UTC(1875, 0, 1)));

/** Returns the points after `start` up to `end`. The IAU's edges follow the meridians and parallels of B1875. */
function subdivideEdge(start: Vector<"j2000">, end: Vector<"j2000">): Vector<"j2000">[] {
  const from = getSphericalAngles(applyRotation(J2000_TO_B1875, start));
  const to = getSphericalAngles(applyRotation(J2000_TO_B1875, end));
  const lonSpanDeg = wrapSignedDegrees(to.lonDeg - from.lonDeg);
  const stepCount = Math.ceil(Math.hypot(lonSpanDeg, to.latDeg - from.latDeg) / MAX_STEP_DEG);
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const fraction = (stepIndex + 1) / stepCount;
    const latDeg = interpolateNumber(from.latDeg, to.latDeg, fraction);
    return applyRotation(invertRotation(J2000_TO_B1875), createDirection(from.lonDeg + lonSpanDeg * fraction, latDeg));
  });
}

export function readBoundaries(context: BuildContext): Boundary[] {
  return readD3Features<Feature<undefined, object, LonLat[][]>>(context, "constellations.borders.json")
    .flatMap(({ geometry }) => geometry.coordinates)
    .map((polyline) => {
      const corners = polyline.map((position) => createDirection<"j2000">(...position));
      const points = corners.flatMap((corner, index) =>
        index === 0 ? [corner] : subdivideEdge(corners[index - 1], corner),
      );
      return { bounds: getEnclosingCone(points), points };
    });
}

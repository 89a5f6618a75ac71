import { BODY_CONSTANTS } from "@/core/astro/bodies";
import { getDotProduct } from "@/core/math/vector";

import type { BodyPalette } from "../scenePalette";
import type { BodyView } from "./bodyView";
import { formatOutline, type Arc, type FillShape } from "./discShapes";
import type { PlacedBody } from "./placeBodies";

/** The gap between B and A is the Cassini Division. */
const RINGS = [
  { name: "c", innerRadiusKm: 74_658, outerRadiusKm: 92_000, opacity: 0.45 },
  { name: "b", innerRadiusKm: 92_000, outerRadiusKm: 117_580, opacity: 1 },
  { name: "a", innerRadiusKm: 122_170, outerRadiusKm: 136_775, opacity: 1 },
] as const;

/** The outer radius of the rings, in Saturn's equatorial radii. */
export const RING_SYSTEM_RADIUS = RINGS[2].outerRadiusKm / BODY_CONSTANTS.saturn.equatorialRadiusKm;

/** Edge-on rings keep this half thickness, in layout points, and so remain as a faint line. */
const MIN_HALF_THICKNESS = 0.3;

/** The rings are dim when the Sun lights the face that is turned away. */
const UNLIT_OPACITY = 0.55;

/** The far half runs on under the near half by this angle, so that no seam shows between them. */
const OVERLAP_RAD = 0.12;

/** Returns the halves of the rings behind and in front of the globe. `polarRatio` is that of the disc's transform. */
export function buildSaturnRings(
  saturn: PlacedBody,
  view: BodyView,
  polarRatio: number,
  palette: BodyPalette,
): { far: FillShape[]; near: FillShape[] } {
  const sinTilt = view.observerDirection[2];
  const isLit = sinTilt * getDotProduct(view.j2000ToBody[2], saturn.state.sunDirection) > 0;
  const axisRatio = Math.max(Math.abs(sinTilt), MIN_HALF_THICKNESS / (RING_SYSTEM_RADIUS * saturn.trueRadius));
  // Seen from the north, the near half passes south of the centre.
  const nearScaleY = ((sinTilt >= 0 ? 1 : -1) * axisRatio) / polarRatio;

  function createEdge(radiusKm: number, startRad: number, endRad: number): Arc {
    const radius = radiusKm / BODY_CONSTANTS.saturn.equatorialRadiusKm;
    return {
      getPoint: (angleRad) => ({ x: radius * Math.cos(angleRad), y: radius * nearScaleY * Math.sin(angleRad) }),
      startRad,
      endRad,
    };
  }

  function buildHalf(keyPrefix: string, startRad: number, endRad: number): FillShape[] {
    return RINGS.map(({ name, innerRadiusKm, outerRadiusKm, opacity }) => ({
      kind: "fill",
      key: `${keyPrefix}-${name}`,
      pathData: formatOutline([
        createEdge(outerRadiusKm, startRad, endRad),
        createEdge(innerRadiusKm, endRad, startRad),
      ]),
      color: palette.saturnRings[name],
      opacity: isLit ? opacity : opacity * UNLIT_OPACITY,
    }));
  }

  return {
    far: buildHalf("farRing", Math.PI - OVERLAP_RAD, 2 * Math.PI + OVERLAP_RAD),
    near: buildHalf("nearRing", 0, Math.PI),
  };
}

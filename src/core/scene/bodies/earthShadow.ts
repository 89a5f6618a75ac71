import { getEarthShadow } from "@/core/astro/eclipseGeometry";
import type { BodyState } from "@/core/astro/types";
import { applyRotation } from "@/core/math/rotation";
import { DEG_PER_RAD, getRampFraction, interpolateNumber } from "@/core/math/scalar";

import { interpolateColor } from "../color";
import type { SceneContext } from "../types";
import type { BodyView } from "./bodyView";
import type { RadialShape } from "./discShapes";

/** The Moon is fuller than this whenever it touches the penumbra. */
const MIN_ECLIPSE_ILLUMINATED_FRACTION = 0.999;

/** Half the width of the umbra's blurred edge, in lunar radii. */
const UMBRA_BLUR = 0.07;

/**
 * Returns Earth's shadow on the Moon, or undefined outside an eclipse. `umbralFraction` is the part of the Moon's
 * diameter that lies in the umbra.
 */
export function buildEarthShadow(
  moon: BodyState,
  view: BodyView,
  { sky, palette }: SceneContext,
): { shape: RadialShape; umbralFraction: number } | undefined {
  if (moon.illuminatedFraction < MIN_ECLIPSE_ILLUMINATED_FRACTION) return undefined;
  const earthShadow = getEarthShadow(sky);
  const radiiPerDeg = 2 / moon.diameterDeg;
  const [eastRad, northRad] = applyRotation(view.j2000ToView, earthShadow.center);
  const center = { x: eastRad * DEG_PER_RAD * radiiPerDeg, y: -northRad * DEG_PER_RAD * radiiPerDeg };
  const distance = Math.hypot(center.x, center.y);
  const umbraRadius = earthShadow.umbraRadiusDeg * radiiPerDeg;
  const penumbraRadius = earthShadow.penumbraRadiusDeg * radiiPerDeg;
  if (distance >= penumbraRadius + 1) return undefined;

  // Beside a sunlit part the umbra looks nearly black. Its colour comes out as the eye adapts, toward totality.
  const umbralFraction = getRampFraction(distance, umbraRadius + 1, umbraRadius - 1);
  const { shadow, umbraEdge, umbraCenter } = palette.bodies;
  const getAdaptedColor = (color: string): string =>
    interpolateColor(shadow, color, interpolateNumber(0.3, 1, umbralFraction ** 2));
  const stops = [
    { radius: 0.2 * umbraRadius, color: getAdaptedColor(umbraCenter), opacity: 0.8 },
    { radius: umbraRadius - 6 * UMBRA_BLUR, color: getAdaptedColor(umbraEdge), opacity: 0.74 },
    { radius: umbraRadius - UMBRA_BLUR, color: getAdaptedColor(umbraEdge), opacity: 0.64 },
    { radius: umbraRadius + UMBRA_BLUR, color: interpolateColor(shadow, umbraEdge, 0.2), opacity: 0.44 },
    { radius: interpolateNumber(umbraRadius, penumbraRadius, 0.16), color: shadow, opacity: 0.24 },
    { radius: interpolateNumber(umbraRadius, penumbraRadius, 0.45), color: shadow, opacity: 0.09 },
    { radius: penumbraRadius, color: shadow, opacity: 0 },
  ];
  return { shape: { kind: "radial", key: "earthShadow", extent: 1.004, center, stops }, umbralFraction };
}

import { getRampFraction, interpolateNumber } from "@/core/math/scalar";

import { interpolateColor } from "../color";
import type { Atmosphere } from "../layers/atmosphere";
import type { GradientShape } from "../types";
import { getScreenDistance, type ScreenPoint } from "../viewProjection";

function getGradientOpacity({ center, radius, stops }: GradientShape, point: ScreenPoint): number {
  const offset = getScreenDistance(center, point) / radius;
  const outerIndex = stops.findIndex((stop) => stop.offset > offset);
  if (outerIndex <= 0) return 0;
  const inner = stops[outerIndex - 1];
  const outer = stops[outerIndex];
  return interpolateNumber(inner.opacity, outer.opacity, getRampFraction(offset, inner.offset, outer.offset));
}

/** Returns the colour that the atmosphere is painted at `point`. */
export function getSkyColor({ backgroundColor, gradients }: Atmosphere, point: ScreenPoint): string {
  return gradients.reduce(
    (color, gradient) => interpolateColor(color, gradient.color, getGradientOpacity(gradient, point)),
    backgroundColor,
  );
}

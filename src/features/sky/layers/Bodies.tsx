import type { ReactElement } from "react";
import { G } from "react-native-svg";

import { DISC_RADIUS_UNITS, type AffineTransform } from "@/core/scene/bodies/discShapes";
import type { BodyDisc } from "@/core/scene/layers/bodies";
import { PATH_UNITS_PER_POINT } from "@/core/scene/pathData";

import { BodyShape } from "./bodies/BodyShape";

interface BodiesProps {
  discs: readonly BodyDisc[];
}

function convertToPathUnits([a, b, c, d, x, y]: AffineTransform): AffineTransform {
  const scale = PATH_UNITS_PER_POINT / DISC_RADIUS_UNITS;
  return [a * scale, b * scale, c * scale, d * scale, x * PATH_UNITS_PER_POINT, y * PATH_UNITS_PER_POINT];
}

export function Bodies({ discs }: BodiesProps): ReactElement[] {
  return discs.map(({ key, transform, shapes }) => (
    <G key={key} transform={convertToPathUnits(transform)}>
      {shapes.map((shape) => (
        <BodyShape key={shape.key} shape={shape} />
      ))}
    </G>
  ));
}

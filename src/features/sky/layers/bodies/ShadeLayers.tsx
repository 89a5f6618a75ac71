import { memo, type ReactElement } from "react";
import { Path } from "react-native-svg";

import type { ShadeShape } from "@/core/scene/bodies/discShapes";

type ShadeLayersProps = Pick<ShadeShape, "layers" | "color">;

export const ShadeLayers = memo(function ShadeLayers({ layers, color }: ShadeLayersProps): ReactElement[] {
  return layers.map(({ pathData, opacity }, index) => (
    <Path key={index} d={pathData} fill={color} fillOpacity={opacity} />
  ));
});

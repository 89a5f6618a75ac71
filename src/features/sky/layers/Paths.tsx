import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import { Path } from "react-native-svg";

import { PATH_UNITS_PER_POINT } from "@/core/scene/pathData";
import type { PathShape } from "@/core/scene/types";

interface PathsProps {
  paths: readonly PathShape[];
}

/** Opacity is set on the fill and the stroke, because on phones a node's own opacity allocates an offscreen layer. */
export function Paths({ paths }: PathsProps): ReactElement[] {
  const hairlineWidth = 1 / PixelRatio.get();
  return paths.map(({ key, pathData, fill = "none", stroke, strokeWidth, lineCap, dashLength, opacity }) => (
    <Path
      key={key}
      d={pathData}
      fill={fill}
      fillOpacity={opacity}
      stroke={stroke}
      strokeOpacity={opacity}
      strokeWidth={(strokeWidth || hairlineWidth) * PATH_UNITS_PER_POINT}
      strokeLinecap={lineCap}
      strokeDasharray={dashLength && dashLength * PATH_UNITS_PER_POINT}
    />
  ));
}

import type { ReactElement } from "react";
import { PixelRatio } from "react-native";
import { Path, type StrokeProps } from "react-native-svg";

import { PATH_UNITS_PER_POINT } from "@/core/scene/pathData";
import type { PathShape } from "@/core/scene/types";

interface PathsProps {
  paths: readonly PathShape[];
}

function getStrokeProps({ stroke, strokeWidth, lineCap, dashLength, opacity }: PathShape): StrokeProps {
  if (stroke === undefined) return {};
  return {
    stroke,
    strokeOpacity: opacity,
    strokeWidth: (strokeWidth || 1 / PixelRatio.get()) * PATH_UNITS_PER_POINT,
    strokeLinecap: lineCap,
    strokeDasharray: dashLength && dashLength * PATH_UNITS_PER_POINT,
  };
}

/** Opacity is set on the fill and the stroke, because on phones a node's own opacity allocates an offscreen layer. */
export function Paths({ paths }: PathsProps): ReactElement[] {
  return paths.map((path) => (
    <Path
      key={path.key}
      d={path.pathData}
      fill={path.fill ?? "none"}
      fillOpacity={path.opacity}
      {...getStrokeProps(path)}
    />
  ));
}

import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import type { Asterism, Constellation } from "@/core/catalog/types";
import { projectFigure } from "@/core/facts/figureOutline";
import { formatCircle, formatSegment, PATH_UNITS_PER_POINT, toPathUnits } from "@/core/scene/pathData";
import { useTheme } from "@/theme/theme";

import { EmblemSvg } from "./EmblemSvg";

interface FigureEmblemProps {
  object: Constellation | Asterism;
}

const FIGURE_SIZE = 74;
const STAR_RADIUS = 2;
const LINE_WIDTH = 1.7;

export function FigureEmblem({ object }: FigureEmblemProps): ReactElement {
  const palette = useTheme().sky;
  const points = projectFigure(object.figure, FIGURE_SIZE);
  return (
    <EmblemSvg>
      <G transform={`scale(${1 / PATH_UNITS_PER_POINT})`}>
        <Path
          d={object.figure.segments.map(([from, to]) => formatSegment(points[from], points[to])).join("")}
          stroke={object.type === "constellation" ? palette.figureLine : palette.asterismLine}
          strokeWidth={toPathUnits(LINE_WIDTH)}
        />
        <Path d={points.map((point) => formatCircle(point, STAR_RADIUS)).join("")} fill={palette.starWhite} />
      </G>
    </EmblemSvg>
  );
}

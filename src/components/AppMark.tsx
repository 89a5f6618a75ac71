import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { DETAILED_MARK, MARK_VIEW_BOX, SMALL_MARK } from "@/theme/markGeometry";
import { useTheme } from "@/theme/theme";

interface AppMarkProps {
  size: number;
}

const MIN_DETAILED_SIZE = 56;

export function AppMark({ size }: AppMarkProps): ReactElement {
  const { colors } = useTheme();
  const shapes = size < MIN_DETAILED_SIZE ? SMALL_MARK : DETAILED_MARK;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MARK_VIEW_BOX}>
      {shapes.map(({ pathData, color, strokeWidth, opacity, rotationDeg = 0 }, index) => (
        <Path
          key={index}
          d={pathData}
          fill={strokeWidth ? "none" : colors[color]}
          fillRule="evenodd"
          stroke={strokeWidth ? colors[color] : "none"}
          strokeWidth={strokeWidth}
          opacity={opacity}
          transform={`rotate(${rotationDeg})`}
        />
      ))}
    </Svg>
  );
}

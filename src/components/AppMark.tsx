import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { useTheme } from "@/theme/theme";

interface AppMarkProps {
  size: number;
}

/** The sighting rule of an astrolabe across its ring. */
export function AppMark({ size }: AppMarkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={38} fill="none" stroke={colors.accent} strokeWidth={4} />
      <Path d="M-38 32L-4 -4L38 -32L4 4Z" fill={colors.accent} />
    </Svg>
  );
}

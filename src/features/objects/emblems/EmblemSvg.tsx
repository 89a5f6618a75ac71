import type { ReactElement, ReactNode } from "react";
import Svg from "react-native-svg";

interface EmblemSvgProps {
  children: ReactNode;
}

/** Fills its parent with a square of 100 units, centred on the origin. */
export function EmblemSvg({ children }: EmblemSvgProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
      {children}
    </Svg>
  );
}

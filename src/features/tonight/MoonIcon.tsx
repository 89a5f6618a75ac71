import type { ReactElement } from "react";
import Svg from "react-native-svg";

import { MoonDisc } from "@/components/MoonDisc";
import type { MoonPhase } from "@/core/astro/moonPhase";

interface MoonIconProps {
  /** Undefined leaves the space blank. */
  phase: MoonPhase | undefined;
  size: number;
}

export function MoonIcon({ phase, size }: MoonIconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size}>
      {phase && <MoonDisc phase={phase} x={size / 2} y={size / 2} radius={size / 2} />}
    </Svg>
  );
}

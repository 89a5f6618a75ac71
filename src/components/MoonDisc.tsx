import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import type { MoonPhase } from "@/core/astro/moonPhase";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useTheme } from "@/theme/theme";

interface MoonDiscProps {
  phase: MoonPhase;
  x: number;
  y: number;
  radius: number;
}

/** Outlines the lit part of a disc at the origin that is lit from the right: the limb, then the terminator. */
function formatLitPath(radius: number, illuminatedFraction: number): string {
  const terminatorRadius = (radius * Math.abs(2 * illuminatedFraction - 1)).toFixed(2);
  const sweepFlag = illuminatedFraction > 0.5 ? 1 : 0;
  return `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${terminatorRadius} ${radius} 0 0 ${sweepFlag} 0 ${-radius}Z`;
}

/** The Moon's phase as an SVG group. A waxing Moon is lit from the right, or from the left south of the equator. */
export function MoonDisc({ phase, x, y, radius }: MoonDiscProps): ReactElement {
  const { colors, isNight } = useTheme();
  const isNorthern = useActiveLocation().site.latDeg >= 0;
  const scaleX = phase.isWaxing === isNorthern ? 1 : -1;
  return (
    <G transform={`translate(${x} ${y}) scale(${scaleX} 1)`}>
      <Circle r={radius} fill={colors.surfaceRaised} />
      <Circle r={radius} fill={colors.track} opacity={isNight ? 0.5 : 1} />
      <Path
        d={formatLitPath(radius, phase.illuminatedFraction)}
        fill={colors.accentLight}
        opacity={isNight ? 0.7 : 1}
      />
    </G>
  );
}

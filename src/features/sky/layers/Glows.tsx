import { memo, useId, type ReactElement } from "react";
import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { toPathUnits } from "@/core/scene/pathData";
import type { ScenePalette } from "@/core/scene/scenePalette";
import type { Glow } from "@/core/scene/types";

interface GlowsProps {
  glows: readonly Glow[];
  palette: ScenePalette;
}

const GlowGradients = memo(function GlowGradients({
  idPrefix,
  palette,
}: {
  idPrefix: string;
  palette: ScenePalette;
}): ReactElement {
  return (
    <Defs>
      {[...palette.starColors, palette.starWhite].map((color, colorClass) => (
        <RadialGradient key={colorClass} id={idPrefix + colorClass}>
          <Stop offset={0.11} stopColor={palette.starWhite} />
          <Stop offset={0.18} stopColor={color} stopOpacity={0.95} />
          <Stop offset={0.27} stopColor={color} stopOpacity={0.42} />
          <Stop offset={0.44} stopColor={color} stopOpacity={0.15} />
          <Stop offset={0.7} stopColor={color} stopOpacity={0.04} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      ))}
    </Defs>
  );
});

export function Glows({ glows, palette }: GlowsProps): ReactElement {
  const idPrefix = useId();
  return (
    <>
      <GlowGradients idPrefix={idPrefix} palette={palette} />
      {glows.map(({ x, y, radius, colorClass }, index) => (
        <Circle
          key={index}
          cx={toPathUnits(x)}
          cy={toPathUnits(y)}
          r={toPathUnits(radius)}
          fill={`url(#${idPrefix}${colorClass})`}
        />
      ))}
    </>
  );
}

import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import type { Star } from "@/core/catalog/types";
import { getRampFraction, interpolateNumber } from "@/core/math/scalar";
import { getColorClass } from "@/core/scene/stars/starScale";
import { useTheme } from "@/theme/theme";

import { EmblemGlow } from "./EmblemGlow";
import { EmblemSvg } from "./EmblemSvg";

interface StarEmblemProps {
  star: Star;
}

const FAINTEST_MAG = 8;
const BRIGHTEST_MAG = 0;

/** A point of light in the star's colour, larger for a brighter star. */
export function StarEmblem({ star }: StarEmblemProps): ReactElement {
  const { magnitude, colorIndexBV, companions } = star;
  const { starColors, starWhite } = useTheme().sky;
  const color = starColors[getColorClass(colorIndexBV ?? NaN)] ?? starWhite;
  const radius = interpolateNumber(20, 44, getRampFraction(magnitude ?? FAINTEST_MAG, FAINTEST_MAG, BRIGHTEST_MAG));
  const spikeLength = 0.9 * radius;
  return (
    <EmblemSvg>
      <EmblemGlow color={color} radius={radius} />
      <Path
        d={`M${-spikeLength} 0L0 -1.8L${spikeLength} 0L0 1.8ZM0 ${-spikeLength}L1.8 0L0 ${spikeLength}L-1.8 0Z`}
        fill={color}
      />
      <Circle r={0.16 * radius} fill={starWhite} stroke={color} strokeWidth={2.5} />
      {companions.length > 0 && <Circle cx={21} cy={-19} r={3} fill={starWhite} />}
    </EmblemSvg>
  );
}

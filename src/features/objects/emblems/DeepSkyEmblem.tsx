import { memo, type ReactElement } from "react";
import { G, Path } from "react-native-svg";

import type { DeepSkyKind } from "@/core/catalog/types";
import { useTheme } from "@/theme/theme";

import { EmblemGlow } from "./EmblemGlow";
import { EmblemSvg } from "./EmblemSvg";

interface DeepSkyEmblemProps {
  kind: DeepSkyKind;
}

const ELLIPSE = "M-34 0A34 16 0 0 1 34 0A34 16 0 0 1 -34 0Z";
const CIRCLE = "M-27 0A27 27 0 0 1 27 0A27 27 0 0 1 -27 0Z";
const SMALL_CIRCLE = "M-18 0A18 18 0 0 1 18 0A18 18 0 0 1 -18 0Z";
const SQUARE = "M-25 -25H25V25H-25Z";
const CROSS = "M-27 0H27M0 -27V27";
const TICKS = "M-31 0h13M18 0h13M0 -31v13M0 18v13";

const SYMBOLS: Record<DeepSkyKind, { pathData: string; isDashed?: boolean }> = {
  galaxy: { pathData: ELLIPSE },
  galaxyGroup: { pathData: ELLIPSE, isDashed: true },
  openCluster: { pathData: CIRCLE, isDashed: true },
  starGroup: { pathData: SMALL_CIRCLE, isDashed: true },
  globularCluster: { pathData: CIRCLE + CROSS },
  planetaryNebula: { pathData: SMALL_CIRCLE + TICKS },
  nebula: { pathData: SQUARE },
  supernovaRemnant: { pathData: SQUARE },
  darkNebula: { pathData: SQUARE, isDashed: true },
};

/** The atlas symbol of a kind of deep-sky object. */
export const DeepSkyEmblem = memo(function DeepSkyEmblem({ kind }: DeepSkyEmblemProps): ReactElement {
  const color = useTheme().sky.deepSkySymbol;
  const { pathData, isDashed } = SYMBOLS[kind];
  const isElliptical = pathData === ELLIPSE;
  return (
    <EmblemSvg>
      <G transform={`rotate(${isElliptical ? -30 : 0})`}>
        {kind !== "darkNebula" && <EmblemGlow color={color} radius={32} verticalRadius={isElliptical ? 15 : 32} />}
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeDasharray={isDashed ? [5, 5] : undefined}
        />
      </G>
    </EmblemSvg>
  );
});

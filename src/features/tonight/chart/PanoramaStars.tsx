import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import type { Night } from "@/core/planning/night/night";
import { listStarTransits } from "@/core/planning/night/starTransits";
import { useCatalog } from "@/state/catalog";
import { useTheme } from "@/theme/theme";

import { getAltitudeY, type ChartScale } from "./chartScale";

interface PanoramaStarsProps {
  night: Night;
  scale: ChartScale;
}

const STAR_CLASSES = [
  { minMag: -Infinity, maxMag: 1.4, diameter: 2.6, opacity: 1 },
  { minMag: 1.4, maxMag: 2.8, diameter: 1.7, opacity: 0.75 },
  { minMag: 2.8, maxMag: Infinity, diameter: 1.1, opacity: 0.45 },
];

/** Each bright star at the time and altitude of its transit, as an SVG group. */
export function PanoramaStars({ night, scale }: PanoramaStarsProps): ReactElement {
  const transits = listStarTransits(night, useCatalog());
  return (
    <G stroke={useTheme().sky.starWhite} strokeLinecap="round">
      {STAR_CLASSES.map(({ minMag, maxMag, diameter, opacity }) => {
        const pathData = transits
          .filter(({ magnitude }) => magnitude > minMag && magnitude <= maxMag)
          .map(({ utcMs, altDeg }) => `M${scale.getX(utcMs).toFixed(1)} ${getAltitudeY(altDeg).toFixed(1)}h0.1`)
          .join("");
        return <Path key={diameter} d={pathData} strokeWidth={diameter} strokeOpacity={opacity} />;
      })}
    </G>
  );
}

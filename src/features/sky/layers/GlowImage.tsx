import { memo, useId, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { listGlowStops, type GlowColors } from "./glowGradient";

export interface GlowImageProps extends GlowColors {
  radius: number;
}

/** The gradient is rasterised once at this radius, which few glows exceed, and a zoom only scales it. */
const RASTER_RADIUS = 24;

const GradientDisc = memo(function GradientDisc(colors: GlowColors): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={2 * RASTER_RADIUS} height={2 * RASTER_RADIUS}>
      <Defs>
        <RadialGradient id={gradientId}>
          {listGlowStops(colors).map(({ offset, color, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle cx={RASTER_RADIUS} cy={RASTER_RADIUS} r={RASTER_RADIUS} fill={`url(#${gradientId})`} />
    </Svg>
  );
});

/** A glow centred on the top left corner of its parent. */
export const GlowImage = memo(function GlowImage({ radius, ...colors }: GlowImageProps): ReactElement {
  return (
    <View style={{ left: -RASTER_RADIUS, top: -RASTER_RADIUS, transform: [{ scale: radius / RASTER_RADIUS }] }}>
      <GradientDisc {...colors} />
    </View>
  );
});

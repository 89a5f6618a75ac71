import { Fragment, useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";

import type { Viewport } from "@/core/scene/camera";
import { formatViewBox, toPathUnits } from "@/core/scene/pathData";
import type { GradientShape } from "@/core/scene/types";

interface GradientsProps {
  gradients: readonly GradientShape[];
  viewport: Viewport;
}

/** A phone rasterises an Svg on the CPU. Gradients have no detail, so they are drawn this much smaller and enlarged. */
const ENLARGEMENT = 6;

export function Gradients({ gradients, viewport }: GradientsProps): ReactElement {
  const idPrefix = useId();
  const width = Math.ceil(viewport.width / ENLARGEMENT);
  const height = Math.ceil(viewport.height / ENLARGEMENT);
  return (
    <View style={styles.enlarged}>
      <Svg
        width={width}
        height={height}
        viewBox={formatViewBox({ width: width * ENLARGEMENT, height: height * ENLARGEMENT })}
      >
        {gradients.map(({ key, pathData, color, center, radius, stops }) => (
          <Fragment key={key}>
            <Defs>
              <RadialGradient
                id={idPrefix + key}
                gradientUnits="userSpaceOnUse"
                cx={toPathUnits(center.x)}
                cy={toPathUnits(center.y)}
                r={toPathUnits(radius)}
              >
                {stops.map(({ offset, opacity }, index) => (
                  <Stop key={index} offset={offset} stopColor={color} stopOpacity={opacity} />
                ))}
              </RadialGradient>
            </Defs>
            <Path d={pathData} fill={`url(#${idPrefix}${key})`} fillRule="evenodd" />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  enlarged: { position: "absolute", left: 0, top: 0, transformOrigin: "left top", transform: [{ scale: ENLARGEMENT }] },
});

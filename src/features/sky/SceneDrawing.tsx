import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { Scene } from "@/core/scene/buildScene";
import { PATH_UNITS_PER_POINT } from "@/core/scene/pathData";
import { useTheme } from "@/theme/theme";

import { Bodies } from "./layers/Bodies";
import { Glows } from "./layers/Glows";
import { Gradients } from "./layers/Gradients";
import { Labels } from "./layers/Labels";
import { Patches } from "./layers/Patches";
import { Paths } from "./layers/Paths";

interface SceneDrawingProps {
  scene: Scene;
}

/** Paints a scene over the whole of its parent. */
export function SceneDrawing({ scene }: SceneDrawingProps): ReactElement {
  const { isNight } = useTheme();
  const { palette, projection } = scene.context;
  const { width, height } = projection.viewport;
  return (
    <View aria-hidden style={[styles.drawing, { backgroundColor: scene.backgroundColor }]}>
      <Patches patches={scene.patches} tintColor={isNight ? palette.starWhite : undefined} />
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${width * PATH_UNITS_PER_POINT} ${height * PATH_UNITS_PER_POINT}`}
        style={StyleSheet.absoluteFill}
      >
        <Gradients gradients={scene.gradients} />
        <Paths paths={scene.skyPaths} />
        <Glows glows={scene.glows} palette={palette} />
        <Bodies discs={scene.discs} />
        <Paths paths={scene.foregroundPaths} />
      </Svg>
      <Labels labels={scene.labels} palette={palette} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
});

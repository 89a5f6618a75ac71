import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import type { Scene } from "@/core/scene/buildScene";
import { formatViewBox } from "@/core/scene/pathData";
import { useTheme } from "@/theme/theme";

import { Backdrop } from "./layers/Backdrop";
import { Bodies } from "./layers/Bodies";
import { Glows } from "./layers/Glows";
import { Labels } from "./layers/Labels";
import { Paths } from "./layers/Paths";

interface SceneDrawingProps {
  scene: Scene;
}

/** Paints a scene over the whole of its parent. */
export function SceneDrawing({ scene }: SceneDrawingProps): ReactElement {
  const { isNight } = useTheme();
  const { palette, projection } = scene.context;
  const { viewport } = projection;
  return (
    <View aria-hidden style={[styles.drawing, { backgroundColor: scene.backgroundColor }]}>
      {scene.patches.length + scene.gradients.length > 0 && (
        <Backdrop
          color={scene.backgroundColor}
          patches={scene.patches}
          gradients={scene.gradients}
          viewport={viewport}
          tintColor={isNight ? palette.starWhite : undefined}
        />
      )}
      <Svg
        width={viewport.width}
        height={viewport.height}
        viewBox={formatViewBox(viewport)}
        style={StyleSheet.absoluteFill}
      >
        <Paths paths={scene.skyPaths} />
        <Glows glows={scene.glows} palette={palette} />
        <Bodies discs={scene.discs} />
        <Paths paths={scene.foregroundPaths} />
      </Svg>
      <Labels labels={scene.labels} palette={palette} isBacked={scene.hasBrightPictures} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {
    ...StyleSheet.absoluteFill,
    overflow: "hidden",
    pointerEvents: "none",
    // In a layer of its own, so that a browser does not rasterise the bars over it on every frame.
    ...Platform.select({ web: { willChange: "transform" } }),
  },
});

import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import type { Scene } from "@/core/scene/buildScene";
import { formatViewBox } from "@/core/scene/pathData";
import { useTheme } from "@/theme/theme";

import { Backdrop } from "./layers/Backdrop";
import { Bodies } from "./layers/Bodies";
import { Glows } from "./layers/Glows";
import { Labels } from "./layers/Labels";
import { Paths } from "./layers/Paths";
import { Surface } from "./layers/Surface";

interface SceneDrawingProps {
  scene: Scene;
}

/** Paints a scene over the whole of its parent. */
export const SceneDrawing = memo(function SceneDrawing({ scene }: SceneDrawingProps): ReactElement {
  const { isNight } = useTheme();
  const { palette, projection } = scene.context;
  const { viewport } = projection;
  return (
    <Surface backgroundColor={scene.backgroundColor}>
      {scene.patches.length + scene.gradients.length > 0 && (
        <Backdrop
          color={scene.backgroundColor}
          patches={scene.patches}
          gradients={scene.gradients}
          viewport={viewport}
          tintColor={isNight ? palette.starWhite : undefined}
          isRunningLate={scene.isRunningLate}
        />
      )}
      <Glows glows={scene.glows} coreColor={palette.starWhite} />
      <Svg
        width={viewport.width}
        height={viewport.height}
        viewBox={formatViewBox(viewport)}
        style={StyleSheet.absoluteFill}
      >
        <Paths paths={scene.skyPaths} />
        <Bodies discs={scene.discs} />
        <Paths paths={scene.foregroundPaths} />
      </Svg>
      <Labels labels={scene.labels} palette={palette} isBacked={scene.hasBrightBackground} />
    </Surface>
  );
});

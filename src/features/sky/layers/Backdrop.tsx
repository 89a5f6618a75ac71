import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Viewport } from "@/core/scene/camera";
import type { GradientShape, ImagePatch } from "@/core/scene/types";

import { Gradients } from "./Gradients";
import { Patch } from "./Patch";

export interface BackdropProps {
  color: string;
  patches: readonly ImagePatch[];
  gradients: readonly GradientShape[];
  viewport: Viewport;
  /** Replaces the colour of every pixel of the patches and keeps its alpha. */
  tintColor?: string;
  /** A browser then draws at a lower resolution. A phone does not need to. */
  isRunningLate: boolean;
}

/** The diffuse light behind the stars. Each patch is a view of its own, which the GPU moves. */
export function Backdrop({ color, patches, gradients, viewport, tintColor }: BackdropProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: color }]}>
      {patches.map((patch) => (
        <Patch key={patch.imageId} patch={patch} tintColor={tintColor} />
      ))}
      {gradients.length > 0 && <Gradients gradients={gradients} viewport={viewport} />}
    </View>
  );
}

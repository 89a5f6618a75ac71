import { Image } from "expo-image";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ImagePatch } from "@/core/scene/types";

import { getPatchImage } from "./patchImages";

interface PatchProps {
  patch: ImagePatch;
  /** Replaces the colour of every pixel and keeps its alpha. */
  tintColor?: string;
}

/** A patch is laid out once at this size, centred on the origin. A frame changes only its transform and opacity. */
const LAYOUT_SIZE = 512;

export function Patch({ patch, tintColor }: PatchProps): ReactElement {
  const image = useMemo(
    () => (
      <Image
        // On iOS a new tintColor applies only after a reload, during which the old colours would stay on screen.
        key={tintColor}
        source={getPatchImage(patch.imageId)}
        tintColor={tintColor}
        contentFit="fill"
        // The transform can magnify the image far beyond its layout size.
        allowDownscaling={false}
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
    ),
    [patch.imageId, tintColor],
  );
  const scale = patch.size / LAYOUT_SIZE;
  const transform = [
    { translateX: patch.x },
    { translateY: patch.y },
    { rotate: `${patch.rotationDeg}deg` },
    { scaleX: patch.isMirrored ? -scale : scale },
    { scaleY: scale },
  ];
  return <View style={[styles.patch, { opacity: patch.opacity, transform }]}>{image}</View>;
}

const styles = StyleSheet.create({
  patch: {
    position: "absolute",
    left: -LAYOUT_SIZE / 2,
    top: -LAYOUT_SIZE / 2,
    width: LAYOUT_SIZE,
    height: LAYOUT_SIZE,
  },
});

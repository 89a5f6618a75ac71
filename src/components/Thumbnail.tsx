import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { Icon } from "./Icon";
import { NightFilter } from "./NightFilter";

interface ThumbnailProps {
  /** A URL or a bundled image. */
  source: string | number;
  style: StyleProp<ViewStyle>;
}

/** The icon lies under the picture, so it shows while that loads and if it fails. */
export function Thumbnail({ source, style }: ThumbnailProps): ReactElement {
  return (
    <NightFilter style={[styles.frame, style]}>
      <Icon name="film-outline" size={24} color="textDisabled" />
      <Image source={source} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
    </NightFilter>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
});

import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { NightFilter } from "@/components/NightFilter";
import { useTheme } from "@/theme/theme";

import type { ObjectPicture } from "./objectPicture";

interface PictureImageProps extends Pick<ImageProps, "contentFit"> {
  picture: ObjectPicture;
}

/** Fills its parent, which carries the accessible name. It is red in night mode. */
export function PictureImage({ picture, contentFit }: PictureImageProps): ReactElement {
  const { isNight } = useTheme();
  const source = isNight ? picture.nightSource : picture.source;
  // At full strength, a globe would be a large area of solid red.
  const isDimmed = isNight && picture.isGlobe;
  return (
    <NightFilter style={styles.fill}>
      <Image
        source={source}
        contentFit={contentFit}
        accessibilityLabel=""
        style={[styles.fill, isDimmed && styles.dimmed]}
      />
    </NightFilter>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmed: { opacity: 0.65 },
});

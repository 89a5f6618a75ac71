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
  const source = useTheme().isNight ? picture.nightSource : picture.source;
  return (
    <NightFilter style={styles.fill}>
      <Image source={source} contentFit={contentFit} accessibilityLabel="" style={styles.fill} />
    </NightFilter>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

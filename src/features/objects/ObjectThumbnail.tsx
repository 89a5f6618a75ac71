import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import type { SkyObject } from "@/core/catalog/types";
import { createThemedStyles } from "@/theme/theme";

import { EMBLEM_VIEW_BOX, ObjectEmblem } from "./emblems/ObjectEmblem";
import { getObjectPicture } from "./objectPicture";
import { PictureImage } from "./PictureImage";

interface ObjectThumbnailProps {
  object: SkyObject;
  size: number;
}

/** A decorative square: the object's picture, or a drawn emblem when it has none. */
export const ObjectThumbnail = memo(function ObjectThumbnail({ object, size }: ObjectThumbnailProps): ReactElement {
  const styles = useStyles();
  const picture = getObjectPicture(object);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 4 }]}>
      {picture ? (
        // expo-image keeps showing the previous source until the next one has loaded.
        <PictureImage key={object.id} picture={picture} />
      ) : (
        <Svg width="100%" height="100%" viewBox={EMBLEM_VIEW_BOX}>
          <ObjectEmblem object={object} />
        </Svg>
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.mediaBackground },
}));

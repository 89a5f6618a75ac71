import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import type { SkyObject } from "@/core/catalog/types";
import { createThemedStyles } from "@/theme/theme";

import { ObjectEmblem } from "./emblems/ObjectEmblem";
import { getObjectPicture } from "./objectPicture";
import { PictureImage } from "./PictureImage";

interface ObjectThumbnailProps {
  object: SkyObject;
  size: number;
}

function ThumbnailContent({ object }: Pick<ObjectThumbnailProps, "object">): ReactElement {
  const picture = getObjectPicture(object);
  // Without the key, expo-image keeps showing the previous source until the next one has loaded.
  return picture ? <PictureImage key={object.id} picture={picture} /> : <ObjectEmblem object={object} />;
}

/** A decorative square with the object's picture or emblem. It fills in after the text beside it is shown. */
export const ObjectThumbnail = memo(function ObjectThumbnail({ object, size }: ObjectThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: size / 4 }]}>
      <AfterFirstPaint>
        <ThumbnailContent object={object} />
      </AfterFirstPaint>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.mediaBackground },
}));

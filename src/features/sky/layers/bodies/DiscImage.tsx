import { memo, type ReactElement } from "react";
import { Image } from "react-native-svg";

import { BODY_SKY_IMAGES } from "@assets/bodies/sky/images";

import { DISC_RADIUS_UNITS } from "@/core/scene/bodies/discShapes";

interface DiscImageProps {
  imageId: string;
  /** The id by which a `Use` refers to the image. */
  elementId?: string;
}

/** Fills the square that encloses the disc. */
export const DiscImage = memo(function DiscImage({ imageId, elementId }: DiscImageProps): ReactElement {
  // On iOS a node whose `href` changes keeps showing, and never releases, its old bitmap. The key replaces the node.
  return (
    <Image
      key={imageId}
      id={elementId}
      href={BODY_SKY_IMAGES[imageId]()}
      x={-DISC_RADIUS_UNITS}
      y={-DISC_RADIUS_UNITS}
      width={2 * DISC_RADIUS_UNITS}
      height={2 * DISC_RADIUS_UNITS}
    />
  );
});

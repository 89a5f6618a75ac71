import { memo, useId, type ReactElement } from "react";
import { Circle, ClipPath, Defs, G, Path, Use } from "react-native-svg";

import { DISC_RADIUS_UNITS, type MeshShape } from "@/core/scene/bodies/discShapes";

import { DiscImage } from "./DiscImage";

type TextureMeshProps = Pick<MeshShape, "imageId" | "pieces">;

/** The pieces share one image through `Use`, because on iOS each `Image` node requests a bitmap of its own. */
export const TextureMesh = memo(function TextureMesh({ imageId, pieces }: TextureMeshProps): ReactElement {
  const idPrefix = useId();
  return (
    <>
      <Defs>
        <DiscImage imageId={imageId} elementId={`${idPrefix}texture`} />
        <ClipPath id={`${idPrefix}limb`}>
          <Circle r={DISC_RADIUS_UNITS} />
        </ClipPath>
        {pieces.map(({ clipPathData }, index) => (
          <ClipPath key={index} id={`${idPrefix}piece${index}`}>
            <Path d={clipPathData} />
          </ClipPath>
        ))}
      </Defs>
      <G clipPath={`url(#${idPrefix}limb)`}>
        {pieces.map(({ transform }, index) => (
          <G key={index} clipPath={`url(#${idPrefix}piece${index})`}>
            <Use href={`#${idPrefix}texture`} transform={transform} />
          </G>
        ))}
      </G>
    </>
  );
});

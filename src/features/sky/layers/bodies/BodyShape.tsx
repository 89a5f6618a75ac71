import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import type { DiscShape } from "@/core/scene/bodies/discShapes";

import { DiscImage } from "./DiscImage";
import { RadialFill } from "./RadialFill";
import { ShadeLayers } from "./ShadeLayers";
import { TextureMesh } from "./TextureMesh";

interface BodyShapeProps {
  shape: DiscShape;
}

export function BodyShape({ shape }: BodyShapeProps): ReactElement {
  switch (shape.kind) {
    case "fill":
      return <Path d={shape.pathData} fill={shape.color} fillOpacity={shape.opacity} />;
    case "radial":
      return <RadialFill shape={shape} />;
    case "face":
      return <DiscImage imageId={shape.imageId} />;
    case "mesh":
      return <TextureMesh imageId={shape.imageId} pieces={shape.pieces} />;
    case "shade": {
      const cos = Math.cos(shape.rotationRad);
      const sin = Math.sin(shape.rotationRad);
      return (
        <G transform={[cos, sin, -sin, cos, 0, 0]}>
          <ShadeLayers layers={shape.layers} color={shape.color} />
        </G>
      );
    }
  }
}

import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import type { SkyObject } from "@/core/catalog/types";
import { useTheme } from "@/theme/theme";

import { DeepSkyEmblem } from "./DeepSkyEmblem";
import { EmblemSvg } from "./EmblemSvg";
import { FigureEmblem } from "./FigureEmblem";
import { StarEmblem } from "./StarEmblem";

interface ObjectEmblemProps {
  object: SkyObject;
}

const CROSSHAIR = "M-30 0h20M10 0h20M0 -30v20M0 10v20";

/** A drawing that represents an object without a picture. Every solar-system body has a picture. */
export function ObjectEmblem({ object }: ObjectEmblemProps): ReactElement | null {
  const palette = useTheme().sky;
  switch (object.type) {
    case "constellation":
    case "asterism":
      return <FigureEmblem object={object} />;
    case "deepSky":
      return <DeepSkyEmblem kind={object.kind} />;
    case "point":
      return (
        <EmblemSvg>
          <Path d={CROSSHAIR} stroke={palette.annotation} strokeWidth={2.5} />
        </EmblemSvg>
      );
    case "star":
      return <StarEmblem star={object} />;
    case "sun":
    case "moon":
    case "planet":
      return null;
  }
}

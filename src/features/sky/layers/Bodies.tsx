import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import type { BodyDisc } from "@/core/scene/layers/bodies";
import { toPathUnits } from "@/core/scene/pathData";
import { useTheme } from "@/theme/theme";

interface BodiesProps {
  discs: readonly BodyDisc[];
}

export function Bodies({ discs }: BodiesProps): ReactElement[] {
  const { sky } = useTheme();
  return discs.map(({ bodyId, x, y, radius }) => (
    <Circle key={bodyId} cx={toPathUnits(x)} cy={toPathUnits(y)} r={toPathUnits(radius)} fill={sky.starWhite} />
  ));
}

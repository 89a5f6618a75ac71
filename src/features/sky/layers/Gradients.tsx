import { Fragment, useId, type ReactElement } from "react";
import { Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { toPathUnits } from "@/core/scene/pathData";
import type { GradientShape } from "@/core/scene/types";

interface GradientsProps {
  gradients: readonly GradientShape[];
}

export function Gradients({ gradients }: GradientsProps): ReactElement[] {
  const idPrefix = useId();
  return gradients.map(({ key, pathData, color, center, radius, stops }) => (
    <Fragment key={key}>
      <Defs>
        <RadialGradient
          id={idPrefix + key}
          gradientUnits="userSpaceOnUse"
          cx={toPathUnits(center.x)}
          cy={toPathUnits(center.y)}
          r={toPathUnits(radius)}
        >
          {stops.map(({ offset, opacity }, index) => (
            <Stop key={index} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Path d={pathData} fill={`url(#${idPrefix}${key})`} fillRule="evenodd" />
    </Fragment>
  ));
}

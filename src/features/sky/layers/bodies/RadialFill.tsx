import { memo, useId, type ReactElement } from "react";
import { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

import { DISC_RADIUS_UNITS, type RadialShape } from "@/core/scene/bodies/discShapes";

interface RadialFillProps {
  shape: RadialShape;
}

function arePropsEqual(previous: RadialFillProps, next: RadialFillProps): boolean {
  return JSON.stringify(previous.shape) === JSON.stringify(next.shape);
}

/** Memoised by value: each frame builds the shape anew, but a drag changes only the transform of its disc. */
export const RadialFill = memo(function RadialFill({
  shape: { center, extent, stops },
}: RadialFillProps): ReactElement {
  const gradientId = useId();
  const outerRadius = stops[stops.length - 1].radius;
  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={center.x * DISC_RADIUS_UNITS}
          cy={center.y * DISC_RADIUS_UNITS}
          r={outerRadius * DISC_RADIUS_UNITS}
        >
          {stops.map(({ radius, color, opacity }, index) => (
            <Stop key={index} offset={radius / outerRadius} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={extent * DISC_RADIUS_UNITS} fill={`url(#${gradientId})`} />
    </>
  );
}, arePropsEqual);

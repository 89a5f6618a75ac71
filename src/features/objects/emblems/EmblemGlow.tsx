import { memo, useId, type ReactElement } from "react";
import { Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";

interface EmblemGlowProps {
  color: string;
  radius: number;
  /** Flattens the glow into an ellipse. */
  verticalRadius?: number;
}

export const EmblemGlow = memo(function EmblemGlow({
  color,
  radius,
  verticalRadius = radius,
}: EmblemGlowProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.1} stopColor={color} stopOpacity={0.85} />
          <Stop offset={0.42} stopColor={color} stopOpacity={0.26} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse rx={radius} ry={verticalRadius} fill={`url(#${gradientId})`} />
    </>
  );
});

import { memo, type ReactElement } from "react";

import { addAlphaChannel } from "@/core/scene/color";

import { listGlowStops } from "./glowGradient";
import type { GlowImageProps } from "./GlowImage";

/** One element in place of an Svg's ten, because a glow enters the view every few frames of a drag. */
export const GlowImage = memo(function GlowImage({ radius, ...colors }: GlowImageProps): ReactElement {
  const stops = listGlowStops(colors).map(
    ({ offset, color, opacity }) => `${addAlphaChannel(color, opacity)} ${100 * offset}%`,
  );
  const backgroundImage = `radial-gradient(closest-side, ${stops.join()})`;
  return <div style={{ width: 2 * radius, height: 2 * radius, margin: -radius, backgroundImage }} />;
});

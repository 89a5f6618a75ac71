import type { ReactElement } from "react";

import type { Glow } from "@/core/scene/types";

import { GlowImage } from "./GlowImage";
import { Sprite } from "./Sprite";

interface GlowsProps {
  glows: readonly Glow[];
  coreColor: string;
}

/** Radii are whole points, so that a glow's box lies evenly about its star and a zoom seldom changes it. */
export function Glows({ glows, coreColor }: GlowsProps): ReactElement[] {
  return glows.map(({ key, x, y, radius, color }) => (
    <Sprite key={key} left={x} top={y}>
      <GlowImage radius={Math.round(radius)} coreColor={coreColor} haloColor={color} />
    </Sprite>
  ));
}

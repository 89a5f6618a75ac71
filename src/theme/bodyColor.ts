import type { BodyId } from "@/core/astro/types";

import type { Theme } from "./theme";

/** Returns the colour of the sky palette that is nearest to how the body looks. */
export function getBodyColor(bodyId: BodyId, { sky, colors }: Theme): string {
  const [blue, white, cream, gold, orange] = sky.starColors;
  const bodyColors: Partial<Record<BodyId, string>> = {
    moon: cream,
    mercury: colors.textBody,
    mars: orange,
    jupiter: gold,
    saturn: colors.accent,
    uranus: sky.deepSkySymbol,
    neptune: blue,
  };
  return bodyColors[bodyId] ?? white;
}

import type { ReactNode } from "react";

import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import type { Vector } from "@/core/math/vector";
import { isNearVisibleSun } from "@/core/pointing/sunSafety";
import type { Scene } from "@/core/scene/buildScene";

import { useSceneSample } from "../sky/useSceneSample";
import { SpokenHint } from "./SpokenHint";

const UPDATE_INTERVAL_MS = 200;

/** Tests the real Sun as well as the drawn one, because the sky shown can be that of another time. */
function isViewOrSelectionNearSun({ context: { sky, projection, selectedObject } }: Scene): boolean {
  const presentSky = createSky(sky.site, Date.now());
  const isHazardous = (direction: Vector<"horizon">): boolean =>
    isNearVisibleSun(direction, presentSky) || isNearVisibleSun(direction, sky);
  if (isHazardous(projection.horizonRegion.center)) return true;
  return selectedObject !== null && isHazardous(observeTarget(selectedObject.target, sky).direction);
}

export function SunWarningHint(): ReactNode {
  const isNearSun = useSceneSample(isViewOrSelectionNearSun, UPDATE_INTERVAL_MS);
  return isNearSun && <SpokenHint icon="warning-outline" message="Never look at the Sun. It can blind you." />;
}

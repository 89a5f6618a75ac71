import { useCallback, type ReactNode } from "react";

import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import type { Site } from "@/core/astro/types";
import type { Vector } from "@/core/math/vector";
import { isNearVisibleSun } from "@/core/pointing/sunSafety";
import type { Scene } from "@/core/scene/buildScene";
import { useDeviceSite } from "@/state/pointing/useDeviceSite";
import { useSceneSample } from "@/state/useSceneSample";

import { SpokenHint } from "./SpokenHint";

const UPDATE_INTERVAL_MS = 200;

/** Tests the real Sun as well as the drawn one, because the sky shown can be that of another time or place. */
function isViewOrSelectionNearSun({ context: { sky, projection, selectedObject } }: Scene, deviceSite: Site): boolean {
  const presentSky = createSky(deviceSite, Date.now());
  const isHazardous = (direction: Vector<"horizon">): boolean =>
    isNearVisibleSun(direction, presentSky) || isNearVisibleSun(direction, sky);
  if (isHazardous(projection.horizonRegion.center)) return true;
  return selectedObject !== null && isHazardous(observeTarget(selectedObject.target, sky).direction);
}

export function SunWarningHint(): ReactNode {
  const { site } = useDeviceSite();
  const selectIsNearSun = useCallback((scene: Scene) => isViewOrSelectionNearSun(scene, site), [site]);
  const isNearSun = useSceneSample(selectIsNearSun, UPDATE_INTERVAL_MS);
  return isNearSun && <SpokenHint icon="warning-outline" message="Never look at the Sun. It can blind you." />;
}

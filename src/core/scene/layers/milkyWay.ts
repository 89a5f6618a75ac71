import { MILKY_WAY_PATCHES } from "@assets/milky_way/patches";

import { getRampFraction } from "@/core/math/scalar";
import { doConesOverlap } from "@/core/math/vector";

import { createPatchPlane, type PatchPlane } from "../patches/patchPlane";
import { placePatch } from "../patches/placePatch";
import type { ImagePatch, SceneContext } from "../types";

/** The panorama resolves about 0.2°, so it is only a blur in narrow fields. */
const HIDDEN_FOV_DEG = 6;
const OPAQUE_FOV_DEG = 50;
/** Red labels differ from a red Milky Way only in brightness. */
const NIGHT_MODE_OPACITY = 0.55;

let planes: readonly PatchPlane[] | undefined;

export function buildMilkyWay({ projection, settings, dimming }: SceneContext): { patches: ImagePatch[] } {
  const patches: ImagePatch[] = [];
  const zoomOpacity = getRampFraction(projection.camera.fovDeg, HIDDEN_FOV_DEG, OPAQUE_FOV_DEG);
  const opacity = zoomOpacity * dimming.diffuseOpacity * (settings.nightMode ? NIGHT_MODE_OPACITY : 1);
  if (!settings.showMilkyWay || opacity === 0) return { patches };

  planes ??= MILKY_WAY_PATCHES.map(createPatchPlane);
  for (const plane of planes) {
    const patch = doConesOverlap(plane, projection.region) && placePatch(plane, projection, opacity);
    if (patch) patches.push(patch);
  }
  return { patches };
}

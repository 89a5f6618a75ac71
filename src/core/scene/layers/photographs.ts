import { PHOTOGRAPH_CREDITS } from "@assets/photographs/credits";
import { PHOTOGRAPH_PATCHES } from "@assets/photographs/patches";

import { getRampFraction } from "@/core/math/scalar";
import { doConesOverlap } from "@/core/math/vector";

import { createPatchPlane, type PatchPlane } from "../patches/patchPlane";
import { placePatch } from "../patches/placePatch";
import type { ImagePatch, SceneContext } from "../types";

/** In wider fields the Milky Way panorama already shows the large nebulae, and no photograph need be decoded. */
const HIDDEN_FOV_DEG = 45;
const OPAQUE_FOV_DEG = 10;
/** A photograph fades in as its half-diagonal grows between these lengths, in layout points. */
const HIDDEN_RADIUS = 8;
const OPAQUE_RADIUS = 30;

let planes: readonly PatchPlane[] | undefined;
let photographedObjectIds: ReadonlySet<string> | undefined;

function getLayerOpacity({ projection, settings, dimming }: SceneContext): number {
  if (!settings.showPhotographs) return 0;
  return dimming.diffuseOpacity * getRampFraction(projection.camera.fovDeg, HIDDEN_FOV_DEG, OPAQUE_FOV_DEG);
}

/** Whether the object has a photograph, and photographs are at least half opaque in this view. */
export function isPhotographShown(objectId: string, context: SceneContext): boolean {
  if (getLayerOpacity(context) < 0.5) return false;
  photographedObjectIds ??= new Set(PHOTOGRAPH_CREDITS.flatMap((credit) => credit.objectIds));
  return photographedObjectIds.has(objectId);
}

export function buildPhotographs(context: SceneContext): { patches: ImagePatch[] } {
  const { projection } = context;
  const patches: ImagePatch[] = [];
  const layerOpacity = getLayerOpacity(context);
  if (layerOpacity === 0) return { patches };

  planes ??= PHOTOGRAPH_PATCHES.map(createPatchPlane);
  for (const plane of planes) {
    const radius = plane.radiusDeg * projection.pointsPerDeg;
    // The table is in descending order of size.
    if (radius <= HIDDEN_RADIUS) break;
    if (!doConesOverlap(plane, projection.region)) continue;
    const patch = placePatch(plane, projection, layerOpacity * getRampFraction(radius, HIDDEN_RADIUS, OPAQUE_RADIUS));
    if (patch) patches.push(patch);
  }
  return { patches };
}

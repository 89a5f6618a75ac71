import { PHOTOGRAPH_CREDITS } from "@assets/photographs/credits";
import { PHOTOGRAPH_PATCHES } from "@assets/photographs/patches";

import type { DeepSkyObject } from "@/core/catalog/types";
import { getRampFraction, RAD_PER_DEG } from "@/core/math/scalar";
import { doConesOverlap, getDotProduct } from "@/core/math/vector";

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

function getPlanes(): readonly PatchPlane[] {
  return (planes ??= PHOTOGRAPH_PATCHES.map(createPatchPlane));
}

export function hasPhotograph(objectId: string): boolean {
  photographedObjectIds ??= new Set(PHOTOGRAPH_CREDITS.flatMap((credit) => credit.objectIds));
  return photographedObjectIds.has(objectId);
}

/** Whether the object has a photograph, or is a nebula within another's, and photographs are at least half opaque. */
export function isShownByPhotograph({ id, kind, target }: DeepSkyObject, context: SceneContext): boolean {
  if (getLayerOpacity(context) < 0.5) return false;
  const isNearCenter = (plane: PatchPlane): boolean =>
    getDotProduct(plane.center, target.direction) > Math.cos((plane.radiusDeg / 2) * RAD_PER_DEG);
  return hasPhotograph(id) || (kind === "nebula" && getPlanes().some(isNearCenter));
}

export function buildPhotographs(context: SceneContext): { patches: ImagePatch[] } {
  const { projection } = context;
  const patches: ImagePatch[] = [];
  const layerOpacity = getLayerOpacity(context);
  if (layerOpacity === 0) return { patches };

  for (const plane of getPlanes()) {
    const radius = plane.radiusDeg * projection.pointsPerDeg;
    // The table is in descending order of size.
    if (radius <= HIDDEN_RADIUS) break;
    if (!doConesOverlap(plane, projection.region)) continue;
    const patch = placePatch(plane, projection, layerOpacity * getRampFraction(radius, HIDDEN_RADIUS, OPAQUE_RADIUS));
    if (patch) patches.push(patch);
  }
  return { patches };
}

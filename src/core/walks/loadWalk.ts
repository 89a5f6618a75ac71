import type { Catalog, SkyObject } from "@/core/catalog/types";
import { loadRequiredObject } from "@/core/planning/loadRequiredObject";

import type { Walk, WalkStop } from "./types";

export interface LoadedStop extends WalkStop {
  object: SkyObject;
  guideOrigin?: SkyObject;
}

export interface LoadedWalk extends Walk {
  stops: readonly LoadedStop[];
}

async function loadStop(catalog: Catalog, stop: WalkStop): Promise<LoadedStop> {
  const object = await loadRequiredObject(catalog, stop.objectId);
  return {
    ...stop,
    // The sky would otherwise label a point with its coordinates.
    object: object.type === "point" ? { ...object, name: stop.title } : object,
    guideOrigin: stop.guideFromId ? await loadRequiredObject(catalog, stop.guideFromId) : undefined,
  };
}

export async function loadWalk(catalog: Catalog, walk: Walk): Promise<LoadedWalk> {
  return { ...walk, stops: await Promise.all(walk.stops.map((stop) => loadStop(catalog, stop))) };
}

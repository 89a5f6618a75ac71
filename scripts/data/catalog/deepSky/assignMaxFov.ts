import type { DeepSkyObject } from "@/core/catalog/types";
import { getSeparationDeg } from "@/core/math/vector";

import { createNeighborIndex } from "../geometry";
import { hasCommonName, isNotable } from "./classification";

// prettier-ignore
const SHOWPIECE_IDS = [
  "m7", "m8", "m13", "m31", "m42", "m44", "m45", "hyades", "lmc", "smc",
  "ngc104", "ngc869", "ngc3372", "ngc5139", "ic2602",
];

/** The field at which an object without a Messier or Caldwell number appears, by its magnitude. */
const FOV_STEPS = [
  { maxMag: 6, fovDeg: 30 },
  { maxMag: 9.5, fovDeg: 20 },
  { maxMag: 10.5, fovDeg: 14 },
  { maxMag: 11.5, fovDeg: 10 },
  { maxMag: 12.5, fovDeg: 7 },
  { maxMag: 13.5, fovDeg: 5 },
];
const FAINTEST_FOV_DEG = 3;
const NAMED_FOV_DEG = 20;

/** A symbol waits until it is this fraction of the field, about 17 points on a phone, from a more prominent one. */
const MIN_SEPARATION_PER_FOV = 1 / 50;
const MIN_CROWDED_FOV_DEG = 1;

function getUncrowdedFovDeg(object: DeepSkyObject): number {
  const magnitude = object.magnitude ?? Infinity;
  if (object.maxFovDeg === 0) return 0;
  if (SHOWPIECE_IDS.includes(object.id)) return 120;
  if (object.messierNumber) return magnitude <= 6 ? 70 : 45;
  if (isNotable(object) && magnitude <= 4.5) return 60;
  if (object.caldwellNumber) return 30;
  const fovDeg = FOV_STEPS.find(({ maxMag }) => magnitude <= maxMag)?.fovDeg ?? FAINTEST_FOV_DEG;
  return hasCommonName(object) ? Math.max(fovDeg, NAMED_FOV_DEG) : fovDeg;
}

function compareProminence(a: DeepSkyObject, b: DeepSkyObject): number {
  return b.maxFovDeg - a.maxFovDeg || (a.magnitude ?? 99) - (b.magnitude ?? 99);
}

/** Sets the field at which each object appears. Returns the objects most prominent first. */
export function assignMaxFov(objects: readonly DeepSkyObject[]): DeepSkyObject[] {
  const assigned = objects.map((object) => ({ ...object, maxFovDeg: getUncrowdedFovDeg(object) }));
  const placedTargets = createNeighborIndex<DeepSkyObject["target"]>([]);
  const placementOrder = assigned
    .filter(({ maxFovDeg }) => maxFovDeg > 0)
    .sort((a, b) => Number(isNotable(b)) - Number(isNotable(a)) || compareProminence(a, b));
  for (const object of placementOrder) {
    const { direction } = object.target;
    const neighbors = placedTargets.findNeighbors(direction, object.maxFovDeg * MIN_SEPARATION_PER_FOV * 3600);
    const isExempt = object.messierNumber !== null || SHOWPIECE_IDS.includes(object.id);
    if (neighbors.length > 0 && !isExempt) {
      const nearestDeg = Math.min(...neighbors.map((neighbor) => getSeparationDeg(direction, neighbor.direction)));
      object.maxFovDeg = Math.max(MIN_CROWDED_FOV_DEG, Number((nearestDeg / MIN_SEPARATION_PER_FOV).toFixed(1)));
    }
    placedTargets.addItem(object.target);
  }
  return assigned.sort(compareProminence);
}

import { observeTarget } from "@/core/astro/observation";
import { PLANET_IDS, type Observation, type Sky } from "@/core/astro/types";
import { getSolarSystemObject } from "@/core/catalog/solarSystem";
import type { SkyObject, Star } from "@/core/catalog/types";
import { getObjectMagnitude } from "@/core/facts/objectSummary";
import { getRampFraction, interpolateNumber } from "@/core/math/scalar";

import { isNearVisibleSun, observeSun } from "./sunSafety";

/** An object that is bright enough to align on, and where it is seen. */
export interface ReferenceObject extends Observation {
  object: SkyObject;
}

/** The magnitude limit runs from the Moon alone at sunset to every bright star at the end of nautical twilight. */
const DAY_LIMIT_MAG = -5;
const NIGHT_LIMIT_MAG = 3;
const NIGHT_SUN_ALT_DEG = -12;
const MIN_ALT_DEG = 8;

/** Returns the Moon, planets and `brightStars` that are easy to see, brightest first. Never the Sun or anything near it. */
export function listReferenceObjects(brightStars: readonly Star[], sky: Sky): ReferenceObject[] {
  const darkness = getRampFraction(observeSun(sky).altDeg, 0, NIGHT_SUN_ALT_DEG);
  const limitMag = interpolateNumber(DAY_LIMIT_MAG, NIGHT_LIMIT_MAG, darkness);
  const getMagnitude = (object: SkyObject): number => getObjectMagnitude(object, sky) ?? Infinity;
  return [getSolarSystemObject("moon"), ...PLANET_IDS.map(getSolarSystemObject), ...brightStars]
    .filter((object) => getMagnitude(object) <= limitMag)
    .sort((a, b) => getMagnitude(a) - getMagnitude(b))
    .map((object) => ({ object, ...observeTarget(object.target, sky) }))
    .filter(({ altDeg, direction }) => altDeg >= MIN_ALT_DEG && !isNearVisibleSun(direction, sky));
}

/** Returns the name as it reads in the middle of a sentence. */
export function formatReferenceName(object: SkyObject): string {
  return object.id === "moon" ? "the Moon" : object.name;
}

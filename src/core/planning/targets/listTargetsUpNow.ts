import type { Sky } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import type { SiteConditions } from "@/core/records/locations";

import { createSkyConditions, scoreTarget } from "./scoreTarget";
import { selectVariedTargets } from "./selectVariedTargets";
import { getTargetProfile } from "./targetProfile";
import { INSTRUMENTS, type Instrument } from "./types";

/** The map shows the stars by day too, so daylight and twilight count as no brighter than a city's night. */
const MIN_ZENITH_LIMIT_MAG = 4.2;

/** Most people have no instrument at hand. */
const INSTRUMENT_WEIGHTS: Record<Instrument, number> = { eye: 1, binoculars: 0.7, telescope: 0.5 };

/** Returns the best of `candidates` that stand above the lowest clear altitude in `sky`, best first. Never the Sun. */
export function listTargetsUpNow(
  candidates: readonly SkyObject[],
  sky: Sky,
  siteConditions: SiteConditions,
  maxCount: number,
): SkyObject[] {
  const conditions = createSkyConditions(sky, siteConditions);
  const mapConditions = { ...conditions, zenithLimitMag: Math.max(conditions.zenithLimitMag, MIN_ZENITH_LIMIT_MAG) };

  function getScore(object: SkyObject, instrument: Instrument): number {
    const profile = getTargetProfile(object, instrument, sky);
    return profile ? INSTRUMENT_WEIGHTS[instrument] * scoreTarget(profile, mapConditions) : 0;
  }

  const scoredCandidates = candidates.map((object) => ({
    object,
    score: Math.max(...INSTRUMENTS.map((instrument) => getScore(object, instrument))),
  }));
  return selectVariedTargets(scoredCandidates, maxCount).map(({ object }) => object);
}

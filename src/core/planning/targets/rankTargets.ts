import { createSky } from "@/core/astro/sky";
import type { SkyObject } from "@/core/catalog/types";
import { interpolateNumber } from "@/core/math/scalar";

import { evaluateTargets, getBestView, type ObservingSession } from "./evaluateTargets";
import { selectVariedTargets } from "./selectVariedTargets";
import { getTargetProfile } from "./targetProfile";
import { describeTargetReason } from "./targetReason";
import type { BestView, Instrument } from "./types";

interface RankedTarget {
  object: SkyObject;
  view: BestView;
  reason: string;
}

const MAX_TARGET_COUNT = 30;

/** Most people observe in the evening, so an object that is good only before dawn loses up to this share. */
const EVENING_WEIGHT = 0.4;

/** Returns the best of `candidates` for the session, best first. Yields the completed fraction. */
export function* rankTargets(
  candidates: readonly SkyObject[],
  instrument: Instrument,
  session: ObservingSession,
): Generator<number, RankedTarget[], void> {
  const midnightSky = createSky(session.night.site, session.night.midnightUtcMs);
  const profiles = candidates.flatMap((object) => getTargetProfile(object, instrument, midnightSky) ?? []);
  const evaluations = yield* evaluateTargets(profiles, session);
  const scoredTargets = evaluations.map((evaluation) => ({
    evaluation,
    object: evaluation.profile.object,
    score: interpolateNumber(evaluation.bestScore, evaluation.eveningScore, EVENING_WEIGHT),
  }));
  return selectVariedTargets(scoredTargets, MAX_TARGET_COUNT).map(({ object, evaluation }) => ({
    object,
    view: getBestView(evaluation),
    reason: describeTargetReason(object, instrument, evaluation.bestSample.sky),
  }));
}

import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import type { TimeInterval } from "@/core/astro/types";
import type { SiteConditions } from "@/core/records/locations";
import { MS_PER_MINUTE } from "@/core/time/units";

import type { Night } from "../night/night";
import { createSkyConditions, scoreTarget, type SkyConditions } from "./scoreTarget";
import type { BestView, TargetProfile } from "./types";

/** The part of a night that is left to observe in. */
export interface ObservingSession {
  night: Night;
  siteConditions: SiteConditions;
  /** The present, rounded down to `SAMPLE_STEP_MS`: earlier moments have passed. −Infinity for a whole night. */
  startUtcMs: number;
}

interface TargetEvaluation {
  profile: TargetProfile;
  bestSample: SkyConditions;
  bestScore: number;
  /** The best score before the middle of the night. */
  eveningScore: number;
  /** The run of consecutive samples, around the best one, at which the object can be observed. */
  window: TimeInterval;
}

export const SAMPLE_STEP_MS = 15 * MS_PER_MINUTE;

/** The share of a whole ranking that sampling takes, for the progress that is reported. */
const SAMPLING_PROGRESS = 0.5;

/** Returns the conditions at each quarter of an hour of the session at which the Sun is down. */
function* sampleSession(session: ObservingSession): Generator<number, SkyConditions[], void> {
  const { night, siteConditions } = session;
  const timesUtcMs: number[] = [];
  for (const band of night.bands.filter(({ phase }) => phase !== "day")) {
    const firstUtcMs = Math.ceil(Math.max(band.startUtcMs, session.startUtcMs) / SAMPLE_STEP_MS) * SAMPLE_STEP_MS;
    for (let utcMs = firstUtcMs; utcMs < band.endUtcMs; utcMs += SAMPLE_STEP_MS) timesUtcMs.push(utcMs);
  }

  const samples: SkyConditions[] = [];
  for (const utcMs of timesUtcMs) {
    samples.push(createSkyConditions(createSky(night.site, utcMs), siteConditions));
    yield (SAMPLING_PROGRESS * samples.length) / timesUtcMs.length;
  }
  return samples;
}

function evaluateTarget(profile: TargetProfile, samples: SkyConditions[], night: Night): TargetEvaluation | null {
  let evaluation: TargetEvaluation | null = null;
  let window: TimeInterval | null = null;
  for (const sample of samples) {
    const score = scoreTarget(profile, sample);
    if (score === 0) {
      window = null;
      continue;
    }
    const { utcMs } = sample.sky;
    window ??= { startUtcMs: utcMs, endUtcMs: utcMs };
    window.endUtcMs = utcMs;
    evaluation ??= { profile, bestSample: sample, bestScore: 0, eveningScore: 0, window };
    if (score > evaluation.bestScore) {
      evaluation.bestSample = sample;
      evaluation.bestScore = score;
      evaluation.window = window;
    }
    if (utcMs <= night.midnightUtcMs) evaluation.eveningScore = evaluation.bestScore;
  }
  return evaluation;
}

/** Returns the profiles that can be observed during the session. Yields the completed fraction. */
export function* evaluateTargets(
  profiles: readonly TargetProfile[],
  session: ObservingSession,
): Generator<number, TargetEvaluation[], void> {
  const samples = yield* sampleSession(session);
  const evaluations: TargetEvaluation[] = [];
  for (const [index, profile] of profiles.entries()) {
    const evaluation = evaluateTarget(profile, samples, session.night);
    if (evaluation) evaluations.push(evaluation);
    yield SAMPLING_PROGRESS + ((1 - SAMPLING_PROGRESS) * (index + 1)) / profiles.length;
  }
  return evaluations;
}

export function getBestView({ profile, bestSample: { sky } }: TargetEvaluation): BestView {
  const { azDeg, altDeg } = observeTarget(profile.object.target, sky);
  return { utcMs: sky.utcMs, azDeg, altDeg };
}

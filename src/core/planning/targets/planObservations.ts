import { createSky } from "@/core/astro/sky";
import type { TimeInterval } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import { formatRoundedTimeOfDay, formatTimeRange, type TimeFormat } from "@/core/time/formatTime";

import { getPhaseBoundaries, type Night } from "../night/night";
import { evaluateTargets, getBestView, type ObservingSession } from "./evaluateTargets";
import { getChosenObjectProfile } from "./targetProfile";
import type { BestView } from "./types";

interface PlanStep {
  object: SkyObject;
  view: BestView;
  /** The uninterrupted time around `view` in which the object can be observed. */
  window: TimeInterval;
}

interface ObservingPlan {
  steps: PlanStep[];
  /** The objects that do not clear the lowest clear altitude in a dark enough sky. */
  unobservableObjects: SkyObject[];
}

/** Objects that are best at dusk share a time: the one that sets first leads. At dawn, the one that rose first does. */
function compareSteps(a: PlanStep, b: PlanStep): number {
  return (
    a.view.utcMs - b.view.utcMs || a.window.endUtcMs - b.window.endUtcMs || a.window.startUtcMs - b.window.startUtcMs
  );
}

/** Removes nautical twilight from the window of a deep-sky object, unless its best view is in that twilight. */
function excludeBrightTwilight(step: PlanStep, night: Night): PlanStep {
  if (step.object.type !== "deepSky") return step;
  const { duskUtcMs, dawnUtcMs } = getPhaseBoundaries(night, "nautical");
  const startUtcMs = Math.max(step.window.startUtcMs, duskUtcMs ?? -Infinity);
  const endUtcMs = Math.min(step.window.endUtcMs, dawnUtcMs ?? Infinity);
  const includesBestView = startUtcMs <= step.view.utcMs && step.view.utcMs <= endUtcMs;
  return includesBestView ? { ...step, window: { startUtcMs, endUtcMs } } : step;
}

/** Puts `objects` in the order in which to observe them. Yields the completed fraction. */
export function* planObservations(
  objects: readonly SkyObject[],
  session: ObservingSession,
): Generator<number, ObservingPlan, void> {
  const midnightSky = createSky(session.night.site, session.night.midnightUtcMs);
  const profiles = objects.map((object) => getChosenObjectProfile(object, midnightSky));
  const evaluations = yield* evaluateTargets(profiles, session);
  const steps = evaluations.map((evaluation) => ({
    object: evaluation.profile.object,
    view: getBestView(evaluation),
    window: evaluation.window,
  }));
  const plannedObjects = new Set(steps.map(({ object }) => object));
  return {
    steps: steps.sort(compareSteps).map((step) => excludeBrightTwilight(step, session.night)),
    unobservableObjects: objects.filter((object) => !plannedObjects.has(object)),
  };
}

/** Returns "In view 21:00 to 03:15" or, for a `window` that is already open, "In view until 03:15". */
export function describePlanWindow(window: TimeInterval, session: ObservingSession, format: TimeFormat): string {
  if (window.startUtcMs === window.endUtcMs) return "In view only briefly";
  return window.startUtcMs === session.startUtcMs
    ? `In view until ${formatRoundedTimeOfDay(window.endUtcMs, format)}`
    : `In view ${formatTimeRange(window, format)}`;
}

import { createSky } from "@/core/astro/sky";
import type { TimeInterval } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";

import { evaluateTargets, getBestView, type ObservingSession } from "./evaluateTargets";
import { getChosenObjectProfile } from "./targetProfile";
import type { BestView } from "./types";

interface PlanStep {
  object: SkyObject;
  view: BestView;
  /** From the first moment at which the object can be observed to the last. */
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
    steps: steps.sort(compareSteps),
    unobservableObjects: objects.filter((object) => !plannedObjects.has(object)),
  };
}

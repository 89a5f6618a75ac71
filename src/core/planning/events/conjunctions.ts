import { createSky } from "@/core/astro/sky";
import { createTrack, findIntervalsAbove, type Track } from "@/core/astro/track";
import type { Site, TimeInterval } from "@/core/astro/types";
import { MS_PER_MINUTE } from "@/core/time/units";

import { BRIGHT_PLANETS, createEventId, FAINT_PLANETS, MOON } from "./eventObjects";
import { createEventView, DISK_FOV_DEG, findHighestViewUtcMs, getNearestViewUtcMs } from "./eventView";
import { findApproaches, getTopocentricSeparationDeg, type Approach } from "./geometry";
import type { ConjunctionEvent, EventObject, EventVisibility } from "./types";
import { findNightVisibility, findUpIntervals, getAdjacentNights, getMaxSunAltDeg } from "./visibility";

interface ConjunctionPair {
  objects: ConjunctionEvent["objects"];
  /** A wider approach is not listed. */
  maxSeparationDeg: number;
}

/** With one object centred, keeps the other inside the short side of a phone's screen. */
const FOV_PER_SEPARATION = 6;

/** In a briefer window the pair is both on the horizon and in bright twilight. */
const MIN_VISIBLE_DURATION_MS = 10 * MS_PER_MINUTE;

/** Clear of most trees and houses. */
const PREFERRED_MIN_ALT_DEG = 15;

export function listConjunctionPairs(stars: readonly EventObject[]): ConjunctionPair[] {
  const pairs: ConjunctionPair[] = [];
  BRIGHT_PLANETS.forEach((planet, index) => {
    pairs.push({ objects: [MOON, planet], maxSeparationDeg: 3 });
    for (const other of BRIGHT_PLANETS.slice(index + 1))
      pairs.push({ objects: [planet, other], maxSeparationDeg: 2.5 });
    for (const other of [...FAINT_PLANETS, ...stars]) pairs.push({ objects: [planet, other], maxSeparationDeg: 1 });
  });
  return pairs;
}

/** Returns the time nearest to `approachUtcMs` at which the pair is high enough or, if it never is, its highest. */
function findClosestViewUtcMs(visibility: EventVisibility, approachUtcMs: number, track: Track): number {
  if (visibility.status !== "visible") return approachUtcMs;
  const interval = findIntervalsAbove(track, PREFERRED_MIN_ALT_DEG, visibility.interval).at(0);
  return interval
    ? getNearestViewUtcMs({ ...visibility, interval }, approachUtcMs)
    : findHighestViewUtcMs(visibility, approachUtcMs, track);
}

function createConjunction(objects: ConjunctionEvent["objects"], site: Site, approach: Approach): ConjunctionEvent {
  const [first, second] = objects;
  const { utcMs, separationDeg } = approach;
  const track = createTrack(second.target, site);
  const visibility = findNightVisibility(track, utcMs, {
    maxSunAltDeg: Math.min(...objects.map(({ target }) => getMaxSunAltDeg(target, site, utcMs))),
    windows: findUpIntervals(createTrack(first.target, site), getAdjacentNights(site, utcMs)),
    minDurationMs: MIN_VISIBLE_DURATION_MS,
  });
  // The Moon moves its own width in an hour, whereas a pair of planets looks the same all night.
  const viewUtcMs =
    first === MOON ? findClosestViewUtcMs(visibility, utcMs, track) : findHighestViewUtcMs(visibility, utcMs, track);
  const viewSeparationDeg = getTopocentricSeparationDeg(first.target, second.target, createSky(site, viewUtcMs));
  return {
    kind: "conjunction",
    id: createEventId("conjunction", `${first.id}-${second.id}`, utcMs),
    utcMs,
    objects,
    separationDeg,
    viewSeparationDeg,
    visibility,
    view: createEventView(second, site, viewUtcMs, Math.max(DISK_FOV_DEG, FOV_PER_SEPARATION * viewSeparationDeg)),
  };
}

export function findConjunctions(pair: ConjunctionPair, site: Site, interval: TimeInterval): ConjunctionEvent[] {
  const [first, second] = pair.objects;
  return findApproaches(first.target, second.target, interval)
    .filter(({ separationDeg }) => separationDeg <= pair.maxSeparationDeg)
    .map((approach) => createConjunction(pair.objects, site, approach));
}

import { splitInterval } from "@/core/astro/timeInterval";
import type { Site, TimeInterval } from "@/core/astro/types";
import { MS_PER_DAY } from "@/core/time/units";

import { findConjunctions, listConjunctionPairs } from "./conjunctions";
import { BRIGHT_PLANETS, FAINT_PLANETS } from "./eventObjects";
import { findLunarEclipses } from "./lunarEclipses";
import { findMeteorShowerPeaks } from "./meteorShowerPeaks";
import { METEOR_SHOWERS } from "./meteorShowers";
import { findMoonPhases } from "./moonPhases";
import { findOccultations } from "./occultations";
import { findGreatestElongations, findOppositions, INNER_BODY_IDS, OUTER_BODY_IDS } from "./planetEvents";
import { findSeasons } from "./seasons";
import { findSolarEclipses } from "./solarEclipses";
import type { EventObject, SkyEvent } from "./types";

type SearchTask = () => SkyEvent[];

/** A longer interval is searched in parts, so that the cost of one task stays bounded. */
const MAX_TASK_INTERVAL_MS = 32 * MS_PER_DAY;

function listSearchTasks(site: Site, interval: TimeInterval, stars: readonly EventObject[]): SearchTask[] {
  return [
    () => findMoonPhases(site, interval),
    () => findSeasons(site, interval),
    () => findSolarEclipses(site, interval),
    () => findLunarEclipses(site, interval),
    ...OUTER_BODY_IDS.map((bodyId) => () => findOppositions(bodyId, site, interval)),
    ...INNER_BODY_IDS.map((bodyId) => () => findGreatestElongations(bodyId, site, interval)),
    ...[...BRIGHT_PLANETS, ...FAINT_PLANETS, ...stars].map((object) => () => findOccultations(object, site, interval)),
    ...listConjunctionPairs(stars).map((pair) => () => findConjunctions(pair, site, interval)),
    ...METEOR_SHOWERS.map((shower) => () => findMeteorShowerPeaks(shower, site, interval)),
  ];
}

/**
 * Returns the events whose `utcMs` lies in `interval`, in order of time. `stars` are the objects of `EVENT_STAR_IDS`.
 * It yields the completed fraction after each slice of work, about a hundred times for a month, so a caller should
 * run slices until its time budget is spent before it lets the interface draw.
 */
export function* searchEvents(
  site: Site,
  interval: TimeInterval,
  stars: readonly EventObject[],
): Generator<number, SkyEvent[], void> {
  const tasks = splitInterval(interval, MAX_TASK_INTERVAL_MS).flatMap((part) => listSearchTasks(site, part, stars));
  const events: SkyEvent[] = [];
  for (const [index, runTask] of tasks.entries()) {
    events.push(...runTask());
    yield (index + 1) / tasks.length;
  }
  return events.sort((a, b) => a.utcMs - b.utcMs);
}

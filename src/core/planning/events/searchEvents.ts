import { splitInterval } from "@/core/astro/timeInterval";
import type { Site, TimeInterval } from "@/core/astro/types";
import { MS_PER_DAY } from "@/core/time/units";

import { findConjunctions, listConjunctionPairs } from "./conjunctions";
import { BRIGHT_PLANETS, FAINT_PLANETS } from "./eventObjects";
import { findLunarEclipses } from "./lunarEclipses";
import { findMeteorShowerPeaks } from "./meteorShowerPeaks";
import { ANNUAL_SHOWERS } from "./meteorShowers";
import { findMoonPhases } from "./moonPhases";
import { findOccultations } from "./occultations";
import { findGreatestElongations, findOppositions, INNER_BODY_IDS, OUTER_BODY_IDS } from "./planetEvents";
import { findSeasons } from "./seasons";
import { findSolarEclipses } from "./solarEclipses";
import type { EventKind, EventObject, SkyEvent } from "./types";

type SearchTask = () => SkyEvent[];

/** A longer interval is searched in parts, so that the cost of one task stays bounded. */
const MAX_TASK_INTERVAL_MS = 32 * MS_PER_DAY;

/** The phases are searched first, and so bear the cost of evaluating the lunar series. */
const MAX_MOON_PHASE_INTERVAL_MS = 8 * MS_PER_DAY;

function listSearchTasks(
  site: Site,
  interval: TimeInterval,
  stars: readonly EventObject[],
  kinds?: readonly EventKind[],
): SearchTask[] {
  const tasksByKind: Record<EventKind, SearchTask[]> = {
    moonPhase: splitInterval(interval, MAX_MOON_PHASE_INTERVAL_MS).map((part) => () => findMoonPhases(site, part)),
    season: [() => findSeasons(site, interval)],
    solarEclipse: [() => findSolarEclipses(site, interval)],
    lunarEclipse: [() => findLunarEclipses(site, interval)],
    opposition: OUTER_BODY_IDS.map((bodyId) => () => findOppositions(bodyId, site, interval)),
    elongation: INNER_BODY_IDS.map((bodyId) => () => findGreatestElongations(bodyId, site, interval)),
    occultation: [...BRIGHT_PLANETS, ...FAINT_PLANETS, ...stars].map(
      (object) => () => findOccultations(object, site, interval),
    ),
    conjunction: listConjunctionPairs(stars).map((pair) => () => findConjunctions(pair, site, interval)),
    meteorShower: ANNUAL_SHOWERS.map((shower) => () => findMeteorShowerPeaks(shower, site, interval)),
  };
  return kinds ? kinds.flatMap((kind) => tasksByKind[kind]) : Object.values(tasksByKind).flat();
}

/**
 * Returns the events whose `utcMs` lies in `interval`, in order of time. `stars` are the objects of `EVENT_STAR_IDS`.
 * `kinds` defaults to every kind. Yields the completed fraction, about a hundred times for a month.
 */
export function* searchEvents(
  site: Site,
  interval: TimeInterval,
  stars: readonly EventObject[],
  kinds?: readonly EventKind[],
): Generator<number, SkyEvent[], void> {
  const tasks = splitInterval(interval, MAX_TASK_INTERVAL_MS).flatMap((part) =>
    listSearchTasks(site, part, stars, kinds),
  );
  const events: SkyEvent[] = [];
  for (const [index, runTask] of tasks.entries()) {
    events.push(...runTask());
    yield (index + 1) / tasks.length;
  }
  return events.sort((a, b) => a.utcMs - b.utcMs);
}

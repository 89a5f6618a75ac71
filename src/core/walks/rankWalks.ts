import { createTrack } from "@/core/astro/track";
import type { Site } from "@/core/astro/types";
import { canRise, createViewingTimeSearch, type ViewingTime } from "@/core/planning/viewingTimes";

import type { LoadedWalk } from "./loadWalk";

export interface WalkAvailability {
  walk: LoadedWalk;
  risingStopCount: number;
  /** One entry for each stop that can be seen tonight. */
  timesTonight: readonly ViewingTime[];
}

function getScore({ walk, risingStopCount, timesTonight }: WalkAvailability): number {
  if (timesTonight.length === 0) return risingStopCount / walk.stops.length - 1;
  if (timesTonight.length < walk.stops.length) return timesTonight.length / walk.stops.length;
  const isUpNow = timesTonight.every((time) => time.period === "now");
  return (isUpNow ? 2 : 1) + Math.min(...timesTonight.map((time) => time.quality));
}

/** Orders the walks: up now, up tonight, partly up tonight, up on another night, never up. */
export function rankWalks(walks: readonly LoadedWalk[], site: Site, utcMs: number): WalkAvailability[] {
  const search = createViewingTimeSearch(site, utcMs);

  function getAvailability(walk: LoadedWalk): WalkAvailability {
    const tracks = walk.stops
      .map((stop) => createTrack(stop.object.target, site))
      .filter((track) => canRise(track, utcMs));
    const sharedTime = walk.hasSeparateTimes ? undefined : search.findTonight(tracks);
    const times = tracks.map((track) => (walk.hasSeparateTimes ? search.findTonight([track]) : sharedTime));
    return { walk, risingStopCount: tracks.length, timesTonight: times.filter((time) => time !== undefined) };
  }

  return walks.map(getAvailability).sort((a, b) => getScore(b) - getScore(a));
}

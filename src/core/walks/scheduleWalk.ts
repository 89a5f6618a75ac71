import { createTrack, type Track } from "@/core/astro/track";
import type { Site } from "@/core/astro/types";
import { canRise, createViewingTimeSearch, type ViewingTime } from "@/core/planning/viewingTimes";

import type { LoadedWalk } from "./loadWalk";

/** Returns the time at which to show each stop: a shared one if possible, and undefined for a stop that never rises. */
export function scheduleWalk(walk: LoadedWalk, site: Site, utcMs: number): (ViewingTime | undefined)[] {
  const search = createViewingTimeSearch(site, utcMs);
  const findTime = (tracks: readonly Track[]) => search.findTonight(tracks) ?? search.findLater(tracks);
  const tracks = walk.stops.map((stop) => createTrack(stop.object.target, site));
  const risingTracks = tracks.filter((track) => canRise(track, utcMs));
  const sharedTime = walk.hasSeparateTimes ? undefined : findTime(risingTracks);
  return tracks.map((track) => (risingTracks.includes(track) ? (sharedTime ?? findTime([track])) : undefined));
}

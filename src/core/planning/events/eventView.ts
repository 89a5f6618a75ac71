import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { clampToInterval, getDurationMs, isInInterval, padInterval } from "@/core/astro/timeInterval";
import { createTrack, findHighestAltitude, type Track } from "@/core/astro/track";
import type { Site, Target } from "@/core/astro/types";
import { MS_PER_MINUTE } from "@/core/time/units";

import type { EventObject, EventView, EventVisibility } from "./types";
import { findNightVisibility } from "./visibility";

/** Shows the disk of the Sun or Moon large, with room for what touches it. */
export const DISK_FOV_DEG = 3;

/** Shows the target among its constellations or over the horizon. */
export const WIDE_FOV_DEG = 80;

/** Keeps a view this far from a rise or set, so that the target stands clear of the horizon. */
const HORIZON_MARGIN_MS = 15 * MS_PER_MINUTE;

export function createEventView(
  { id, target }: { id: string | null; target: Target },
  site: Site,
  utcMs: number,
  fovDeg: number,
): EventView {
  const { azDeg, altDeg } = observeTarget(target, createSky(site, utcMs));
  return { utcMs, target, objectId: id, azDeg, altDeg, fovDeg };
}

/** Returns the event's own moment or, if the target is hidden then, the nearest at which it shows. */
export function getNearestViewUtcMs(visibility: EventVisibility, eventUtcMs: number): number {
  if (visibility.status !== "visible" || isInInterval(eventUtcMs, visibility.interval)) return eventUtcMs;
  const marginMs = Math.min(HORIZON_MARGIN_MS, Math.floor(getDurationMs(visibility.interval) / 2));
  return clampToInterval(eventUtcMs, padInterval(visibility.interval, -marginMs));
}

export function findHighestViewUtcMs(visibility: EventVisibility, eventUtcMs: number, track: Track): number {
  return visibility.status === "visible" ? findHighestAltitude(track, visibility.interval).utcMs : eventUtcMs;
}

/** For an event that changes little in a night, and so is best seen when its object is highest in a dark sky. */
export function planNightViewing(
  object: EventObject,
  site: Site,
  eventUtcMs: number,
  fovDeg: number,
): { visibility: EventVisibility; view: EventView } {
  const track = createTrack(object.target, site);
  const visibility = findNightVisibility(track, eventUtcMs);
  const viewUtcMs = findHighestViewUtcMs(visibility, eventUtcMs, track);
  return { visibility, view: createEventView(object, site, viewUtcMs, fovDeg) };
}

import { findIntervalsAboveHorizon } from "@/core/astro/riseSet";
import { createSky } from "@/core/astro/sky";
import { getSolarDay } from "@/core/astro/solarDay";
import { clampToInterval, createIntervalAround, getDurationMs, intersectIntervals } from "@/core/astro/timeInterval";
import { createTrack, findIntervalsAbove, findIntervalsBelow, type Track } from "@/core/astro/track";
import { TWILIGHT_SUN_ALT_DEG } from "@/core/astro/twilight";
import type { Site, Target, TimeInterval } from "@/core/astro/types";
import { MS_PER_DAY } from "@/core/time/units";

import { SUN } from "./eventObjects";
import { getGeocentricSeparationDeg } from "./geometry";
import type { EventVisibility } from "./types";

/** Lower than this, haze and the landscape hide a point of light. */
const MIN_ALT_DEG = 2;

const MIN_ELONGATION_DEG = 8;

/** The highest the Sun can be for a body of at least each brightness to show, brightest first. */
const DARKNESS_REQUIREMENTS = [
  { maxMagnitude: -8, maxSunAltDeg: -1 },
  { maxMagnitude: -3.5, maxSunAltDeg: -3 },
  { maxMagnitude: 2, maxSunAltDeg: TWILIGHT_SUN_ALT_DEG.civil },
];

/** Returns the highest altitude of the Sun at which a body, or one of the bright event stars, shows. */
export function getMaxSunAltDeg(target: Target, site: Site, utcMs: number): number {
  if (target.kind === "fixed") return TWILIGHT_SUN_ALT_DEG.civil;
  const { magnitude } = createSky(site, utcMs).getBody(target.bodyId);
  const requirement = DARKNESS_REQUIREMENTS.find(({ maxMagnitude }) => magnitude <= maxMagnitude);
  return requirement?.maxSunAltDeg ?? TWILIGHT_SUN_ALT_DEG.nautical;
}

/** Returns the nights before and after the day of `utcMs`, each from noon to noon. */
export function getAdjacentNights(site: Site, utcMs: number): TimeInterval[] {
  const { startUtcMs, endUtcMs } = getSolarDay(site, utcMs);
  return [startUtcMs, endUtcMs].map((midnightUtcMs) => createIntervalAround(midnightUtcMs, MS_PER_DAY / 2));
}

/** Returns the parts of `windows` in which the target stands clear of the horizon. */
export function findUpIntervals(track: Track, windows: readonly TimeInterval[]): TimeInterval[] {
  return windows.flatMap((window) => findIntervalsAbove(track, MIN_ALT_DEG, window));
}

/** `intervals` must not be empty. */
function getNearestInterval(intervals: readonly TimeInterval[], utcMs: number): TimeInterval {
  const getDistanceMs = (interval: TimeInterval) => Math.abs(clampToInterval(utcMs, interval) - utcMs);
  return intervals.reduce((nearest, interval) =>
    getDistanceMs(interval) < getDistanceMs(nearest) ? interval : nearest,
  );
}

/** For the Sun or the full Moon, which show whenever they are up. */
export function findHorizonVisibility(track: Track, eventUtcMs: number, window: TimeInterval): EventVisibility {
  const upIntervals = findIntervalsAboveHorizon(track, window);
  if (upIntervals.length === 0) return { status: "belowHorizon" };
  return { status: "visible", interval: getNearestInterval(upIntervals, eventUtcMs) };
}

/** For a target that needs a dark sky. Of several chances within `windows`, it takes the nearest to the event. */
export function findNightVisibility(
  track: Track,
  eventUtcMs: number,
  {
    maxSunAltDeg = getMaxSunAltDeg(track.target, track.site, eventUtcMs),
    windows = getAdjacentNights(track.site, eventUtcMs),
    minDurationMs = 0,
  } = {},
): EventVisibility {
  const elongationDeg = getGeocentricSeparationDeg(track.target, SUN.target, eventUtcMs);
  if (elongationDeg < MIN_ELONGATION_DEG) return { status: "nearSun" };

  const upIntervals = findUpIntervals(track, windows);
  if (upIntervals.length === 0) return { status: "belowHorizon" };

  const sunTrack = createTrack(SUN.target, track.site);
  const darkIntervals = windows.flatMap((window) => findIntervalsBelow(sunTrack, maxSunAltDeg, window));
  const visibleIntervals = intersectIntervals(upIntervals, darkIntervals).filter(
    (interval) => getDurationMs(interval) >= minDurationMs,
  );
  return visibleIntervals.length > 0
    ? { status: "visible", interval: getNearestInterval(visibleIntervals, eventUtcMs) }
    : { status: "daylight" };
}

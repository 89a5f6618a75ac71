import { MS_PER_DAY, MS_PER_HOUR } from "@/core/time/units";

import type { Crossing } from "./numericSearch";
import { findHorizonCrossings, findTransits, getHorizonHeightDeg } from "./riseSet";
import { getAltitudeSample, type AltitudeSample, type Track } from "./track";
import type { BodyId, TimeInterval } from "./types";

/**
 * - `up`, `down`: the target sets or rises within 24 hours.
 * - `upAllDay`, `downAllDay`: it does so later, like the Sun in polar day or night.
 * - `neverSets`, `neverRises`: a fixed target that stays on one side of the horizon.
 */
type PassState = "up" | "upAllDay" | "neverSets" | "down" | "downAllDay" | "neverRises";

/**
 * One stay above the horizon. A rise or set is null if it lies beyond the search limit: 30 days for a planet and 2 for
 * a moon of Jupiter. Those of the Sun and the Moon are always found.
 */
export interface Pass {
  state: PassState;
  riseUtcMs: number | null;
  /** The upper transit; the next one in a pass that has several. Null if the pass has none. */
  transit: AltitudeSample | null;
  setUtcMs: number | null;
}

/** Exceeds the time between two transits of any target. */
const MAX_TRANSIT_PERIOD_MS = 26 * MS_PER_HOUR;

interface SearchLimits {
  /** How far from a given time a rise or set is sought. At high latitudes a planet can stay down for years. */
  maxDayCount: number;
  /** An upper bound on the rate of change of declination. */
  maxDecDegPerDay: number;
}

const FIXED_TARGET_LIMITS: SearchLimits = { maxDayCount: 366, maxDecDegPerDay: 0.0002 };
const OUTER_PLANET_LIMITS: SearchLimits = { maxDayCount: 30, maxDecDegPerDay: 0.11 };
const JUPITER_MOON_LIMITS: SearchLimits = { maxDayCount: 2, maxDecDegPerDay: 0.2 };

const BODY_LIMITS: Record<BodyId, SearchLimits> = {
  sun: { maxDayCount: 366, maxDecDegPerDay: 0.41 },
  moon: { maxDayCount: 30, maxDecDegPerDay: 10 },
  mercury: { maxDayCount: 30, maxDecDegPerDay: 1.1 },
  venus: { maxDayCount: 30, maxDecDegPerDay: 0.6 },
  mars: { maxDayCount: 30, maxDecDegPerDay: 0.35 },
  jupiter: OUTER_PLANET_LIMITS,
  saturn: OUTER_PLANET_LIMITS,
  uranus: OUTER_PLANET_LIMITS,
  neptune: OUTER_PLANET_LIMITS,
  pluto: OUTER_PLANET_LIMITS,
  io: JUPITER_MOON_LIMITS,
  europa: JUPITER_MOON_LIMITS,
  ganymede: JUPITER_MOON_LIMITS,
  callisto: JUPITER_MOON_LIMITS,
};

function getSearchLimits({ target }: Track): SearchLimits {
  return target.kind === "fixed" ? FIXED_TARGET_LIMITS : BODY_LIMITS[target.bodyId];
}

/** Returns for how many whole days on either side of `utcMs` the target's daily circle cannot touch the horizon. */
function getDaysWithoutCrossing(track: Track, utcMs: number): number {
  const { site } = track;
  const { decDeg, geometricAltDeg } = track.getPoint(utcMs);
  const horizonAltDeg = geometricAltDeg - getHorizonHeightDeg(track, utcMs);
  const highestAltDeg = 90 - Math.abs(site.latDeg - decDeg);
  const lowestAltDeg = Math.abs(site.latDeg + decDeg) - 90;
  const clearanceDeg = Math.max(0, horizonAltDeg - highestAltDeg, lowestAltDeg - horizonAltDeg);
  return Math.floor(clearanceDeg / getSearchLimits(track).maxDecDegPerDay);
}

/** Returns the nearest rise or set after `utcMs` (`timeSign` 1) or before it (−1). */
function findAdjacentCrossing(track: Track, utcMs: number, timeSign: 1 | -1): Crossing | null {
  const getOffsetUtcMs = (dayCount: number) => utcMs + timeSign * dayCount * MS_PER_DAY;
  let dayCount = 0;
  while (dayCount < getSearchLimits(track).maxDayCount) {
    const skippedDayCount = getDaysWithoutCrossing(track, getOffsetUtcMs(dayCount));
    if (skippedDayCount === 0) {
      const startUtcMs = Math.min(getOffsetUtcMs(dayCount), getOffsetUtcMs(dayCount + 1));
      const crossings = findHorizonCrossings(track, { startUtcMs, endUtcMs: startUtcMs + MS_PER_DAY });
      if (crossings.length > 0) return crossings[timeSign > 0 ? 0 : crossings.length - 1];
    }
    dayCount += Math.max(1, skippedDayCount);
  }
  return null;
}

/** Returns the first rise from `utcMs` on, or null if there is none within the search limit (see `Pass`). */
export function findNextRiseUtcMs(track: Track, utcMs: number): number | null {
  const crossing = findAdjacentCrossing(track, utcMs, 1);
  if (!crossing) return null;
  return crossing.isAscending ? crossing.utcMs : findNextRiseUtcMs(track, crossing.utcMs + 1);
}

/** Returns the first transit of the pass after `utcMs`, or else its last one. */
function findPassTransit(track: Track, pass: TimeInterval, utcMs: number): AltitudeSample | null {
  const transitsUtcMs = findTransits(track, {
    startUtcMs: Math.max(pass.startUtcMs, utcMs - MAX_TRANSIT_PERIOD_MS),
    endUtcMs: Math.min(pass.endUtcMs, Math.max(pass.startUtcMs, utcMs) + MAX_TRANSIT_PERIOD_MS),
  });
  const transitUtcMs = transitsUtcMs.find((candidateUtcMs) => candidateUtcMs >= utcMs) ?? transitsUtcMs.at(-1);
  return transitUtcMs === undefined ? null : getAltitudeSample(track, transitUtcMs);
}

function getPassState(track: Track, utcMs: number, nextCrossing: Crossing | null): PassState {
  const isUp = nextCrossing ? !nextCrossing.isAscending : getHorizonHeightDeg(track, utcMs) > 0;
  if (nextCrossing && nextCrossing.utcMs - utcMs <= MS_PER_DAY) return isUp ? "up" : "down";
  if (!nextCrossing && track.target.kind === "fixed") return isUp ? "neverSets" : "neverRises";
  return isUp ? "upAllDay" : "downAllDay";
}

/** Returns the pass under way at `utcMs`, or else the next one. */
export function findPass(track: Track, utcMs: number): Pass {
  const nextCrossing = findAdjacentCrossing(track, utcMs, 1);
  const state = getPassState(track, utcMs, nextCrossing);
  const staysDown = !nextCrossing && getHorizonHeightDeg(track, utcMs) <= 0;
  if (staysDown) return { state, riseUtcMs: null, transit: null, setUtcMs: null };

  const [rise, set] = nextCrossing?.isAscending
    ? [nextCrossing, findAdjacentCrossing(track, nextCrossing.utcMs + 1, 1)]
    : [findAdjacentCrossing(track, utcMs, -1), nextCrossing];
  const interval = { startUtcMs: rise?.utcMs ?? -Infinity, endUtcMs: set?.utcMs ?? Infinity };
  return {
    state,
    riseUtcMs: rise?.utcMs ?? null,
    transit: findPassTransit(track, interval, utcMs),
    setUtcMs: set?.utcMs ?? null,
  };
}

import { RAD_PER_DEG } from "@/core/math/scalar";
import { MS_PER_DAY, MS_PER_HOUR } from "@/core/time/units";

import { BODY_CONSTANTS, getAngularRadiusDeg } from "./bodies";
import { findCrossings, findPositiveIntervals, type Crossing } from "./numericSearch";
import { ALTITUDE_SEARCH_STEP_MS, getAltitudeSample, type AltitudeSample, type Track } from "./track";
import type { BodyId, TimeInterval } from "./types";

/** The first rise and the first set within an interval, such as a calendar day. */
export interface RiseAndSet {
  state: "risesAndSets" | "doesNotRise" | "doesNotSet" | "alwaysUp" | "alwaysDown";
  riseUtcMs: number | null;
  setUtcMs: number | null;
}

/**
 * - `up`, `down`: the target sets or rises within 24 hours.
 * - `upAllDay`, `downAllDay`: it does so later, like the Sun in polar day or night.
 * - `neverSets`, `neverRises`: it does not within a year.
 */
export type PassState = "up" | "upAllDay" | "neverSets" | "down" | "downAllDay" | "neverRises";

/** One stay above the horizon. A rise or set more than a year away is null. */
export interface Pass {
  state: PassState;
  riseUtcMs: number | null;
  /** The upper transit; the next one in a pass that has several. Null if the pass has none. */
  transit: AltitudeSample | null;
  setUtcMs: number | null;
}

/** The almanacs' convention, at every elevation and without the dip of the horizon. */
const HORIZON_REFRACTION_DEG = 34 / 60;

const MAX_SEARCH_DAYS = 366;

/** Exceeds the time between two transits of any target. */
const MAX_TRANSIT_PERIOD_MS = 26 * MS_PER_HOUR;

/** Upper bounds on the rate of change of declination, in degrees per day. */
const INNER_BODY_MAX_DEC_RATES: Partial<Record<BodyId, number>> = {
  sun: 0.41,
  moon: 10,
  mercury: 1.1,
  venus: 0.6,
  mars: 0.35,
};
const OUTER_BODY_MAX_DEC_RATE = 0.15;
const FIXED_TARGET_MAX_DEC_RATE = 0.0002;

/** Returns the height above the visible horizon of the upper limb of the Sun or Moon, or of any other target's centre. */
function getHorizonHeightDeg({ target, getPoint }: Track, utcMs: number): number {
  const { geometricAltDeg, distanceAu } = getPoint(utcMs);
  const hasLimb = target.kind === "body" && (target.bodyId === "sun" || target.bodyId === "moon");
  const radiusDeg = hasLimb ? getAngularRadiusDeg(BODY_CONSTANTS[target.bodyId].equatorialRadiusKm, distanceAu) : 0;
  return geometricAltDeg + HORIZON_REFRACTION_DEG + radiusDeg;
}

function findHorizonCrossings(track: Track, interval: TimeInterval): Crossing[] {
  return findCrossings((utcMs) => getHorizonHeightDeg(track, utcMs), interval, ALTITUDE_SEARCH_STEP_MS);
}

/** Returns the parts of `interval` between a rise and a set. */
export function findIntervalsAboveHorizon(track: Track, interval: TimeInterval): TimeInterval[] {
  return findPositiveIntervals((utcMs) => getHorizonHeightDeg(track, utcMs), interval, ALTITUDE_SEARCH_STEP_MS);
}

export function findRiseAndSet(track: Track, interval: TimeInterval): RiseAndSet {
  const crossings = findHorizonCrossings(track, interval);
  const riseUtcMs = crossings.find((crossing) => crossing.isAscending)?.utcMs ?? null;
  const setUtcMs = crossings.find((crossing) => !crossing.isAscending)?.utcMs ?? null;
  if (crossings.length === 0) {
    const isUp = getHorizonHeightDeg(track, interval.startUtcMs) > 0;
    return { state: isUp ? "alwaysUp" : "alwaysDown", riseUtcMs, setUtcMs };
  }
  if (riseUtcMs === null) return { state: "doesNotRise", riseUtcMs, setUtcMs };
  return { state: setUtcMs === null ? "doesNotSet" : "risesAndSets", riseUtcMs, setUtcMs };
}

/** Returns for how many whole days on either side of `utcMs` the target's daily circle cannot touch the horizon. */
function getDaysWithoutCrossing(track: Track, utcMs: number): number {
  const { target, site } = track;
  const { decDeg, geometricAltDeg } = track.getPoint(utcMs);
  const horizonAltDeg = geometricAltDeg - getHorizonHeightDeg(track, utcMs);
  const highestAltDeg = 90 - Math.abs(site.latDeg - decDeg);
  const lowestAltDeg = Math.abs(site.latDeg + decDeg) - 90;
  const clearanceDeg = Math.max(0, horizonAltDeg - highestAltDeg, lowestAltDeg - horizonAltDeg);
  const maxDecRate =
    target.kind === "fixed"
      ? FIXED_TARGET_MAX_DEC_RATE
      : (INNER_BODY_MAX_DEC_RATES[target.bodyId] ?? OUTER_BODY_MAX_DEC_RATE);
  return Math.floor(clearanceDeg / maxDecRate);
}

/** Returns the nearest rise or set within a year after `utcMs` (`timeSign` 1) or before it (−1). */
function findAdjacentCrossing(track: Track, utcMs: number, timeSign: 1 | -1): Crossing | null {
  const getOffsetUtcMs = (dayCount: number) => utcMs + timeSign * dayCount * MS_PER_DAY;
  let dayCount = 0;
  while (dayCount < MAX_SEARCH_DAYS) {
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

/** Returns the first rise from `utcMs` on, or null if there is none within a year. */
export function findNextRiseUtcMs(track: Track, utcMs: number): number | null {
  const crossing = findAdjacentCrossing(track, utcMs, 1);
  if (!crossing) return null;
  return crossing.isAscending ? crossing.utcMs : findNextRiseUtcMs(track, crossing.utcMs + 1);
}

/** Returns the times of the upper transits, above or below the horizon. */
export function findTransits(track: Track, interval: TimeInterval): number[] {
  const getSinHourAngle = (utcMs: number) => Math.sin(track.getPoint(utcMs).hourAngleDeg * RAD_PER_DEG);
  return findCrossings(getSinHourAngle, interval, ALTITUDE_SEARCH_STEP_MS)
    .filter((crossing) => crossing.isAscending)
    .map((crossing) => crossing.utcMs);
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
  if (!nextCrossing) return getHorizonHeightDeg(track, utcMs) > 0 ? "neverSets" : "neverRises";
  if (nextCrossing.utcMs - utcMs <= MS_PER_DAY) return nextCrossing.isAscending ? "down" : "up";
  return nextCrossing.isAscending ? "downAllDay" : "upAllDay";
}

/** Returns the pass under way at `utcMs`, or else the next one. */
export function findPass(track: Track, utcMs: number): Pass {
  const nextCrossing = findAdjacentCrossing(track, utcMs, 1);
  const state = getPassState(track, utcMs, nextCrossing);
  if (state === "neverRises") return { state, riseUtcMs: null, transit: null, setUtcMs: null };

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

import { RAD_PER_DEG } from "@/core/math/scalar";

import { BODY_CONSTANTS, getAngularRadiusDeg } from "./bodies";
import { findCrossings, findPositiveIntervals, type Crossing } from "./numericSearch";
import { ALTITUDE_SEARCH_STEP_MS, type Track } from "./track";
import type { TimeInterval } from "./types";

/** The first rise and the first set within an interval, such as a calendar day. */
interface RiseAndSet {
  state: "risesAndSets" | "doesNotRise" | "doesNotSet" | "alwaysUp" | "alwaysDown";
  riseUtcMs: number | null;
  setUtcMs: number | null;
}

/** The almanacs' convention, at every elevation and without the dip of the horizon. */
const HORIZON_REFRACTION_DEG = 34 / 60;

/** Returns the height above the visible horizon of the upper limb of the Sun or Moon, or of any other target's centre. */
export function getHorizonHeightDeg({ target, getPoint }: Track, utcMs: number): number {
  const { geometricAltDeg, distanceAu } = getPoint(utcMs);
  const hasLimb = target.kind === "body" && (target.bodyId === "sun" || target.bodyId === "moon");
  const radiusDeg = hasLimb ? getAngularRadiusDeg(BODY_CONSTANTS[target.bodyId].equatorialRadiusKm, distanceAu) : 0;
  return geometricAltDeg + HORIZON_REFRACTION_DEG + radiusDeg;
}

export function findHorizonCrossings(track: Track, interval: TimeInterval): Crossing[] {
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

/** Returns the times of the upper transits, above or below the horizon. */
export function findTransits(track: Track, interval: TimeInterval): number[] {
  const getSinHourAngle = (utcMs: number) => Math.sin(track.getPoint(utcMs).hourAngleDeg * RAD_PER_DEG);
  return findCrossings(getSinHourAngle, interval, ALTITUDE_SEARCH_STEP_MS)
    .filter((crossing) => crossing.isAscending)
    .map((crossing) => crossing.utcMs);
}

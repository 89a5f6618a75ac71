import { Observer, ObserverVector } from "astronomy-engine";

import { applyRotation, rotateAboutAxis } from "@/core/math/rotation";
import { DEG_PER_RAD, RAD_PER_DEG } from "@/core/math/scalar";
import type { Vector } from "@/core/math/vector";
import { MS_PER_DAY, MS_PER_HOUR } from "@/core/time/units";

import { getJ2000ToOfDate, getSiderealTimeDeg } from "./earthOrientation";
import { getGeocentricPosition } from "./geocentric";
import { createInterpolator, memoizeByNumber } from "./interpolation";
import { findLocalMinima, findPositiveIntervals } from "./numericSearch";
import { getApparentAltDeg } from "./refraction";
import { createAstroTime } from "./timeScales";
import { JUPITER_MOON_IDS, type BodyId, type Site, type Target, type TimeInterval } from "./types";

/** A topocentric position. */
interface TrackPoint {
  geometricAltDeg: number;
  /** Negative east of the meridian and positive west of it. */
  hourAngleDeg: number;
  decDeg: number;
  distanceAu: number;
}

/** The daily motion of one target at one site. A point costs a small fraction of a `Sky`, and agrees with it to 3″. */
export interface Track {
  target: Target;
  site: Site;
  getPoint(utcMs: number): TrackPoint;
}

export interface AltitudeSample {
  utcMs: number;
  altDeg: number;
}

/** Altitude has about two extrema a day, so a search at this step resolves them. */
export const ALTITUDE_SEARCH_STEP_MS = 2 * MS_PER_HOUR;

const EARTH_ROTATION_DEG_PER_MS = 360.98564737 / MS_PER_DAY;

const SATELLITE_IDS: readonly BodyId[] = ["moon", ...JUPITER_MOON_IDS];

const getEarthOrientation = memoizeByNumber((utcMs) => {
  const time = createAstroTime(utcMs);
  return {
    j2000ToOfDate: getJ2000ToOfDate(time),
    siderealOffsetDeg: getSiderealTimeDeg(time) - EARTH_ROTATION_DEG_PER_MS * utcMs,
  };
});

/** Returns the position of date, with the origin of right ascension moved to make sidereal time linear in `utcMs`. */
function computeNode(target: Target, utcMs: number): Vector<"ofDate"> {
  const { j2000ToOfDate, siderealOffsetDeg } = getEarthOrientation(utcMs);
  const positionAu = applyRotation(j2000ToOfDate, getGeocentricPosition(target, utcMs));
  return rotateAboutAxis(positionAu, [0, 0, 1], -siderealOffsetDeg);
}

function getNodeStepMs(target: Target): number {
  const isSatellite = target.kind === "body" && SATELLITE_IDS.includes(target.bodyId);
  return isSatellite ? 6 * MS_PER_HOUR : MS_PER_DAY;
}

export function createTrack(target: Target, site: Site): Track {
  const getPosition = createInterpolator((utcMs) => computeNode(target, utcMs), getNodeStepMs(target));
  // The site's distances from Earth's axis and equator are constant, so any date serves.
  const siteAu = ObserverVector(0, new Observer(site.latDeg, site.lonDeg, site.elevationM), true);
  const siteAxisDistanceAu = Math.hypot(siteAu.x, siteAu.y);
  const sinLat = Math.sin(site.latDeg * RAD_PER_DEG);
  const cosLat = Math.cos(site.latDeg * RAD_PER_DEG);

  function getPoint(utcMs: number): TrackPoint {
    const positionAu = getPosition(utcMs);
    const siderealTimeRad = ((EARTH_ROTATION_DEG_PER_MS * utcMs + site.lonDeg) % 360) * RAD_PER_DEG;
    const sinTime = Math.sin(siderealTimeRad);
    const cosTime = Math.cos(siderealTimeRad);
    const meridianAu = positionAu[0] * cosTime + positionAu[1] * sinTime - siteAxisDistanceAu;
    const westAu = positionAu[0] * sinTime - positionAu[1] * cosTime;
    const poleAu = positionAu[2] - siteAu.z;
    const upAu = meridianAu * cosLat + poleAu * sinLat;
    const horizontalAu = Math.hypot(westAu, poleAu * cosLat - meridianAu * sinLat);
    return {
      geometricAltDeg: Math.atan2(upAu, horizontalAu) * DEG_PER_RAD,
      hourAngleDeg: Math.atan2(westAu, meridianAu) * DEG_PER_RAD,
      decDeg: Math.atan2(poleAu, Math.hypot(westAu, meridianAu)) * DEG_PER_RAD,
      distanceAu: Math.hypot(upAu, horizontalAu),
    };
  }

  return { target, site, getPoint };
}

export function getAltitudeSample(track: Track, utcMs: number): AltitudeSample {
  return { utcMs, altDeg: getApparentAltDeg(track.getPoint(utcMs).geometricAltDeg) };
}

/** Returns `stepCount` + 1 evenly spaced samples, including both ends of `interval`. */
export function sampleAltitudes(track: Track, interval: TimeInterval, stepCount: number): AltitudeSample[] {
  const stepMs = (interval.endUtcMs - interval.startUtcMs) / stepCount;
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getAltitudeSample(track, interval.startUtcMs + index * stepMs),
  );
}

/** Returns the parts of `interval` in which the target's centre is above `geometricAltDeg`. */
export function findIntervalsAbove(track: Track, geometricAltDeg: number, interval: TimeInterval): TimeInterval[] {
  const getHeightDeg = (utcMs: number) => track.getPoint(utcMs).geometricAltDeg - geometricAltDeg;
  return findPositiveIntervals(getHeightDeg, interval, ALTITUDE_SEARCH_STEP_MS);
}

/** Returns the parts of `interval` in which the target's centre is below `geometricAltDeg`. */
export function findIntervalsBelow(track: Track, geometricAltDeg: number, interval: TimeInterval): TimeInterval[] {
  const getDepthDeg = (utcMs: number) => geometricAltDeg - track.getPoint(utcMs).geometricAltDeg;
  return findPositiveIntervals(getDepthDeg, interval, ALTITUDE_SEARCH_STEP_MS);
}

/** Returns the greatest altitude in `interval`: at a culmination, or else at one of its ends. */
export function findHighestAltitude(track: Track, interval: TimeInterval): AltitudeSample {
  const getDepthDeg = (utcMs: number) => -track.getPoint(utcMs).geometricAltDeg;
  return [interval.startUtcMs, ...findLocalMinima(getDepthDeg, interval, ALTITUDE_SEARCH_STEP_MS), interval.endUtcMs]
    .map((utcMs) => getAltitudeSample(track, utcMs))
    .reduce((highest, sample) => (sample.altDeg > highest.altDeg ? sample : highest));
}

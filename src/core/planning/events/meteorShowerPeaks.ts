import { observeTarget } from "@/core/astro/observation";
import { findIntervalsAboveHorizon } from "@/core/astro/riseSet";
import { createSky } from "@/core/astro/sky";
import { getNakedEyeLimitMag } from "@/core/astro/skyBrightness";
import { getDurationMs, getTotalDurationMs, splitInterval } from "@/core/astro/timeInterval";
import { createTrack } from "@/core/astro/track";
import { TWILIGHT_SUN_ALT_DEG } from "@/core/astro/twilight";
import type { Site, Sky, TimeInterval } from "@/core/astro/types";
import { MS_PER_MINUTE } from "@/core/time/units";

import { createEventId, MOON } from "./eventObjects";
import { createEventView, WIDE_FOV_DEG } from "./eventView";
import { findAngleCrossings } from "./geometry";
import { getRadiant, getSolarLongitudeDeg, type ShowerRadiant } from "./meteorRadiants";
import type { MeteorShower } from "./meteorShowers";
import type { MeteorShowerEvent } from "./types";
import { findNightVisibility } from "./visibility";

const RATE_SAMPLE_STEP_MS = 30 * MS_PER_MINUTE;

/** Returns the fraction of the zenithal hourly rate that is seen, given the radiant's altitude, twilight and the Moon. */
function getRateFraction({ shower, radiant }: ShowerRadiant, sky: Sky): number {
  const [, , sinAlt] = observeTarget(radiant, sky).direction;
  return sinAlt * shower.populationIndex ** (getNakedEyeLimitMag(sky, "darkSite") - 6.5);
}

function findBestRateUtcMs(showerRadiant: ShowerRadiant, site: Site, interval: TimeInterval): number {
  return splitInterval(interval, RATE_SAMPLE_STEP_MS)
    .map(({ startUtcMs, endUtcMs }) => Math.round((startUtcMs + endUtcMs) / 2))
    .map((utcMs) => ({ utcMs, rateFraction: getRateFraction(showerRadiant, createSky(site, utcMs)) }))
    .reduce((best, sample) => (sample.rateFraction > best.rateFraction ? sample : best)).utcMs;
}

/** Weights the Moon's phase by the share of `interval` in which it is up. */
function getMoonInterference(
  illuminatedFraction: number,
  site: Site,
  interval: TimeInterval,
): MeteorShowerEvent["moonInterference"] {
  const moonUpIntervals = findIntervalsAboveHorizon(createTrack(MOON.target, site), interval);
  const moonlightFraction = (illuminatedFraction * getTotalDurationMs(moonUpIntervals)) / getDurationMs(interval);
  if (moonlightFraction < 0.1) return "none";
  return moonlightFraction < 0.5 ? "moderate" : "strong";
}

function createPeakEvent(shower: MeteorShower, site: Site, utcMs: number): MeteorShowerEvent {
  const radiant = getRadiant(shower, shower.solarLongitudeDeg.peak);
  const track = createTrack(radiant, site);
  const visibility = findNightVisibility(track, utcMs, { maxSunAltDeg: TWILIGHT_SUN_ALT_DEG.nautical });
  const isVisible = visibility.status === "visible";
  const viewUtcMs = isVisible ? findBestRateUtcMs({ shower, radiant }, site, visibility.interval) : utcMs;
  const { illuminatedFraction } = createSky(site, viewUtcMs).getBody("moon");
  return {
    kind: "meteorShower",
    id: createEventId("meteorShower", shower.id, utcMs),
    utcMs,
    shower,
    moonIlluminatedFraction: illuminatedFraction,
    moonInterference: isVisible ? getMoonInterference(illuminatedFraction, site, visibility.interval) : "none",
    visibility,
    view: createEventView({ id: null, target: radiant }, site, viewUtcMs, WIDE_FOV_DEG),
  };
}

export function findMeteorShowerPeaks(shower: MeteorShower, site: Site, interval: TimeInterval): MeteorShowerEvent[] {
  const peaksUtcMs = findAngleCrossings(getSolarLongitudeDeg, shower.solarLongitudeDeg.peak, interval);
  return peaksUtcMs.map((utcMs) => createPeakEvent(shower, site, utcMs));
}

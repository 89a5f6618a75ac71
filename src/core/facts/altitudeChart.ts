import { createBodyTarget } from "@/core/astro/bodies";
import { getSolarDay } from "@/core/astro/solarDay";
import { getDurationMs, intersectIntervals, padInterval } from "@/core/astro/timeInterval";
import {
  createTrack,
  findHighestAltitude,
  findIntervalsBelow,
  sampleAltitudes,
  type AltitudeSample,
  type Track,
} from "@/core/astro/track";
import { findTwilightBands, type DaylightPhase, type TwilightBand } from "@/core/astro/twilight";
import type { Site, TimeInterval } from "@/core/astro/types";
import { formatNumber } from "@/core/format/formatNumber";
import { findNightEpochDay, getNightInterval } from "@/core/planning/night/nightDate";
import { formatRoundedTimeOfDay, type TimeFormat } from "@/core/time/formatTime";
import { MS_PER_HOUR } from "@/core/time/units";

export interface AltitudeChart {
  /** The Sun is plotted through the day, and everything else through the night. */
  period: "day" | "night";
  interval: TimeInterval;
  bands: TwilightBand[];
  samples: AltitudeSample[];
  /** Says when the target is best placed. */
  summary: string;
}

const SAMPLE_STEP_COUNT = 72;
const DAYLIGHT_MARGIN_MS = 1.5 * MS_PER_HOUR;

/** From the best observing conditions to the worst. */
const VIEWING_CONDITIONS: { phases: DaylightPhase[]; opening: string }[] = [
  { phases: ["night", "astronomical"], opening: "Highest in a dark sky" },
  { phases: ["nautical", "civil"], opening: "Highest in twilight" },
  { phases: ["day"], opening: "Up only in daylight. Highest" },
];

/** Returns the night under way, or else the next, with a margin of daylight. In polar day it is noon to noon. */
function findPlottedNight(site: Site, timeZone: string, utcMs: number): TimeInterval {
  const noonToNoon = getNightInterval(site, timeZone, findNightEpochDay(site, timeZone, utcMs));
  const sunDownIntervals = findIntervalsBelow(createTrack(createBodyTarget("sun"), site), 0, noonToNoon);
  const paddedIntervals = sunDownIntervals.map((interval) => padInterval(interval, DAYLIGHT_MARGIN_MS));
  return (
    intersectIntervals(paddedIntervals, [noonToNoon])
      .sort((a, b) => getDurationMs(b) - getDurationMs(a))
      .at(0) ?? noonToNoon
  );
}

function formatPeak({ utcMs, altDeg }: AltitudeSample, format: TimeFormat): string {
  return `at ${formatRoundedTimeOfDay(utcMs, format)}, ${formatNumber(altDeg)}° up`;
}

function summarizeNight(track: Track, bands: readonly TwilightBand[], format: TimeFormat): string {
  for (const { phases, opening } of VIEWING_CONDITIONS) {
    const peaks = bands.filter((band) => phases.includes(band.phase)).map((band) => findHighestAltitude(track, band));
    const peak = peaks.sort((a, b) => b.altDeg - a.altDeg).at(0);
    if (peak && peak.altDeg > 0) return `${opening} ${formatPeak(peak, format)}.`;
  }
  return "Below the horizon all night.";
}

function summarizeDay(track: Track, interval: TimeInterval, format: TimeFormat): string {
  const peak = findHighestAltitude(track, interval);
  return peak.altDeg > 0 ? `Highest ${formatPeak(peak, format)}.` : "It does not clear the horizon today.";
}

export function buildAltitudeChart(track: Track, utcMs: number, format: TimeFormat): AltitudeChart {
  const { site, target } = track;
  const isSun = target.kind === "body" && target.bodyId === "sun";
  const interval = isSun ? getSolarDay(site, utcMs) : findPlottedNight(site, format.timeZone, utcMs);
  const bands = findTwilightBands(site, interval);
  return {
    period: isSun ? "day" : "night",
    interval,
    bands,
    samples: sampleAltitudes(track, interval, SAMPLE_STEP_COUNT),
    summary: isSun ? summarizeDay(track, interval, format) : summarizeNight(track, bands, format),
  };
}

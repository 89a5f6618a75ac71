import { getDurationMs, intersectIntervals, padInterval } from "@/core/astro/timeInterval";
import { findHighestAltitude, sampleAltitudes, type AltitudeSample, type Track } from "@/core/astro/track";
import { findTwilightBands, type DaylightPhase, type TwilightBand } from "@/core/astro/twilight";
import type { Site, TimeInterval } from "@/core/astro/types";
import { formatNumber } from "@/core/format/formatNumber";
import { formatRoundedClockTime, type TimeFormat } from "@/core/time/formatTime";
import { MS_PER_DAY, MS_PER_HOUR } from "@/core/time/units";
import { getWallClock, resolveWallClock } from "@/core/time/wallClock";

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
const TICK_STEPS_HOURS = [1, 2, 3, 4, 6, 12];

/** From the best observing conditions to the worst. */
const VIEWING_CONDITIONS: { phases: DaylightPhase[]; opening: string }[] = [
  { phases: ["night", "astronomical"], opening: "Highest in a dark sky" },
  { phases: ["nautical", "civil"], opening: "Highest in twilight" },
  { phases: ["day"], opening: "Up only in daylight. Highest" },
];

/** Returns the 24 hours that contain `utcMs` and start at `startHour` of local mean solar time. */
function getSolarDay(site: Site, utcMs: number, startHour: number): TimeInterval {
  const offsetMs = startHour * MS_PER_HOUR - (site.lonDeg / 360) * MS_PER_DAY;
  const startUtcMs = Math.floor((utcMs - offsetMs) / MS_PER_DAY) * MS_PER_DAY + offsetMs;
  return { startUtcMs, endUtcMs: startUtcMs + MS_PER_DAY };
}

/** Returns the night under way, or else the next, with a margin of daylight. In polar day it is noon to noon. */
function findNightInterval(site: Site, utcMs: number): TimeInterval {
  const noonToNoon = getSolarDay(site, utcMs, 12);
  const darkBands = findTwilightBands(site, noonToNoon).filter(({ phase }) => phase !== "day");
  if (darkBands.length === 0) return noonToNoon;
  const night = { startUtcMs: darkBands[0].startUtcMs, endUtcMs: darkBands[darkBands.length - 1].endUtcMs };
  if (utcMs > night.endUtcMs) return findNightInterval(site, noonToNoon.endUtcMs + 1);
  return intersectIntervals([padInterval(night, DAYLIGHT_MARGIN_MS)], [noonToNoon])[0];
}

function formatPeak({ utcMs, altDeg }: AltitudeSample, format: TimeFormat): string {
  return `at ${formatRoundedClockTime(utcMs, format)}, ${formatNumber(altDeg)}° up`;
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
  const interval = isSun ? getSolarDay(site, utcMs, 0) : findNightInterval(site, utcMs);
  const bands = findTwilightBands(site, interval);
  return {
    period: isSun ? "day" : "night",
    interval,
    bands,
    samples: sampleAltitudes(track, interval, SAMPLE_STEP_COUNT),
    summary: isSun ? summarizeDay(track, interval, format) : summarizeNight(track, bands, format),
  };
}

/** Returns about `maxTickCount` or fewer instants in `interval`, at evenly spaced whole hours of the wall clock. */
export function listHourTicks(interval: TimeInterval, timeZone: string, maxTickCount: number): number[] {
  const hourCount = getDurationMs(interval) / MS_PER_HOUR;
  const stepHours = TICK_STEPS_HOURS.find((step) => hourCount / step <= maxTickCount) ?? 24;
  const start = getWallClock(interval.startUtcMs, timeZone);
  const ticksUtcMs: number[] = [];
  for (let hour = start.hour + 1; hour <= start.hour + hourCount + 2; hour++) {
    if (hour % stepHours !== 0) continue;
    const { kind, utcMs } = resolveWallClock({ ...start, hour, minute: 0, second: 0 }, timeZone);
    if (kind !== "skipped" && utcMs < interval.endUtcMs) ticksUtcMs.push(utcMs);
  }
  return ticksUtcMs;
}

import { getDurationMs, getTotalDurationMs } from "@/core/astro/timeInterval";
import type { TimeInterval } from "@/core/astro/types";
import { getSolarSystemObject } from "@/core/catalog/solarSystem";
import { formatPercent } from "@/core/format/formatNumber";
import {
  formatDate,
  formatRoundedTimeOfDay,
  formatTimeRange,
  formatWeekday,
  type TimeFormat,
} from "@/core/time/formatTime";
import { MS_PER_DAY, MS_PER_HOUR } from "@/core/time/units";

import { getDarkestPhase, getPhaseBoundaries, type Night } from "./night";
import type { NightTimeline } from "./nightTimeline";

/** A thinner Moon brightens a dark sky by less than about a fifth of a magnitude. */
const MAX_HARMLESS_MOON_FRACTION = 0.15;

export function formatEpochDay(epochDay: number): string {
  return formatDate(epochDay * MS_PER_DAY, "UTC");
}

/** Returns "Saturday night". */
export function getNightName(epochDay: number): string {
  return `${formatWeekday(epochDay * MS_PER_DAY, "UTC")} night`;
}

/** Returns "Waxing gibbous, 72% lit". */
export function describeMoonPhase({ moonPhase }: Night): string {
  return `${moonPhase.name}, ${formatPercent(moonPhase.illuminatedFraction)} lit`;
}

function describeTrueNight({ bands, moonlessIntervals, moonPhase }: Night, format: TimeFormat): string {
  const darkBands = bands.filter(({ phase }) => phase === "night");
  const darkMs = getTotalDurationMs(darkBands);
  const moonlessMs = getTotalDurationMs(moonlessIntervals);
  if (moonlessMs > 0.95 * darkMs) {
    return darkMs < 3 * MS_PER_HOUR
      ? `A short night, dark and moonless from ${formatTimeRange(moonlessIntervals[0], format)}.`
      : "A moonless night: the best kind for faint objects.";
  }
  if (moonPhase.illuminatedFraction < MAX_HARMLESS_MOON_FRACTION)
    return "A dark night: the Moon is too thin to spoil it.";
  if (moonlessMs < MS_PER_HOUR) return "A moonlit night: best for the Moon, planets and double stars.";

  const longest = moonlessIntervals.reduce((a, b) => (getDurationMs(b) > getDurationMs(a) ? b : a));
  const startsAtDusk = darkBands.some(({ startUtcMs }) => startUtcMs === longest.startUtcMs);
  return startsAtDusk
    ? `Dark from the end of twilight until the Moon rises at ${formatRoundedTimeOfDay(longest.endUtcMs, format)}.`
    : `Moonlit at first, then dark once the Moon sets at ${formatRoundedTimeOfDay(longest.startUtcMs, format)}.`;
}

function describeDarkness(night: Night, format: TimeFormat): string {
  switch (getDarkestPhase(night)) {
    case "day":
      return "The Sun does not set: it is daylight all night.";
    case "civil":
      return "No true darkness: bright twilight lasts all night.";
    case "nautical":
      return "No true darkness: only the brighter stars come out.";
    case "astronomical":
      return "No true darkness: a trace of twilight lasts all night.";
    case "night":
      return describeTrueNight(night, format);
  }
}

/** Sums the night up in one line. */
export function describeNightVerdict(night: Night, format: TimeFormat): string {
  const isPolarNight = night.bands.every(({ phase }) => phase !== "day");
  return (isPolarNight ? "The Sun does not rise. " : "") + describeDarkness(night, format);
}

/** Returns "up all night", "sets 22:10", "rises 18:42, sets 05:03" or "not up at night". */
export function describeUpIntervals(
  upIntervals: readonly TimeInterval[],
  nighttime: TimeInterval,
  format: TimeFormat,
): string {
  if (upIntervals.length === 0) return "not up at night";
  const phrases: string[] = [];
  for (const { startUtcMs, endUtcMs } of upIntervals) {
    if (startUtcMs > nighttime.startUtcMs) phrases.push(`rises ${formatRoundedTimeOfDay(startUtcMs, format)}`);
    if (endUtcMs < nighttime.endUtcMs) phrases.push(`sets ${formatRoundedTimeOfDay(endUtcMs, format)}`);
  }
  return phrases.length === 0 ? "up all night" : phrases.join(", ");
}

/** Returns the text equivalent of the picture of the night. */
export function describeNightTimeline(night: Night, timeline: NightTimeline, format: TimeFormat): string {
  const daylight = getPhaseBoundaries(night, "day");
  const twilight = getPhaseBoundaries(night, "astronomical");
  const describeMoment = (name: string, utcMs: number | null) =>
    utcMs === null ? [] : [`${name} at ${formatRoundedTimeOfDay(utcMs, format)}`];
  const sentences = [
    "Chart of the night",
    ...describeMoment("Sunset", daylight.duskUtcMs),
    ...describeMoment("Twilight ends", twilight.duskUtcMs),
    ...describeMoment("Twilight begins", twilight.dawnUtcMs),
    ...describeMoment("Sunrise", daylight.dawnUtcMs),
    describeMoonPhase(night),
    ...night.moonlessIntervals.map((interval) => `Dark and moonless from ${formatTimeRange(interval, format)}`),
    ...timeline.bodies.map(
      ({ bodyId, upIntervals }) =>
        `${getSolarSystemObject(bodyId).name}: ${describeUpIntervals(upIntervals, timeline.nighttime, format)}`,
    ),
  ];
  return `${sentences.join(". ")}.`;
}

import { findNextRiseUtcMs, findPass, type Pass } from "@/core/astro/pass";
import { observeTarget } from "@/core/astro/observation";
import { findRiseAndSet, getHorizonHeightDeg } from "@/core/astro/riseSet";
import type { Track } from "@/core/astro/track";
import type { Sky, TimeInterval } from "@/core/astro/types";
import { describeDirection, getCompassWord, MIN_OVERHEAD_ALT_DEG } from "@/core/format/formatDirection";
import { formatTimeOfDay, formatRelativeDay, roundToMinute, type TimeFormat } from "@/core/time/formatTime";
import { getWallClock, resolveWallClock } from "@/core/time/wallClock";

interface PassEventText {
  /** A clock time, or the reason that there is none. */
  value: string;
  isTime: boolean;
  /** Undefined for today. */
  day?: string;
}

interface PassDescription {
  rise: PassEventText;
  transit: PassEventText;
  set: PassEventText;
  /** Explains a day on which the target does not both rise and set. */
  note?: string;
}

const HORIZON_MAX_ALT_DEG = 0.5;

const STATE_NOTES: Partial<Record<Pass["state"], string>> = {
  neverSets: "From here it circles the pole and never sets.",
  neverRises: "From here it never rises above the horizon.",
  upAllDay: "It does not set in the next 24 hours: it stays up all day and all night.",
  downAllDay: "It does not rise in the next 24 hours: it stays below the horizon all day.",
};

function formatEvent(eventUtcMs: number, nowUtcMs: number, format: TimeFormat): PassEventText {
  const roundedUtcMs = roundToMinute(eventUtcMs, format.timeZone);
  const day = formatRelativeDay(roundedUtcMs, nowUtcMs, format.timeZone);
  return { value: formatTimeOfDay(roundedUtcMs, format), isTime: true, day: day === "today" ? undefined : day };
}

/** Returns "21:05", "00:20 tomorrow" or "11:35 Sat 15 Jan". */
function formatEventPhrase(eventUtcMs: number, nowUtcMs: number, format: TimeFormat): string {
  const { value, day } = formatEvent(eventUtcMs, nowUtcMs, format);
  return day ? `${value} ${day}` : value;
}

function getCalendarDay(utcMs: number, timeZone: string): TimeInterval {
  const midnight = { ...getWallClock(utcMs, timeZone), hour: 0, minute: 0, second: 0 };
  return {
    startUtcMs: resolveWallClock(midnight, timeZone).utcMs,
    endUtcMs: resolveWallClock({ ...midnight, day: midnight.day + 1 }, timeZone).utcMs,
  };
}

/** The Moon rises and sets later each day, so about once a month a calendar day lacks one of the two. */
function describeSkippedEvent(track: Track, utcMs: number, timeZone: string): string | undefined {
  const { state } = findRiseAndSet(track, getCalendarDay(utcMs, timeZone));
  if (state === "risesAndSets") return undefined;
  return state === "doesNotSet" || state === "alwaysUp" ? "It does not set today." : "It does not rise today.";
}

/** Returns the text for each event that has no time. */
function getPlaceholders(state: Pass["state"]): Record<"rise" | "transit" | "set", string> {
  switch (state) {
    case "neverSets":
      return { rise: "Always up", transit: "None", set: "Never sets" };
    case "neverRises":
      return { rise: "Never rises", transit: "Not visible", set: "Never up" };
    case "down":
    case "downAllDay":
      return { rise: "Stays down", transit: "Not visible", set: "None due" };
    case "up":
    case "upAllDay":
      return { rise: "Already up", transit: "None", set: "Stays up" };
  }
}

/** Words the pass under way at `utcMs`, or else the next one. */
export function describePass(track: Track, utcMs: number, format: TimeFormat): PassDescription {
  const pass = findPass(track, utcMs);
  const placeholders = getPlaceholders(pass.state);
  const describeEvent = (eventUtcMs: number | null, placeholder: string): PassEventText =>
    eventUtcMs === null ? { value: placeholder, isTime: false } : formatEvent(eventUtcMs, utcMs, format);
  return {
    rise: describeEvent(pass.riseUtcMs, placeholders.rise),
    transit: describeEvent(pass.transit?.utcMs ?? null, placeholders.transit),
    set: describeEvent(pass.setUtcMs, placeholders.set),
    note: STATE_NOTES[pass.state] ?? describeSkippedEvent(track, utcMs, format.timeZone),
  };
}

/** Says when the target next rises. Returns null while it is up. */
export function describeBelowHorizon(track: Track, utcMs: number, format: TimeFormat): string | null {
  if (getHorizonHeightDeg(track, utcMs) > 0) return null;
  const riseUtcMs = findNextRiseUtcMs(track, utcMs);
  if (riseUtcMs !== null) return `Below horizon · rises ${formatEventPhrase(riseUtcMs, utcMs, format)}`;
  return track.target.kind === "fixed" ? "Below horizon · never rises here" : "Below horizon all day";
}

/** Says where to look, such as "32° up in the south", or when a target below the horizon rises. */
export function describeSkyPosition(track: Track, sky: Sky, format: TimeFormat): string {
  const { azDeg, altDeg } = observeTarget(track.target, sky);
  if (altDeg >= MIN_OVERHEAD_ALT_DEG) return "Almost straight overhead";
  if (altDeg >= HORIZON_MAX_ALT_DEG) return describeDirection({ azDeg, altDeg });
  const belowHorizonText = altDeg > 0 ? null : describeBelowHorizon(track, sky.utcMs, format);
  return belowHorizonText ?? `On the horizon in the ${getCompassWord(azDeg)}`;
}

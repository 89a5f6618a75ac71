import { findRiseAndSet, getHorizonHeightDeg } from "@/core/astro/riseSet";
import { createTrack } from "@/core/astro/track";
import type { Site } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import { formatRoundedClockTime, type TimeFormat } from "@/core/time/formatTime";
import { MS_PER_HOUR } from "@/core/time/units";

/** Longer than a day, because the Moon rises up to two hours later each day. */
const SEARCH_DURATION_MS = 26 * MS_PER_HOUR;

/** Returns null when `object` is up. */
export function describeBelowHorizon(object: SkyObject, site: Site, utcMs: number, format: TimeFormat): string | null {
  const track = createTrack(object.target, site);
  if (getHorizonHeightDeg(track, utcMs) > 0) return null;
  const { riseUtcMs } = findRiseAndSet(track, { startUtcMs: utcMs, endUtcMs: utcMs + SEARCH_DURATION_MS });
  if (riseUtcMs !== null) return `Below the horizon · rises at ${formatRoundedClockTime(riseUtcMs, format)}`;
  return object.target.kind === "body" ? "Below the horizon all day" : "Below the horizon · never rises here";
}

import { createBodyTarget } from "@/core/astro/bodies";
import { memoizeByNumber } from "@/core/astro/interpolation";
import { createTrack, type Track } from "@/core/astro/track";
import { TWILIGHT_SUN_ALT_DEG } from "@/core/astro/twilight";
import type { Site } from "@/core/astro/types";
import { MAX_YEAR } from "@/core/time/supportedRange";
import { MS_PER_DAY, MS_PER_MINUTE } from "@/core/time/units";

interface SunSample {
  utcMs: number;
  altDeg: number;
  isEvening: boolean;
}

export interface ViewingTime {
  period: "now" | "tonight" | "later";
  utcMs: number;
  /** From 0 to 1, which is a dark sky with every target high. */
  quality: number;
}

/** Each method returns a time after dusk at which all of `tracks` are up together. */
interface ViewingTimeSearch {
  /** Prefers the start of the search, and then the best time left in the same night or, by day, in the coming one. */
  findTonight(tracks: readonly Track[]): ViewingTime | undefined;
  /** Searches the following year, or the previous one at the end of the supported range. Prefers an evening. */
  findLater(tracks: readonly Track[]): ViewingTime | undefined;
}

const SAMPLE_STEP_MS = 30 * MS_PER_MINUTE;
const LATER_NIGHT_STEP_DAYS = 11;
const LATER_NIGHT_COUNT = 34;

const MIN_ALT_DEG = 5;
/** Neither a higher target nor a lower Sun than these improves the view. */
const IDEAL_ALT_DEG = 30;
const IDEAL_SUN_ALT_DEG = TWILIGHT_SUN_ALT_DEG.astronomical;

function getCulminationAltDeg(track: Track, utcMs: number): number {
  return 90 - Math.abs(track.site.latDeg - track.getPoint(utcMs).decDeg);
}

/** A solar-system body changes declination, so it rises everywhere sooner or later. */
export function canRise(track: Track, utcMs: number): boolean {
  return track.target.kind === "body" || getCulminationAltDeg(track, utcMs) > 0;
}

function isDark(sun: SunSample): boolean {
  return sun.altDeg < TWILIGHT_SUN_ALT_DEG.civil;
}

/** A target that only grazes the horizon counts as up in the top half of its pass. */
function isUp(track: Track, utcMs: number): boolean {
  const altDeg = track.getPoint(utcMs).geometricAltDeg;
  return altDeg > MIN_ALT_DEG || (altDeg > 0 && altDeg > getCulminationAltDeg(track, utcMs) / 2);
}

/** Returns the earliest of the best samples. */
function findBestTime(
  tracks: readonly Track[],
  samples: readonly SunSample[],
  period: ViewingTime["period"],
): ViewingTime | undefined {
  let best: ViewingTime | undefined;
  for (const { utcMs, altDeg: sunAltDeg } of samples.filter(isDark)) {
    if (!tracks.every((track) => isUp(track, utcMs))) continue;
    const lowestAltDeg = Math.min(...tracks.map((track) => track.getPoint(utcMs).geometricAltDeg));
    const quality = Math.min(1, lowestAltDeg / IDEAL_ALT_DEG) * Math.min(1, sunAltDeg / IDEAL_SUN_ALT_DEG) ** 2;
    if (!best || quality > best.quality) best = { period, utcMs, quality };
    if (quality === 1) break;
  }
  return best;
}

function getFirstNight(samples: readonly SunSample[]): SunSample[] {
  const dawnIndex = samples.findIndex((sample, index) => index > 0 && isDark(samples[index - 1]) && !isDark(sample));
  return samples.slice(0, dawnIndex === -1 ? undefined : dawnIndex);
}

export function createViewingTimeSearch(site: Site, startUtcMs: number): ViewingTimeSearch {
  const sunTrack = createTrack(createBodyTarget("sun"), site);
  const firstSampleUtcMs = Math.ceil(startUtcMs / SAMPLE_STEP_MS) * SAMPLE_STEP_MS;

  function sampleSun(utcMs: number): SunSample {
    const { geometricAltDeg, hourAngleDeg } = sunTrack.getPoint(utcMs);
    return { utcMs, altDeg: geometricAltDeg, isEvening: hourAngleDeg > 0 };
  }

  const sampleDay = memoizeByNumber((dayIndex) =>
    Array.from({ length: MS_PER_DAY / SAMPLE_STEP_MS }, (_, index) =>
      sampleSun(firstSampleUtcMs + dayIndex * MS_PER_DAY + index * SAMPLE_STEP_MS),
    ),
  );

  const startSample = sampleSun(startUtcMs);
  const tonight = getFirstNight([startSample, ...sampleDay(0)]);

  const isNearRangeEnd =
    startUtcMs + LATER_NIGHT_COUNT * LATER_NIGHT_STEP_DAYS * MS_PER_DAY > Date.UTC(MAX_YEAR + 1, 0);
  const stepDays = isNearRangeEnd ? -LATER_NIGHT_STEP_DAYS : LATER_NIGHT_STEP_DAYS;

  return {
    findTonight: (tracks) => findBestTime(tracks, [startSample], "now") ?? findBestTime(tracks, tonight, "tonight"),
    findLater(tracks) {
      const samples = Array.from({ length: LATER_NIGHT_COUNT }, (_, index) => sampleDay(index * stepDays)).flat();
      const evenings = samples.filter((sample) => sample.isEvening);
      return findBestTime(tracks, evenings, "later") ?? findBestTime(tracks, samples, "later");
    },
  };
}

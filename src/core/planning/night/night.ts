import { createBodyTarget } from "@/core/astro/bodies";
import { getMoonPhase, type NamedMoonPhase } from "@/core/astro/moonPhase";
import { findPositiveIntervals } from "@/core/astro/numericSearch";
import { getHorizonHeightDeg } from "@/core/astro/riseSet";
import { ALTITUDE_SEARCH_STEP_MS, createTrack } from "@/core/astro/track";
import { findTwilightBands, type DaylightPhase, type TwilightBand } from "@/core/astro/twilight";
import type { Site, TimeInterval } from "@/core/astro/types";
import { MS_PER_HOUR } from "@/core/time/units";

import { getNightInterval } from "./nightDate";

export interface Night {
  site: Site;
  epochDay: number;
  /** From noon to noon in local mean solar time. */
  interval: TimeInterval;
  midnightUtcMs: number;
  /** Cover `interval` without gaps. */
  bands: TwilightBand[];
  moonPhase: NamedMoonPhase;
  /** The parts of true night in which the Moon is down. */
  moonlessIntervals: TimeInterval[];
}

/** Null where the night has no such boundary. */
interface PhaseBoundaries {
  /** When the phase gives way to a darker one. For "day" it is sunset. */
  duskUtcMs: number | null;
  /** When the phase returns. For "day" it is sunrise. */
  dawnUtcMs: number | null;
}

const PHASES_BY_DARKNESS: readonly DaylightPhase[] = ["day", "civil", "nautical", "astronomical", "night"];

export function computeNight(site: Site, timeZone: string, epochDay: number): Night {
  const interval = getNightInterval(site, timeZone, epochDay);
  const midnightUtcMs = (interval.startUtcMs + interval.endUtcMs) / 2;
  const bands = findTwilightBands(site, interval);
  const moonTrack = createTrack(createBodyTarget("moon"), site);
  const getMoonDepthDeg = (utcMs: number) => -getHorizonHeightDeg(moonTrack, utcMs);
  const moonlessIntervals = bands
    .filter(({ phase }) => phase === "night")
    .flatMap((band) => findPositiveIntervals(getMoonDepthDeg, band, ALTITUDE_SEARCH_STEP_MS));
  const moonPhase = getMoonPhase(site, midnightUtcMs);
  return { site, epochDay, interval, midnightUtcMs, bands, moonPhase, moonlessIntervals };
}

export function getDarkestPhase({ bands }: Night): DaylightPhase {
  return PHASES_BY_DARKNESS[Math.max(...bands.map(({ phase }) => PHASES_BY_DARKNESS.indexOf(phase)))];
}

export function getPhaseBoundaries(
  { bands, interval }: Night,
  phase: Exclude<DaylightPhase, "night">,
): PhaseBoundaries {
  const darkerPhase = PHASES_BY_DARKNESS[PHASES_BY_DARKNESS.indexOf(phase) + 1];
  const listTransitionsUtcMs = (from: DaylightPhase, to: DaylightPhase) =>
    bands
      .filter((band, index) => band.phase === from && bands.at(index + 1)?.phase === to)
      .map((band) => band.endUtcMs);
  // Next to polar night, a phase that lasts only minutes can lie wholly on one side of mean noon. One of its two
  // boundaries then belongs to the adjacent night.
  return {
    duskUtcMs:
      listTransitionsUtcMs(phase, darkerPhase).find((utcMs) => utcMs < interval.endUtcMs - MS_PER_HOUR) ?? null,
    dawnUtcMs:
      listTransitionsUtcMs(darkerPhase, phase).find((utcMs) => utcMs > interval.startUtcMs + MS_PER_HOUR) ?? null,
  };
}

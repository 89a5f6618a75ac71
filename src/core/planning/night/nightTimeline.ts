import { createBodyTarget } from "@/core/astro/bodies";
import { findIntervalsAboveHorizon } from "@/core/astro/riseSet";
import { intersectIntervals, padInterval } from "@/core/astro/timeInterval";
import { createTrack, sampleAltitudes, type AltitudeSample } from "@/core/astro/track";
import { PLANET_IDS, type BodyId, type TimeInterval } from "@/core/astro/types";
import { MS_PER_MINUTE } from "@/core/time/units";

import { getPhaseBoundaries, type Night } from "./night";

/** What the picture of a night shows besides its twilight bands. */
export interface NightTimeline {
  /** From sunset to sunrise. Where either is missing, it runs to that end of the night's 24 hours. */
  nighttime: TimeInterval;
  /** `nighttime` with a margin of daylight. */
  axis: TimeInterval;
  moonAltitudes: AltitudeSample[];
  /** The Moon and the planets, each with the parts of `nighttime` in which it is up. */
  bodies: { bodyId: BodyId; upIntervals: TimeInterval[] }[];
}

const DAYLIGHT_MARGIN_MS = 50 * MS_PER_MINUTE;
const MOON_STEP_COUNT = 64;

export function computeNightTimeline(night: Night): NightTimeline {
  const { duskUtcMs, dawnUtcMs } = getPhaseBoundaries(night, "day");
  const nighttime = {
    startUtcMs: duskUtcMs ?? night.interval.startUtcMs,
    endUtcMs: dawnUtcMs ?? night.interval.endUtcMs,
  };
  const [axis] = intersectIntervals([padInterval(nighttime, DAYLIGHT_MARGIN_MS)], [night.interval]);
  const createBodyTrack = (bodyId: BodyId) => createTrack(createBodyTarget(bodyId), night.site);
  return {
    nighttime,
    axis,
    moonAltitudes: sampleAltitudes(createBodyTrack("moon"), axis, MOON_STEP_COUNT),
    bodies: (["moon", ...PLANET_IDS] as const).map((bodyId) => ({
      bodyId,
      upIntervals: findIntervalsAboveHorizon(createBodyTrack(bodyId), nighttime),
    })),
  };
}

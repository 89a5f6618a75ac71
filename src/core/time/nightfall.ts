import { createBodyTarget } from "@/core/astro/bodies";
import { observeTarget } from "@/core/astro/observation";
import { findTwilightBands, type DaylightPhase } from "@/core/astro/twilight";
import type { Site, Sky } from "@/core/astro/types";

import { MS_PER_DAY } from "./units";

export function isSunUp(sky: Sky): boolean {
  return observeTarget(createBodyTarget("sun"), sky).altDeg > 0;
}

/**
 * Returns when the stars are next out: the end of nautical twilight, or the middle of a night that stays brighter
 * than that. Returns null if the Sun does not set within a day.
 */
export function findNightfallUtcMs(site: Site, utcMs: number): number | null {
  const bands = findTwilightBands(site, { startUtcMs: utcMs, endUtcMs: utcMs + MS_PER_DAY });
  const findBand = (phase: DaylightPhase) => bands.find((band) => band.phase === phase);
  const darkBand = findBand("astronomical");
  if (darkBand) return darkBand.startUtcMs;
  const darkestBand = findBand("nautical") ?? findBand("civil");
  return darkestBand ? (darkestBand.startUtcMs + darkestBand.endUtcMs) / 2 : null;
}

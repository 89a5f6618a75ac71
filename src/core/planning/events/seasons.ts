import { getEclipticLongitudeDeg } from "@/core/astro/geocentric";
import { getSolarDay } from "@/core/astro/solarDay";
import { createTrack } from "@/core/astro/track";
import type { Site, TimeInterval } from "@/core/astro/types";

import { createEventId, SUN } from "./eventObjects";
import { createEventView, findHighestViewUtcMs, WIDE_FOV_DEG } from "./eventView";
import { findQuarterCrossings } from "./geometry";
import type { SeasonEvent } from "./types";
import { findHorizonVisibility } from "./visibility";

const SEASONS = ["marchEquinox", "juneSolstice", "septemberEquinox", "decemberSolstice"] as const;

export function findSeasons(site: Site, interval: TimeInterval): SeasonEvent[] {
  const getSunLongitudeDeg = (utcMs: number) => getEclipticLongitudeDeg(SUN.target, utcMs);
  return findQuarterCrossings(getSunLongitudeDeg, interval).map(({ utcMs, quarterIndex }) => {
    const season = SEASONS[quarterIndex];
    const track = createTrack(SUN.target, site);
    const visibility = findHorizonVisibility(track, utcMs, getSolarDay(site, utcMs));
    const view = createEventView(SUN, site, findHighestViewUtcMs(visibility, utcMs, track), WIDE_FOV_DEG);
    return { kind: "season", id: createEventId("season", season, utcMs), utcMs, season, visibility, view };
  });
}

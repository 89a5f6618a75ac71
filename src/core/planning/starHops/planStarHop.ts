import { getTargetDirection, observeTarget } from "@/core/astro/observation";
import { getExtinctionMag } from "@/core/astro/skyBrightness";
import type { Track } from "@/core/astro/track";
import type { Sky } from "@/core/astro/types";
import { hasFigure } from "@/core/catalog/hasFigure";
import type { Catalog, SkyObject } from "@/core/catalog/types";
import { getObjectMagnitude } from "@/core/facts/objectSummary";
import { isSunVisible } from "@/core/pointing/sunSafety";

import { loadRequiredObject } from "../loadRequiredObject";
import { canRise, createViewingTimeSearch } from "../viewingTimes";
import { getVisibleSpanDeg } from "./finders";
import { getStartLimitMag, loadGuideStars, type HopConditions } from "./guideStars";
import { searchRoute } from "./searchRoute";

/** The objects to centre in turn: a naked-eye start first, the target last. A naked-eye target is its own route. */
export type HopRoute = readonly SkyObject[];

type HopObstacle = "belowHorizon" | "daylight";

/** The wider region is searched only if the first holds no route, as under a city sky. */
const SEARCH_RADII_DEG = [20, 50];

/** A figure is larger than any finder's field, and a finder must never be aimed at the Sun. */
export function isHopTarget(object: SkyObject): boolean {
  return object.type !== "sun" && !hasFigure(object);
}

export function findHopObstacle(target: SkyObject, sky: Sky): HopObstacle | null {
  if (observeTarget(target.target, sky).altDeg <= 0) return "belowHorizon";
  return isSunVisible(sky) ? "daylight" : null;
}

/** Returns when the target is next well placed after dark, or undefined if it never is or already is. */
export function findNextHopUtcMs(track: Track, utcMs: number): number | undefined {
  if (!canRise(track, utcMs)) return undefined;
  const search = createViewingTimeSearch(track.site, utcMs);
  const time = search.findTonight([track]) ?? search.findLater([track]);
  return time?.period === "now" ? undefined : time?.utcMs;
}

/** The magnitude of a deep-sky object is spread over its area, so it does not say whether the eye finds it. */
function isNakedEyeTarget(target: SkyObject, conditions: HopConditions): boolean {
  const magnitude = getObjectMagnitude(target, conditions.sky);
  if (target.type === "deepSky" || magnitude === null) return false;
  const sinAlt = observeTarget(target.target, conditions.sky).direction[2];
  return magnitude + getExtinctionMag(sinAlt) <= getStartLimitMag(conditions);
}

/** Resolves to an empty route when there is an obstacle or the visible stars form no route. */
export async function planStarHop(catalog: Catalog, target: SkyObject, conditions: HopConditions): Promise<HopRoute> {
  if (findHopObstacle(target, conditions.sky)) return [];
  if (isNakedEyeTarget(target, conditions)) return [target];
  const center = getTargetDirection(target.target, conditions.sky);
  for (const radiusDeg of SEARCH_RADII_DEG) {
    const guideStars = await loadGuideStars(catalog, { center, radiusDeg }, conditions);
    const otherStars = guideStars.filter(({ id }) => id !== target.id);
    const routeStars = searchRoute(otherStars, center, getVisibleSpanDeg(conditions.finder));
    if (routeStars.length === 0) continue;
    return [...(await Promise.all(routeStars.map(({ id }) => loadRequiredObject(catalog, id)))), target];
  }
  return [];
}

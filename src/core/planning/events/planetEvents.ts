import { getLongitudeFromSunDeg } from "@/core/astro/geocentric";
import { findLocalMinima } from "@/core/astro/numericSearch";
import { createSky } from "@/core/astro/sky";
import type { BodyId, Site, TimeInterval } from "@/core/astro/types";
import { getSolarSystemObject } from "@/core/catalog/solarSystem";

import { createEventId, SUN } from "./eventObjects";
import { planNightViewing, WIDE_FOV_DEG } from "./eventView";
import { findSyzygies, getGeocentricSeparationDeg, ORBIT_SEARCH_STEP_MS } from "./geometry";
import type { ElongationEvent, OppositionEvent } from "./types";

export const INNER_BODY_IDS = ["mercury", "venus"] as const;
export const OUTER_BODY_IDS = ["mars", "jupiter", "saturn", "uranus", "neptune", "pluto"] as const;

export function findOppositions(bodyId: BodyId, site: Site, interval: TimeInterval): OppositionEvent[] {
  const object = getSolarSystemObject(bodyId);
  return findSyzygies(object.target, 180, interval).map((utcMs) => {
    const { magnitude } = createSky(site, utcMs).getBody(bodyId);
    return {
      kind: "opposition",
      id: createEventId("opposition", bodyId, utcMs),
      utcMs,
      object,
      magnitude,
      ...planNightViewing(object, site, utcMs, WIDE_FOV_DEG),
    };
  });
}

export function findGreatestElongations(bodyId: BodyId, site: Site, interval: TimeInterval): ElongationEvent[] {
  const object = getSolarSystemObject(bodyId);
  const getElongationDeg = (utcMs: number) => getGeocentricSeparationDeg(object.target, SUN.target, utcMs);
  return findLocalMinima((utcMs) => -getElongationDeg(utcMs), interval, ORBIT_SEARCH_STEP_MS).map((utcMs) => ({
    kind: "elongation",
    id: createEventId("elongation", bodyId, utcMs),
    utcMs,
    object,
    side: getLongitudeFromSunDeg(object.target, utcMs) < 180 ? "east" : "west",
    elongationDeg: getElongationDeg(utcMs),
    ...planNightViewing(object, site, utcMs, WIDE_FOV_DEG),
  }));
}

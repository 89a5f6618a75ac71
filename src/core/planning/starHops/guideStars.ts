import { getExtinctionMag, getNakedEyeLimitMag } from "@/core/astro/skyBrightness";
import type { Sky } from "@/core/astro/types";
import { getPackedVector } from "@/core/catalog/stars/packedVectors";
import type { Catalog } from "@/core/catalog/types";
import { RAD_PER_DEG } from "@/core/math/scalar";
import { getDotProduct, type Cone, type Vector } from "@/core/math/vector";
import type { SiteConditions } from "@/core/records/locations";

import type { Finder } from "./finders";

export interface HopConditions extends SiteConditions {
  sky: Sky;
  finder: Finder;
}

/** A star that is up and easy to see in the finder. */
export interface GuideStar {
  id: string;
  direction: Vector<"j2000">;
  /** Includes extinction. */
  magnitude: number;
  /** Whether the unaided eye finds it easily, clear of trees and buildings. */
  canStartRoute: boolean;
}

const EYE_PUPIL_MM = 7;
/** A star at the limit of vision is only glimpsed. These margins make it obvious. */
const NAKED_EYE_MARGIN_MAG = 0.8;
const FINDER_MARGIN_MAG = 1.8;
/** Fainter stars are too numerous to tell apart, however dark the sky. */
const MAX_START_MAG = 4.5;
const MAX_GUIDE_MAG = 7.5;

/** Returns the faintest magnitude at which the user can find a point of light by eye and aim at it. */
export function getStartLimitMag({ sky, lightPollution }: HopConditions): number {
  return Math.min(MAX_START_MAG, getNakedEyeLimitMag(sky, lightPollution) - NAKED_EYE_MARGIN_MAG);
}

function getGuideLimitMag({ sky, lightPollution, finder }: HopConditions): number {
  const gainMag = 5 * Math.log10((finder.apertureMm ?? EYE_PUPIL_MM) / EYE_PUPIL_MM);
  return Math.min(MAX_GUIDE_MAG, getNakedEyeLimitMag(sky, lightPollution) + Math.max(0, gainMag - FINDER_MARGIN_MAG));
}

/** `region` is centred on the target. */
export async function loadGuideStars(
  catalog: Catalog,
  region: Cone<"j2000">,
  conditions: HopConditions,
): Promise<GuideStar[]> {
  const { sky, minAltitudeDeg } = conditions;
  const limitingMag = getGuideLimitMag(conditions);
  const startLimitMag = getStartLimitMag(conditions);
  const zenith = sky.j2000ToHorizon[2];
  // A user who hops to a low target evidently has a clear view down to it.
  const minStartSinAlt = Math.min(Math.sin(minAltitudeDeg * RAD_PER_DEG), getDotProduct(zenith, region.center));
  const minCosDistance = Math.cos(region.radiusDeg * RAD_PER_DEG);
  const { yearsSinceJ2000 } = sky;
  const tiles = await catalog.loadStarTiles({ region, limitingMag, deepLimitingMag: -Infinity, yearsSinceJ2000 });

  const stars: GuideStar[] = [];
  for (const tile of tiles.main) {
    for (let index = 0; index < tile.magnitudes.length && tile.magnitudes[index] <= limitingMag; index++) {
      const direction = getPackedVector(tile.directions, index);
      const sinAlt = getDotProduct(zenith, direction);
      if (sinAlt <= 0 || getDotProduct(region.center, direction) < minCosDistance) continue;
      const magnitude = tile.magnitudes[index] + getExtinctionMag(sinAlt);
      if (magnitude > limitingMag) continue;
      const canStartRoute = magnitude <= startLimitMag && sinAlt >= minStartSinAlt;
      stars.push({ id: tile.getObjectId(index), direction, magnitude, canStartRoute });
    }
  }
  return stars;
}

import { getExtinctionMag, getNakedEyeLimitMag } from "@/core/astro/skyBrightness";
import type { Sky } from "@/core/astro/types";
import { DEG_PER_RAD, getRampFraction, interpolateNumber, RAD_PER_DEG } from "@/core/math/scalar";
import { getDotProduct, type Vector } from "@/core/math/vector";
import type { SiteConditions } from "@/core/records/locations";

import type { TargetProfile } from "./types";

/** What every target shares at one instant. */
export interface SkyConditions {
  sky: Sky;
  zenith: Vector<"j2000">;
  zenithLimitMag: number;
  /** The sine of the lowest clear altitude. */
  minSinAlt: number;
  /** The magnitudes lost beside the Moon, in addition to those lost at the zenith. */
  moonGlareMag: number;
}

const FULL_MOON_GLARE_MAG = 1.6;
const MOON_GLARE_RADIUS_DEG = 40;

/** Nothing within 10° of the Sun is offered. */
const MAX_COS_SUN_SEPARATION = Math.cos(10 * RAD_PER_DEG);

/** The share of its appeal that an object keeps when it only just shows, and when it is on the horizon. */
const MIN_DARKNESS_FACTOR = 0.35;
const MIN_ALTITUDE_FACTOR = 0.45;

export function createSkyConditions(sky: Sky, { lightPollution, minAltitudeDeg }: SiteConditions): SkyConditions {
  const zenith = sky.j2000ToHorizon[2];
  const moon = sky.getBody("moon");
  const isMoonUp = getDotProduct(zenith, moon.direction) > 0;
  return {
    sky,
    zenith,
    zenithLimitMag: getNakedEyeLimitMag(sky, lightPollution),
    minSinAlt: Math.sin(minAltitudeDeg * RAD_PER_DEG),
    moonGlareMag: isMoonUp ? FULL_MOON_GLARE_MAG * moon.illuminatedFraction ** 2 : 0,
  };
}

function getMoonGlareMag(direction: Vector<"j2000">, { sky, moonGlareMag }: SkyConditions): number {
  if (moonGlareMag === 0) return 0;
  const cosSeparation = Math.min(1, getDotProduct(direction, sky.getBody("moon").direction));
  if (cosSeparation <= 0) return 0;
  return moonGlareMag * getRampFraction(Math.acos(cosSeparation) * DEG_PER_RAD, MOON_GLARE_RADIUS_DEG, 0);
}

/** Returns the profile's appeal, reduced for a low altitude and a bright sky; 0 if the object is not worth trying. */
export function scoreTarget(profile: TargetProfile, conditions: SkyConditions): number {
  const { sky } = conditions;
  const { target } = profile.object;
  const direction = target.kind === "body" ? sky.getBody(target.bodyId).direction : target.direction;
  const sinAlt = getDotProduct(conditions.zenith, direction);
  if (sinAlt <= conditions.minSinAlt) return 0;
  if (getDotProduct(direction, sky.getBody("sun").direction) > MAX_COS_SUN_SEPARATION) return 0;

  const limitMag = conditions.zenithLimitMag - getExtinctionMag(sinAlt) - getMoonGlareMag(direction, conditions);
  if (limitMag < profile.minLimitMag) return 0;

  const darknessFraction = getRampFraction(limitMag, profile.minLimitMag, profile.idealLimitMag);
  const darknessFactor = interpolateNumber(MIN_DARKNESS_FACTOR, 1, darknessFraction);
  return profile.appeal * darknessFactor * interpolateNumber(MIN_ALTITUDE_FACTOR, 1, Math.sqrt(sinAlt));
}

import {
  getEffectiveSunAltDeg,
  getExtinctionMag,
  getNakedEyeLimitMag,
  type LightPollution,
} from "@/core/astro/skyBrightness";
import type { Sky } from "@/core/astro/types";
import { getRampFraction, interpolateNumber } from "@/core/math/scalar";
import type { DisplaySettings } from "@/core/records/displaySettings";

import type { SkyDimming } from "./types";

/** The Milky Way is lost to the eye at the first limiting magnitude and fully visible at the second. */
const MILKY_WAY_VISIBILITY_MAG = [4.8, 6.4] as const;

/** By day the map keeps its stars, and a trace of the diffuse light. */
const DAYLIGHT_DIFFUSE_OPACITY = 0.35;

export function getSkyDimming(sky: Sky, settings: DisplaySettings, lightPollution: LightPollution): SkyDimming {
  if (settings.realisticSky) {
    const nakedEyeLimitMag = getNakedEyeLimitMag(sky, lightPollution);
    return {
      nakedEyeLimitMag,
      getExtinctionMag,
      diffuseOpacity: getRampFraction(nakedEyeLimitMag, ...MILKY_WAY_VISIBILITY_MAG),
    };
  }
  const daylightFraction = settings.showAtmosphere ? getRampFraction(getEffectiveSunAltDeg(sky), -15, -3) : 0;
  return {
    nakedEyeLimitMag: Infinity,
    diffuseOpacity: interpolateNumber(1, DAYLIGHT_DIFFUSE_OPACITY, daylightFraction),
  };
}

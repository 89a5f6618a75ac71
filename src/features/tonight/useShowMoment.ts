import { useCallback } from "react";

import { createBodyTarget } from "@/core/astro/bodies";
import { observeTarget } from "@/core/astro/observation";
import { createSky } from "@/core/astro/sky";
import { useShowInSky } from "@/navigation/useShowInSky";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

const WIDE_VIEW = { altDeg: 32, fovDeg: 100 };

/** With the Sun this near the horizon, the view turns to face its glow. */
const MAX_GLOW_SUN_ALT_DEG = 6;

/** Returns a stable function that opens a wide view of the sky, with the horizon, paused at `utcMs`. */
export function useShowMoment(): (utcMs: number) => void {
  const showInSky = useShowInSky();
  const { site } = useActiveLocation();
  return useCallback(
    (utcMs) => {
      const sun = observeTarget(createBodyTarget("sun"), createSky(site, utcMs));
      const direction = Math.abs(sun.altDeg) < MAX_GLOW_SUN_ALT_DEG && { azDeg: sun.azDeg };
      showInSky({ utcMs, ...WIDE_VIEW, ...direction });
    },
    [showInSky, site],
  );
}

import { useCallback } from "react";

import type { Site } from "@/core/astro/types";
import { formatCoordinates } from "@/core/locations/formatCoordinates";
import { findTimeZone } from "@/core/time/timeZone";

import { useLocationStores } from "./ActiveLocationProvider";

/** Returns a stable function that shows the sky of a link's site at once, without changing anything saved. */
export function useVisitSite(): (site: Site) => void {
  const { linkLocation } = useLocationStores();
  return useCallback(
    (site) =>
      linkLocation.setValue({ name: formatCoordinates(site), site, timeZone: findTimeZone(site.latDeg, site.lonDeg) }),
    [linkLocation],
  );
}

import { useCallback } from "react";

import type { Site } from "@/core/astro/types";
import { describePosition } from "@/core/locations/townIndex";

import { useLocationStores } from "./ActiveLocationProvider";

/**
 * Returns a stable function that shows the sky of a link's site at once, without changing anything saved. The town
 * index refines its name and time zone after the first frame, and the promise then resolves.
 */
export function useVisitSite(): (site: Site) => Promise<void> {
  const { linkLocation, towns } = useLocationStores();
  return useCallback(
    async (site) => {
      linkLocation.setValue({ site, ...describePosition(null, site.latDeg, site.lonDeg) });
      await new Promise(requestAnimationFrame);
      const description = await towns.describePosition(site);
      if (linkLocation.getValue()?.site === site) linkLocation.setValue({ site, ...description });
    },
    [linkLocation, towns],
  );
}

import { useCallback, useState } from "react";

import type { Sky } from "@/core/astro/types";
import type { SkyObject } from "@/core/catalog/types";
import type { Finder } from "@/core/planning/starHops/finders";
import { planStarHop, type HopRoute } from "@/core/planning/starHops/planStarHop";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/core/time/units";
import { useAsyncValue, type AsyncValue } from "@/hooks/useAsyncValue";
import { useCatalog } from "@/state/catalog";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

/** A route must not change while the user follows it. */
const ROUTE_LIFETIME_MS = MS_PER_HOUR;
/** A missing route may appear soon, as twilight fades or the target climbs. */
const EMPTY_ROUTE_LIFETIME_MS = MS_PER_MINUTE;

/** Plans a route, and plans again when the finder or the site changes or the time of `sky` has moved on. */
export function useHopRoute(target: SkyObject, finder: Finder, sky: Sky): AsyncValue<HopRoute> {
  const catalog = useCatalog();
  const { lightPollution, minAltitudeDeg } = useActiveLocation();
  const [plannedSky, setPlannedSky] = useState(sky);
  const request = useAsyncValue(
    useCallback(
      () => planStarHop(catalog, target, { sky: plannedSky, finder, lightPollution, minAltitudeDeg }),
      [catalog, target, plannedSky, finder, lightPollution, minAltitudeDeg],
    ),
  );
  const lifetimeMs = request.value?.length === 0 ? EMPTY_ROUTE_LIFETIME_MS : ROUTE_LIFETIME_MS;
  if (sky.site !== plannedSky.site || Math.abs(sky.utcMs - plannedSky.utcMs) >= lifetimeMs) setPlannedSky(sky);
  return request;
}

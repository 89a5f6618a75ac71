import { useMemo } from "react";

import type { SkyObject } from "@/core/catalog/types";
import { describeBelowHorizon } from "@/core/pointing/describeBelowHorizon";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSkyTime, useTimeFormat } from "@/state/clock/useSkyTime";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";

/** Returns null while `object` is up. */
export function useBelowHorizonMessage(object: SkyObject): string | null {
  const { site } = useActiveLocation();
  const utcMs = useSkyTime(MS_PER_MINUTE);
  const format = useTimeFormat();
  return useMemo(() => describeBelowHorizon(object, site, utcMs, format), [object, site, utcMs, format]);
}

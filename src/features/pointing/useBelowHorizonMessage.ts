import { useMemo } from "react";

import type { SkyObject } from "@/core/catalog/types";
import { describeBelowHorizon } from "@/core/facts/passWording";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSkyTime, useTimeFormat } from "@/state/clock/useSkyTime";
import { useTrack } from "@/state/location/useTrack";

/** Returns null while `object` is up. */
export function useBelowHorizonMessage(object: SkyObject): string | null {
  const track = useTrack(object.target);
  const utcMs = useSkyTime(MS_PER_MINUTE);
  const format = useTimeFormat();
  return useMemo(() => describeBelowHorizon(track, utcMs, format), [track, utcMs, format]);
}

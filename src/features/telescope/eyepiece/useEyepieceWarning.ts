import { useMemo } from "react";

import { createTrack } from "@/core/astro/track";
import type { SkyObject } from "@/core/catalog/types";
import { describeBelowHorizon } from "@/core/facts/passWording";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSky, useTimeFormat } from "@/state/clock/useSkyTime";

/** Returns why the real eyepiece must not or cannot show `object` as the map does, or null. */
export function useEyepieceWarning(object: SkyObject | null): string | null {
  const { site, utcMs } = useSky(MS_PER_MINUTE);
  const timeFormat = useTimeFormat();
  const track = useMemo(() => object && createTrack(object.target, site), [object, site]);

  if (object?.type === "sun") return "Without a certified solar filter, the Sun blinds at once.";
  return track && describeBelowHorizon(track, utcMs, timeFormat);
}

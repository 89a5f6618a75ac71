import { useMemo } from "react";

import { createTrack, type Track } from "@/core/astro/track";
import type { Target } from "@/core/astro/types";

import { useActiveLocation } from "./ActiveLocationProvider";

/** Returns the track of `target` at the active location. It is memoised, because a track caches its ephemeris. */
export function useTrack(target: Target): Track {
  const { site } = useActiveLocation();
  return useMemo(() => createTrack(target, site), [target, site]);
}

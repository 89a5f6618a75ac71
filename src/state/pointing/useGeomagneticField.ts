import { useMemo, useState } from "react";

import { getGeomagneticField, type GeomagneticField } from "@/core/pointing/magneticModel";

import { useDeviceSite } from "./useDeviceSite";

/** Returns today's field at `useDeviceSite()`, whatever time the sky shows. */
export function useGeomagneticField(): GeomagneticField & { isAtFix: boolean } {
  const { site, isAtFix } = useDeviceSite();
  const [utcMs] = useState(Date.now);
  return useMemo(() => ({ ...getGeomagneticField(site, utcMs), isAtFix }), [site, isAtFix, utcMs]);
}

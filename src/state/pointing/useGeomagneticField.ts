import { useMemo, useState } from "react";

import { getGeomagneticField, type GeomagneticField } from "@/core/pointing/magneticModel";
import { sessionRecord } from "@/core/records/session";

import { useActiveLocation } from "../location/ActiveLocationProvider";
import { useRecordField } from "../records/useRecord";

/**
 * Returns today's field at the phone's last fix, whatever time and place the sky shows. If there has never been a fix,
 * it uses the chosen place and `isAtFix` is false.
 */
export function useGeomagneticField(): GeomagneticField & { isAtFix: boolean } {
  const fix = useRecordField(sessionRecord, "lastAutoFix");
  const chosenSite = useActiveLocation().site;
  const [utcMs] = useState(Date.now);
  return useMemo(() => {
    const site = fix ? { latDeg: fix.lat, lonDeg: fix.lon, elevationM: fix.elevationM } : chosenSite;
    return { ...getGeomagneticField(site, utcMs), isAtFix: fix !== null };
  }, [fix, chosenSite, utcMs]);
}

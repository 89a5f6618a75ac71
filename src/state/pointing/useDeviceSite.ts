import { useMemo } from "react";

import type { Site } from "@/core/astro/types";
import { sessionRecord } from "@/core/records/session";

import { useActiveLocation } from "../location/ActiveLocationProvider";
import { useRecordField } from "../records/useRecord";

/** Returns the phone's last fix, whatever place the sky shows. If there has never been one, returns the chosen place. */
export function useDeviceSite(): { site: Site; isAtFix: boolean } {
  const fix = useRecordField(sessionRecord, "lastAutoFix");
  const chosenSite = useActiveLocation().site;
  const fixSite = useMemo(() => fix && { latDeg: fix.lat, lonDeg: fix.lon, elevationM: fix.elevationM }, [fix]);
  return { site: fixSite ?? chosenSite, isAtFix: fixSite !== null };
}

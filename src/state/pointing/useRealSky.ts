import { useState } from "react";

import { createDirection, getSeparationDeg } from "@/core/math/vector";
import { AUTO_LOCATION_ID, sessionRecord } from "@/core/records/session";
import { MS_PER_HOUR } from "@/core/time/units";

import { useSkyClock } from "../clock/SkyClockProvider";
import { useActiveLocation, useLocationStores } from "../location/ActiveLocationProvider";
import { useRecordField, useRecordPatch } from "../records/useRecord";
import { useStoreSelector } from "../store";

interface RealSky {
  status: "real" | "simulated" | "noLocation";
  returnToRealSky(): void;
}

/** About 30 km, which moves the sky by the same angle. */
const MAX_SITE_ERROR_DEG = 0.27;
/** An older fix does not overrule the chosen place: the user may have travelled with location turned off. */
const MAX_FIX_AGE_MS = 2 * MS_PER_HOUR;

/** Reports whether the sky shown is the one over the phone now, which an alignment requires. */
export function useRealSky(): RealSky {
  const clock = useSkyClock();
  const { site, source } = useActiveLocation();
  const { linkLocation } = useLocationStores();
  const patchSession = useRecordPatch(sessionRecord);
  const fix = useRecordField(sessionRecord, "lastAutoFix");
  const isLive = useStoreSelector(clock, (state) => state.timeMode === "live");
  const [utcMs] = useState(Date.now);

  const isElsewhere =
    fix !== null &&
    utcMs - Date.parse(fix.at) < MAX_FIX_AGE_MS &&
    getSeparationDeg(createDirection(fix.lon, fix.lat), createDirection(site.lonDeg, site.latDeg)) > MAX_SITE_ERROR_DEG;

  function returnToRealSky(): void {
    clock.returnToNow();
    if (!isElsewhere) return;
    linkLocation.setValue(null);
    patchSession({ activeLocationId: AUTO_LOCATION_ID });
  }

  if (source === "none") return { status: "noLocation", returnToRealSky };
  return { status: isLive && !isElsewhere ? "real" : "simulated", returnToRealSky };
}

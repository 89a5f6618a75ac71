import type { Site } from "@/core/astro/types";
import type { SavedLocation, SiteConditions } from "@/core/records/locations";
import type { AutoFix, SessionState } from "@/core/records/session";

import { getPositionSeparationDeg } from "./position";

export interface NamedSite {
  name: string;
  site: Site;
  timeZone: string;
}

/** The location whose sky is shown. */
export interface ActiveLocation extends NamedSite, SiteConditions {
  /** "none" means that no position is known yet, and the sky is that of `FALLBACK_LOCATION`. */
  source: "link" | "saved" | "auto" | "none";
}

/** A smaller shift of the sky is less than the error of a hand-held phone. */
const MAX_LOCAL_SEPARATION_DEG = 0.5;

const FALLBACK_LOCATION: NamedSite = {
  name: "Greenwich",
  site: { latDeg: 51.4769, lonDeg: -0.0005, elevationM: 46 },
  timeZone: "Europe/London",
};

/** The precedence is: link, selected location, last automatic fix, last saved location, `FALLBACK_LOCATION`. */
export function resolveActiveLocation(
  session: SessionState,
  savedLocations: readonly SavedLocation[],
  linkLocation: NamedSite | null,
): ActiveLocation {
  const { activeLocationId, lastAutoFix, autoConditions } = session;
  if (linkLocation) return { source: "link", ...linkLocation, ...autoConditions };

  const selected = savedLocations.find((location) => location.id === activeLocationId);
  const saved = selected ?? (lastAutoFix ? undefined : savedLocations.at(-1));
  if (saved) {
    const { name, latDeg, lonDeg, elevationM, timeZone, lightPollution, minAltitudeDeg } = saved;
    return { source: "saved", name, site: { latDeg, lonDeg, elevationM }, timeZone, lightPollution, minAltitudeDeg };
  }

  if (!lastAutoFix) return { source: "none", ...FALLBACK_LOCATION, ...autoConditions };
  const { name, lat, lon, elevationM, timeZone } = lastAutoFix;
  return { source: "auto", name, site: { latDeg: lat, lonDeg: lon, elevationM }, timeZone, ...autoConditions };
}

/**
 * Whether `location` is known to be somewhere other than where the device is. With no `deviceFix`, only the location
 * of a link counts as remote, since a saved one is the user's own statement of where they are.
 */
export function isRemoteLocation(location: ActiveLocation, deviceFix: AutoFix | null): boolean {
  if (!deviceFix) return location.source === "link";
  const devicePosition = { latDeg: deviceFix.lat, lonDeg: deviceFix.lon };
  return getPositionSeparationDeg(location.site, devicePosition) > MAX_LOCAL_SEPARATION_DEG;
}

import type { Site } from "@/core/astro/types";
import type { SavedLocation, SiteConditions } from "@/core/records/locations";
import type { SessionState } from "@/core/records/session";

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

const FALLBACK_LOCATION: NamedSite = {
  name: "Greenwich",
  site: { latDeg: 51.4769, lonDeg: -0.0005, elevationM: 46 },
  timeZone: "Europe/London",
};

export function resolveActiveLocation(
  session: SessionState,
  savedLocations: readonly SavedLocation[],
  linkLocation: NamedSite | null,
): ActiveLocation {
  const { activeLocationId, lastAutoFix, autoConditions } = session;
  if (linkLocation) return { source: "link", ...linkLocation, ...autoConditions };

  const saved = savedLocations.find((location) => location.id === activeLocationId);
  if (saved) {
    const { name, latDeg, lonDeg, elevationM, timeZone, lightPollution, minAltitudeDeg } = saved;
    return { source: "saved", name, site: { latDeg, lonDeg, elevationM }, timeZone, lightPollution, minAltitudeDeg };
  }

  if (!lastAutoFix) return { source: "none", ...FALLBACK_LOCATION, ...autoConditions };
  const { name, lat, lon, elevationM, timeZone } = lastAutoFix;
  return { source: "auto", name, site: { latDeg: lat, lonDeg: lon, elevationM }, timeZone, ...autoConditions };
}

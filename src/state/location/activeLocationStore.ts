import { resolveActiveLocation, type ActiveLocation, type NamedSite } from "@/core/locations/activeLocation";
import type { SavedLocation } from "@/core/records/locations";
import type { SessionState } from "@/core/records/session";

import { createDerivedStore, type ReadableStore } from "../store";

/** `site` keeps its identity until the position changes, so a rename does not invalidate what is memoised on it. */
export function createActiveLocationStore(
  session: ReadableStore<SessionState>,
  savedLocations: ReadableStore<readonly SavedLocation[]>,
  linkLocation: ReadableStore<NamedSite | null>,
): ReadableStore<ActiveLocation> {
  const location = createDerivedStore([session, savedLocations, linkLocation], () =>
    resolveActiveLocation(session.getValue(), savedLocations.getValue(), linkLocation.getValue()),
  );
  // It subscribes to `location` first, so it is current when the store below reads it.
  const site = createDerivedStore([location], () => location.getValue().site);
  return createDerivedStore([location], () => ({ ...location.getValue(), site: site.getValue() }));
}

import { useState, type ReactElement, type ReactNode } from "react";

import type { ActiveLocation, NamedSite } from "@/core/locations/activeLocation";
import { locationsRecord } from "@/core/records/locations";
import { sessionRecord } from "@/core/records/session";

import { createRequiredContext } from "../createRequiredContext";
import { useRecordStore } from "../records/useRecord";
import { useServices } from "../services";
import { createStore, useStoreValue, type ReadableStore, type Store } from "../store";
import { createActiveLocationStore } from "./activeLocationStore";
import { createTownDirectory, type TownDirectory } from "./townDirectory";

interface LocationStores {
  activeLocation: ReadableStore<ActiveLocation>;
  /** The position given by a link. It overrides the stored choice until it is cleared, and is never saved. */
  linkLocation: Store<NamedSite | null>;
  towns: TownDirectory;
}

const [LocationContext, useLocationStores] = createRequiredContext<LocationStores>("location");
export { useLocationStores };

export function useActiveLocation(): ActiveLocation {
  return useStoreValue(useLocationStores().activeLocation);
}

export function ActiveLocationProvider({ children }: { children: ReactNode }): ReactElement {
  const { assets } = useServices();
  const session = useRecordStore(sessionRecord);
  const savedLocations = useRecordStore(locationsRecord);
  const [stores] = useState<LocationStores>(() => {
    const linkLocation = createStore<NamedSite | null>(null);
    const activeLocation = createActiveLocationStore(session, savedLocations, linkLocation);
    return { activeLocation, linkLocation, towns: createTownDirectory(assets) };
  });
  return <LocationContext value={stores}>{children}</LocationContext>;
}

import { locationsRecord, type LocationDetails } from "@/core/records/locations";
import { AUTO_LOCATION_ID, sessionRecord } from "@/core/records/session";

import { useRecordPatch, useRecordStore } from "../records/useRecord";
import { useServices } from "../services";
import { useLocationStores } from "./ActiveLocationProvider";
import { useAutoLocator } from "./AutoLocationProvider";

interface LocationActions {
  /** Also clears the location of a link. */
  selectLocation(id: string): void;
  /** Also requests a new fix, prompting for permission if necessary. */
  selectAutoLocation(): void;
  /** Also selects it. */
  addLocation(details: LocationDetails): void;
  updateLocation(id: string, details: LocationDetails): void;
  deleteLocation(id: string): void;
}

export function useLocationActions(): LocationActions {
  const { createUuid } = useServices();
  const { linkLocation } = useLocationStores();
  const locator = useAutoLocator();
  const savedLocations = useRecordStore(locationsRecord);
  const session = useRecordStore(sessionRecord);
  const patchSession = useRecordPatch(sessionRecord);

  function selectLocation(id: string): void {
    patchSession({ activeLocationId: id });
    linkLocation.setValue(null);
  }

  return {
    selectLocation,
    selectAutoLocation() {
      selectLocation(AUTO_LOCATION_ID);
      locator.requestFix("user");
    },
    addLocation(details) {
      const location = { id: createUuid(), ...details, createdAt: new Date().toISOString() };
      void savedLocations.updateValue((locations) => [...locations, location]);
      selectLocation(location.id);
    },
    updateLocation(id, details) {
      void savedLocations.updateValue((locations) =>
        locations.map((location) => (location.id === id ? { ...location, ...details } : location)),
      );
    },
    deleteLocation(id) {
      void savedLocations.updateValue((locations) => locations.filter((location) => location.id !== id));
      if (session.getValue().activeLocationId !== id) return;
      patchSession({ activeLocationId: AUTO_LOCATION_ID });
      if (linkLocation.getValue() === null) locator.requestFix("automatic");
    },
  };
}

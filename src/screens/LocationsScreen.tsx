import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { LinkRow } from "@/components/LinkRow";
import { Page } from "@/components/page/Page";
import { SectionHeading } from "@/components/SectionHeading";
import {
  createLocationDraft,
  createTownDetails,
  EMPTY_LOCATION_DRAFT,
  type LocationDraft,
} from "@/core/locations/locationDraft";
import type { Town } from "@/core/locations/town";
import { locationsRecord, type LocationDetails } from "@/core/records/locations";
import { sessionRecord } from "@/core/records/session";
import { AutoLocationRow } from "@/features/locations/AutoLocationRow";
import { LocationFormSheet } from "@/features/locations/LocationFormSheet";
import { SavedLocationRow } from "@/features/locations/SavedLocationRow";
import { TownSearch } from "@/features/locations/TownSearch";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useLocationActions } from "@/state/location/useLocationActions";
import { useRecord, useRecordField } from "@/state/records/useRecord";

export function LocationsScreen(): ReactElement {
  const navigation = useNavigation();
  const { addLocation, selectLocation } = useLocationActions();
  const [savedLocations] = useRecord(locationsRecord);
  const activeLocationId = useRecordField(sessionRecord, "activeLocationId");
  const activeLocation = useActiveLocation();
  const [newDraft, setNewDraft] = useState<LocationDraft | null>(null);

  const savedNames = savedLocations.map(({ name }) => name);
  const isLinkActive = activeLocation.source === "link";
  const isAutoSelected = !isLinkActive && !savedLocations.some(({ id }) => id === activeLocationId);

  function saveNewLocation(details: LocationDetails): void {
    addLocation(details);
    setNewDraft(null);
    navigation.navigate("Sky");
  }

  function selectTown(town: Town): void {
    const savedTown = savedLocations.find(({ latDeg, lonDeg }) => latDeg === town.latDeg && lonDeg === town.lonDeg);
    if (savedTown) selectLocation(savedTown.id);
    else addLocation(createTownDetails(town, savedNames));
    navigation.navigate("Sky");
  }

  return (
    <Page kicker="Where you watch from" title="Locations">
      <TownSearch
        label="Search for a town or city"
        autoFocus={activeLocation.source === "none"}
        onSelect={selectTown}
      />
      {isLinkActive && (
        <LinkRow
          title={activeLocation.name}
          caption="From a link. Tap to keep it."
          icon="link-outline"
          isSelected
          onPress={() => setNewDraft(createLocationDraft({ ...activeLocation, ...activeLocation.site }))}
        />
      )}
      <AutoLocationRow isSelected={isAutoSelected} />

      <SectionHeading title="Saved places" />
      {savedLocations.map((location) => (
        <SavedLocationRow
          key={location.id}
          location={location}
          savedNames={savedNames}
          isSelected={!isLinkActive && location.id === activeLocationId}
        />
      ))}
      {savedLocations.length === 0 && (
        <AppText color="textSecondary">
          None yet. Search for your town above, or add your garden or a dark site by its coordinates.
        </AppText>
      )}
      <Button icon="add" label="Add place" onPress={() => setNewDraft(EMPTY_LOCATION_DRAFT)} />

      {newDraft && (
        <LocationFormSheet
          title="New place"
          initialDraft={newDraft}
          otherNames={savedNames}
          onSave={saveNewLocation}
          onClose={() => setNewDraft(null)}
        />
      )}
    </Page>
  );
}

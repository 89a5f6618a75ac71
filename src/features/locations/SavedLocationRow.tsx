import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { EditDeleteButtons } from "@/components/EditDeleteButtons";
import { LinkRow } from "@/components/LinkRow";
import { formatNumber } from "@/core/format/formatNumber";
import { formatCoordinates } from "@/core/locations/formatCoordinates";
import { createLocationDraft } from "@/core/locations/locationDraft";
import type { LocationDetails, SavedLocation } from "@/core/records/locations";
import { useLocationActions } from "@/state/location/useLocationActions";

import { LIGHT_POLLUTION_LABELS } from "./lightPollutionLabels";
import { LocationFormSheet } from "./LocationFormSheet";

interface SavedLocationRowProps {
  location: SavedLocation;
  /** The names of all saved locations. */
  savedNames: readonly string[];
  isSelected: boolean;
}

export function SavedLocationRow({ location, savedNames, isSelected }: SavedLocationRowProps): ReactElement {
  const { selectLocation, updateLocation, deleteLocation } = useLocationActions();
  const [openSheet, setOpenSheet] = useState<"edit" | "delete" | null>(null);
  const { id, name, elevationM, lightPollution } = location;
  const closeSheet = (): void => setOpenSheet(null);

  function saveDetails(details: LocationDetails): void {
    updateLocation(id, details);
    closeSheet();
  }

  return (
    <>
      <LinkRow
        title={name}
        caption={formatCoordinates(location)}
        isSelected={isSelected}
        onPress={() => selectLocation(id)}
        testID="saved-location"
        actions={
          <EditDeleteButtons
            itemName={name}
            onEdit={() => setOpenSheet("edit")}
            onDelete={() => setOpenSheet("delete")}
          />
        }
      >
        <AppText variant="caption">
          {formatNumber(elevationM)} m · {LIGHT_POLLUTION_LABELS[lightPollution]}
        </AppText>
      </LinkRow>
      {openSheet === "edit" && (
        <LocationFormSheet
          title="Edit place"
          initialDraft={createLocationDraft(location)}
          otherNames={savedNames.filter((savedName) => savedName !== name)}
          onSave={saveDetails}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmSheet
          title="Delete this place?"
          message={`“${name}” will be removed${isSelected ? ", and “Use my location” will be selected" : ""}.`}
          confirmLabel="Delete"
          onConfirm={() => deleteLocation(id)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}

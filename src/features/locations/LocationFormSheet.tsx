import { useRef, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/Button";
import { DiscardSheet } from "@/components/DiscardSheet";
import { Sheet } from "@/components/Sheet";
import { fillDraftFromTown, resolveTimeZone, type LocationDraft } from "@/core/locations/locationDraft";
import { readFormPosition, validateLocationForm } from "@/core/locations/locationForm";
import type { LocationDetails } from "@/core/records/locations";
import { useUnloadWarning } from "@/hooks/useUnloadWarning";
import { useLocationStores } from "@/state/location/ActiveLocationProvider";
import { createStore, useStoreValue } from "@/state/store";

import { LocationTextFields, type LocationFieldName, type LocationTextFieldsHandle } from "./LocationTextFields";
import { SiteConditionsFields } from "./SiteConditionsFields";
import { TimeZoneField } from "./TimeZoneField";
import { TimeZoneSheet } from "./TimeZoneSheet";
import { TownSearch } from "./TownSearch";

interface LocationFormSheetProps {
  title: string;
  initialDraft: LocationDraft;
  /** The names of the saved locations, except the one being edited. */
  otherNames: readonly string[];
  onSave(details: LocationDetails): void;
  onClose(): void;
}

const FIELD_ORDER: readonly LocationFieldName[] = ["name", "latitude", "longitude", "elevation"];

/** The draft is held outside the sheet's overlay, so it survives when a link leaves the screen. */
export function LocationFormSheet(props: LocationFormSheetProps): ReactElement {
  const { title, initialDraft, otherNames, onSave, onClose } = props;
  const { towns } = useLocationStores();
  const [draftStore] = useState(() => createStore(initialDraft));
  const [openDialog, setOpenDialog] = useState<"timeZone" | "discard" | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const textFields = useRef<LocationTextFieldsHandle>(null);
  const draft = useStoreValue(draftStore);
  const validation = validateLocationForm(draft.form, otherNames);
  const position = readFormPosition(draft.form);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  useUnloadWarning(hasChanges);

  function patchDraft(changes: Partial<LocationDraft>): void {
    draftStore.setValue({ ...draftStore.getValue(), ...changes });
  }

  function showDialog(dialog: typeof openDialog): void {
    Keyboard.dismiss();
    setOpenDialog(dialog);
  }

  function selectTimeZone(timeZone: string): void {
    patchDraft({ zoneOverride: { timeZone, position } });
    showDialog(null);
  }

  function requestClose(): void {
    if (hasChanges) showDialog("discard");
    else onClose();
  }

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (!validation.ok) {
      const [firstInvalidField] = FIELD_ORDER.filter((name) => validation.errors[name] !== undefined);
      return textFields.current?.focusField(firstInvalidField);
    }
    setIsSaving(true);
    const timeZone = await resolveTimeZone(validation.value, draft.zoneOverride, towns.describePosition);
    onSave({ ...validation.value, timeZone, ...draft.conditions });
  }

  return (
    <>
      <Sheet
        title={title}
        onClose={requestClose}
        footer={<Button variant="primary" label="Save" disabled={isSaving} onPress={submitForm} />}
      >
        <TownSearch
          label="Fill in from a town"
          onSelect={(town) => patchDraft(fillDraftFromTown(draft, town, otherNames))}
        />
        <LocationTextFields
          ref={textFields}
          draftStore={draftStore}
          errors={hasSubmitted && !validation.ok ? validation.errors : {}}
          onChange={(form) => patchDraft({ form })}
        />
        <TimeZoneField {...position} override={draft.zoneOverride} onPress={() => showDialog("timeZone")} />
        <SiteConditionsFields conditions={draft.conditions} onChange={(conditions) => patchDraft({ conditions })} />
      </Sheet>
      {openDialog === "timeZone" && <TimeZoneSheet onSelect={selectTimeZone} onClose={() => showDialog(null)} />}
      {openDialog === "discard" && (
        <DiscardSheet
          message="What you entered for this place has not been saved."
          onDiscard={onClose}
          onCancel={() => showDialog(null)}
        />
      )}
    </>
  );
}

import { useRef, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/Button";
import { DiscardSheet } from "@/components/DiscardSheet";
import { Sheet } from "@/components/Sheet";
import {
  EQUIPMENT_FIELD_NAMES,
  validateEquipmentDraft,
  type EquipmentDetails,
  type EquipmentDraft,
} from "@/core/telescope/equipmentForm";
import { useUnloadWarning } from "@/hooks/useUnloadWarning";
import { createStore, useStoreValue } from "@/state/store";

import { EquipmentTextFields, type EquipmentTextFieldsHandle } from "./EquipmentTextFields";
import { ImageTypeField } from "./ImageTypeField";
import { SizeSuggestions } from "./SizeSuggestions";

interface EquipmentFormSheetProps {
  title: string;
  initialDraft: EquipmentDraft;
  /** The names of the saved equipment, except the item being edited. */
  otherNames: readonly string[];
  onSave(details: EquipmentDetails): void;
  onClose(): void;
}

export function EquipmentFormSheet(props: EquipmentFormSheetProps): ReactElement {
  const { title, initialDraft, otherNames, onSave, onClose } = props;
  const [draftStore] = useState(() => createStore(initialDraft));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const textFields = useRef<EquipmentTextFieldsHandle>(null);
  const draft = useStoreValue(draftStore);
  const validation = validateEquipmentDraft(draft, otherNames);
  const isEdited = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  useUnloadWarning(isEdited);

  function requestClose(): void {
    if (!isEdited) return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  function submitForm(): void {
    if (validation.ok) return onSave(validation.value);
    setHasSubmitted(true);
    const [firstInvalidField] = EQUIPMENT_FIELD_NAMES.filter((name) => validation.errors[name] !== undefined);
    textFields.current?.focusField(firstInvalidField);
  }

  return (
    <>
      <Sheet
        title={title}
        onClose={requestClose}
        footer={<Button variant="primary" label="Save" onPress={submitForm} />}
      >
        <SizeSuggestions draft={draft} onChange={draftStore.setValue} />
        <EquipmentTextFields
          ref={textFields}
          draftStore={draftStore}
          errors={hasSubmitted && !validation.ok ? validation.errors : {}}
        />
        {draft.kind === "telescope" && (
          <ImageTypeField
            value={draft.imageType}
            onChange={(imageType) => draftStore.setValue({ ...draft, imageType })}
          />
        )}
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet
          message="What you entered has not been saved."
          onDiscard={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

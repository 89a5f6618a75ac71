import { useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import type { TextInput } from "react-native";

import { NUMBER_INPUT_PROPS } from "@/components/numberInputProps";
import { TextField } from "@/components/TextField";
import type { EquipmentDraft, EquipmentErrors, EquipmentFieldName } from "@/core/telescope/equipmentForm";
import { EQUIPMENT_FORM_TEXTS } from "@/core/telescope/equipmentFormTexts";
import { useStoreValue, type Store } from "@/state/store";

export interface EquipmentTextFieldsHandle {
  focusField(name: EquipmentFieldName): void;
}

interface EquipmentTextFieldsProps {
  /** A store, because props reach a sheet one render late, which moves the caret of a controlled input. */
  draftStore: Store<EquipmentDraft>;
  errors: EquipmentErrors;
  ref: Ref<EquipmentTextFieldsHandle>;
}

/** Matches text that carries its own unit, such as "8 in" or "f/6". */
const TYPED_UNIT_PATTERN = /^\s*f|[^\d\s.,x×]\s*$/i;

export function EquipmentTextFields({ draftStore, errors, ref }: EquipmentTextFieldsProps): ReactElement {
  const draft = useStoreValue(draftStore);
  const primaryInput = useRef<TextInput>(null);
  const secondaryInput = useRef<TextInput>(null);
  const nameInput = useRef<TextInput>(null);

  function focusField(name: EquipmentFieldName): void {
    const inputs = { primary: primaryInput, secondary: secondaryInput, name: nameInput };
    inputs[name].current?.focus();
  }
  useImperativeHandle(ref, () => ({ focusField }));

  const getFieldProps = (name: EquipmentFieldName) => ({
    value: draft[name],
    error: errors[name],
    onChangeText: (text: string) => draftStore.setValue({ ...draft, [name]: text }),
  });

  const getMeasurementProps = (name: "primary" | "secondary") => {
    const { unit, ...texts } = EQUIPMENT_FORM_TEXTS[draft.kind][name];
    const hasTypedUnit = TYPED_UNIT_PATTERN.test(draft[name]);
    return { ...getFieldProps(name), ...NUMBER_INPUT_PROPS, ...texts, unit: hasTypedUnit ? undefined : unit };
  };

  return (
    <>
      <TextField
        {...getMeasurementProps("primary")}
        ref={primaryInput}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("secondary")}
      />
      <TextField
        {...getMeasurementProps("secondary")}
        ref={secondaryInput}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("name")}
      />
      <TextField {...getFieldProps("name")} ref={nameInput} label="Name" placeholder="Optional" enterKeyHint="done" />
    </>
  );
}

import { useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import type { TextInput } from "react-native";

import { NUMBER_INPUT_PROPS } from "@/components/numberInputProps";
import { TextField } from "@/components/TextField";
import type { LocationDraft } from "@/core/locations/locationDraft";
import { distributeCoordinatePair, type LocationForm } from "@/core/locations/locationForm";
import { useStoreSelector, type ReadableStore } from "@/state/store";

export type LocationFieldName = keyof LocationForm;

export interface LocationTextFieldsHandle {
  focusField(name: LocationFieldName): void;
}

interface LocationTextFieldsProps {
  /** A store, because props reach a sheet one render late, which moves the caret of a controlled input. */
  draftStore: ReadableStore<LocationDraft>;
  errors: Partial<LocationForm>;
  onChange(form: LocationForm): void;
  ref: Ref<LocationTextFieldsHandle>;
}

export function LocationTextFields({ draftStore, errors, onChange, ref }: LocationTextFieldsProps): ReactElement {
  const form = useStoreSelector(draftStore, (draft) => draft.form);
  const nameInput = useRef<TextInput>(null);
  const latitudeInput = useRef<TextInput>(null);
  const longitudeInput = useRef<TextInput>(null);
  const elevationInput = useRef<TextInput>(null);

  function focusField(name: LocationFieldName): void {
    const inputs = { name: nameInput, latitude: latitudeInput, longitude: longitudeInput, elevation: elevationInput };
    inputs[name].current?.focus();
  }
  useImperativeHandle(ref, () => ({ focusField }));

  const getFieldProps = (name: LocationFieldName) => ({
    value: form[name],
    error: errors[name],
    onChangeText: (text: string) => onChange({ ...form, [name]: text }),
  });

  return (
    <>
      <TextField
        {...getFieldProps("name")}
        ref={nameInput}
        label="Name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("latitude")}
      />
      <TextField
        {...getFieldProps("latitude")}
        {...NUMBER_INPUT_PROPS}
        ref={latitudeInput}
        label="Latitude"
        placeholder="Such as 51.48 or 22 54 36 S"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("longitude")}
        onBlur={() => onChange(distributeCoordinatePair(draftStore.getValue().form, "latitude"))}
      />
      <TextField
        {...getFieldProps("longitude")}
        {...NUMBER_INPUT_PROPS}
        ref={longitudeInput}
        label="Longitude"
        placeholder="Such as −3.19 or 68.2 W"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("elevation")}
        onBlur={() => onChange(distributeCoordinatePair(draftStore.getValue().form, "longitude"))}
      />
      <TextField
        {...getFieldProps("elevation")}
        {...NUMBER_INPUT_PROPS}
        ref={elevationInput}
        label="Elevation"
        placeholder="Optional"
        enterKeyHint="done"
        unit={/[a-z']/i.test(form.elevation) ? undefined : "metres"}
      />
    </>
  );
}

import { useRef, type ReactElement } from "react";
import type { TextInput, TextInputProps } from "react-native";

import { RoundButton } from "./RoundButton";
import { TextField } from "./TextField";

interface SearchFieldProps extends Pick<TextInputProps, "autoFocus" | "maxLength" | "onFocus"> {
  query: string;
  onChange(query: string): void;
  onSubmitEditing?(): void;
  /** The accessible name. */
  label?: string;
  placeholder?: string;
}

/** The placeholder is the only visible label, and it cannot wrap. */
const MAX_FONT_SCALE = 1.3;

export function SearchField({
  query,
  onChange,
  label = "Search the sky",
  placeholder = "Saturn, Orion, M31…",
  ...inputProps
}: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange("");
    inputRef.current?.focus();
  }

  return (
    <TextField
      {...inputProps}
      ref={inputRef}
      label={label}
      isLabelHidden
      icon="search-outline"
      placeholder={placeholder}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      spellCheck={false}
      enterKeyHint="search"
      trailing={
        query !== "" && <RoundButton label="Clear" icon="close-circle-outline" variant="plain" onPress={clearQuery} />
      }
    />
  );
}

import { useRef, type ReactElement } from "react";
import type { TextInput } from "react-native";

import { RoundButton } from "@/components/RoundButton";
import { TextField } from "@/components/TextField";

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange("");
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      label="Search the sky"
      isLabelHidden
      icon="search-outline"
      placeholder="Saturn, Orion, M31…"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="search"
      trailing={
        query !== "" && <RoundButton label="Clear" icon="close-circle-outline" variant="plain" onPress={clearQuery} />
      }
    />
  );
}

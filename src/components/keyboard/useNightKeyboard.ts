import { useEffect, useId, useLayoutEffect, useState, type RefObject } from "react";
import { Platform, type TextInput, type TextInputProps } from "react-native";

import { useStoreValue } from "@/state/store";
import { useTheme } from "@/theme/theme";

import { keyboardTargetStore, systemKeyboardRequestStore } from "./keyboardStores";
import { deleteBackward, insertText, isCapitalExpected, type EditState } from "./textEditing";

export interface EditableProps extends Omit<TextInputProps, "style" | "selection" | "onSelectionChange"> {
  value: string;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
}

/** The values of `inputMode` and `keyboardType` that open on digits. Android coordinates use "visible-password". */
const NUMERIC_KEYBOARDS = [
  "numeric",
  "decimal",
  "number-pad",
  "decimal-pad",
  "numbers-and-punctuation",
  "visible-password",
];

const RETURN_LABELS: Partial<Record<string, string>> = { next: "Next", search: "Search", go: "Go" };

/** Turns off every system surface of a text input, since none of them can be made red. */
const NO_SYSTEM_SURFACES: TextInputProps = {
  showSoftInputOnFocus: false,
  contextMenuHidden: true,
  disableKeyboardShortcuts: true,
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  // iOS puts a toolbar above a number pad that has a return key type.
  returnKeyType: undefined,
  enterKeyHint: undefined,
};

/** Android shows its keyboard only when a field gains focus. iOS swaps keyboards when the prop changes. */
function useAndroidRefocus(inputRef: RefObject<TextInput | null>, isSystemKeyboardRequested: boolean): void {
  useEffect(() => {
    const input = inputRef.current;
    if (Platform.OS !== "android" || !isSystemKeyboardRequested || !input?.isFocused()) return;
    input.blur();
    // One frame later, the native view has the new value of showSoftInputOnFocus.
    const frameId = requestAnimationFrame(() => input.focus());
    return () => cancelAnimationFrame(frameId);
  }, [inputRef, isSystemKeyboardRequested]);
}

/** Connects a field to the night keyboard on phones in night mode. Returns the props that override the input's own. */
export function useNightKeyboard(
  inputRef: RefObject<TextInput | null>,
  props: EditableProps,
  isFocused: boolean,
): TextInputProps {
  const { value, multiline, maxLength } = props;
  const id = useId();
  const isSystemKeyboardRequested = useStoreValue(systemKeyboardRequestStore);
  const isEnabled = useTheme().isNight && Platform.OS !== "web" && !isSystemKeyboardRequested;
  const isTarget = isEnabled && isFocused;
  const [lastState, setLastState] = useState<EditState>();
  // Text that came from elsewhere, such as a Clear button, puts the caret at the end.
  const state = lastState?.text === value ? lastState : { text: value, start: value.length, end: value.length };
  useAndroidRefocus(inputRef, isSystemKeyboardRequested);

  function applyEdit(nextState: EditState): void {
    setLastState(nextState);
    if (nextState.text !== value) props.onChangeText(nextState.text);
  }

  function handleReturn(): void {
    const behavior = props.submitBehavior ?? (multiline ? "newline" : "blurAndSubmit");
    if (behavior === "newline") return applyEdit(insertText(state, "\n", maxLength));
    if (behavior === "blurAndSubmit") inputRef.current?.blur();
    props.onSubmitEditing?.();
  }

  // Runs after every render, so that the keys always edit the latest text.
  useLayoutEffect(() => {
    if (!isTarget) return;
    keyboardTargetStore.setValue({
      id,
      isNumeric: NUMERIC_KEYBOARDS.includes(props.inputMode ?? props.keyboardType ?? "text"),
      isCapitalExpected: isCapitalExpected(state, props.autoCapitalize ?? "sentences"),
      returnLabel: multiline ? "Return" : (RETURN_LABELS[props.enterKeyHint ?? props.returnKeyType ?? ""] ?? "Done"),
      onInsert: (text) => applyEdit(insertText(state, text, maxLength)),
      onDelete: () => applyEdit(deleteBackward(state)),
      onReturn: handleReturn,
      onHide: () => inputRef.current?.blur(),
    });
    return () => {
      if (keyboardTargetStore.getValue()?.id === id) keyboardTargetStore.setValue(null);
    };
  });

  if (!isEnabled) return {};
  return {
    ...NO_SYSTEM_SURFACES,
    selection: { start: state.start, end: state.end },
    onSelectionChange: ({ nativeEvent }) => setLastState({ text: value, ...nativeEvent.selection }),
  };
}

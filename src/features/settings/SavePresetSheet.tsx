import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { DiscardSheet } from "@/components/DiscardSheet";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { getErrorMessage } from "@/core/input/inputResult";
import { validateName } from "@/core/input/validateName";
import { MAX_PRESET_NAME_LENGTH } from "@/core/records/presets";
import { useUnloadWarning } from "@/hooks/useUnloadWarning";

interface SavePresetSheetProps {
  existingNames: readonly string[];
  onSave(name: string): void;
  onClose(): void;
}

export function SavePresetSheet({ existingNames, onSave, onClose }: SavePresetSheetProps): ReactElement {
  const [text, setText] = useState("");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = validateName(text, MAX_PRESET_NAME_LENGTH, existingNames);
  const hasChanges = text.trim() !== "";
  useUnloadWarning(hasChanges);

  function submitName(): void {
    if (name.ok) onSave(name.value);
    else setHasSubmitted(true);
  }

  function requestClose(): void {
    if (hasChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardSheet
        title="Discard this preset?"
        message="It has not been saved. Your current settings stay as they are."
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <Sheet title="Save preset" caption="Keeps every display setting as it is now." onClose={requestClose}>
      <TextField
        label="Name"
        placeholder="Such as Dark site"
        value={text}
        onChangeText={setText}
        error={hasSubmitted ? getErrorMessage(name) : undefined}
        autoFocus
        autoComplete="off"
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
      <Button variant="primary" label="Save" onPress={submitName} />
    </Sheet>
  );
}

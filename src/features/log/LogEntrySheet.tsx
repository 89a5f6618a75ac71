import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";

import { Button } from "@/components/Button";
import { DiscardSheet } from "@/components/DiscardSheet";
import { DateTimeEditorSheet } from "@/components/dateTime/DateTimeEditorSheet";
import { RoundButton } from "@/components/RoundButton";
import { Sheet } from "@/components/Sheet";
import { editLogEntry, hasEdits, validateLogDraft, type LogEntryEdits, type LogEntryErrors } from "@/core/log/logEntry";
import type { LogEntry } from "@/core/records/log";
import { useUnloadWarning } from "@/hooks/useUnloadWarning";
import { useObservingLog } from "@/state/log/ObservingLogProvider";
import { createStore, useStoreValue } from "@/state/store";

import { LogEntryFields } from "./LogEntryFields";
import { useDeleteEntry } from "./useDeleteEntry";

interface LogEntrySheetProps {
  entry: LogEntry;
  onClose(): void;
  /** Adds a button that opens the object's page. The draft is kept meanwhile. */
  onOpenObject?(objectId: string): void;
}

export function LogEntrySheet({ entry, onClose, onOpenObject }: LogEntrySheetProps): ReactElement {
  const log = useObservingLog();
  const deleteEntry = useDeleteEntry();
  const [initialEntry] = useState(entry);
  const [draftStore] = useState(() => createStore(entry));
  const [errors, setErrors] = useState<LogEntryErrors>({});
  const [openDialog, setOpenDialog] = useState<"time" | "discard" | null>(null);
  const draft = useStoreValue(draftStore);
  const isEdited = hasEdits(initialEntry, draft);
  useUnloadWarning(isEdited);

  function patchDraft(edits: LogEntryEdits): void {
    draftStore.setValue({ ...draftStore.getValue(), ...edits });
    setErrors(validateLogDraft(initialEntry, draftStore.getValue(), Date.now()));
  }

  function showDialog(dialog: typeof openDialog): void {
    Keyboard.dismiss();
    setOpenDialog(dialog);
  }

  function selectTime(utcMs: number): void {
    patchDraft({ observedAt: new Date(utcMs).toISOString() });
    showDialog(null);
  }

  async function submitForm(): Promise<void> {
    if (!isEdited || (await log.saveEntry(editLogEntry(entry, draft, Date.now())))) onClose();
  }

  function deleteAndClose(): void {
    deleteEntry(entry);
    onClose();
  }

  return (
    <>
      <Sheet
        title={entry.objectName}
        caption={entry.objectType}
        headerAction={
          onOpenObject && (
            <RoundButton
              label={`About ${entry.objectName}`}
              icon="information-circle-outline"
              variant="plain"
              onPress={() => onOpenObject(entry.objectId)}
            />
          )
        }
        onClose={isEdited ? () => showDialog("discard") : onClose}
        footer={
          <Button variant="primary" label="Save" disabled={Object.values(errors).some(Boolean)} onPress={submitForm} />
        }
      >
        <LogEntryFields
          draftStore={draftStore}
          errors={errors}
          onChange={patchDraft}
          onPressTime={() => showDialog("time")}
        />
        <Button variant="destructive" icon="trash-outline" label="Delete entry" onPress={deleteAndClose} />
      </Sheet>
      {openDialog === "time" && (
        <DateTimeEditorSheet
          initialUtcMs={Date.parse(draft.observedAt)}
          place={{ name: draft.placeName || "Local time", timeZone: draft.timeZone }}
          submitLabel="Use this time"
          onSubmit={selectTime}
          onClose={() => showDialog(null)}
        />
      )}
      {openDialog === "discard" && (
        <DiscardSheet
          message="What you changed in this entry has not been saved."
          onDiscard={onClose}
          onCancel={() => showDialog(null)}
        />
      )}
    </>
  );
}

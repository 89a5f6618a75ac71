import type { ReactElement } from "react";

import { ErrorText } from "@/components/ErrorText";
import { LinkRow } from "@/components/LinkRow";
import { TextField } from "@/components/TextField";
import { formatEntryTime, type LogEntryEdits, type LogEntryErrors } from "@/core/log/logEntry";
import type { LogEntry } from "@/core/records/log";
import { getZoneAbbreviation } from "@/core/time/timeZone";
import { useServices } from "@/state/services";
import { useStoreValue, type ReadableStore } from "@/state/store";

import { RatingField } from "./RatingField";

interface LogEntryFieldsProps {
  /** Read directly, because a prop would reach the overlay one render late and move the caret. */
  draftStore: ReadableStore<LogEntry>;
  errors: LogEntryErrors;
  onChange(edits: LogEntryEdits): void;
  onPressTime(): void;
}

export function LogEntryFields({ draftStore, errors, onChange, onPressTime }: LogEntryFieldsProps): ReactElement {
  const { uses24HourClock } = useServices();
  const draft = useStoreValue(draftStore);
  return (
    <>
      <RatingField rating={draft.rating} onChange={(rating) => onChange({ rating })} />
      <TextField
        label="Notes"
        multiline
        placeholder="What you saw, and how clear the sky was"
        value={draft.notes}
        error={errors.notes}
        onChangeText={(notes) => onChange({ notes })}
      />
      <LinkRow
        icon="time-outline"
        title={formatEntryTime(draft, uses24HourClock)}
        caption={`Date and time · ${getZoneAbbreviation(Date.parse(draft.observedAt), draft.timeZone)}`}
        onPress={onPressTime}
      />
      {errors.observedAt !== undefined && <ErrorText message={errors.observedAt} />}
      <TextField
        label="Place"
        value={draft.placeName}
        error={errors.placeName}
        onChangeText={(placeName) => onChange({ placeName })}
      />
      <TextField
        label="Equipment"
        placeholder="Eyes, binoculars or a telescope"
        value={draft.equipment}
        error={errors.equipment}
        onChangeText={(equipment) => onChange({ equipment })}
      />
    </>
  );
}

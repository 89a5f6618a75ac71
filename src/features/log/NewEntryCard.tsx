import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { IconBadge } from "@/components/IconBadge";
import { Pane } from "@/components/Pane";
import { RoundButton } from "@/components/RoundButton";
import { editLogEntry, formatEntryContext, formatEntryTime, type LogEntryEdits } from "@/core/log/logEntry";
import type { LogEntry } from "@/core/records/log";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useSkyClock } from "@/state/clock/SkyClockProvider";
import { useObservingLog } from "@/state/log/ObservingLogProvider";
import { useServices } from "@/state/services";
import { SPACING } from "@/theme/metrics";

import { LogEntrySheet } from "./LogEntrySheet";
import { RatingField } from "./RatingField";
import { useDeleteEntry } from "./useDeleteEntry";

interface NewEntryCardProps {
  entry: LogEntry;
  onOpenLog(): void;
}

const TITLE = "Added to your log";

/** Confirms an entry and offers its optional fields. */
export function NewEntryCard({ entry, onOpenLog }: NewEntryCardProps): ReactElement {
  const log = useObservingLog();
  const deleteEntry = useDeleteEntry();
  const { uses24HourClock } = useServices();
  const [skyUtcMs] = useState(useSkyClock().getUtcMs);
  const [isEditing, setIsEditing] = useState(false);
  useAnnouncement(TITLE);

  const context = formatEntryContext(entry);
  const skyTimeEdit = { observedAt: new Date(skyUtcMs).toISOString() };
  const isSkyEarlier = skyUtcMs < Date.parse(entry.observedAt) - MS_PER_MINUTE;

  function saveEdits(edits: LogEntryEdits): void {
    void log.saveEntry(editLogEntry(entry, edits, Date.now()));
  }

  return (
    <Pane style={styles.card} testID="new-log-entry">
      <View style={styles.header}>
        <IconBadge name="checkmark" />
        <View role="status" style={styles.headerText}>
          <AppText variant="rowTitle">{TITLE}</AppText>
          <AppText variant="caption">{formatEntryTime(entry, uses24HourClock)}</AppText>
          {context !== "" && <AppText variant="caption">{context}</AppText>}
        </View>
        <RoundButton label="Delete entry" icon="trash-outline" variant="plain" onPress={() => deleteEntry(entry)} />
      </View>
      <RatingField rating={entry.rating} onChange={(rating) => saveEdits({ rating })} />
      {entry.notes !== "" && <AppText numberOfLines={4}>{entry.notes}</AppText>}
      <View style={styles.buttons}>
        <Button
          label={entry.notes === "" ? "Add notes" : "Edit notes"}
          onPress={() => setIsEditing(true)}
          style={styles.button}
        />
        <Button label="Open log" onPress={onOpenLog} style={styles.button} />
      </View>
      {isSkyEarlier && (
        <Button
          variant="text"
          label={`Use the sky’s time instead:\n${formatEntryTime({ ...entry, ...skyTimeEdit }, uses24HourClock)}`}
          onPress={() => saveEdits(skyTimeEdit)}
        />
      )}
      {isEditing && <LogEntrySheet entry={entry} onClose={() => setIsEditing(false)} />}
    </Pane>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: SPACING.xs },
  headerText: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});

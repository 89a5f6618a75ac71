import { memo, useCallback, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { LinkRow } from "@/components/LinkRow";
import { SectionHeading } from "@/components/SectionHeading";
import { formatEntryContext, formatEntryTime } from "@/core/log/logEntry";
import { RATINGS, type LogEntry } from "@/core/records/log";
import { formatMonth } from "@/core/time/formatTime";
import { ObjectThumbnail } from "@/features/objects/ObjectThumbnail";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useCatalog } from "@/state/catalog";
import { useServices } from "@/state/services";

interface LogEntryRowProps {
  entry: LogEntry;
  /** The entry of the row above. A heading is shown where the month changes. */
  previousEntry: LogEntry | undefined;
  onPress(entry: LogEntry): void;
}

const THUMBNAIL_SIZE = 48;

function formatEntryMonth({ observedAt, timeZone }: LogEntry): string {
  return formatMonth(Date.parse(observedAt), timeZone);
}

function formatTitle({ objectName, designation }: LogEntry): string {
  return [...new Set([objectName, ...designation.split(", ")])].filter(Boolean).join(" · ");
}

export const LogEntryRow = memo(function LogEntryRow({
  entry,
  previousEntry,
  onPress,
}: LogEntryRowProps): ReactElement {
  const { objectId, rating, notes } = entry;
  const { uses24HourClock } = useServices();
  const catalog = useCatalog();
  const { value: object } = useAsyncValue(useCallback(() => catalog.loadObject(objectId), [catalog, objectId]));
  const month = formatEntryMonth(entry);
  const context = formatEntryContext(entry);

  return (
    <View style={styles.container}>
      {(!previousEntry || formatEntryMonth(previousEntry) !== month) && <SectionHeading title={month} />}
      <LinkRow
        testID="log-entry"
        title={formatTitle(entry)}
        caption={formatEntryTime(entry, uses24HourClock)}
        leading={
          <View style={styles.thumbnail}>{object && <ObjectThumbnail object={object} size={THUMBNAIL_SIZE} />}</View>
        }
        onPress={() => onPress(entry)}
      >
        {context !== "" && (
          <AppText variant="caption" numberOfLines={2}>
            {context}
          </AppText>
        )}
        {rating !== null && (
          <View role="img" aria-label={`Rated ${rating} of ${RATINGS.length}`} style={styles.stars}>
            {RATINGS.map((value) => (
              <Icon key={value} name={value <= rating ? "star" : "star-outline"} size={13} />
            ))}
          </View>
        )}
        {notes !== "" && <AppText numberOfLines={3}>{notes}</AppText>}
      </LinkRow>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { gap: 10 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, alignSelf: "flex-start" },
  stars: { flexDirection: "row", gap: 2, marginVertical: 2 },
});

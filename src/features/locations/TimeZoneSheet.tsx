import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { MAX_TIME_ZONE_COUNT, searchTimeZones } from "@/core/time/searchTimeZones";
import { SPACING } from "@/theme/metrics";

import { TimeZoneRow } from "./TimeZoneRow";

interface TimeZoneSheetProps {
  onSelect(timeZone: string): void;
  onClose(): void;
}

const ROW_PITCH = 74;

function TimeZoneSearch({ onSelect }: Pick<TimeZoneSheetProps, "onSelect">): ReactElement {
  const [query, setQuery] = useState("");
  const timeZones = searchTimeZones(query);
  return (
    <View style={styles.search}>
      <SearchField
        autoFocus
        label="Search time zones"
        placeholder="Search time zones"
        query={query}
        onChange={setQuery}
      />
      {timeZones.map((timeZone) => (
        <TimeZoneRow key={timeZone} timeZone={timeZone} onPress={() => onSelect(timeZone)} />
      ))}
      {timeZones.length === 0 && (
        <AppText color="textSecondary">
          {query.trim() !== "" && "No time zones match. "}
          Each zone is named after a large city, such as Denver or Madrid. You can also type UTC.
        </AppText>
      )}
    </View>
  );
}

export function TimeZoneSheet({ onSelect, onClose }: TimeZoneSheetProps): ReactElement {
  return (
    <Sheet title="Time zone" onClose={onClose}>
      <TimeZoneSearch onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for the field and every row keeps the field still while the number of matches changes.
  search: { minHeight: (1 + MAX_TIME_ZONE_COUNT) * ROW_PITCH, gap: SPACING.sm },
});

import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { SearchField } from "@/components/SearchField";
import { Sheet } from "@/components/Sheet";
import { searchTimeZones } from "@/core/time/searchTimeZones";

import { TimeZoneRow } from "./TimeZoneRow";

interface TimeZoneSheetProps {
  onSelect(timeZone: string): void;
  onClose(): void;
}

function TimeZoneSearch({ onSelect }: Pick<TimeZoneSheetProps, "onSelect">): ReactElement {
  const [query, setQuery] = useState("");
  const timeZones = searchTimeZones(query);
  return (
    <>
      <SearchField label="Search time zones" placeholder="Search time zones" query={query} onChange={setQuery} />
      {timeZones.map((timeZone) => (
        <TimeZoneRow key={timeZone} timeZone={timeZone} onPress={() => onSelect(timeZone)} />
      ))}
      {timeZones.length === 0 && (
        <AppText color="textSecondary">
          {query.trim() !== "" && "No time zones match. "}
          Each zone is named after a large city, such as Denver or Madrid. You can also type UTC.
        </AppText>
      )}
    </>
  );
}

export function TimeZoneSheet({ onSelect, onClose }: TimeZoneSheetProps): ReactElement {
  return (
    <Sheet title="Time zone" onClose={onClose}>
      <TimeZoneSearch onSelect={onSelect} />
    </Sheet>
  );
}

import { memo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { SwitchRow } from "@/components/SwitchRow";
import { useScrollProps } from "@/components/useScrollProps";
import type { EventQuery } from "@/core/planning/events/eventFeed";
import type { EventKind } from "@/core/planning/events/types";
import { SPACING } from "@/theme/metrics";

export type EventFilter = Pick<EventQuery, "kinds" | "isVisibleOnly">;

interface EventFiltersProps {
  filter: EventFilter;
  onChange(filter: EventFilter): void;
}

const CATEGORIES: readonly { label: string; kinds?: readonly EventKind[] }[] = [
  { label: "All" },
  { label: "Eclipses", kinds: ["solarEclipse", "lunarEclipse"] },
  { label: "Meteors", kinds: ["meteorShower"] },
  { label: "Planets", kinds: ["opposition", "elongation"] },
  { label: "Conjunctions", kinds: ["conjunction"] },
  { label: "Occultations", kinds: ["occultation"] },
  { label: "Moon", kinds: ["moonPhase"] },
  { label: "Seasons", kinds: ["season"] },
];

export const EventFilters = memo(function EventFilters({ filter, onChange }: EventFiltersProps): ReactElement {
  return (
    <View>
      <ScrollView horizontal {...useScrollProps()} style={styles.scroller}>
        <View role="radiogroup" aria-label="Kind of event" style={styles.chips}>
          {CATEGORIES.map(({ label, kinds }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={kinds === filter.kinds}
              onPress={() => onChange({ ...filter, kinds })}
            />
          ))}
        </View>
      </ScrollView>
      <SwitchRow
        label="Only what I can see from here"
        value={filter.isVisibleOnly}
        onChange={(isVisibleOnly) => onChange({ ...filter, isVisibleOnly })}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.gutter },
  chips: { flexDirection: "row", gap: 6, paddingHorizontal: SPACING.gutter },
});

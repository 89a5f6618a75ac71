import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { ObservingSession } from "@/core/planning/targets/evaluateTargets";
import { loadTargetCandidates } from "@/core/planning/targets/loadTargetCandidates";
import { rankTargets } from "@/core/planning/targets/rankTargets";
import type { Instrument } from "@/core/planning/targets/types";
import { tonightRecord } from "@/core/records/tonight";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useTimeSlicedTask } from "@/hooks/useTimeSlicedTask";
import { useCatalog } from "@/state/catalog";
import { useRecordField, useRecordPatch } from "@/state/records/useRecord";
import { SPACING } from "@/theme/metrics";

import { TargetCard } from "./TargetCard";
import { TargetList } from "./TargetList";

interface BestTargetsProps {
  session: ObservingSession;
}

const INSTRUMENT_OPTIONS: readonly { value: Instrument; label: string }[] = [
  { value: "eye", label: "Eye" },
  { value: "binoculars", label: "Binoculars" },
  { value: "telescope", label: "Telescope" },
];

const PAGE_SIZE = 10;
/** No window shows more cards than this under the chart. */
const FIRST_PAINT_CARD_COUNT = 3;

export function BestTargets({ session }: BestTargetsProps): ReactElement {
  const catalog = useCatalog();
  const instrument = useRecordField(tonightRecord, "instrument");
  const patchTonight = useRecordPatch(tonightRecord);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const {
    value: candidates,
    status,
    retry,
  } = useAsyncValue(useCallback(() => loadTargetCandidates(catalog), [catalog]));
  const {
    progress,
    result,
    latestResult: targets = [],
  } = useTimeSlicedTask(
    useCallback(() => candidates && rankTargets(candidates, instrument, session), [candidates, instrument, session]),
  );

  const cards = targets
    .slice(0, shownCount)
    .map(({ object, reason, view }) => (
      <TargetCard key={object.id} object={object} caption={reason} session={session} view={view} testID="target" />
    ));

  return (
    <View style={styles.section}>
      <SegmentedControl
        label="Instrument"
        options={INSTRUMENT_OPTIONS}
        value={instrument}
        onChange={(value) => patchTonight({ instrument: value })}
      />
      <TargetList hasFailed={status === "failed"} onRetry={retry} progress={result ? null : (progress ?? 0)}>
        {cards.slice(0, FIRST_PAINT_CARD_COUNT)}
        {cards.length > FIRST_PAINT_CARD_COUNT && (
          <AfterFirstPaint>{cards.slice(FIRST_PAINT_CARD_COUNT)}</AfterFirstPaint>
        )}
        {targets.length > shownCount && (
          <Button label="Show more" variant="text" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
        )}
        {result?.length === 0 && (
          <EmptyState
            icon="sunny-outline"
            title="Nothing to recommend"
            message="Nothing stands clear of your horizon in a dark enough sky. Try another night or another place."
          />
        )}
      </TargetList>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.betweenCards },
});

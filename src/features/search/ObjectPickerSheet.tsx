import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Hint } from "@/components/Hint";
import { Sheet } from "@/components/Sheet";
import { Spinner } from "@/components/Spinner";
import type { SkyObject } from "@/core/catalog/types";
import { MS_PER_MINUTE } from "@/core/time/units";
import { ObjectRow } from "@/features/objects/ObjectRow";
import { useLatestLoadedValue } from "@/hooks/useLatestLoadedValue";
import { useSky } from "@/state/clock/useSkyTime";
import { createStore, useStoreValue } from "@/state/store";
import { SPACING } from "@/theme/metrics";

import { QueryField } from "./QueryField";
import { useSearchListing } from "./useSearchListing";

interface ObjectPickerSheetProps {
  title: string;
  /** Omits the objects for which this is false. */
  isSelectable?(object: SkyObject): boolean;
  onSelect(object: SkyObject): void;
  onClose(): void;
}

const MAX_ROW_COUNT = 8;
/** Includes the gap. */
const TYPICAL_ROW_HEIGHT = 90;

/** A search that returns an object to a tool without leaving Sky View. */
export function ObjectPickerSheet({
  title,
  isSelectable = () => true,
  onSelect,
  onClose,
}: ObjectPickerSheetProps): ReactElement {
  const sky = useSky(MS_PER_MINUTE);
  const [queryStore] = useState(() => createStore(""));
  const query = useStoreValue(queryStore);
  const request = useSearchListing({ tab: "all", query, filter: "all" }, MAX_ROW_COUNT);
  const listing = useLatestLoadedValue(request);
  const entries = listing?.entries
    .flatMap(({ object, alias }) => (object && isSelectable(object) ? [{ object, alias }] : []))
    .slice(0, MAX_ROW_COUNT);
  const suggestion = listing?.suggestion;

  function selectObject(object: SkyObject): void {
    onClose();
    onSelect(object);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <QueryField queryStore={queryStore} />
      <View style={styles.results}>
        {request.status === "loading" && !listing && <Spinner label="Opening the catalogue" />}
        {request.status === "failed" && (
          <Hint message="The search could not be run" action={{ label: "Retry", onPress: request.retry }} />
        )}
        {entries?.length === 0 && <AppText color="textSecondary">{listing?.notice ?? "No objects match"}</AppText>}
        {suggestion !== undefined && (
          <Button label={`Did you mean ${suggestion}?`} onPress={() => queryStore.setValue(suggestion)} />
        )}
        {entries?.map(({ object, alias }) => (
          <ObjectRow key={object.id} object={object} alias={alias} sky={sky} onPress={() => selectObject(object)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for every row keeps the field still while the number of matches changes.
  results: { minHeight: MAX_ROW_COUNT * TYPICAL_ROW_HEIGHT, gap: SPACING.sm },
});

import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Hint } from "@/components/Hint";
import { Sheet } from "@/components/Sheet";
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
  const entries = listing?.entries.filter(({ object }) => object && isSelectable(object));

  function selectObject(object: SkyObject): void {
    onClose();
    onSelect(object);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <QueryField queryStore={queryStore} />
      <View style={styles.results}>
        {request.status === "failed" && (
          <Hint message="The search could not be run" action={{ label: "Retry", onPress: request.retry }} />
        )}
        {entries?.length === 0 && <AppText color="textSecondary">{listing?.notice ?? "No objects match"}</AppText>}
        {entries
          ?.slice(0, MAX_ROW_COUNT)
          .map(
            ({ object, alias }) =>
              object && (
                <ObjectRow
                  key={object.id}
                  object={object}
                  alias={alias}
                  sky={sky}
                  onPress={() => selectObject(object)}
                />
              ),
          )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for every row keeps the field still while the number of matches changes.
  results: { minHeight: MAX_ROW_COUNT * 90, gap: SPACING.sm },
});

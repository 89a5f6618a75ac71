import { useCallback, useState, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import { LinkRow } from "@/components/LinkRow";
import { SearchField } from "@/components/SearchField";
import type { Town } from "@/core/locations/town";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useLatestLoadedValue } from "@/hooks/useLatestLoadedValue";
import { useLocationStores } from "@/state/location/ActiveLocationProvider";
import { SPACING } from "@/theme/metrics";

interface TownSearchProps {
  label: string;
  autoFocus?: boolean;
  onSelect(town: Town): void;
}

const MAX_ROW_COUNT = 8;
const MAX_QUERY_LENGTH = 100;

function TownResults({ query, onSelect }: { query: string; onSelect(town: Town): void }): ReactElement {
  const { towns } = useLocationStores();
  const search = useAsyncValue(useCallback(() => towns.searchTowns(query), [towns, query]));
  const matches = useLatestLoadedValue(search);

  if (search.status === "failed") {
    return (
      <>
        <ErrorText message="The list of towns could not be read" />
        <Button label="Retry" onPress={search.retry} />
      </>
    );
  }
  if (!matches) return <AppText color="textSecondary">Searching…</AppText>;
  if (matches.length === 0) {
    return <AppText color="textSecondary">No towns match. Try a larger one nearby: its sky is much the same.</AppText>;
  }
  return (
    <>
      {matches.slice(0, MAX_ROW_COUNT).map((town) => (
        <LinkRow
          key={town.index}
          title={town.name}
          caption={[town.region, town.country].filter(Boolean).join(", ")}
          onPress={() => onSelect(town)}
          testID="town"
        />
      ))}
      {matches.length > MAX_ROW_COUNT && (
        <AppText variant="caption">More towns match. Keep typing, or add the region or country.</AppText>
      )}
    </>
  );
}

export function TownSearch({ label, autoFocus, onSelect }: TownSearchProps): ReactElement {
  const { towns } = useLocationStores();
  const [query, setQuery] = useState("");

  /** Reads the search tables before the first keystroke. The search itself retries and reports a failed read. */
  function preloadTowns(): void {
    towns.searchTowns("").catch(() => {});
  }

  function selectTown(town: Town): void {
    Keyboard.dismiss();
    setQuery("");
    onSelect(town);
  }

  return (
    <View style={styles.search}>
      <SearchField
        label={label}
        placeholder={label}
        autoFocus={autoFocus}
        query={query}
        onChange={setQuery}
        onFocus={preloadTowns}
        maxLength={MAX_QUERY_LENGTH}
      />
      {query.trim() !== "" && <TownResults query={query} onSelect={selectTown} />}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.sm },
});

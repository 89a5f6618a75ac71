import { useEffect, useRef, useState, type ReactElement } from "react";
import { FlatList, Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { ErrorState } from "@/components/ErrorState";
import { usePageContentStyle } from "@/components/page/usePageContentStyle";
import { SectionHeading } from "@/components/SectionHeading";
import { Spinner } from "@/components/Spinner";
import { useScrollProps } from "@/components/useScrollProps";
import type { ListingEntry } from "@/core/facts/searchListing";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useLatestLoadedValue } from "@/hooks/useLatestLoadedValue";
import { useSky } from "@/state/clock/useSkyTime";
import { SPACING } from "@/theme/metrics";

import { FilterChips } from "./FilterChips";
import { MissingFavouriteRow } from "./MissingFavouriteRow";
import { NoResults } from "./NoResults";
import { SearchResultRow } from "./SearchResultRow";
import { useSearchListing, type SearchCriteria } from "./useSearchListing";

interface SearchResultsProps {
  criteria: SearchCriteria;
  onChange(changes: Partial<SearchCriteria>): void;
}

/** Includes the gap. */
const MIN_ROW_HEIGHT = 80;
/** The height of the navigation row, the field and the chips. */
const MIN_HEADER_HEIGHT = 160;

/** A keystroke renders only enough rows to fill the window. Scrolling adds more. */
export function SearchResults({ criteria, onChange }: SearchResultsProps): ReactElement {
  const listRef = useRef<FlatList<ListingEntry>>(null);
  const sky = useSky(MS_PER_MINUTE);
  const pageRowCount = Math.max(1, Math.ceil((useWindowDimensions().height - MIN_HEADER_HEIGHT) / MIN_ROW_HEIGHT));
  const [paging, setPaging] = useState({ criteria, pageCount: 1 });
  const pageCount = paging.criteria === criteria ? paging.pageCount : 1;
  const rowLimit = pageCount * pageRowCount;
  const request = useSearchListing(criteria, rowLimit);
  const listing = useLatestLoadedValue(request);
  const entries = listing && request.status !== "failed" ? listing.entries.slice(0, rowLimit) : [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  function showMoreRows(): void {
    if (entries.length === rowLimit) setPaging({ criteria, pageCount: 3 * pageCount });
  }

  function renderEmptyList(): ReactElement {
    if (request.status === "failed") {
      return (
        <ErrorState
          title="The search could not be run"
          message="Part of the catalogue could not be read."
          onRetry={request.retry}
        />
      );
    }
    if (!listing) return <Spinner label="Opening the catalogue" />;
    return <NoResults listing={listing} criteria={criteria} onChange={onChange} />;
  }

  return (
    <FlatList
      {...useScrollProps()}
      ref={listRef}
      contentContainerStyle={usePageContentStyle()}
      // react-native-web dismisses the keyboard on any scroll event, including the reset after a keystroke.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      data={entries}
      keyExtractor={({ objectId }) => objectId}
      renderItem={({ item: { objectId, object, alias } }) => (
        <View style={styles.row}>
          {object ? (
            <SearchResultRow object={object} alias={alias} sky={sky} />
          ) : (
            <MissingFavouriteRow objectId={objectId} />
          )}
        </View>
      )}
      initialNumToRender={pageRowCount}
      windowSize={7}
      onEndReached={showMoreRows}
      onEndReachedThreshold={0.2}
      ListHeaderComponent={
        <View style={styles.header}>
          <FilterChips filter={criteria.filter} onChange={(filter) => onChange({ filter })} />
          {listing?.title !== undefined && <SectionHeading title={listing.title} />}
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, marginBottom: 10 },
  row: { marginBottom: SPACING.sm },
});

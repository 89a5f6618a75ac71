import { memo, type ReactElement, type Ref } from "react";
import { FlatList, Platform, StyleSheet, View } from "react-native";

import { usePageContentStyle } from "@/components/page/usePageContentStyle";
import { SectionHeading } from "@/components/SectionHeading";
import { useScrollProps } from "@/components/useScrollProps";
import type { Listing, ListingEntry } from "@/core/search/searchListing";
import type { SearchFilter } from "@/core/search/types";
import { MS_PER_MINUTE } from "@/core/time/units";
import { useSky } from "@/state/clock/useSkyTime";
import { SPACING } from "@/theme/metrics";

import { FilterChips } from "./FilterChips";
import { MissingFavouriteRow } from "./MissingFavouriteRow";
import { SearchResultRow } from "./SearchResultRow";
import type { RowPaging } from "./useRowPaging";

interface ResultListProps {
  listing: Listing | undefined;
  paging: RowPaging;
  filter: SearchFilter;
  onFilterChange(filter: SearchFilter): void;
  emptyContent: ReactElement | null;
  ref: Ref<FlatList<ListingEntry>>;
}

/** Memoised, so that a keystroke does not render it until the results have changed. */
export const ResultList = memo(function ResultList({
  listing,
  paging: { pageRowCount, rowLimit, increaseRowLimit },
  filter,
  onFilterChange,
  emptyContent,
  ref,
}: ResultListProps): ReactElement {
  const sky = useSky(MS_PER_MINUTE);
  const entries = listing?.entries.slice(0, rowLimit) ?? [];
  const isFirstPage = rowLimit === pageRowCount;

  function showMoreRows(): void {
    if (entries.length === rowLimit) increaseRowLimit();
  }

  return (
    <FlatList
      {...useScrollProps()}
      ref={ref}
      contentContainerStyle={[usePageContentStyle(), styles.content]}
      // react-native-web dismisses the keyboard on any scroll event, including the reset after a keystroke.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      data={entries}
      // New results update the mounted rows, which costs less than replacing them.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: { objectId, object, alias } }) =>
        object ? (
          <SearchResultRow object={object} alias={alias} sky={sky} />
        ) : (
          <MissingFavouriteRow objectId={objectId} />
        )
      }
      initialNumToRender={pageRowCount}
      windowSize={7}
      // The end of the first page is always within the threshold, so that page grows only when it is scrolled.
      onScroll={({ nativeEvent }) => isFirstPage && nativeEvent.contentOffset.y > 0 && showMoreRows()}
      onEndReached={() => !isFirstPage && showMoreRows()}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={styles.header}>
          <FilterChips filter={filter} onChange={onFilterChange} />
          {listing?.title !== undefined && <SectionHeading title={listing.title} />}
        </View>
      }
      ListEmptyComponent={emptyContent}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, marginBottom: 2 },
  content: { gap: SPACING.sm },
});

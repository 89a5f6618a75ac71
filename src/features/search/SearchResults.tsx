import { useCallback, useDeferredValue, useEffect, useRef, useState, type ReactElement } from "react";
import { useWindowDimensions, type FlatList } from "react-native";

import { ErrorState } from "@/components/ErrorState";
import { Spinner } from "@/components/Spinner";
import type { ListingEntry } from "@/core/facts/searchListing";
import type { SearchFilter } from "@/core/search/types";
import { useLatestLoadedValue } from "@/hooks/useLatestLoadedValue";

import { NoResults } from "./NoResults";
import { ResultList } from "./ResultList";
import { useSearchListing, type SearchCriteria } from "./useSearchListing";

interface SearchResultsProps {
  criteria: SearchCriteria;
  /** Must be memoised. */
  onChange(changes: Partial<SearchCriteria>): void;
}

/** Includes the gap. */
const MIN_ROW_HEIGHT = 80;
/** The height of the navigation row, the field and the chips. */
const MIN_HEADER_HEIGHT = 160;

/** A keystroke renders only enough rows to fill the window, in the background. Scrolling adds more. */
export function SearchResults({ criteria, onChange }: SearchResultsProps): ReactElement {
  const listRef = useRef<FlatList<ListingEntry>>(null);
  const pageRowCount = Math.max(1, Math.ceil((useWindowDimensions().height - MIN_HEADER_HEIGHT) / MIN_ROW_HEIGHT));
  const [paging, setPaging] = useState({ criteria, pageCount: 1 });
  if (paging.criteria !== criteria) setPaging({ criteria, pageCount: 1 });
  const rowLimit = paging.pageCount * pageRowCount;
  const request = useSearchListing(criteria, rowLimit);
  const latestListing = useDeferredValue(useLatestLoadedValue(request));
  const listing = request.status === "failed" ? undefined : latestListing;

  const changeFilter = useCallback((filter: SearchFilter) => onChange({ filter }), [onChange]);
  const showMoreRows = useCallback(
    () => setPaging((current) => ({ ...current, pageCount: 3 * current.pageCount })),
    [],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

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
    <ResultList
      ref={listRef}
      listing={listing}
      rowLimit={rowLimit}
      initialRowCount={pageRowCount}
      filter={criteria.filter}
      onFilterChange={changeFilter}
      onLimitReached={showMoreRows}
      emptyContent={listing?.entries.length ? null : renderEmptyList()}
    />
  );
}

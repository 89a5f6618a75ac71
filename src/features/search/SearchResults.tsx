import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import type { FlatList } from "react-native";

import { AfterFirstPaint } from "@/components/AfterFirstPaint";
import { ErrorState } from "@/components/ErrorState";
import { Spinner } from "@/components/Spinner";
import type { ListingEntry } from "@/core/search/searchListing";
import type { SearchFilter } from "@/core/search/types";
import { useLatestLoadedValue } from "@/hooks/useLatestLoadedValue";
import { useStoreValue, type Store } from "@/state/store";

import { NoResults } from "./NoResults";
import { ResultList } from "./ResultList";
import { useRowPaging } from "./useRowPaging";
import { useSearchListing, type SearchCriteria, type SearchTab } from "./useSearchListing";

interface SearchResultsProps {
  tab: SearchTab;
  queryStore: Store<string>;
  onTabChange(tab: SearchTab): void;
}

export function SearchResults({ tab, queryStore, onTabChange }: SearchResultsProps): ReactElement {
  const listRef = useRef<FlatList<ListingEntry>>(null);
  const query = useStoreValue(queryStore);
  const [filter, setFilter] = useState<SearchFilter>("all");
  const criteria = useMemo(() => ({ tab, query, filter }), [tab, query, filter]);
  const paging = useRowPaging(criteria);
  const request = useSearchListing(criteria, paging.rowLimit);
  const latestListing = useLatestLoadedValue(request);
  // The first listing renders at once, and later ones in the background, where a keystroke can interrupt them.
  const deferredListing = useDeferredValue(latestListing) ?? latestListing;
  const listing = request.status === "failed" ? undefined : deferredListing;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  function patchCriteria(changes: Partial<SearchCriteria>): void {
    onTabChange(changes.tab ?? tab);
    queryStore.setValue(changes.query ?? query);
    setFilter(changes.filter ?? filter);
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
    return <NoResults listing={listing} criteria={criteria} onChange={patchCriteria} />;
  }

  // The list mounts while the catalogue is being read, rather than before the read starts.
  return (
    <AfterFirstPaint>
      <ResultList
        ref={listRef}
        listing={listing}
        paging={paging}
        filter={filter}
        onFilterChange={setFilter}
        emptyContent={listing?.entries.length ? null : renderEmptyList()}
      />
    </AfterFirstPaint>
  );
}

import { useNavigation } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ListPage } from "@/components/page/ListPage";
import type { PageProps } from "@/components/page/Page";
import { SearchField } from "@/components/SearchField";
import { Spinner } from "@/components/Spinner";
import { searchLog } from "@/core/log/searchLog";
import type { LogEntry } from "@/core/records/log";
import { useTimeSlicedTask } from "@/hooks/useTimeSlicedTask";
import { useOpenObjectDetail } from "@/navigation/useOpenObjectDetail";

import { LogEntryRow } from "./LogEntryRow";
import { LogEntrySheet } from "./LogEntrySheet";

interface EntryListPageProps extends PageProps {
  entries: readonly LogEntry[];
}

export function EntryListPage({ entries, children, ...pageProps }: EntryListPageProps): ReactElement {
  const navigation = useNavigation();
  const openObjectDetail = useOpenObjectDetail();
  const [query, setQuery] = useState("");
  const [openEntry, setOpenEntry] = useState<LogEntry | null>(null);
  const search = useTimeSlicedTask(
    useCallback(() => (query ? searchLog(entries, query) : undefined), [entries, query]),
  );
  const shownEntries = query ? (search.latestResult ?? []) : entries;

  function renderEmptyState(): ReactElement {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon="book-outline"
          title="Nothing logged yet"
          message="When you have seen something, open its page and tap “Log observation”. The time, place and equipment are filled in for you."
          action={{ label: "See what is up tonight", onPress: () => navigation.navigate("Tonight") }}
        />
      );
    }
    if (!search.latestResult) return <Spinner label="Searching" />;
    return (
      <EmptyState
        icon="search-outline"
        title="No entries match"
        message="Try an object, a place, a month or a word from your notes."
      />
    );
  }

  return (
    <>
      <ListPage
        {...pageProps}
        data={shownEntries}
        renderItem={({ item, index }) => (
          <LogEntryRow entry={item} previousEntry={shownEntries[index - 1]} onPress={setOpenEntry} />
        )}
        ListEmptyComponent={renderEmptyState()}
      >
        {children}
        {entries.length > 0 && (
          <SearchField
            label="Search the log"
            placeholder="Object, place, month or note"
            query={query}
            onChange={setQuery}
          />
        )}
      </ListPage>
      {openEntry && (
        <LogEntrySheet entry={openEntry} onOpenObject={openObjectDetail} onClose={() => setOpenEntry(null)} />
      )}
    </>
  );
}

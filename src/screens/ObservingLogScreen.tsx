import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { ErrorState } from "@/components/ErrorState";
import { Page } from "@/components/page/Page";
import { Spinner } from "@/components/Spinner";
import { buildChecklist, CHECKLIST_NAMES, type ChecklistName } from "@/core/log/checklists";
import { formatLogCsv } from "@/core/log/formatLogCsv";
import { ChecklistPage } from "@/features/log/ChecklistPage";
import { EntryListPage } from "@/features/log/EntryListPage";
import { LogTabs } from "@/features/log/LogTabs";
import { runInTimeSlices } from "@/hooks/runInTimeSlices";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useFileExport } from "@/state/backup/useFileExport";
import { useCatalog } from "@/state/catalog";
import { useLogEntries } from "@/state/log/useLogEntries";
import { MIN_TARGET_SIZE } from "@/theme/metrics";

type TabName = "Entries" | ChecklistName;

const HEADING = { kicker: "What you have seen", title: "Observing log" };

export function ObservingLogScreen(): ReactElement {
  const { entries, hasFailed, retry } = useLogEntries();
  const objects = useAsyncValue(useCatalog().loadNotableDeepSkyObjects);
  const { isExporting, exportFile } = useFileExport("log");
  const [tabName, setTabName] = useState<TabName>("Entries");
  const checklists = useMemo(
    () => CHECKLIST_NAMES.map((name) => ({ name, items: buildChecklist(name, objects.value ?? [], entries ?? []) })),
    [objects.value, entries],
  );

  if (!entries) {
    return (
      <Page {...HEADING}>
        {hasFailed ? (
          <ErrorState title="The log could not be opened" message="Your entries are untouched." onRetry={retry} />
        ) : (
          <Spinner label="Opening your log" />
        )}
      </Page>
    );
  }

  const progressTabs = checklists.map(({ name, items }) => ({
    name,
    count: objects.value && items.filter(({ isSeen }) => isSeen).length,
    totalCount: items.length,
  }));
  const pageProps = {
    ...HEADING,
    actions:
      entries.length > 0 ? (
        <Button
          variant="text"
          icon="share-outline"
          label="Export CSV"
          disabled={isExporting}
          onPress={() => exportFile(() => runInTimeSlices(formatLogCsv(entries)))}
          style={styles.exportButton}
        />
      ) : undefined,
    children: (
      <LogTabs<TabName>
        tabs={[{ name: "Entries", count: entries.length }, ...progressTabs]}
        selectedName={tabName}
        onSelect={setTabName}
      />
    ),
  };
  const checklist = checklists.find(({ name }) => name === tabName);
  if (!checklist) return <EntryListPage {...pageProps} entries={entries} />;
  if (objects.value) return <ChecklistPage {...pageProps} {...checklist} />;
  return (
    <Page {...pageProps}>
      {pageProps.children}
      {objects.status === "failed" ? (
        <ErrorState
          title="The list could not be loaded"
          message="Your entries are untouched."
          onRetry={objects.retry}
        />
      ) : (
        <Spinner label="Loading the list" />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  exportButton: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0 },
});

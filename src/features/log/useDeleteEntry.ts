import type { LogEntry } from "@/core/records/log";
import { useObservingLog } from "@/state/log/ObservingLogProvider";
import { useNotices } from "@/state/NoticeProvider";

/** Returns a function that deletes an entry and offers to undo that. */
export function useDeleteEntry(): (entry: LogEntry) => void {
  const log = useObservingLog();
  const { showNotice } = useNotices();
  return (entry) => {
    void log.deleteEntry(entry.id);
    showNotice(`${entry.objectName} deleted from the log`, { label: "Undo", onPress: () => void log.saveEntry(entry) });
  };
}

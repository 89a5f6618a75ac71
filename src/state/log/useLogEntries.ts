import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import type { LogEntry } from "@/core/records/log";
import { useAsyncValue } from "@/hooks/useAsyncValue";

import { useObservingLog } from "./ObservingLogProvider";

interface LogEntries {
  /** Newest first. Undefined until the whole log has been read. */
  entries: readonly LogEntry[] | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** Reads the whole log. It follows changes only while the screen is focused, so that logging elsewhere stays cheap. */
export function useLogEntries(): LogEntries {
  const log = useObservingLog();
  const { status, retry } = useAsyncValue(log.loadPages);
  const [entries, setEntries] = useState<readonly LogEntry[]>();

  useFocusEffect(
    useCallback(() => {
      if (status !== "loaded") return;
      setEntries(log.getValue());
      return log.subscribe(() => setEntries(log.getValue()));
    }, [log, status]),
  );

  return { entries, hasFailed: status === "failed", retry };
}

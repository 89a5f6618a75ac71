import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { parseLogPageIndex } from "@/core/records/log";
import { useOnAppDeactivate } from "@/hooks/useOnAppDeactivate";

import { createRequiredContext } from "../createRequiredContext";
import { useNotices } from "../NoticeProvider";
import { useServices } from "../services";
import { createRecordRegistry, type RecordRegistry } from "./recordRegistry";
import type { StorageProblem } from "./recordStore";
import { subscribeToExternalWrites } from "./subscribeToExternalWrites";

const PROBLEM_MESSAGES: Record<StorageProblem, string> = {
  corrupt: "Settings were reset",
  readFailed: "Your saved data could not be read. It is untouched, but changes are not being saved.",
  writeFailed: "Your change could not be saved. Check that this device has free space.",
};
const CORRUPT_LOG_MESSAGE = "Some log entries were damaged and have been set aside. A backup can bring them back.";

const [RecordsContext, useRecordRegistry] = createRequiredContext<RecordRegistry>("records");
export { useRecordRegistry };

function describeProblem(problem: StorageProblem, key: string): string {
  const isLogPage = parseLogPageIndex(key) !== undefined;
  return problem === "corrupt" && isLogPage ? CORRUPT_LOG_MESSAGE : PROBLEM_MESSAGES[problem];
}

export function RecordsProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage } = useServices();
  const { showNotice } = useNotices();
  const [registry] = useState(() =>
    createRecordRegistry(storage, (problem, key) => showNotice(describeProblem(problem, key))),
  );
  useOnAppDeactivate(registry.retryFailedWrites);
  useEffect(() => subscribeToExternalWrites(registry.acceptExternalWrite), [registry]);
  return <RecordsContext value={registry}>{children}</RecordsContext>;
}

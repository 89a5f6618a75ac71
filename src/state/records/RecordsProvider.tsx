import { useState, type ReactElement, type ReactNode } from "react";

import type { RecordDefinition } from "@/core/records/recordDefinition";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { createRequiredContext } from "../createRequiredContext";
import { useNotices } from "../NoticeProvider";
import { useServices } from "../services";
import { createRecordStore, type RecordStore, type StorageProblem } from "./recordStore";

interface RecordRegistry {
  /** Returns the one store of `definition`. The first call for a key starts reading it. */
  getStore<T>(definition: RecordDefinition<T>): RecordStore<T>;
}

const PROBLEM_MESSAGES: Record<StorageProblem, string> = {
  corrupt: "Settings were reset",
  readFailed: "Your saved data could not be read. It is untouched, but changes are not being saved.",
  writeFailed: "Your change could not be saved. Check that this device has free space.",
};

const [RecordsContext, useRecordRegistry] = createRequiredContext<RecordRegistry>("records");
export { useRecordRegistry };

function createRecordRegistry(
  storage: KeyValueStorage,
  reportProblem: (problem: StorageProblem) => void,
): RecordRegistry {
  const storesByKey = new Map<string, unknown>();
  return {
    getStore<T>(definition: RecordDefinition<T>) {
      if (!storesByKey.has(definition.key)) {
        storesByKey.set(definition.key, createRecordStore(definition, storage, reportProblem));
      }
      return storesByKey.get(definition.key) as RecordStore<T>;
    },
  };
}

export function RecordsProvider({ children }: { children: ReactNode }): ReactElement {
  const { storage } = useServices();
  const { showNotice } = useNotices();
  const [registry] = useState(() => createRecordRegistry(storage, (problem) => showNotice(PROBLEM_MESSAGES[problem])));
  return <RecordsContext value={registry}>{children}</RecordsContext>;
}

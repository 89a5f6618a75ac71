import { useMemo } from "react";

import { useObservingLog } from "../log/ObservingLogProvider";
import { useRecordRegistry } from "../records/RecordsProvider";
import type { UserDataStores } from "./backupOperations";

export function useUserDataStores(): UserDataStores {
  const registry = useRecordRegistry();
  const log = useObservingLog();
  return useMemo(() => ({ registry, log }), [registry, log]);
}

import { useState, type ReactElement, type ReactNode } from "react";

import { createRequiredContext } from "../createRequiredContext";
import { useRecordRegistry } from "../records/RecordsProvider";
import { createObservingLog, type ObservingLog } from "./observingLog";

const [ObservingLogContext, useObservingLog] = createRequiredContext<ObservingLog>("observing log");
export { useObservingLog };

export function ObservingLogProvider({ children }: { children: ReactNode }): ReactElement {
  const registry = useRecordRegistry();
  const [log] = useState(() => createObservingLog(registry));
  return <ObservingLogContext value={log}>{children}</ObservingLogContext>;
}

import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from "react";

import { sessionRecord } from "@/core/records/session";
import { getSupportedRange, OUT_OF_RANGE_MESSAGE } from "@/core/time/supportedRange";
import { useOnAppDeactivate } from "@/hooks/useOnAppDeactivate";

import { createRequiredContext } from "../createRequiredContext";
import { useLocationStores } from "../location/ActiveLocationProvider";
import { useNotices } from "../NoticeProvider";
import { useRecordPatch, useRecordStore } from "../records/useRecord";
import { useStoreSelector } from "../store";
import { createSkyClock, type SkyClock } from "./skyClock";

const RANGE_CHECK_INTERVAL_MS = 250;

const [SkyClockContext, useSkyClock] = createRequiredContext<SkyClock>("sky clock");
export { useSkyClock };

export function SkyClockProvider({ children }: { children: ReactNode }): ReactElement {
  const { activeLocation } = useLocationStores();
  const { showNotice } = useNotices();
  const session = useRecordStore(sessionRecord);
  const patchSession = useRecordPatch(sessionRecord);
  const [clock] = useState(() =>
    createSkyClock(session.getValue(), () => activeLocation.getValue().timeZone, patchSession),
  );
  const isRunning = useStoreSelector(clock, (state) => state.timeMode === "running");

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const { maxUtcMs } = getSupportedRange(activeLocation.getValue().timeZone);
      if (clock.getUtcMs() < maxUtcMs) return;
      clock.pauseAt(maxUtcMs);
      showNotice(OUT_OF_RANGE_MESSAGE);
    }, RANGE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning, clock, activeLocation, showNotice]);

  useOnAppDeactivate(
    useCallback(() => {
      if (isRunning) clock.saveState();
    }, [isRunning, clock]),
  );

  return <SkyClockContext value={clock}>{children}</SkyClockContext>;
}

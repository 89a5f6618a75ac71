import { useState, useSyncExternalStore } from "react";

import type { SkyObject } from "@/core/catalog/types";
import { createLogEntry } from "@/core/log/logEntry";
import type { LogEntry } from "@/core/records/log";
import { useEquipmentDescription } from "@/state/equipment/useEquipmentDescription";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useObservingLog } from "@/state/log/ObservingLogProvider";
import { useServices } from "@/state/services";

interface Attempt {
  entry: LogEntry;
  status: "saving" | "saved" | "failed";
}

interface ObservationLogger {
  status: Attempt["status"] | undefined;
  /** The latest entry made here, until it is deleted. */
  savedEntry: LogEntry | undefined;
  /** Saves a new entry or retries the one that failed. Resolves to whether it was saved. */
  logObservation(): Promise<boolean>;
}

export const LOG_FAILURE_MESSAGE = "This observation could not be saved.";

export function useLogObservation(object: SkyObject): ObservationLogger {
  const log = useObservingLog();
  const { createUuid } = useServices();
  const location = useActiveLocation();
  const equipment = useEquipmentDescription();
  const [attempt, setAttempt] = useState<Attempt>();
  const savedEntry = useSyncExternalStore(log.subscribe, () =>
    attempt?.status === "saved" ? log.findEntry(attempt.entry.id) : undefined,
  );

  async function logObservation(): Promise<boolean> {
    // An observation happens at the device's time. The sky may be paused at a night that is only being planned.
    const entry =
      attempt?.status === "failed"
        ? attempt.entry
        : createLogEntry({ id: createUuid(), object, utcMs: Date.now(), location, equipment });
    setAttempt({ entry, status: "saving" });
    const isSaved = await log.saveEntry(entry);
    setAttempt({ entry, status: isSaved ? "saved" : "failed" });
    return isSaved;
  }

  return { status: attempt?.status, savedEntry, logObservation };
}

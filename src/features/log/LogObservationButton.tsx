import { useNavigation } from "@react-navigation/native";
import { useState, useSyncExternalStore, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import type { SkyObject } from "@/core/catalog/types";
import { createLogEntry } from "@/core/log/logEntry";
import type { LogEntry } from "@/core/records/log";
import { useEquipmentDescription } from "@/state/equipment/useEquipmentDescription";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useObservingLog } from "@/state/log/ObservingLogProvider";
import { useServices } from "@/state/services";

import { NewEntryCard } from "./NewEntryCard";

interface LogObservationButtonProps {
  object: SkyObject;
}

interface Attempt {
  entry: LogEntry;
  status: "saving" | "saved" | "failed";
}

export function LogObservationButton({ object }: LogObservationButtonProps): ReactElement {
  const navigation = useNavigation();
  const log = useObservingLog();
  const { createUuid } = useServices();
  const location = useActiveLocation();
  const equipment = useEquipmentDescription();
  const [attempt, setAttempt] = useState<Attempt>();
  const savedEntry = useSyncExternalStore(log.subscribe, () =>
    attempt?.status === "saved" ? log.findEntry(attempt.entry.id) : undefined,
  );

  async function storeEntry(entry: LogEntry): Promise<void> {
    setAttempt({ entry, status: "saving" });
    setAttempt({ entry, status: (await log.saveEntry(entry)) ? "saved" : "failed" });
  }

  function logObservation(): void {
    // An observation happens at the device's time. The sky may be paused at a night that is only being planned.
    void storeEntry(createLogEntry({ id: createUuid(), object, utcMs: Date.now(), location, equipment }));
  }

  if (attempt?.status === "failed") {
    return (
      <>
        <Button icon="refresh" label="Retry saving" onPress={() => storeEntry(attempt.entry)} />
        <ErrorText message="This observation could not be saved." />
      </>
    );
  }
  if (!savedEntry) {
    return (
      <Button
        icon="book-outline"
        label="Log observation"
        disabled={attempt?.status === "saving"}
        onPress={logObservation}
      />
    );
  }
  return (
    <>
      <NewEntryCard key={savedEntry.id} entry={savedEntry} onOpenLog={() => navigation.navigate("Log")} />
      <Button variant="text" icon="add" label="Log another observation" onPress={logObservation} />
    </>
  );
}

import { useState, type ReactElement } from "react";

import { RoundButton } from "@/components/RoundButton";
import type { SkyObject } from "@/core/catalog/types";
import { useNotices } from "@/state/NoticeProvider";

import { LogEntrySheet } from "./LogEntrySheet";
import { LOG_FAILURE_MESSAGE, useLogObservation } from "./useLogObservation";

interface CompactLogButtonProps {
  object: SkyObject;
}

/** Logs `object` from a panel on the sky. A second press opens the entry. */
export function CompactLogButton({ object }: CompactLogButtonProps): ReactElement {
  const { showNotice } = useNotices();
  const { status, savedEntry, logObservation } = useLogObservation(object);
  const [isEditing, setIsEditing] = useState(false);

  async function logWithNotice(): Promise<void> {
    if (status === "saving") return;
    setIsEditing(false);
    const isSaved = await logObservation();
    showNotice(isSaved ? `${object.name} added to your log` : LOG_FAILURE_MESSAGE);
  }

  if (!savedEntry) {
    return <RoundButton label={`Log ${object.name}`} icon="book-outline" variant="plain" onPress={logWithNotice} />;
  }
  return (
    <>
      <RoundButton label="Edit log entry" icon="create-outline" variant="plain" onPress={() => setIsEditing(true)} />
      {isEditing && <LogEntrySheet entry={savedEntry} onClose={() => setIsEditing(false)} />}
    </>
  );
}

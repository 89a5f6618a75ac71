import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import type { SkyObject } from "@/core/catalog/types";

import { NewEntryCard } from "./NewEntryCard";
import { LOG_FAILURE_MESSAGE, useLogObservation } from "./useLogObservation";

interface LogObservationButtonProps {
  object: SkyObject;
}

export function LogObservationButton({ object }: LogObservationButtonProps): ReactElement {
  const navigation = useNavigation();
  const { status, savedEntry, logObservation } = useLogObservation(object);

  if (status === "failed") {
    return (
      <>
        <Button icon="refresh" label="Retry saving" onPress={logObservation} />
        <ErrorText message={LOG_FAILURE_MESSAGE} />
      </>
    );
  }
  if (!savedEntry) {
    return (
      <Button icon="book-outline" label="Log observation" disabled={status === "saving"} onPress={logObservation} />
    );
  }
  return (
    <>
      <NewEntryCard key={savedEntry.id} entry={savedEntry} onOpenLog={() => navigation.navigate("Log")} />
      <Button variant="text" icon="add" label="Log another observation" onPress={logObservation} />
    </>
  );
}

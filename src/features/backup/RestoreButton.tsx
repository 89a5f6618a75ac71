import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import { Sheet } from "@/components/Sheet";
import type { Backup } from "@/core/backup/backupContents";
import type { RestorePlan } from "@/core/backup/planRestore";
import { formatDate } from "@/core/time/formatTime";
import { loadRestorePlan, pickBackup, restoreBackup } from "@/state/backup/backupOperations";
import { useUserDataStores } from "@/state/backup/useUserDataStores";
import { useActiveLocation } from "@/state/location/ActiveLocationProvider";
import { useNotices } from "@/state/NoticeProvider";
import { useServices } from "@/state/services";

import { RestoreSheet } from "./RestoreSheet";

interface RestoreButtonProps {
  onRestored(): void;
}

type RestoreStep =
  | { name: "idle" }
  | { name: "busy"; label: string }
  | { name: "preview"; backup: Backup; plan: RestorePlan }
  | { name: "failed"; message: string };

export function RestoreButton({ onRestored }: RestoreButtonProps): ReactElement {
  const stores = useUserDataStores();
  const { documents } = useServices();
  const { showNotice } = useNotices();
  const { timeZone } = useActiveLocation();
  const [step, setStep] = useState<RestoreStep>({ name: "idle" });
  const resetStep = (): void => setStep({ name: "idle" });
  const showFailure = (message: string): void => setStep({ name: "failed", message });

  async function chooseFile(): Promise<void> {
    setStep({ name: "busy", label: "Opening…" });
    const backup = await pickBackup(documents);
    if (!backup) return resetStep();
    if (!backup.ok) return showFailure(backup.message);
    const plan = await loadRestorePlan(stores, backup.value);
    if (!plan.ok) return showFailure(plan.message);
    setStep({ name: "preview", backup: backup.value, plan: plan.value });
  }

  async function confirmRestore(backup: Backup): Promise<void> {
    setStep({ name: "busy", label: "Restoring…" });
    const result = await restoreBackup(stores, backup);
    if (!result.ok) return showFailure(result.message);
    resetStep();
    showNotice("Backup restored");
    onRestored();
  }

  return (
    <>
      <Button
        icon="folder-open-outline"
        label={step.name === "busy" ? step.label : "Choose a backup"}
        disabled={step.name === "busy"}
        onPress={chooseFile}
      />
      {step.name === "preview" && (
        <RestoreSheet
          plan={step.plan}
          backupDate={formatDate(Date.parse(step.backup.createdAt), timeZone)}
          onConfirm={() => confirmRestore(step.backup)}
          onClose={resetStep}
        />
      )}
      {step.name === "failed" && (
        <Sheet title="Nothing was restored" onClose={resetStep}>
          <ErrorText message={step.message} />
          <AppText>Everything on this device is as it was.</AppText>
          <Button label="Choose again" onPress={chooseFile} />
        </Sheet>
      )}
    </>
  );
}

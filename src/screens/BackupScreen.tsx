import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ErrorText } from "@/components/ErrorText";
import { Page } from "@/components/page/Page";
import { SectionHeading } from "@/components/SectionHeading";
import { Spinner } from "@/components/Spinner";
import { countItems } from "@/core/backup/backupContents";
import { encodeBackup } from "@/core/backup/backupFile";
import { ItemCountGroup } from "@/features/backup/ItemCountGroup";
import { RestoreButton } from "@/features/backup/RestoreButton";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useLatestLoadedValue } from "@/hooks/useLatestLoadedValue";
import { DEVICE_UNREADABLE_MESSAGE, loadDeviceData } from "@/state/backup/backupOperations";
import { useFileExport } from "@/state/backup/useFileExport";
import { useUserDataStores } from "@/state/backup/useUserDataStores";
import { useTheme } from "@/theme/theme";

export function BackupScreen(): ReactElement {
  const { isNight } = useTheme();
  const stores = useUserDataStores();
  const { isExporting, exportFile } = useFileExport("backup");
  const countRequest = useAsyncValue(useCallback(async () => countItems(await loadDeviceData(stores)), [stores]));
  const counts = useLatestLoadedValue(countRequest);
  const nonZeroCounts = counts?.filter(({ count }) => count > 0) ?? [];
  const reloadCounts = countRequest.retry;
  useFocusEffect(reloadCounts);

  function saveBackup(): void {
    void exportFile(async () => encodeBackup(await loadDeviceData(stores), Date.now()));
  }

  return (
    <Page kicker="Your data" title="Backup">
      <AppText>
        There is no account, so one file carries your records and settings to a new phone. Keep a copy off this device.
      </AppText>
      {isNight && <AppText variant="label">Saving and restoring open a system screen that is not red.</AppText>}

      {countRequest.status === "failed" ? (
        <>
          <ErrorText message={DEVICE_UNREADABLE_MESSAGE} />
          <Button label="Retry" onPress={reloadCounts} />
        </>
      ) : (
        <Button
          variant="primary"
          icon="share-outline"
          label="Save backup"
          disabled={isExporting}
          onPress={saveBackup}
        />
      )}

      <SectionHeading title="Restore" />
      <AppText>
        A backup is added to what is already here, and nothing is deleted. You see what will change first.
      </AppText>
      <RestoreButton onRestored={reloadCounts} />

      {nonZeroCounts.length > 0 && <ItemCountGroup title="On this device" counts={nonZeroCounts} />}
      {!counts && countRequest.status === "loading" && <Spinner label="Reading your records" />}
    </Page>
  );
}

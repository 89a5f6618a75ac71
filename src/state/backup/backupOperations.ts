import {
  BACKUP_RECORD_NAMES,
  BACKUP_RECORDS,
  type Backup,
  type BackupRecords,
  type DeviceData,
} from "@/core/backup/backupContents";
import { BACKUP_FILE_ERRORS, MAX_BACKUP_BYTES, parseBackup } from "@/core/backup/backupFile";
import { planRestore, type RestorePlan } from "@/core/backup/planRestore";
import { rejectInput, type InputResult } from "@/core/input/inputResult";
import { runInTimeSlices } from "@/hooks/runInTimeSlices";
import type { Documents } from "@/services/documents";

import type { ObservingLog } from "../log/observingLog";
import type { RecordRegistry } from "../records/recordRegistry";

export interface UserDataStores {
  registry: RecordRegistry;
  log: ObservingLog;
}

export const DEVICE_UNREADABLE_MESSAGE = "The data on this device could not be read.";
const WRITE_FAILED_MESSAGE = "The backup could not be stored. Check that this device has free space.";

/** Rejects if any record is unreadable, so that a backup is never silently incomplete. */
export async function loadDeviceData({ registry, log }: UserDataStores): Promise<DeviceData> {
  const logPages = await log.loadPages();
  const namedValues = await Promise.all(
    BACKUP_RECORD_NAMES.map(async (name) => [name, await registry.getStore<unknown>(BACKUP_RECORDS[name]).loadValue()]),
  );
  const records: BackupRecords = Object.fromEntries(namedValues);
  return { records, logPages };
}

/** Resolves to null when the user cancels the picker. */
export async function pickBackup(documents: Documents): Promise<InputResult<Backup> | null> {
  try {
    const document = await documents.pickDocument(MAX_BACKUP_BYTES);
    if (document.status === "cancelled") return null;
    if (document.status === "tooLarge") return rejectInput(BACKUP_FILE_ERRORS.tooLarge);
    return await runInTimeSlices(parseBackup(document.text));
  } catch {
    return rejectInput(BACKUP_FILE_ERRORS.unreadable);
  }
}

export function loadRestorePlan(stores: UserDataStores, backup: Backup): Promise<InputResult<RestorePlan>> {
  return loadDeviceData(stores).then(
    (device) => runInTimeSlices(planRestore(device, backup)),
    () => rejectInput(DEVICE_UNREADABLE_MESSAGE),
  );
}

/** Merges all of `backup` or nothing. It plans afresh, because the data may have changed since the preview. */
export async function restoreBackup(stores: UserDataStores, backup: Backup): Promise<InputResult<RestorePlan>> {
  const { registry, log } = stores;
  const plan = await loadRestorePlan(stores, backup);
  if (!plan.ok) return plan;

  const { changes } = plan.value;
  // New log pages have not been read yet. The commit refuses any that stays unreadable.
  await Promise.allSettled(changes.map(({ definition }) => registry.getStore(definition).loadValue()));
  if (!(await registry.commitChanges(changes))) return rejectInput(WRITE_FAILED_MESSAGE);
  log.includePages(changes.map(({ definition }) => definition.key));
  return plan;
}

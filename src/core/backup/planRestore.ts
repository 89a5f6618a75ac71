import { formatNumber } from "@/core/format/formatNumber";
import { acceptInput, rejectInput, type InputResult } from "@/core/input/inputResult";
import { defineLogPageRecord } from "@/core/records/log";
import { encodeRecord, type RecordChange } from "@/core/records/recordDefinition";

import {
  BACKUP_RECORD_NAMES,
  BACKUP_RECORDS,
  countItems,
  LIST_LABELS,
  type Backup,
  type BackupRecordName,
  type DeviceData,
  type ItemCount,
} from "./backupContents";
import { mergeLog, type LogMerge } from "./mergeLog";
import { isEqualJson, mergeRecords, type RecordsMerge } from "./mergeRecords";

export interface RestorePlan {
  /** Empty when the device already has everything in the backup. */
  changes: RecordChange[];
  additions: ItemCount[];
  /** Sentences for the user about every change that is not a plain addition. */
  remarks: string[];
}

/** At three bytes for each UTF-16 code unit, this stays under the 2 MB that Android can read as one value. */
const MAX_RECORD_LENGTH = 600_000;
const OVER_CAPACITY_MESSAGE = "One of the lists in this backup is too large for this device to store.";

function isTooLarge(value: unknown): boolean {
  return encodeRecord(value).length > MAX_RECORD_LENGTH;
}

function formatEntryCount(count: number): string {
  return count === 1 ? "1 log entry" : `${formatNumber(count)} log entries`;
}

function listRemarks(merge: RecordsMerge, log: LogMerge, changedNames: readonly BackupRecordName[]): string[] {
  const presetName = merge.previousSettingsPreset?.name;
  return [
    log.updatedCount > 0 && `${formatEntryCount(log.updatedCount)} will get later edits from the backup.`,
    log.combinedCount > 0 &&
      `${formatEntryCount(log.combinedCount)} edited on both devices will keep the notes from both.`,
    ...merge.renames.map(
      ({ oldName, newName }) => `You have a different “${oldName}”, so the backup’s is added as “${newName}”.`,
    ),
    changedNames.includes("displaySettings") &&
      "The backup’s display settings will be applied. Night mode stays as it is.",
    presetName !== undefined && `Your present display settings are kept as the preset “${presetName}”.`,
    changedNames.some((name) => name !== "displaySettings" && !(name in LIST_LABELS)) &&
      "Your choices for equipment, Tonight and tours carry over where you have made none here.",
  ].filter((remark) => remark !== false);
}

/** Yields before it measures each changed record. */
export function* planRestore(device: DeviceData, backup: Backup): Generator<void, InputResult<RestorePlan>, void> {
  if (Object.values(backup.records).some(isTooLarge)) return rejectInput(OVER_CAPACITY_MESSAGE);

  const merge = mergeRecords(device.records, backup);
  const log = mergeLog(device.logPages, backup.log);
  const changedNames = BACKUP_RECORD_NAMES.filter((name) => !isEqualJson(device.records[name], merge.records[name]));
  const changes = [
    ...changedNames.map((name) => ({
      definition: BACKUP_RECORDS[name],
      baseValue: device.records[name],
      value: merge.records[name],
    })),
    ...log.pages
      .map((page, pageIndex) => ({
        definition: defineLogPageRecord(pageIndex),
        baseValue: device.logPages[pageIndex] ?? [],
        value: page,
      }))
      .filter(({ baseValue, value }) => value !== baseValue),
  ];
  for (const { value } of changes) {
    yield;
    if (isTooLarge(value)) return rejectInput(OVER_CAPACITY_MESSAGE);
  }

  const previousCounts = countItems(device);
  const additions = countItems({ records: merge.records, logPages: log.pages })
    .map(({ label, count }, index) => ({ label, count: count - previousCounts[index].count }))
    .filter(({ count }) => count > 0);
  return acceptInput({ changes, additions, remarks: listRemarks(merge, log, changedNames) });
}

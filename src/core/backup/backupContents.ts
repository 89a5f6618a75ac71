import { displaySettingsRecord } from "@/core/records/displaySettings";
import { equipmentChoiceRecord, equipmentRecord } from "@/core/records/equipment";
import { favouritesRecord } from "@/core/records/favourites";
import { locationsRecord } from "@/core/records/locations";
import type { LogEntry, LogPage } from "@/core/records/log";
import { presetsRecord } from "@/core/records/presets";
import { tonightRecord } from "@/core/records/tonight";
import { tourPreferencesRecord } from "@/core/records/tours";

/** The records that a backup holds besides the log. The others describe one device. */
export const BACKUP_RECORDS = {
  locations: locationsRecord,
  favourites: favouritesRecord,
  equipment: equipmentRecord,
  presets: presetsRecord,
  displaySettings: displaySettingsRecord,
  equipmentChoice: equipmentChoiceRecord,
  tonight: tonightRecord,
  tourPreferences: tourPreferencesRecord,
};

export type BackupRecordName = keyof typeof BACKUP_RECORDS;
export type BackupRecords = { [Name in BackupRecordName]: (typeof BACKUP_RECORDS)[Name]["defaultValue"] };

export const BACKUP_RECORD_NAMES = Object.keys(BACKUP_RECORDS) as BackupRecordName[];

export interface Backup {
  createdAt: string;
  records: BackupRecords;
  log: readonly LogEntry[];
}

/** The user's data as this device stores it. */
export interface DeviceData {
  records: BackupRecords;
  logPages: readonly LogPage[];
}

export interface ItemCount {
  label: string;
  count: number;
}

export const LIST_LABELS = {
  log: "Log entries",
  locations: "Places",
  favourites: "Favourites",
  equipment: "Equipment",
  presets: "Display presets",
};

export function countItems({ records, logPages }: DeviceData): ItemCount[] {
  return [
    { label: LIST_LABELS.log, count: logPages.flat().length },
    { label: LIST_LABELS.locations, count: records.locations.length },
    { label: LIST_LABELS.favourites, count: records.favourites.length },
    { label: LIST_LABELS.equipment, count: records.equipment.length },
    { label: LIST_LABELS.presets, count: records.presets.length },
  ];
}

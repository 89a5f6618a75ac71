import { MAX_LOCATION_NAME_LENGTH } from "@/core/locations/siteRules";
import { DEFAULT_DISPLAY_SETTINGS, type DisplaySettings } from "@/core/records/displaySettings";
import { MAX_EQUIPMENT_NAME_LENGTH } from "@/core/records/equipment";
import type { Favourite } from "@/core/records/favourites";
import { isPresetActive, MAX_PRESET_NAME_LENGTH, type DisplayPreset } from "@/core/records/presets";

import { BACKUP_RECORDS, type Backup, type BackupRecordName, type BackupRecords } from "./backupContents";
import { mergeNamedItems, type Rename } from "./mergeNamedItems";

export interface RecordsMerge {
  records: BackupRecords;
  renames: Rename[];
  /** The preset that holds the device's display settings, when the backup's replace them. */
  previousSettingsPreset: DisplayPreset | undefined;
}

const PREVIOUS_SETTINGS_NAME = "Before restore";

export function isEqualJson(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

function mergeFavourites(deviceItems: readonly Favourite[], backupItems: readonly Favourite[]): Favourite[] {
  const itemsByObjectId = new Map<string, Favourite>();
  for (const item of [...deviceItems, ...backupItems]) {
    if (!itemsByObjectId.has(item.objectId)) itemsByObjectId.set(item.objectId, item);
  }
  return [...itemsByObjectId.values()];
}

function isCustomized(settings: DisplaySettings): boolean {
  return !isEqualJson(settings, { ...DEFAULT_DISPLAY_SETTINGS, nightMode: settings.nightMode });
}

/** Returns `presets` with one that holds `settings`, unless it has such a preset already. */
function keepAsPreset(
  presets: readonly DisplayPreset[],
  settings: DisplaySettings,
  backupCreatedAt: string,
): readonly DisplayPreset[] {
  if (presets.some((preset) => isPresetActive(preset, settings))) return presets;
  const preset = { id: `before-${backupCreatedAt}-${presets.length}`, name: PREVIOUS_SETTINGS_NAME, settings };
  return mergeNamedItems(presets, [preset], MAX_PRESET_NAME_LENGTH, backupCreatedAt).items;
}

export function mergeRecords(device: BackupRecords, { records: backup, createdAt }: Backup): RecordsMerge {
  const locations = mergeNamedItems(device.locations, backup.locations, MAX_LOCATION_NAME_LENGTH, createdAt);
  const equipment = mergeNamedItems(device.equipment, backup.equipment, MAX_EQUIPMENT_NAME_LENGTH, createdAt);
  const mergedPresets = mergeNamedItems(device.presets, backup.presets, MAX_PRESET_NAME_LENGTH, createdAt);

  const previousSettings = device.displaySettings;
  // Night mode belongs to the moment: changing it would dazzle a dark-adapted user, or dim the screen by day.
  const displaySettings = isCustomized(backup.displaySettings)
    ? { ...backup.displaySettings, nightMode: previousSettings.nightMode }
    : previousSettings;
  const isPresetNeeded = isCustomized(previousSettings) && !isEqualJson(previousSettings, displaySettings);
  const presets = isPresetNeeded ? keepAsPreset(mergedPresets.items, previousSettings, createdAt) : mergedPresets.items;

  /** A preference that was changed on this device takes precedence. */
  function mergePreference<Name extends BackupRecordName>(name: Name): BackupRecords[Name] {
    return isEqualJson(device[name], BACKUP_RECORDS[name].defaultValue) ? backup[name] : device[name];
  }

  return {
    records: {
      locations: locations.items,
      favourites: mergeFavourites(device.favourites, backup.favourites),
      equipment: equipment.items,
      presets,
      displaySettings,
      equipmentChoice: mergePreference("equipmentChoice"),
      tonight: mergePreference("tonight"),
      tourPreferences: mergePreference("tourPreferences"),
    },
    renames: [...locations.renames, ...equipment.renames, ...mergedPresets.renames],
    previousSettingsPreset: isPresetNeeded
      ? presets.find((preset) => isPresetActive(preset, previousSettings))
      : undefined,
  };
}

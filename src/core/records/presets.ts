import * as v from "valibot";

import { displaySettingsSchema, type DisplaySettings } from "./displaySettings";
import { defineListRecord } from "./recordDefinition";

export const MAX_PRESET_NAME_LENGTH = 30;

const presetSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PRESET_NAME_LENGTH)),
  settings: displaySettingsSchema,
});

export type DisplayPreset = v.InferOutput<typeof presetSchema>;

export const presetsRecord = defineListRecord("presets", presetSchema);

/** Whether `settings` are those of `preset`. Night mode is ignored, since a preset can be applied without leaving it. */
export function isPresetActive(preset: DisplayPreset, settings: DisplaySettings): boolean {
  const presetValues: Record<string, unknown> = preset.settings;
  return Object.entries(settings).every(([key, value]) => key === "nightMode" || presetValues[key] === value);
}

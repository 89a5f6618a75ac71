import * as v from "valibot";

import { DISPLAY_OPTIONS, displaySettingsSchema, type DisplayOptionKey, type DisplaySettings } from "./displaySettings";
import { defineListRecord } from "./recordDefinition";

export const MAX_PRESET_NAME_LENGTH = 30;

const presetSchema = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PRESET_NAME_LENGTH)),
  settings: displaySettingsSchema,
});

export type DisplayPreset = v.InferOutput<typeof presetSchema>;

export const presetsRecord = defineListRecord("presets", presetSchema);

export function areSettingsEqual(first: DisplaySettings, second: DisplaySettings): boolean {
  return (Object.keys(DISPLAY_OPTIONS) as DisplayOptionKey[]).every((key) => first[key] === second[key]);
}

import { DEFAULT_DISPLAY_SETTINGS } from "@/core/records/displaySettings";
import { isPresetActive, presetsRecord } from "@/core/records/presets";

const DEEP = { id: "1", name: "Deep", settings: { ...DEFAULT_DISPLAY_SETTINGS, limitingMag: 12 } };

test("a preset from another version gains new options and drops unknown ones", () => {
  const stored = [{ ...DEEP, settings: { limitingMag: 12, twinkle: true } }];
  expect(presetsRecord.parseData(stored)).toEqual({ value: [DEEP], isIntact: true });
});

test("an invalid preset is dropped and the others are kept", () => {
  const stored = [{ id: "2", name: "Invalid", settings: { limitingMag: 99 } }, DEEP];
  expect(presetsRecord.parseData(stored)).toEqual({ value: [DEEP], isIntact: false });
});

test("a preset is not active once an option differs", () => {
  expect(isPresetActive(DEEP, { ...DEEP.settings, eqGrid: true })).toBe(false);
});

test("a preset stays active when only night mode differs", () => {
  expect(isPresetActive(DEEP, { ...DEEP.settings, nightMode: true })).toBe(true);
});

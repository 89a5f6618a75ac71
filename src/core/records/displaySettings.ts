import * as v from "valibot";

import { createRangeSchema, defineObjectRecord } from "./recordDefinition";

export type DisplaySection = "constellations" | "stars" | "objects" | "environment" | "guides" | "labels" | "nightMode";

interface OptionText {
  section: DisplaySection;
  label: string;
  caption?: string;
}

interface ToggleOption extends OptionText {
  control: "toggle";
  defaultValue: boolean;
}

interface SliderOption extends OptionText {
  control: "slider";
  defaultValue: number;
  min: number;
  max: number;
  step: number;
  unit?: string;
}

interface ChoiceOption<Value extends string = string> extends OptionText {
  control: "choice";
  defaultValue: Value;
  /** The label of each value. */
  choices: Record<Value, string>;
}

type DisplayOption = ToggleOption | SliderOption | ChoiceOption;

function defineToggle(section: DisplaySection, defaultValue: boolean, label: string, caption: string): ToggleOption {
  return { control: "toggle", section, defaultValue, label, caption };
}

function defineSlider(option: Omit<SliderOption, "control">): SliderOption {
  return { control: "slider", ...option };
}

function defineChoice<Value extends string>(
  option: OptionText & { choices: Record<Value, string>; defaultValue: NoInfer<Value> },
): ChoiceOption<Value> {
  return { control: "choice", ...option };
}

/** Every display option, in the order shown. Defaults, validation, controls and presets all derive from this table. */
export const DISPLAY_OPTIONS = {
  showLines: defineToggle("constellations", true, "Constellation lines", "Stick figures that join the stars"),
  showArtwork: defineToggle("constellations", true, "Artwork", "The figure at the centre of the view"),
  artworkOpacity: defineSlider({
    section: "constellations",
    label: "Artwork opacity",
    defaultValue: 30,
    min: 0,
    max: 100,
    step: 1,
    unit: "%",
  }),
  artworkStyle: defineChoice({
    section: "constellations",
    label: "Artwork style",
    caption: "Historical is al-Sufi’s Book of Fixed Stars, with modern drawings for the 38 later constellations.",
    choices: { historical: "Historical", modern: "Modern" },
    defaultValue: "historical",
  }),
  showAsterisms: defineToggle("constellations", false, "Asterisms", "Patterns such as the Plough"),
  showBoundaries: defineToggle("constellations", false, "Boundaries", "Where each constellation ends"),

  limitingMag: defineSlider({
    section: "stars",
    label: "Limiting magnitude",
    caption: "Higher shows fainter stars. The eye reaches about 6.5, and zooming in adds more.",
    defaultValue: 6.5,
    min: -1,
    max: 12,
    step: 0.1,
  }),
  starColors: defineToggle("stars", true, "Star colours", "From hot blue to cool orange"),
  spikes: defineToggle("stars", true, "Diffraction spikes", "Fine rays on the brightest stars"),

  showPlanets: defineToggle("objects", true, "Planets", "With their phases, rings and moons"),
  showDeepSky: defineToggle("objects", true, "Deep-sky objects", "Galaxies, nebulae and clusters"),
  showPhotographs: defineToggle("objects", true, "Photographs", "Deep-sky pictures as you zoom in"),
  showMilkyWay: defineToggle("objects", true, "Milky Way", "Our galaxy, as photographed"),

  showGround: defineToggle("environment", true, "Ground", "Covers what is below the horizon"),
  showAtmosphere: defineToggle("environment", true, "Atmosphere", "Daylight and twilight colours"),
  realisticSky: defineToggle("environment", false, "Realistic sky", "Only what the eye would see from here"),

  altAzGrid: defineToggle("guides", false, "Alt/az grid", "Height and compass direction"),
  eqGrid: defineToggle("guides", false, "Equatorial grid", "Right ascension and declination"),
  showEcliptic: defineToggle("guides", false, "Ecliptic", "The path of the Sun and planets"),
  showMeridian: defineToggle("guides", false, "Meridian", "Where objects stand highest"),

  showLabels: defineToggle("labels", true, "Labels", "Names on the sky"),
  labelDensity: defineChoice({
    section: "labels",
    label: "Label density",
    choices: { low: "Low", medium: "Medium", high: "High" },
    defaultValue: "medium",
  }),
  labelSize: defineChoice({
    section: "labels",
    label: "Label size",
    choices: { small: "Small", regular: "Regular", large: "Large" },
    defaultValue: "regular",
  }),

  nightMode: defineToggle("nightMode", false, "Night mode", "Red on black, to keep your night vision"),
} satisfies Record<string, DisplayOption>;

type DisplayOptions = typeof DISPLAY_OPTIONS;

export type DisplayOptionKey = keyof DisplayOptions;
export type DisplaySettings = { [Key in DisplayOptionKey]: DisplayOptions[Key]["defaultValue"] };
export type DisplayToggleKey = {
  [Key in DisplayOptionKey]: DisplayOptions[Key] extends ToggleOption ? Key : never;
}[DisplayOptionKey];

function createOptionSchema(option: DisplayOption): v.GenericSchema {
  switch (option.control) {
    case "toggle":
      return v.optional(v.boolean(), option.defaultValue);
    case "slider":
      return v.optional(createRangeSchema(option.min, option.max), option.defaultValue);
    case "choice":
      return v.optional(v.picklist(Object.keys(option.choices)), option.defaultValue);
  }
}

/** A missing option takes its default and an unknown key is dropped. */
export const displaySettingsSchema = v.pipe(
  v.object(
    Object.fromEntries(Object.entries(DISPLAY_OPTIONS).map(([key, option]) => [key, createOptionSchema(option)])),
  ),
  v.transform((settings) => settings as DisplaySettings),
);

export const displaySettingsRecord = defineObjectRecord("displaySettings", displaySettingsSchema);

export const DEFAULT_DISPLAY_SETTINGS = displaySettingsRecord.defaultValue;

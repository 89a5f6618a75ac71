import type { EquipmentKind } from "@/core/records/equipment";

import type { EquipmentDraft } from "./equipmentForm";
import { DEFAULT_APPARENT_FIELD_DEG } from "./equipmentInput";

interface MeasurementTexts {
  label: string;
  placeholder: string;
  /** The unit of a number typed without one. */
  unit?: string;
}

interface EquipmentFormTexts {
  noun: string;
  pluralTitle: string;
  primary: MeasurementTexts;
  secondary: MeasurementTexts;
  /** Common sizes, by label. */
  suggestions: Record<string, Pick<EquipmentDraft, "primary"> & Partial<EquipmentDraft>>;
}

export const EQUIPMENT_FORM_TEXTS: Record<EquipmentKind, EquipmentFormTexts> = {
  telescope: {
    noun: "telescope",
    pluralTitle: "Telescopes",
    primary: { label: "Aperture", placeholder: "Such as 200 or 8 in", unit: "mm" },
    secondary: { label: "Focal length", placeholder: "Such as 1200 or f/6", unit: "mm" },
    suggestions: {
      "Refractor 70": { name: "Refractor 70", primary: "70", secondary: "700", imageType: "mirrored" },
      "Maksutov 127": { name: "Maksutov 127", primary: "127", secondary: "1500", imageType: "mirrored" },
      "Reflector 130": { name: "Reflector 130", primary: "130", secondary: "650", imageType: "inverted" },
      "Dobsonian 150": { name: "Dobsonian 150", primary: "150", secondary: "1200", imageType: "inverted" },
      "Dobsonian 200": { name: "Dobsonian 200", primary: "200", secondary: "1200", imageType: "inverted" },
      "SCT 203": { name: "SCT 203", primary: "203", secondary: "2032", imageType: "mirrored" },
    },
  },
  eyepiece: {
    noun: "eyepiece",
    pluralTitle: "Eyepieces",
    primary: { label: "Focal length", placeholder: "Such as 25", unit: "mm" },
    secondary: { label: "Apparent field", placeholder: `${DEFAULT_APPARENT_FIELD_DEG} if left empty`, unit: "degrees" },
    suggestions: {
      "32 mm": { primary: "32" },
      "25 mm": { primary: "25" },
      "20 mm": { primary: "20" },
      "15 mm": { primary: "15" },
      "10 mm": { primary: "10" },
      "6 mm": { primary: "6" },
    },
  },
  binoculars: {
    noun: "binoculars",
    pluralTitle: "Binoculars",
    primary: { label: "Size", placeholder: "Such as 10x50" },
    secondary: { label: "Field of view", placeholder: "Estimated if left empty", unit: "degrees" },
    suggestions: {
      "7×50": { primary: "7×50", secondary: "7" },
      "8×42": { primary: "8×42", secondary: "7.5" },
      "10×50": { primary: "10×50", secondary: "6.5" },
      "15×70": { primary: "15×70", secondary: "4.4" },
    },
  },
  camera: {
    noun: "camera",
    pluralTitle: "Cameras",
    primary: { label: "Sensor size", placeholder: "Such as 36x24", unit: "mm" },
    secondary: { label: "Lens focal length", placeholder: "Empty if on a telescope", unit: "mm" },
    suggestions: {
      "Full frame": { primary: "36×24" },
      "APS-C": { primary: "23.5×15.6" },
      "Canon APS-C": { primary: "22.3×14.9" },
      "Four Thirds": { primary: "17.3×13" },
    },
  },
};

import { equipmentChoiceRecord } from "@/core/records/equipment";
import { resolveSetup } from "@/core/telescope/opticalSetup";

export const DOBSONIAN = {
  id: "dobsonian",
  name: "Dobsonian 200",
  kind: "telescope",
  apertureMm: 200,
  focalLengthMm: 1200,
  imageType: "inverted",
};
export const EYEPIECE_25 = { id: "25", name: "25 mm", kind: "eyepiece", focalLengthMm: 25, apparentFieldDeg: 52 };
export const EYEPIECE_10 = { id: "10", name: "10 mm", kind: "eyepiece", focalLengthMm: 10, apparentFieldDeg: 52 };
export const BINOCULARS = {
  id: "binoculars",
  name: "10×50 binoculars",
  kind: "binoculars",
  magnification: 10,
  apertureMm: 50,
  fieldDeg: 6.5,
};
export const CAMERA = {
  id: "camera",
  name: "Full frame",
  kind: "camera",
  sensorWidthMm: 36,
  sensorHeightMm: 24,
  lensFocalLengthMm: 50,
};

export function createChoice(changes) {
  return { ...equipmentChoiceRecord.defaultValue, ...changes };
}

export function createSetup(equipment, choiceChanges) {
  return resolveSetup(equipment, createChoice(choiceChanges));
}

import { getErrorMessage, type FormResult, type InputResult } from "@/core/input/inputResult";
import { validateName } from "@/core/input/validateName";
import {
  MAX_EQUIPMENT_NAME_LENGTH,
  type Equipment,
  type EquipmentKind,
  type EquipmentSpecification,
  type ImageType,
} from "@/core/records/equipment";

import {
  parseAperture,
  parseApparentField,
  parseBinocularField,
  parseBinocularSize,
  parseEyepieceFocalLength,
  parseLensFocalLength,
  parseSensorSize,
  parseTelescopeFocalLength,
} from "./equipmentInput";
import { getDefaultName } from "./equipmentWording";

/** The form as typed. Every kind has two measurements, which `EQUIPMENT_FORM_TEXTS` names. */
export interface EquipmentDraft {
  kind: EquipmentKind;
  primary: string;
  secondary: string;
  name: string;
  /** Used only by telescopes. */
  imageType: ImageType;
}

export const EQUIPMENT_FIELD_NAMES = ["primary", "secondary", "name"] as const;

export type EquipmentFieldName = (typeof EQUIPMENT_FIELD_NAMES)[number];
export type EquipmentErrors = Partial<Record<EquipmentFieldName, string>>;
export type EquipmentDetails = EquipmentSpecification & { name: string };

export function createEmptyDraft(kind: EquipmentKind): EquipmentDraft {
  return { kind, primary: "", secondary: "", name: "", imageType: "inverted" };
}

/** A default name is left blank, so that it follows the edited measurements. */
export function createEquipmentDraft(item: Equipment): EquipmentDraft {
  const draft = { ...createEmptyDraft(item.kind), name: item.name === getDefaultName(item) ? "" : item.name };
  switch (item.kind) {
    case "telescope":
      return { ...draft, primary: `${item.apertureMm}`, secondary: `${item.focalLengthMm}`, imageType: item.imageType };
    case "eyepiece":
      return { ...draft, primary: `${item.focalLengthMm}`, secondary: `${item.apparentFieldDeg}` };
    case "binoculars":
      return { ...draft, primary: `${item.magnification}×${item.apertureMm}`, secondary: `${item.fieldDeg}` };
    case "camera":
      return {
        ...draft,
        primary: `${item.sensorWidthMm}×${item.sensorHeightMm}`,
        secondary: `${item.lensFocalLengthMm ?? ""}`,
      };
  }
}

function combineMeasurements<Primary, Secondary>(
  primary: InputResult<Primary>,
  secondary: InputResult<Secondary>,
  createSpecification: (primary: Primary, secondary: Secondary) => EquipmentSpecification,
): FormResult<EquipmentSpecification, EquipmentFieldName> {
  if (primary.ok && secondary.ok) return { ok: true, value: createSpecification(primary.value, secondary.value) };
  return { ok: false, errors: { primary: getErrorMessage(primary), secondary: getErrorMessage(secondary) } };
}

function parseSpecification({
  kind,
  primary,
  secondary,
  imageType,
}: EquipmentDraft): FormResult<EquipmentSpecification, EquipmentFieldName> {
  switch (kind) {
    case "telescope": {
      const aperture = parseAperture(primary);
      return combineMeasurements(
        aperture,
        parseTelescopeFocalLength(secondary, aperture.ok ? aperture.value : undefined),
        (apertureMm, focalLengthMm) => ({ kind, apertureMm, focalLengthMm, imageType }),
      );
    }
    case "eyepiece":
      return combineMeasurements(
        parseEyepieceFocalLength(primary),
        parseApparentField(secondary),
        (focalLengthMm, apparentFieldDeg) => ({ kind, focalLengthMm, apparentFieldDeg }),
      );
    case "binoculars": {
      const size = parseBinocularSize(primary);
      return combineMeasurements(
        size,
        parseBinocularField(secondary, size.ok ? size.value[0] : undefined),
        ([magnification, apertureMm], fieldDeg) => ({ kind, magnification, apertureMm, fieldDeg }),
      );
    }
    case "camera":
      return combineMeasurements(
        parseSensorSize(primary),
        parseLensFocalLength(secondary),
        ([sensorWidthMm, sensorHeightMm], lensFocalLengthMm) => ({
          kind,
          sensorWidthMm,
          sensorHeightMm,
          lensFocalLengthMm,
        }),
      );
  }
}

/** `otherNames` are those of all saved equipment except the item being edited. */
export function validateEquipmentDraft(
  draft: EquipmentDraft,
  otherNames: readonly string[],
): FormResult<EquipmentDetails, EquipmentFieldName> {
  const specification = parseSpecification(draft);
  if (!specification.ok) return specification;
  const nameText = draft.name.trim() || getDefaultName(specification.value);
  const name = validateName(nameText, MAX_EQUIPMENT_NAME_LENGTH, otherNames);
  if (!name.ok) return { ok: false, errors: { name: name.message } };
  return { ok: true, value: { ...specification.value, name: name.value } };
}

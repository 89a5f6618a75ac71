import { formatNumber, formatSignificant } from "@/core/format/formatNumber";
import type { Equipment, EquipmentSpecification, ImageType } from "@/core/records/equipment";

import type { OpticalField, OpticalSetup } from "./opticalSetup";

export const IMAGE_TYPE_LABELS: Record<ImageType, string> = {
  inverted: "Upside down",
  mirrored: "Mirrored",
  upright: "Upright",
};

function formatMillimeters(lengthMm: number): string {
  return `${formatSignificant(lengthMm, 4)} mm`;
}

export function formatFieldAngle(angleDeg: number): string {
  return `${formatSignificant(angleDeg, angleDeg < 1 ? 2 : 3)}°`;
}

export function formatFocalRatio(focalRatio: number): string {
  return `f/${formatSignificant(focalRatio, 2)}`;
}

function formatMagnification(magnification: number): string {
  return `${magnification < 10 ? formatSignificant(magnification, 2) : formatNumber(magnification)}×`;
}

/** Returns "48× · 1.08°" or "1.72° × 1.15°". */
export function formatField(field: OpticalField): string {
  return field.shape === "circle"
    ? `${formatMagnification(field.magnification)} · ${formatFieldAngle(field.diameterDeg)}`
    : `${formatFieldAngle(field.widthDeg)} × ${formatFieldAngle(field.heightDeg)}`;
}

export function getViewName(field: OpticalField): string {
  return field.shape === "circle" ? "Eyepiece view" : "Camera view";
}

export function formatSetupNames({ instrument, attachment }: OpticalSetup): string {
  return attachment ? `${instrument.name} with ${attachment.name}` : instrument.name;
}

/** Returns a description such as "Dobsonian 200 with 25 mm, 48×". */
export function describeSetup(setup: OpticalSetup): string {
  const names = formatSetupNames(setup);
  const { attachment, field } = setup;
  return attachment && field?.shape === "circle" ? `${names}, ${formatMagnification(field.magnification)}` : names;
}

function listSpecificationPhrases(item: EquipmentSpecification): string[] {
  switch (item.kind) {
    case "telescope":
      return [
        `${formatMillimeters(item.apertureMm)} ${formatFocalRatio(item.focalLengthMm / item.apertureMm)}`,
        IMAGE_TYPE_LABELS[item.imageType].toLowerCase(),
      ];
    case "eyepiece":
      return [formatMillimeters(item.focalLengthMm), `${formatFieldAngle(item.apparentFieldDeg)} apparent field`];
    case "binoculars":
      return [`${item.magnification}×${item.apertureMm}`, `${formatFieldAngle(item.fieldDeg)} field`];
    case "camera":
      return [
        `${item.sensorWidthMm} × ${formatMillimeters(item.sensorHeightMm)}`,
        item.lensFocalLengthMm === null ? "on a telescope" : `${formatMillimeters(item.lensFocalLengthMm)} lens`,
      ];
  }
}

/** Returns the line under an item's name, without what the name already begins with. */
export function describeSpecification(item: Equipment): string {
  return listSpecificationPhrases(item)
    .filter((phrase) => !item.name.startsWith(phrase))
    .join(" · ");
}

/** Returns the name of an item that the user has not named. */
export function getDefaultName(item: EquipmentSpecification): string {
  switch (item.kind) {
    case "telescope":
      return `${formatNumber(item.apertureMm)} mm ${formatFocalRatio(item.focalLengthMm / item.apertureMm)}`;
    case "eyepiece":
      return formatMillimeters(item.focalLengthMm);
    case "binoculars":
      return `${item.magnification}×${item.apertureMm} binoculars`;
    case "camera":
      return item.lensFocalLengthMm === null ? "Camera" : `Camera, ${formatMillimeters(item.lensFocalLengthMm)} lens`;
  }
}

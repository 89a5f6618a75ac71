import { DEG_PER_RAD } from "@/core/math/scalar";
import type { Equipment, EquipmentChoice, EquipmentOfKind, ImageType } from "@/core/records/equipment";

type Instrument = EquipmentOfKind<"telescope" | "binoculars" | "camera">;
type Attachment = EquipmentOfKind<"eyepiece" | "camera">;

export type OpticalField =
  | { shape: "circle"; diameterDeg: number; magnification: number; imageType: ImageType }
  | { shape: "frame"; widthDeg: number; heightDeg: number; imageType: "upright" };

/** The equipment in use. */
export interface OpticalSetup {
  instrument: Instrument;
  /** Only a telescope has one. */
  attachment?: Attachment;
  /** Undefined for a telescope with no attachment. */
  field?: OpticalField;
}

export function listInstruments(equipment: readonly Equipment[]): Instrument[] {
  return equipment
    .filter((item) => item.kind !== "eyepiece")
    .filter((item) => item.kind !== "camera" || item.lensFocalLengthMm !== null);
}

/** Returns the eyepieces in order of increasing magnification. */
export function listEyepieces(equipment: readonly Equipment[]): EquipmentOfKind<"eyepiece">[] {
  return equipment.filter((item) => item.kind === "eyepiece").sort((a, b) => b.focalLengthMm - a.focalLengthMm);
}

export function listAttachments(equipment: readonly Equipment[]): Attachment[] {
  return [...listEyepieces(equipment), ...equipment.filter((item) => item.kind === "camera")];
}

function getCameraField(camera: EquipmentOfKind<"camera">, focalLengthMm: number): OpticalField {
  const getAngleDeg = (sideMm: number): number => 2 * Math.atan(sideMm / 2 / focalLengthMm) * DEG_PER_RAD;
  return {
    shape: "frame",
    widthDeg: getAngleDeg(camera.sensorWidthMm),
    heightDeg: getAngleDeg(camera.sensorHeightMm),
    imageType: "upright",
  };
}

/** The true field is the apparent field over the magnification, which ignores the eyepiece's distortion. */
export function getTelescopeField(telescope: EquipmentOfKind<"telescope">, attachment: Attachment): OpticalField {
  if (attachment.kind === "camera") return getCameraField(attachment, telescope.focalLengthMm);
  const magnification = telescope.focalLengthMm / attachment.focalLengthMm;
  const diameterDeg = attachment.apparentFieldDeg / magnification;
  return { shape: "circle", diameterDeg, magnification, imageType: telescope.imageType };
}

/** Returns the item with `chosenId`, or the first item if that one has been deleted or none was chosen. */
function findChosenItem<Item extends { id: string }>(
  items: readonly Item[],
  chosenId: string | null,
): Item | undefined {
  return items.find(({ id }) => id === chosenId) ?? items[0];
}

/** Returns null when `equipment` has no instrument. */
export function resolveSetup(equipment: readonly Equipment[], choice: EquipmentChoice): OpticalSetup | null {
  const instrument = findChosenItem(listInstruments(equipment), choice.instrumentId);
  if (!instrument) return null;
  switch (instrument.kind) {
    case "telescope": {
      const attachment = findChosenItem(listAttachments(equipment), choice.attachmentId);
      return { instrument, attachment, field: attachment && getTelescopeField(instrument, attachment) };
    }
    case "binoculars": {
      const { fieldDeg: diameterDeg, magnification } = instrument;
      return { instrument, field: { shape: "circle", diameterDeg, magnification, imageType: "upright" } };
    }
    case "camera": {
      const { lensFocalLengthMm } = instrument;
      return {
        instrument,
        field: lensFocalLengthMm === null ? undefined : getCameraField(instrument, lensFocalLengthMm),
      };
    }
  }
}

/** Returns `choice` changed to use `item`. An attachment needs a telescope, so one replaces any other instrument. */
export function getChoiceForItem(
  item: Equipment,
  equipment: readonly Equipment[],
  choice: EquipmentChoice,
): EquipmentChoice {
  if (listInstruments([item]).length > 0) return { ...choice, instrumentId: item.id };
  const telescopes = equipment.filter(({ kind }) => kind === "telescope");
  const instrumentId = findChosenItem(telescopes, choice.instrumentId)?.id ?? choice.instrumentId;
  return { ...choice, instrumentId, attachmentId: item.id };
}

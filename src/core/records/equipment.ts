import * as v from "valibot";

import { createRangeSchema, defineListRecord, defineObjectRecord } from "./recordDefinition";

export const MAX_EQUIPMENT_NAME_LENGTH = 40;
export const IMAGE_TYPES = ["inverted", "mirrored", "upright"] as const;

/** The limits that both the stored record and the form enforce. */
export const EQUIPMENT_RANGES = {
  telescopeApertureMm: { min: 25, max: 2000 },
  telescopeFocalLengthMm: { min: 100, max: 30_000 },
  eyepieceFocalLengthMm: { min: 1, max: 70 },
  apparentFieldDeg: { min: 20, max: 120 },
  binocularMagnification: { min: 2, max: 60 },
  binocularApertureMm: { min: 15, max: 200 },
  binocularFieldDeg: { min: 0.5, max: 40 },
  sensorSideMm: { min: 1, max: 100 },
  lensFocalLengthMm: { min: 4, max: 2000 },
} as const;

function createQuantitySchema(quantity: keyof typeof EQUIPMENT_RANGES): v.GenericSchema<number> {
  return createRangeSchema(EQUIPMENT_RANGES[quantity].min, EQUIPMENT_RANGES[quantity].max);
}

const specificationSchema = v.variant("kind", [
  v.object({
    kind: v.literal("telescope"),
    apertureMm: createQuantitySchema("telescopeApertureMm"),
    focalLengthMm: createQuantitySchema("telescopeFocalLengthMm"),
    imageType: v.picklist(IMAGE_TYPES),
  }),
  v.object({
    kind: v.literal("eyepiece"),
    focalLengthMm: createQuantitySchema("eyepieceFocalLengthMm"),
    apparentFieldDeg: createQuantitySchema("apparentFieldDeg"),
  }),
  v.object({
    kind: v.literal("binoculars"),
    magnification: createQuantitySchema("binocularMagnification"),
    apertureMm: createQuantitySchema("binocularApertureMm"),
    fieldDeg: createQuantitySchema("binocularFieldDeg"),
  }),
  v.object({
    kind: v.literal("camera"),
    sensorWidthMm: createQuantitySchema("sensorSideMm"),
    sensorHeightMm: createQuantitySchema("sensorSideMm"),
    /** Null for a camera that is used only on a telescope. */
    lensFocalLengthMm: v.nullable(createQuantitySchema("lensFocalLengthMm")),
  }),
]);

const equipmentSchema = v.intersect([
  v.object({ id: v.string(), name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_EQUIPMENT_NAME_LENGTH)) }),
  specificationSchema,
]);

const equipmentChoiceSchema = v.object({
  /** A telescope, binoculars or a camera with a lens. */
  instrumentId: v.optional(v.nullable(v.string()), null),
  /** The eyepiece or camera on the telescope. */
  attachmentId: v.optional(v.nullable(v.string()), null),
  /** A standard finder or binoculars, for star hops. */
  finderId: v.optional(v.nullable(v.string()), null),
  showField: v.optional(v.boolean(), false),
  showTelrad: v.optional(v.boolean(), false),
});

export type EquipmentSpecification = v.InferOutput<typeof specificationSchema>;
export type Equipment = v.InferOutput<typeof equipmentSchema>;
export type EquipmentKind = Equipment["kind"];
export type EquipmentOfKind<Kind extends EquipmentKind> = Extract<Equipment, { kind: Kind }>;
/** "inverted" is rotated by 180°; "mirrored" has left and right swapped. */
export type ImageType = EquipmentOfKind<"telescope">["imageType"];
export type EquipmentChoice = v.InferOutput<typeof equipmentChoiceSchema>;

export const equipmentRecord = defineListRecord("equipment", equipmentSchema);
export const equipmentChoiceRecord = defineObjectRecord("equipmentChoice", equipmentChoiceSchema);

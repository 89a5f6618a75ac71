import type { IconName } from "@/components/Icon";
import type { EquipmentKind } from "@/core/records/equipment";

export const EQUIPMENT_ICONS: Record<EquipmentKind, IconName> = {
  telescope: "telescope-outline",
  eyepiece: "aperture-outline",
  binoculars: "binoculars-outline",
  camera: "camera-outline",
};

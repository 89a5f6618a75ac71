import type { ReactElement } from "react";

import { SegmentedField } from "@/components/SegmentedField";
import { IMAGE_TYPES, type ImageType } from "@/core/records/equipment";
import { IMAGE_TYPE_LABELS } from "@/core/telescope/equipmentWording";

interface ImageTypeFieldProps {
  value: ImageType;
  onChange(value: ImageType): void;
}

const CAPTIONS: Record<ImageType, string> = {
  inverted: "Dobsonians, other reflectors, and any telescope used without a diagonal.",
  mirrored: "Refractors, Maksutovs and SCTs with the usual star diagonal.",
  upright: "Spotting scopes, and telescopes with an erecting prism.",
};

export function ImageTypeField({ value, onChange }: ImageTypeFieldProps): ReactElement {
  const options = IMAGE_TYPES.map((imageType) => ({ value: imageType, label: IMAGE_TYPE_LABELS[imageType] }));
  return (
    <SegmentedField
      label="How it shows the sky"
      caption={CAPTIONS[value]}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

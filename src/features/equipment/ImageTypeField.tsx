import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SegmentedControl } from "@/components/SegmentedControl";
import { IMAGE_TYPES, type ImageType } from "@/core/records/equipment";
import { IMAGE_TYPE_LABELS } from "@/core/telescope/equipmentWording";

interface ImageTypeFieldProps {
  value: ImageType;
  onChange(value: ImageType): void;
}

const LABEL = "How it shows the sky";
const CAPTIONS: Record<ImageType, string> = {
  inverted: "Dobsonians, other reflectors, and any telescope used without a diagonal.",
  mirrored: "Refractors, Maksutovs and SCTs with the usual star diagonal.",
  upright: "Spotting scopes, and telescopes with an erecting prism.",
};

export function ImageTypeField({ value, onChange }: ImageTypeFieldProps): ReactElement {
  const options = IMAGE_TYPES.map((imageType) => ({ value: imageType, label: IMAGE_TYPE_LABELS[imageType] }));
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textBody">
        {LABEL}
      </AppText>
      <SegmentedControl label={LABEL} options={options} value={value} onChange={onChange} />
      <AppText variant="caption">{CAPTIONS[value]}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});

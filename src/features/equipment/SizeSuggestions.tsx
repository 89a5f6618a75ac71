import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Chip } from "@/components/Chip";
import type { EquipmentDraft } from "@/core/telescope/equipmentForm";
import { EQUIPMENT_FORM_TEXTS } from "@/core/telescope/equipmentFormTexts";
import { SPACING } from "@/theme/metrics";

interface SizeSuggestionsProps {
  draft: EquipmentDraft;
  onChange(draft: EquipmentDraft): void;
}

/** Fits the longest label at the default text size. */
const MIN_CHIP_WIDTH = 104;

/** Common sizes that fill in the form. A name that the user typed is kept. */
export function SizeSuggestions({ draft, onChange }: SizeSuggestionsProps): ReactElement {
  const suggestions = Object.entries(EQUIPMENT_FORM_TEXTS[draft.kind].suggestions);
  const hasTypedName = draft.name !== "" && !suggestions.some(([, { name }]) => name === draft.name);
  const chipSize = {
    flexBasis: suggestions.length % 3 === 0 ? "30%" : "40%",
    minWidth: MIN_CHIP_WIDTH * useWindowDimensions().fontScale,
  } as const;

  return (
    <View role="group" aria-label="Common sizes" style={styles.group}>
      {suggestions.map(([label, values]) => {
        const filledDraft = { ...draft, ...values, ...(hasTypedName && { name: draft.name }) };
        const isSelected = filledDraft.primary === draft.primary && filledDraft.secondary === draft.secondary;
        return (
          <Chip
            key={label}
            label={label}
            isSelected={isSelected}
            onPress={() => onChange(filledDraft)}
            style={[styles.chip, chipSize]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: 6 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SegmentedField } from "@/components/SegmentedField";
import { SliderField } from "@/components/SliderField";
import { SwitchRow } from "@/components/SwitchRow";
import { SwitchTile } from "@/components/SwitchTile";
import { formatNumber } from "@/core/format/formatNumber";
import { DISPLAY_OPTIONS, displaySettingsRecord, type DisplayOptionKey } from "@/core/records/displaySettings";
import { useRecordField, useRecordPatch } from "@/state/records/useRecord";
import { SPACING } from "@/theme/metrics";

import { OPTION_ICONS } from "./optionIcons";

interface OptionControlProps {
  optionKey: DisplayOptionKey;
  /** Leaves out the caption and shows a toggle as a tile. */
  isCompact?: boolean;
}

/** The control of one entry of `DISPLAY_OPTIONS`. It saves each change at once. */
export function OptionControl({ optionKey, isCompact }: OptionControlProps): ReactElement {
  const option = DISPLAY_OPTIONS[optionKey];
  const { label, caption } = option;
  const value = useRecordField(displaySettingsRecord, optionKey);
  const patchSettings = useRecordPatch(displaySettingsRecord);
  const setValue = (nextValue: boolean | number | string): void => patchSettings({ [optionKey]: nextValue });
  const captionText = !isCompact && caption !== undefined && <AppText variant="caption">{caption}</AppText>;

  switch (option.control) {
    case "toggle": {
      const Toggle = isCompact ? SwitchTile : SwitchRow;
      const icon = OPTION_ICONS[optionKey];
      return <Toggle label={label} caption={caption} icon={icon} value={Boolean(value)} onChange={setValue} />;
    }
    case "slider":
      return (
        <View style={[!isCompact && styles.row, !captionText && styles.bareSlider]}>
          <SliderField
            label={label}
            value={Number(value)}
            min={option.min}
            max={option.max}
            step={option.step}
            formatValue={(number) => formatNumber(number, option.step < 1 ? 1 : 0) + (option.unit ?? "")}
            onChange={setValue}
          />
          {captionText}
        </View>
      );
    case "choice":
      return (
        <SegmentedField
          label={label}
          hasLargeLabel
          caption={isCompact ? undefined : caption}
          options={Object.entries(option.choices).map(([choice, text]) => ({ value: choice, label: text }))}
          value={value}
          onChange={setValue}
          style={[styles.choice, !isCompact && styles.row]}
        />
      );
  }
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.betweenCards },
  bareSlider: { paddingBottom: 0 },
  choice: { gap: SPACING.sm },
});

import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { LinkRow } from "@/components/LinkRow";
import { Overlay } from "@/components/Overlay";
import { RoundButton } from "@/components/RoundButton";
import { SectionHeading } from "@/components/SectionHeading";
import { formatNumber } from "@/core/format/formatNumber";
import { displaySettingsRecord, type DisplaySettings } from "@/core/records/displaySettings";
import { isPresetActive, presetsRecord, type DisplayPreset } from "@/core/records/presets";
import { useNotices } from "@/state/NoticeProvider";
import { useRecord } from "@/state/records/useRecord";
import { useServices } from "@/state/services";
import { SPACING } from "@/theme/metrics";

import { NightModeChoiceSheet } from "./NightModeChoiceSheet";
import { SavePresetSheet } from "./SavePresetSheet";

type PresetDialog = { name: "save" } | { name: "apply" | "delete"; preset: DisplayPreset };

function describeSettings({ limitingMag, nightMode }: DisplaySettings): string {
  return `Stars to magnitude ${formatNumber(limitingMag, 1)}${nightMode ? " · Night mode" : ""}`;
}

export function PresetList(): ReactElement {
  const { createUuid } = useServices();
  const { showNotice } = useNotices();
  const [presets, updatePresets] = useRecord(presetsRecord);
  const [settings, updateSettings] = useRecord(displaySettingsRecord);
  const [dialog, setDialog] = useState<PresetDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  function savePreset(name: string): void {
    const preset = { id: createUuid(), name, settings };
    void updatePresets((list) => [...list, preset]);
    closeDialog();
  }

  function deletePreset({ id }: DisplayPreset): void {
    void updatePresets((list) => list.filter((preset) => preset.id !== id));
    closeDialog();
  }

  function applyPreset(preset: DisplayPreset, nightMode = preset.settings.nightMode): void {
    void updateSettings(() => ({ ...preset.settings, nightMode }));
    showNotice("Preset applied", { label: "Undo", onPress: () => void updateSettings(() => settings) });
    closeDialog();
  }

  function requestApply(preset: DisplayPreset): void {
    if (settings.nightMode && !preset.settings.nightMode) setDialog({ name: "apply", preset });
    else applyPreset(preset);
  }

  return (
    <View style={styles.section}>
      <SectionHeading title="Presets" />
      {presets.length === 0 && (
        <AppText variant="caption" style={styles.emptyText}>
          Set the sky up as you like it, then save it to come back to with one tap.
        </AppText>
      )}
      {presets.map((preset) => (
        <LinkRow
          key={preset.id}
          testID="preset"
          title={preset.name}
          caption={describeSettings(preset.settings)}
          isSelected={isPresetActive(preset, settings)}
          onPress={() => requestApply(preset)}
          actions={
            <RoundButton
              variant="plain"
              label={`Delete ${preset.name}`}
              icon="trash-outline"
              onPress={() => setDialog({ name: "delete", preset })}
            />
          }
        />
      ))}
      <Button label="Save as preset" icon="bookmark-outline" onPress={() => setDialog({ name: "save" })} />

      {dialog?.name === "save" && (
        <Overlay>
          <SavePresetSheet existingNames={presets.map(({ name }) => name)} onSave={savePreset} onClose={closeDialog} />
        </Overlay>
      )}
      {dialog?.name === "apply" && (
        <NightModeChoiceSheet
          title={`Apply “${dialog.preset.name}”?`}
          message="This preset was saved with night mode off."
          actionLabel="Apply"
          onChoose={(nightMode) => applyPreset(dialog.preset, nightMode)}
          onCancel={closeDialog}
        />
      )}
      {dialog?.name === "delete" && (
        <ConfirmSheet
          title={`Delete “${dialog.preset.name}”?`}
          message="Your current settings stay as they are."
          confirmLabel="Delete"
          onConfirm={() => deletePreset(dialog.preset)}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  emptyText: { marginHorizontal: SPACING.xs },
});

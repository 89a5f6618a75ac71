import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { DEFAULT_DISPLAY_SETTINGS, displaySettingsRecord } from "@/core/records/displaySettings";
import { useNotices } from "@/state/NoticeProvider";
import { useRecordField, useRecordPatch } from "@/state/records/useRecord";

import { NightModeChoiceSheet } from "./NightModeChoiceSheet";

const QUESTION = {
  title: "Reset to defaults?",
  message: "Every display setting goes back to how it began. Your presets, places and favourites are kept.",
};

export function ResetButton(): ReactElement {
  const { showNotice } = useNotices();
  const isNight = useRecordField(displaySettingsRecord, "nightMode");
  const patchSettings = useRecordPatch(displaySettingsRecord);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  function resetSettings(nightMode: boolean): void {
    patchSettings({ ...DEFAULT_DISPLAY_SETTINGS, nightMode });
    showNotice("Defaults restored");
    closeDialog();
  }

  return (
    <>
      <Button variant="destructive" label="Reset to defaults" onPress={() => setIsConfirming(true)} />
      {isConfirming && isNight && (
        <NightModeChoiceSheet {...QUESTION} actionLabel="Reset" onChoose={resetSettings} onCancel={closeDialog} />
      )}
      {isConfirming && !isNight && (
        <ConfirmSheet
          {...QUESTION}
          confirmLabel="Reset"
          onConfirm={() => resetSettings(false)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

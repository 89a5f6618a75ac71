import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ActionTiles } from "@/components/ActionTiles";
import { Group } from "@/components/Group";
import { LinkRow } from "@/components/LinkRow";
import { Sheet } from "@/components/Sheet";
import { SwitchRow } from "@/components/SwitchRow";
import { equipmentChoiceRecord } from "@/core/records/equipment";
import { useOpticalSetup } from "@/state/equipment/useOpticalSetup";
import { useRecord, useRecordPatch } from "@/state/records/useRecord";
import { useSkyViewStores } from "@/state/SkyViewProvider";

import { SetupPicker } from "./SetupPicker";
import { SetupSummary } from "./SetupSummary";
import { useOpenTool } from "./useOpenTool";

export function TelescopeSheet(): ReactElement {
  const navigation = useNavigation();
  const { openSheet } = useSkyViewStores();
  const openTool = useOpenTool();
  const setup = useOpticalSetup();
  const [choice] = useRecord(equipmentChoiceRecord);
  const patchChoice = useRecordPatch(equipmentChoiceRecord);
  const closeSheet = (): void => openSheet.setValue(null);

  function openEquipment(): void {
    closeSheet();
    navigation.navigate("Equipment");
  }

  return (
    <Sheet title="Telescope tools" onClose={closeSheet}>
      <ActionTiles
        columnCount={3}
        actions={[
          { label: "Star hop", icon: "analytics-outline", onPress: () => openTool("starHop") },
          { label: "Push-to", icon: "move-outline", onPress: () => openTool("pushTo") },
          { label: "Measure", icon: "resize-outline", onPress: () => openTool("measure") },
        ]}
      />
      {setup?.field && <SetupSummary onOpenView={() => openTool("eyepiece")} />}
      {setup && <SetupPicker setup={setup} />}
      <Group>
        {setup?.field && (
          <SwitchRow
            label="Field of view"
            caption="Outlined at the centre of the map"
            icon="scan-circle-outline"
            value={choice.showField}
            onChange={(showField) => patchChoice({ showField })}
          />
        )}
        <SwitchRow
          label="Telrad rings"
          caption="0.5°, 2° and 4° across"
          icon="radio-button-on-outline"
          value={choice.showTelrad}
          onChange={(showTelrad) => patchChoice({ showTelrad })}
        />
      </Group>
      <LinkRow
        title="Equipment"
        caption={
          setup?.field
            ? undefined
            : `Add ${setup ? "an eyepiece" : "your telescope or binoculars"} to get the eyepiece view`
        }
        icon="telescope-outline"
        onPress={openEquipment}
      />
    </Sheet>
  );
}

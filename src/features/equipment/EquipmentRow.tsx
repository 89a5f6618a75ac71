import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { EditDeleteButtons } from "@/components/EditDeleteButtons";
import { LinkRow } from "@/components/LinkRow";
import type { Equipment } from "@/core/records/equipment";
import { createEquipmentDraft, type EquipmentDetails } from "@/core/telescope/equipmentForm";
import { EQUIPMENT_FORM_TEXTS } from "@/core/telescope/equipmentFormTexts";
import { describeSpecification, formatField } from "@/core/telescope/equipmentWording";
import { getTelescopeField } from "@/core/telescope/opticalSetup";
import { useEquipmentActions } from "@/state/equipment/useEquipmentActions";
import { useOpticalSetup } from "@/state/equipment/useOpticalSetup";

import { EquipmentFormSheet } from "./EquipmentFormSheet";

interface EquipmentRowProps {
  item: Equipment;
  /** The names of all saved equipment. */
  savedNames: readonly string[];
}

export function EquipmentRow({ item, savedNames }: EquipmentRowProps): ReactElement {
  const { selectItem, updateItem, deleteItem } = useEquipmentActions();
  const { instrument, attachment } = useOpticalSetup() ?? {};
  const [openSheet, setOpenSheet] = useState<"edit" | "delete" | null>(null);
  const { id, name } = item;
  const { noun } = EQUIPMENT_FORM_TEXTS[item.kind];
  const closeSheet = (): void => setOpenSheet(null);

  function saveDetails(details: EquipmentDetails): void {
    updateItem(id, details);
    closeSheet();
  }

  return (
    <>
      <LinkRow
        title={name}
        caption={describeSpecification(item)}
        isSelected={id === instrument?.id || id === attachment?.id}
        onPress={() => selectItem(item)}
        testID="equipment"
        actions={
          <EditDeleteButtons
            itemName={name}
            onEdit={() => setOpenSheet("edit")}
            onDelete={() => setOpenSheet("delete")}
          />
        }
      >
        {item.kind === "eyepiece" && instrument?.kind === "telescope" && (
          <AppText variant="label" color="accent">
            {formatField(getTelescopeField(instrument, item))}
          </AppText>
        )}
      </LinkRow>
      {openSheet === "edit" && (
        <EquipmentFormSheet
          title={`Edit ${noun}`}
          initialDraft={createEquipmentDraft(item)}
          otherNames={savedNames.filter((savedName) => savedName !== name)}
          onSave={saveDetails}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <ConfirmSheet
          title={`Delete ${noun}?`}
          message={`“${name}” will be removed from your equipment.`}
          confirmLabel="Delete"
          onConfirm={() => deleteItem(id)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}

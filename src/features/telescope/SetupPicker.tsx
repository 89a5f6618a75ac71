import type { ReactElement } from "react";

import { SegmentedField } from "@/components/SegmentedField";
import { equipmentChoiceRecord, equipmentRecord, type Equipment } from "@/core/records/equipment";
import { listAttachments, listInstruments, type OpticalSetup } from "@/core/telescope/opticalSetup";
import { useRecord, useRecordPatch } from "@/state/records/useRecord";

interface SetupPickerProps {
  setup: OpticalSetup;
}

function createOption({ id, name }: Equipment): { value: string; label: string } {
  return { value: id, label: name };
}

/** Offers the instruments and the attachments, wherever there is more than one to choose from. */
export function SetupPicker({ setup }: SetupPickerProps): ReactElement {
  const [equipment] = useRecord(equipmentRecord);
  const patchChoice = useRecordPatch(equipmentChoiceRecord);
  const groups = [
    { label: "Instrument", key: "instrumentId", items: listInstruments(equipment), chosen: setup.instrument },
    { label: "Eyepiece or camera", key: "attachmentId", items: listAttachments(equipment), chosen: setup.attachment },
  ] as const;
  return (
    <>
      {groups
        .filter(({ items, chosen }) => chosen && items.length > 1)
        .map(({ label, key, items, chosen }) => (
          <SegmentedField
            key={key}
            label={label}
            options={items.map(createOption)}
            value={chosen?.id}
            onChange={(id) => patchChoice({ [key]: id })}
          />
        ))}
    </>
  );
}

import { useState, type ReactElement } from "react";

import { LinkRow } from "@/components/LinkRow";
import { RoundButton } from "@/components/RoundButton";
import { Sheet } from "@/components/Sheet";
import { equipmentChoiceRecord } from "@/core/records/equipment";
import { formatFieldAngle, IMAGE_TYPE_LABELS } from "@/core/telescope/equipmentWording";
import { useFinder } from "@/state/equipment/useFinder";
import { useRecordPatch } from "@/state/records/useRecord";

/** Opens the choice of finder. */
export function FinderButton(): ReactElement {
  const { finder, finders } = useFinder();
  const patchChoice = useRecordPatch(equipmentChoiceRecord);
  const [isOpen, setIsOpen] = useState(false);

  function selectFinder(finderId: string): void {
    setIsOpen(false);
    patchChoice({ finderId });
  }

  return (
    <>
      <RoundButton label="Choose finder" icon="options-outline" variant="plain" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Your finder" caption="Each hop fits in its field" onClose={() => setIsOpen(false)}>
          {finders.map(({ id, name, fieldDeg, imageType }) => (
            <LinkRow
              key={id}
              title={name}
              caption={`${IMAGE_TYPE_LABELS[imageType]} · ${formatFieldAngle(fieldDeg)} field`}
              isSelected={id === finder.id}
              onPress={() => selectFinder(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

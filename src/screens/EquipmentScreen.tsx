import { Fragment, useState, type ReactElement } from "react";

import { ActionTiles } from "@/components/ActionTiles";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Page } from "@/components/page/Page";
import { SectionHeading } from "@/components/SectionHeading";
import { equipmentRecord, type EquipmentKind } from "@/core/records/equipment";
import { createEmptyDraft, type EquipmentDetails } from "@/core/telescope/equipmentForm";
import { EQUIPMENT_FORM_TEXTS } from "@/core/telescope/equipmentFormTexts";
import { EquipmentFormSheet } from "@/features/equipment/EquipmentFormSheet";
import { EQUIPMENT_ICONS } from "@/features/equipment/equipmentIcons";
import { EquipmentRow } from "@/features/equipment/EquipmentRow";
import { SetupSummary } from "@/features/telescope/SetupSummary";
import { useOpenTool } from "@/features/telescope/useOpenTool";
import { useAsyncValue } from "@/hooks/useAsyncValue";
import { useEquipmentActions } from "@/state/equipment/useEquipmentActions";
import { useRecord, useRecordStore } from "@/state/records/useRecord";

const KINDS: readonly EquipmentKind[] = ["telescope", "eyepiece", "binoculars", "camera"];

export function EquipmentScreen(): ReactElement {
  const [equipment] = useRecord(equipmentRecord);
  const { status, retry } = useAsyncValue(useRecordStore(equipmentRecord).loadValue);
  const { addItem } = useEquipmentActions();
  const openTool = useOpenTool();
  const [newKind, setNewKind] = useState<EquipmentKind | null>(null);
  const savedNames = equipment.map(({ name }) => name);
  const sections = KINDS.map((kind) => ({ kind, items: equipment.filter((item) => item.kind === kind) }));

  function saveNewItem(details: EquipmentDetails): void {
    addItem(details);
    setNewKind(null);
  }

  return (
    <Page kicker="What you observe with" title="Equipment">
      {equipment.length > 0 && <SetupSummary onOpenView={() => openTool("eyepiece")} />}
      {status === "failed" && (
        <ErrorState title="Your equipment could not be read" message="What you saved is untouched." onRetry={retry} />
      )}
      {equipment.length === 0 && status === "loaded" && (
        <EmptyState
          icon="telescope-outline"
          title="No equipment yet"
          message="Add what you own, and the map will show just what fits in its view, the same way up."
        />
      )}
      <ActionTiles
        columnCount={2}
        isCompact={equipment.length > 0}
        actions={KINDS.map((kind) => ({
          label: `Add ${EQUIPMENT_FORM_TEXTS[kind].noun}`,
          icon: EQUIPMENT_ICONS[kind],
          onPress: () => setNewKind(kind),
        }))}
      />
      {sections.map(({ kind, items }) => (
        <Fragment key={kind}>
          {items.length > 0 && <SectionHeading title={EQUIPMENT_FORM_TEXTS[kind].pluralTitle} />}
          {items.map((item) => (
            <EquipmentRow key={item.id} item={item} savedNames={savedNames} />
          ))}
        </Fragment>
      ))}
      {newKind && (
        <EquipmentFormSheet
          title={`New ${EQUIPMENT_FORM_TEXTS[newKind].noun}`}
          initialDraft={createEmptyDraft(newKind)}
          otherNames={savedNames}
          onSave={saveNewItem}
          onClose={() => setNewKind(null)}
        />
      )}
    </Page>
  );
}

import { equipmentChoiceRecord, equipmentRecord, type Equipment } from "@/core/records/equipment";
import type { EquipmentDetails } from "@/core/telescope/equipmentForm";
import { getChoiceForItem } from "@/core/telescope/opticalSetup";

import { useRecordStore } from "../records/useRecord";
import { useServices } from "../services";

interface EquipmentActions {
  /** Also puts the new item in use. */
  addItem(details: EquipmentDetails): void;
  updateItem(id: string, details: EquipmentDetails): void;
  deleteItem(id: string): void;
  selectItem(item: Equipment): void;
}

export function useEquipmentActions(): EquipmentActions {
  const { createUuid } = useServices();
  const equipment = useRecordStore(equipmentRecord);
  const choice = useRecordStore(equipmentChoiceRecord);

  function selectItem(item: Equipment): void {
    const items = equipment.getValue();
    void choice.updateValue((current) => getChoiceForItem(item, items, current));
  }

  return {
    selectItem,
    addItem(details) {
      const item = { ...details, id: createUuid() };
      void equipment.updateValue((items) => [...items, item]);
      selectItem(item);
    },
    updateItem(id, details) {
      void equipment.updateValue((items) => items.map((item) => (item.id === id ? { ...details, id } : item)));
    },
    deleteItem(id) {
      void equipment.updateValue((items) => items.filter((item) => item.id !== id));
    },
  };
}
